const { spawn } = require("node:child_process");
const { once } = require("node:events");
const { createServer } = require("node:net");
const { setTimeout: waitMs } = require("node:timers/promises");

const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 500;

const findFreePort = async () => {
    const server = createServer().listen(0, "127.0.0.1");
    await once(server, "listening");
    const { port } = server.address();

    server.close();
    return port;
};

const fetchPage = async (url) => {
    const deadline = Date.now() + STARTUP_TIMEOUT_MS;

    while (Date.now() < deadline) {
        const response = await fetch(url).catch(() => null);
        if (response?.ok) return response.text();
        await waitMs(POLL_INTERVAL_MS);
    }
    throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms`);
};

/** Waits for the first bundle, which Metro builds on request. */
const warmBundle = async (url) => {
    const [, bundlePath] = (await fetchPage(url)).match(/<script src="([^"]+)"/);
    const response = await fetch(new URL(bundlePath, url));
    const body = await response.text();

    if (!response.ok) throw new Error(`The preview bundle failed to build: ${body}`);
};

/** Starts the dev entry point, unless PREVIEW_URL names a running one. Returns { url, stopServer }. */
const startPreviewServer = async () => {
    if (process.env.PREVIEW_URL) {
        await warmBundle(process.env.PREVIEW_URL);
        return { url: process.env.PREVIEW_URL, stopServer: () => {} };
    }

    const port = await findFreePort();
    const url = `http://localhost:${port}`;
    const server = spawn(
        process.execPath,
        [require.resolve("expo/bin/cli"), "start", "dev", "--localhost", "--port", port],
        {
            stdio: ["ignore", "ignore", "inherit"],
            env: {
                ...process.env,
                NODE_ENV: "development",
                CI: "1",
                EXPO_OFFLINE: "1",
                EXPO_NO_TELEMETRY: "1",
                EXPO_UNSTABLE_HEADLESS: "1"
            }
        }
    );

    try {
        await warmBundle(url);
    } catch (error) {
        server.kill();
        throw error;
    }
    return { url, stopServer: () => server.kill() };
};

module.exports = { startPreviewServer };
