import { formatBackup } from "@/domain/backup/backup";

import { createNight, createUserData } from "../../../dev/sampleData";
import { chooseTextFile } from "../../preview/chooseFile";

const SETTINGS = { scenario: "sample", url: "/settings" };

const scrollToText = (text) => (page) =>
    page
        .getByText(text, { exact: true })
        .evaluate((element) => element.scrollIntoView({ block: "start" }));

const importNight = (fields) => async (page) => {
    const nights = [createNight({ date: "2027-01-12", ...fields })];

    await scrollToText("Purchases")(page);
    await chooseTextFile(page, "Import backup", {
        name: "backup.json",
        text: formatBackup(createUserData({ nights }))
    });
};

export default [
    { ...SETTINGS, name: "settings-free" },
    { ...SETTINGS, name: "settings-plus", scenario: "plus" },
    { ...SETTINGS, name: "settings-lapsed", data: { settings: { theme: "dusk" } } },
    { ...SETTINGS, name: "settings-display", prepare: scrollToText("Display") },
    { ...SETTINGS, name: "settings-about", prepare: scrollToText("About") },
    { ...SETTINGS, name: "settings-import-confirmation", prepare: importNight({}) },
    {
        ...SETTINGS,
        name: "settings-import-rejected",
        prepare: importNight({ quality: 9 })
    }
];
