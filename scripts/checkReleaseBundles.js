// Exports the iOS and Android release bundles and fails if they hold development code.
const { execFileSync } = require("node:child_process");
const { readFileSync, readdirSync } = require("node:fs");
const path = require("node:path");

const OUTPUT_DIRECTORY = "dist/release";
const PLATFORMS = ["ios", "android"];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|scripts)\/|node_modules\/sql\.js\//;

// Hermes's compiler is not shipped for Arm Linux, and bytecode adds nothing to this check.
execFileSync(
    process.execPath,
    [
        require.resolve("expo/bin/cli"),
        "export",
        ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
        "--output-dir",
        OUTPUT_DIRECTORY,
        "--source-maps",
        "--no-bytecode"
    ],
    {
        stdio: "inherit",
        env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" }
    }
);

for (const platform of PLATFORMS) {
    const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
    const mapName = readdirSync(directory).find((fileName) => fileName.endsWith(".map"));
    const { sources } = JSON.parse(readFileSync(path.join(directory, mapName), "utf8"));
    const developmentSources = sources.filter((source) =>
        DEVELOPMENT_SOURCE_PATTERN.test(source)
    );

    if (!sources.includes("/src/App.js")) {
        throw new Error(`The ${platform} source map does not list /src/App.js`);
    }
    if (developmentSources.length > 0) {
        throw new Error(
            `The ${platform} bundle includes ${developmentSources.join(", ")}`
        );
    }
    console.log(
        `${platform}: ${sources.length} modules, none from dev/, test/ or scripts/`
    );
}
