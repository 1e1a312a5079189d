module.exports = {
    dialect: "sqlite",
    driver: "expo",
    casing: "snake_case",
    schema: "./src/database/schema.js",
    out: "./src/database/migrations"
};
