import { readFile } from "node:fs/promises";

import { chooseTextFile } from "../../scripts/preview/chooseFile";
import { readCsvFixture } from "../support/csvFixtures";
import { clickButton, findVisibleText, openApp } from "./support/journey";

const FITBIT_FILE = { name: "fitbit.csv", text: readCsvFixture("fitbit") };

test("shows imported nights in the sleep log", async () => {
    const page = await openApp({ url: "/settings" });

    await clickButton(page, /^Import nights/);
    await chooseTextFile(page, "Choose a CSV file", FITBIT_FILE);
    await clickButton(page, "Import 3 nights");
    await clickButton(page, "Open sleep log");

    expect(await findVisibleText(page, "00:20 – 07:05")).toContain("00:20 – 07:05");
});

test("finds nothing new in its own export", async () => {
    const page = await openApp({ url: "/settings", scenario: "plus" });
    const [download] = await Promise.all([
        page.waitForEvent("download"),
        clickButton(page, /^Export CSV/)
    ]);

    await clickButton(page, /^Import nights/);
    await chooseTextFile(page, "Choose a CSV file", {
        name: download.suggestedFilename(),
        text: await readFile(await download.path(), "utf8")
    });

    expect(await findVisibleText(page, /^Nothing new/)).toBe("Nothing new to add");
});
