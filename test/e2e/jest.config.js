module.exports = {
    rootDir: "../..",
    testMatch: ["<rootDir>/test/e2e/*.test.js"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    globalSetup: "<rootDir>/test/e2e/support/globalSetup.js",
    globalTeardown: "<rootDir>/test/e2e/support/globalTeardown.js",
    maxWorkers: 2,
    testTimeout: 300_000
};
