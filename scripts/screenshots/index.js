// Usage: npm run screenshots -- [name prefix ...] [--device small] [--theme dusk] [--hour12]
// Each file in cases/ exports an array of { name, prepare?(page), ...openPreview options }.
const { readdirSync } = require("node:fs");
const path = require("node:path");
const { parseArgs } = require("node:util");

const { bundleModule } = require("../bundleModule");
const { launchBrowser, openPreview } = require("../preview/browser");
const { startPreviewServer } = require("../preview/startPreviewServer");

const CASE_DIRECTORY = path.join(__dirname, "cases");
const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const SETTLE_DURATION_MS = 600;

const { values: flags, positionals: prefixes } = parseArgs({
    allowPositionals: true,
    options: {
        device: { type: "string" },
        theme: { type: "string" },
        hour12: { type: "boolean" }
    }
});

const loadCases = () =>
    readdirSync(CASE_DIRECTORY)
        .flatMap(
            (fileName) =>
                require(bundleModule(path.join(CASE_DIRECTORY, fileName))).default
        )
        .filter(
            ({ name }) =>
                prefixes.length === 0 ||
                prefixes.some((prefix) => name.startsWith(prefix))
        );

const applyFlags = (screenshotCase) => {
    const settings = { ...screenshotCase.data?.settings };

    if (flags.theme) settings.theme = flags.theme;
    if (flags.hour12) settings.hour24 = false;

    return {
        ...screenshotCase,
        name: [screenshotCase.name, flags.device, flags.theme, flags.hour12 && "12h"]
            .filter(Boolean)
            .join("."),
        device: flags.device ?? screenshotCase.device,
        data: { ...screenshotCase.data, settings }
    };
};

const captureScreenshot = async (browser, baseUrl, { name, prepare, ...options }) => {
    const { page, problems } = await openPreview(browser, baseUrl, options);

    await prepare?.(page);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
    await page.close();

    console.log([`screenshots/${name}.png`, ...problems].join("\n    "));
    if (problems.length > 0) process.exitCode = 1;
};

const main = async () => {
    const cases = loadCases().map(applyFlags);
    const browser = await launchBrowser();
    const { url, stopServer } = await startPreviewServer();

    try {
        for (const screenshotCase of cases)
            await captureScreenshot(browser, url, screenshotCase);
    } finally {
        await browser.close();
        stopServer();
    }
};

main();
