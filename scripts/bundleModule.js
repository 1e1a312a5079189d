const { buildSync } = require("esbuild");
const path = require("node:path");

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../dist/scripts");

/** Bundles a module that imports app code into a CommonJS file, and returns its path. */
const bundleModule = (entryPath) => {
    const outfile = path.join(OUTPUT_DIRECTORY, path.relative(__dirname, entryPath));

    buildSync({
        entryPoints: [entryPath],
        outfile,
        bundle: true,
        platform: "node",
        external: ["sql.js"],
        loader: { ".sql": "text", ".md": "text" }
    });
    return outfile;
};

module.exports = { bundleModule };
