import { act, fireEvent, screen } from "@testing-library/react-native";

import { readUserData } from "@/database/queries";

import { formatFitbitCsv } from "../../../dev/sampleCsv";
import { createNight, createSampleNights } from "../../../dev/sampleData";
import { createPickedFile } from "../../support/fakeServices";
import { renderApp } from "../../support/renderApp";
import { advanceTime, pressButton } from "../../support/userActions";

const SETTLE_DURATION_MS = 100;
const LOGGED_NIGHT = createNight({
    date: "2027-01-12",
    bedtime: "23:30",
    wakeTime: "07:00"
});
const DIARY_FILE = createPickedFile(
    "diary.csv",
    [
        "date,bedtime,wake",
        "2027-01-11,23:00,06:30",
        "2027-01-12,23:30,07:00",
        "2027-01-13,06:30,07:00",
        "2027-01-14,23:15,07:10",
        "2027-01-15,,"
    ].join("\n")
);

const renderImport = (options) =>
    renderApp({ url: "/import", data: { nights: [LOGGED_NIGHT] }, ...options });

const chooseFile = async (services, file) => {
    services.files.pickFile.mockResolvedValueOnce(file);
    await pressButton(/^Choose/);
    await advanceTime(SETTLE_DURATION_MS);
};

const renderWithFile = async (file, options) => {
    const app = await renderImport(options);

    await chooseFile(app.services, file);
    return app;
};

const confirmImport = async () => {
    await pressButton(/^Import \d/);
    await advanceTime(SETTLE_DURATION_MS);
};

const readNights = (database) => readUserData(database).nights;

describe("choosing a file", () => {
    test("lists the supported apps", async () => {
        await renderImport();

        expect(
            screen.getAllByText(
                /^(Fitbit|Garmin Connect|Oura|Plees Tracker|Sleep as Android)$/
            )
        ).toHaveLength(5);
    });

    test("is busy while the file is read", async () => {
        await renderWithFile({ ...DIARY_FILE, readText: () => new Promise(() => {}) });

        expect(screen.getByRole("button", { name: "Reading file" })).toBeBusy();
    });

    test("keeps the preview when the picker is cancelled", async () => {
        const { services } = await renderWithFile(DIARY_FILE);

        await chooseFile(services, null);

        expect(screen.getByRole("button", { name: "Import 3 nights" })).toBeOnTheScreen();
    });

    test("reports a picker that fails", async () => {
        const { services } = await renderImport();
        services.files.pickFile.mockRejectedValueOnce(new Error("No provider"));

        await pressButton("Choose a CSV file");

        expect(screen.getByText(/The file could not be opened/)).toBeOnTheScreen();
    });

    test.each([
        [
            "an unknown file",
            createPickedFile("steps.csv", "day,steps"),
            /name the columns/
        ],
        [
            "a file over 32 MB",
            { ...DIARY_FILE, sizeBytes: 2 ** 25 + 1 },
            /larger than 32 MB/
        ],
        [
            "a file that cannot be decoded",
            {
                ...DIARY_FILE,
                readText: () => Promise.reject(new Error("Unknown encoding"))
            },
            /could not be read as text/
        ]
    ])("names the cause for %s", async (_, file, expectedMessage) => {
        await renderWithFile(file);

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });
});

describe("the preview", () => {
    test("names the source and the date range", async () => {
        await renderWithFile(DIARY_FILE);

        expect(screen.getByText("From Sunwake or a spreadsheet")).toBeOnTheScreen();
        expect(screen.getByText("11 Jan 2027 – 15 Jan 2027")).toBeOnTheScreen();
    });

    test("reports three new nights and the reasons for two skipped rows", async () => {
        await renderWithFile(DIARY_FILE);

        expect(screen.getByLabelText("New: 3")).toBeOnTheScreen();
        expect(screen.getByLabelText("Already in your log: 1")).toBeOnTheScreen();
        expect(screen.getByLabelText(/^Line 3, .* already logged/)).toBeOnTheScreen();
        expect(screen.getByLabelText(/^Line 4, Sleep must be between/)).toBeOnTheScreen();
    });

    test("shows the latest new nights on the 12-hour clock", async () => {
        await renderWithFile(DIARY_FILE, { data: { settings: { hour24: false } } });

        expect(screen.getByText("11:15 PM – 7:10 AM")).toBeOnTheScreen();
    });

    test("writes nothing", async () => {
        const { database } = await renderWithFile(DIARY_FILE);

        expect(readNights(database)).toEqual([LOGGED_NIGHT]);
    });

    test("skips a row after tomorrow", async () => {
        await renderWithFile(
            createPickedFile("diary.csv", "date,bedtime,wake\n2027-04-16,23:30,07:00")
        );

        expect(screen.getByText("This date is in the future.")).toBeOnTheScreen();
    });

    test("says so when no row is valid", async () => {
        await renderWithFile(
            createPickedFile("diary.csv", "date,bedtime,wake\n2027-02-30,,")
        );

        expect(screen.getByText("No row can be imported")).toBeOnTheScreen();
    });

    test("renders only the first of 2,000 skipped rows", async () => {
        const nights = createSampleNights({ lastDate: "2027-04-14", nightCount: 2000 });
        const file = createPickedFile("fitbit.csv", formatFitbitCsv(nights));

        await renderWithFile(file, { data: { nights } });

        expect(screen.getAllByLabelText(/^Line \d/).length).toBeLessThan(50);
    });
});

describe("importing", () => {
    test("adds the new nights and keeps the logged one", async () => {
        const { database } = await renderWithFile(DIARY_FILE);

        await confirmImport();

        expect(readNights(database)).toMatchObject([
            LOGGED_NIGHT,
            { date: "2027-01-11" },
            { date: "2027-01-14" },
            { date: "2027-01-15" }
        ]);
    });

    test("reads clock times in the device's zone", async () => {
        const { database } = await renderWithFile(DIARY_FILE, {
            data: {},
            deviceTimeZone: "America/New_York"
        });

        await confirmImport();

        expect(readNights(database)[0].wakeTime).toBe("2027-01-11T06:30:00-05:00");
    });

    test("leads from the result to the sleep log", async () => {
        const { getPathname } = await renderWithFile(DIARY_FILE);
        await confirmImport();

        await pressButton("Open sleep log");

        expect(getPathname()).toBe("/sleep");
    });

    test("imports once on a double tap", async () => {
        const { database } = await renderWithFile(DIARY_FILE);
        const button = screen.getByRole("button", { name: "Import 3 nights" });

        act(() => {
            fireEvent.press(button);
            fireEvent.press(button);
        });
        await advanceTime(SETTLE_DURATION_MS);

        expect(readNights(database)).toHaveLength(4);
        expect(screen.getByText("3 nights added")).toBeOnTheScreen();
    });

    test("offers nothing to import for the same file again", async () => {
        const { services } = await renderWithFile(DIARY_FILE);
        await confirmImport();

        await chooseFile(services, DIARY_FILE);

        expect(screen.getByText("Nothing new to add")).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: /^Import \d/ })).toBeNull();
    });

    test("keeps the preview when the write fails", async () => {
        const { rejectWrites } = await renderWithFile(DIARY_FILE);
        rejectWrites();

        await confirmImport();

        expect(screen.getByText(/The nights could not be added/)).toBeOnTheScreen();
        expect(screen.getByRole("button", { name: "Import 3 nights" })).not.toBeBusy();
    });
});
