import { formatFitbitCsv } from "../../../dev/sampleCsv";
import { createSampleNights } from "../../../dev/sampleData";
import { chooseTextFile } from "../../preview/chooseFile";

const createFitbitCsv = (nightCount) =>
    formatFitbitCsv(createSampleNights({ lastDate: "2027-04-14", nightCount }));

const HISTORY_FILE = {
    name: "fitbit_export_20270414.csv",
    text: `${createFitbitCsv(486)}
"2025-12-13 2:10PM","2025-12-13 2:45PM","31","4","0"
"2025-11-31 11:05PM","2025-12-01 6:50AM","402","63","22"`
};
const LOGGED_FILE = { name: "fitbit_export_20270414.csv", text: createFitbitCsv(90) };
const AMBIGUOUS_FILE = {
    name: "Sleep diary.csv",
    text: "date,bedtime,wake\n03/04/2027,23:30,07:00"
};
const INVALID_FILE = {
    name: "Sleep diary.csv",
    text: "date,bedtime,wake,quality\n2026-03-01,11:30,7:00,4\n2026-03-02,23:10,07:00,8"
};

const createCase = (name, file, finishPreparation) => ({
    name,
    url: "/import",
    scenario: "sample",
    prepare: async (page) => {
        await chooseTextFile(page, "Choose a CSV file", file);
        await page.getByRole("button", { name: "Choose another file" }).waitFor();
        await finishPreparation?.(page);
    }
});

export default [
    { name: "import-intro", url: "/import", scenario: "sample" },
    {
        name: "import-diary-example",
        url: "/import",
        scenario: "sample",
        prepare: (page) => page.getByText("Stays on this device").scrollIntoViewIfNeeded()
    },
    {
        name: "import-reading",
        url: "/import",
        scenario: "sample",
        prepare: async (page) => {
            await page.evaluate(
                "Blob.prototype.text = () => new Promise(() => {}); null"
            );
            await chooseTextFile(page, "Choose a CSV file", HISTORY_FILE);
        }
    },
    createCase("import-preview", HISTORY_FILE),
    createCase("import-skipped-rows", HISTORY_FILE, (page) =>
        page.getByText("Line 5", { exact: true }).scrollIntoViewIfNeeded()
    ),
    createCase("import-nothing-new", LOGGED_FILE),
    createCase("import-invalid-rows", INVALID_FILE),
    createCase("import-ambiguous-file", AMBIGUOUS_FILE),
    createCase("import-success", HISTORY_FILE, (page) =>
        page.getByRole("button", { name: "Import 366 nights" }).click()
    )
];
