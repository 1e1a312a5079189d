const { existsSync } = require("node:fs");
const path = require("node:path");
const { chromium } = require("playwright-core");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

const DEVICES = {
    small: { viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } },
    phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
    phoneLandscape: {
        viewport: { width: 844, height: 390 },
        insets: { left: 47, right: 47, bottom: 21 }
    },
    splitView: { viewport: { width: 507, height: 768 }, insets: { top: 24, bottom: 20 } },
    tabletPortrait: {
        viewport: { width: 768, height: 1024 },
        insets: { top: 24, bottom: 20 }
    },
    tablet: { viewport: { width: 1024, height: 768 }, insets: { top: 24, bottom: 20 } }
};

const findChromium = () => {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        process.env.PATH.split(path.delimiter)
            .flatMap((directory) =>
                EXECUTABLE_NAMES.map((name) => path.join(directory, name))
            )
            .find(existsSync);

    if (!executablePath)
        throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH.");
    return executablePath;
};

const launchBrowser = () => chromium.launch({ executablePath: findChromium() });

/**
 * Opens the preview in a fresh profile whose clock starts at `now`. data and billing adjust
 * the scenario (see dev/scenarios.js). Returns { page, problems }; problems collects console
 * errors, uncaught exceptions and requests to another origin.
 */
const openPreview = async (browser, baseUrl, options = {}) => {
    const {
        url = "/",
        scenario = "",
        now = "2027-04-14T11:20:00+02:00",
        timeZone = "Europe/Berlin",
        device = "phone",
        colorScheme = "light",
        data,
        billing
    } = options;
    const { viewport, insets } = DEVICES[device];
    const page = await browser.newPage({
        viewport,
        colorScheme,
        timezoneId: timeZone,
        locale: "en-GB",
        deviceScaleFactor: 2
    });
    const problems = [];

    page.setDefaultTimeout(60_000);
    page.on("pageerror", (error) => problems.push(error.stack));
    page.on("console", (message) => {
        if (message.type() === "error") problems.push(message.text());
    });
    page.on("request", (request) => {
        if (new URL(request.url()).origin !== new URL(baseUrl).origin) {
            problems.push(`Request to another origin: ${request.url()}`);
        }
    });

    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.clock.setSystemTime(new Date(now));
    await page.addInitScript(
        `window.scenarioOverrides = ${JSON.stringify({ data, billing })};`
    );

    const address = new URL(url, baseUrl);
    address.searchParams.set("scenario", scenario);
    await page.goto(address.href);
    await page.getByRole("button").or(page.getByRole("tab")).first().waitFor();

    return { page, problems };
};

module.exports = { launchBrowser, openPreview };
