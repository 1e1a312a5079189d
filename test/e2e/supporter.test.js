import { readFileSync } from "node:fs";

import { chooseTextFile } from "../../scripts/preview/chooseFile";
import { clickButton, clickControl, findVisibleText, openApp } from "./support/journey";

/** Returns the text of the file that a click on the button downloads. */
const downloadText = async (page, buttonName) => {
    const [download] = await Promise.all([
        page.waitForEvent("download"),
        clickButton(page, buttonName)
    ]);

    return readFileSync(await download.path(), "utf8");
};

const importBackup = async (page, text) => {
    await chooseTextFile(page, "Import backup", { name: "backup.json", text });
    await clickButton(page, "Replace");
    await findVisibleText(page, "Backup imported");
};

test("buys Plus from the CSV lock and receives the file", async () => {
    const page = await openApp({ scenario: "sample", url: "/settings" });
    await clickButton(page, /^Export CSV/);
    await clickButton(page, "Start 7 free days");

    const csvText = await downloadText(page, "Continue");

    expect(csvText.match(/^\d{4}-\d\d-\d\d,/gm)).toHaveLength(120);
});

test("keeps a purchase and its theme across a reload", async () => {
    const page = await openApp({ scenario: "sample", url: "/settings" });
    await clickControl(page, "radio", /^Ocean/);
    await clickControl(page, "radio", /^Lifetime/);
    await clickButton(page, "Buy for €29.99");
    await clickButton(page, "Continue");
    await page.getByRole("radio", { name: "Ocean", checked: true }).waitFor();

    await page.reload();

    expect(
        await page.getByRole("radio", { name: "Ocean", exact: true }).isChecked()
    ).toBe(true);
});

test("restores a backup on a fresh install", async () => {
    const oldPage = await openApp({ scenario: "plus", url: "/settings" });
    const backupText = await downloadText(oldPage, /^Export backup/);
    const newPage = await openApp({ url: "/settings" });

    await importBackup(newPage, backupText);
    await newPage.reload();

    const restoredText = await downloadText(newPage, /^Export backup/);
    expect(JSON.parse(restoredText)).toEqual(JSON.parse(backupText));
});
