const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const sharedConfig = {
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    modulePathIgnorePatterns: ["<rootDir>/dist"]
};

// These directories need no React Native runtime.
const NODE_TEST_DIRECTORIES = "config|database|domain|state|theme|utils";

const createPlatformProject = (platform) => ({
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
        "<rootDir>/test/(acceptance|components|hooks|screens|services)/**/*.test.js"
    ],
    setupFilesAfterEnv: [
        "<rootDir>/test/support/failOnConsole.js",
        "<rootDir>/test/support/setUpNative.js"
    ],
    // immer and react-redux resolve to ES modules under the react-native condition.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace("(?!(", "(?!(immer|react-redux|")
    )
});

module.exports = {
    testTimeout: 120_000,
    workerIdleMemoryLimit: "1500MB",
    projects: [
        {
            ...sharedConfig,
            displayName: "node",
            testMatch: [`<rootDir>/test/(${NODE_TEST_DIRECTORIES})/**/*.test.js`],
            setupFilesAfterEnv: ["<rootDir>/test/support/failOnConsole.js"]
        },
        createPlatformProject("ios"),
        createPlatformProject("android")
    ]
};
