import { formatBackup } from "@/domain/backup/backup";

import { createNight, createUserData } from "../../../dev/sampleData";

const SETTINGS = { scenario: "sample", url: "/settings" };

const scrollToText = (text) => (page) =>
    page
        .getByText(text, { exact: true })
        .evaluate((element) => element.scrollIntoView({ block: "start" }));

const importNight = (fields) => async (page) => {
    const nights = [createNight({ date: "2027-01-12", ...fields })];
    const fileChooserPromise = page.waitForEvent("filechooser");

    await scrollToText("Purchases")(page);
    await page.getByRole("button", { name: "Import backup" }).click();
    const fileChooser = await fileChooserPromise;
    await fileChooser.setFiles({
        name: "backup.json",
        mimeType: "application/json",
        buffer: Buffer.from(formatBackup(createUserData({ nights })))
    });
};

export default [
    { ...SETTINGS, name: "settings-free" },
    { ...SETTINGS, name: "settings-plus", scenario: "plus" },
    { ...SETTINGS, name: "settings-lapsed", data: { settings: { theme: "dusk" } } },
    { ...SETTINGS, name: "settings-about", prepare: scrollToText("About") },
    { ...SETTINGS, name: "settings-import-confirmation", prepare: importNight({}) },
    {
        ...SETTINGS,
        name: "settings-import-rejected",
        prepare: importNight({ quality: 9 })
    }
];
