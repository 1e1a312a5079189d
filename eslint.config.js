const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

// A layer imports only the layers below it.
const LAYERS = [
    ["./app"],
    ["./src/screens", "./src/navigation"],
    ["./src/components", "./src/hooks"],
    ["./src/state"],
    ["./src/database", "./src/theme", "./src/utils"],
    ["./src/domain"]
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: "Imports point from app toward domain; see docs/architecture.md."
}));

module.exports = defineConfig([
    globalIgnores(["**/dist", "**/.expo", "src/database/migrations"]),
    expoConfig,
    {
        settings: {
            "import/resolver": { typescript: { project: "./jsconfig.json" } }
        },
        rules: {
            "no-nested-ternary": "error",
            "no-shadow": "error",
            "prefer-const": "error",
            "import/named": "error",
            "import/no-cycle": ["error", { ignoreExternal: true }],
            "import/no-restricted-paths": [
                "error",
                {
                    zones: [
                        ...layerZones,
                        {
                            target: [...LAYERS.flat(), "./src/*.js"],
                            from: "./src/services",
                            message: "Only an entry point imports a service."
                        },
                        {
                            target: ["./index.js", "./app", "./src"],
                            from: ["./dev", "./test", "./scripts"],
                            message: "Release code does not import development code."
                        }
                    ]
                }
            ]
        }
    },
    {
        files: ["src/domain/**"],
        rules: {
            "no-restricted-imports": [
                "error",
                { patterns: ["react*", "expo*", "@expo/*", "@reduxjs/*", "drizzle*"] }
            ],
            "no-restricted-syntax": [
                "error",
                {
                    selector:
                        "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
                    message: "Domain functions receive the time as a parameter."
                }
            ]
        }
    },
    {
        files: ["*.config.js", "dev/*.config.js", "plugins/**", "scripts/**", "test/**"],
        languageOptions: { globals: globals.node }
    },
    { files: ["test/**"], languageOptions: { globals: globals.jest } }
]);
