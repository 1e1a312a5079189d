// Importing this module makes every test of a file fail on a console error, an uncaught
// exception or a request to another origin.
import { launchBrowser, openPreview } from "../../../scripts/preview/browser";

let browser;
let previews = [];

beforeAll(async () => {
    browser = await launchBrowser();
});

afterEach(async () => {
    const problems = previews.flatMap((preview) => preview.problems);

    await Promise.all(previews.map(({ page }) => page.close()));
    previews = [];
    expect(problems).toEqual([]);
});

afterAll(() => browser.close());

/** Returns a Playwright page; openPreview lists the options. */
export const openApp = async (options) => {
    const preview = await openPreview(browser, process.env.PREVIEW_URL, options);

    previews.push(preview);
    return preview.page;
};

/** Waits for text to be visible, and returns its element's text with ordinary spaces. */
export const findVisibleText = async (page, text) => {
    const element = page.getByText(text).filter({ visible: true }).first();

    return (await element.textContent()).replace(/\u00A0/g, " ");
};

export const clickControl = (page, role, name) =>
    page.getByRole(role, { name, exact: typeof name === "string" }).click();

export const clickButton = (page, name) => clickControl(page, "button", name);

/** Confirms a "HH:mm" or "YYYY-MM-DD" value in the open picker. */
export const confirmPickerValue = async (page, value) => {
    await page.getByRole("dialog").getByRole("textbox").fill(value);
    await clickButton(page, "Done");
};
