module.exports = {
    presets: ["babel-preset-expo"],
    // Migrations and articles are imported as strings.
    plugins: [["inline-import", { extensions: [".sql", ".md"] }]]
};
