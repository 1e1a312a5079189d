import { act, fireEvent, screen } from "@testing-library/react-native";

import { readUserData } from "@/database/queries";

import { createNight } from "../../../dev/sampleData";
import { BERLIN } from "../../../dev/samplePlaces";
import { createBackupText } from "../../support/backupFixture";
import { createPickedFile } from "../../support/fakeServices";
import { renderApp } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

const EXPORT_NAME = /^Export backup/;
const IMPORT_NAME = /^Import backup/;

const createBackupFile = (editBackup) =>
    createPickedFile("backup.json", createBackupText(editBackup));

/** Returns the result of renderApp and initialData, the rows before any action. */
const renderSettings = async (pickedFile = null) => {
    const app = await renderApp({
        url: "/settings",
        data: { places: [BERLIN], nights: [createNight({ date: "2027-04-01" })] }
    });

    app.services.files.pickFile.mockResolvedValue(pickedFile);
    return { ...app, initialData: readUserData(app.database) };
};

describe("export", () => {
    test("shares a JSON file named after the date", async () => {
        const { services } = await renderSettings();

        await pressButton(EXPORT_NAME);

        expect(services.files.shareTextFile).toHaveBeenCalledWith({
            name: "sunwake-backup-2027-04-14.json",
            mimeType: "application/json",
            text: expect.stringContaining("2027-04-01")
        });
    });

    test("reports the file as created, since the share may have been cancelled", async () => {
        await renderSettings();

        await pressButton(EXPORT_NAME);

        expect(
            screen.getByText("Backup file created with 1 night, 1 place and 0 plans.")
        ).toBeOnTheScreen();
    });

    test("blocks both actions while the share sheet is open", async () => {
        const { services } = await renderSettings();
        services.files.shareTextFile.mockReturnValue(new Promise(() => {}));

        await pressButton(EXPORT_NAME);

        expect(screen.getByRole("button", { name: EXPORT_NAME })).toBeBusy();
        expect(screen.getByRole("button", { name: IMPORT_NAME })).toBeDisabled();
    });

    test("opens one share sheet on a double tap", async () => {
        const { services } = await renderSettings();
        const button = screen.getByRole("button", { name: EXPORT_NAME });

        await act(async () => {
            fireEvent.press(button);
            fireEvent.press(button);
        });

        expect(services.files.shareTextFile).toHaveBeenCalledTimes(1);
    });

    test("names the cause of a failure", async () => {
        const { services } = await renderSettings();
        services.files.shareTextFile.mockRejectedValue(new Error("No space left."));

        await pressButton(EXPORT_NAME);

        expect(screen.getByRole("alert")).toHaveTextContent(/No space left/);
    });
});

describe("import", () => {
    test("asks for confirmation with the counts on both sides", async () => {
        const { services } = await renderSettings(createBackupFile());

        await pressButton(IMPORT_NAME);

        const [{ title, message }] = services.dialogs.requestConfirmation.mock.lastCall;
        expect(title).toBe("Replace all data?");
        expect(message).toContain("On this device: 1 night, 1 place and 0 plans.");
        expect(message).toContain("In the backup: 3 nights, 2 places and 2 plans.");
    });

    test("shows the imported settings and the result", async () => {
        await renderSettings(createBackupFile());

        await pressButton(IMPORT_NAME);

        expect(screen.getByText("Backup imported")).toBeOnTheScreen();
        expect(screen.getByRole("radio", { name: "12-hour" })).toBeChecked();
    });

    test("schedules the imported reminders", async () => {
        const { services } = await renderSettings(createBackupFile());

        await pressButton(IMPORT_NAME);

        expect([...services.notifier.pending.values()]).toContainEqual(
            expect.objectContaining({ eventKey: "juneSolstice:2027-06-21" })
        );
    });

    test("changes nothing when the confirmation is declined", async () => {
        const { services, database, initialData } =
            await renderSettings(createBackupFile());
        services.dialogs.requestConfirmation.mockResolvedValue(false);

        await pressButton(IMPORT_NAME);

        expect(readUserData(database)).toEqual(initialData);
    });

    test("shows no error when the picker is cancelled", async () => {
        await renderSettings();

        await pressButton(IMPORT_NAME);

        expect(screen.queryByRole("alert")).toBeNull();
        expect(screen.getByRole("button", { name: IMPORT_NAME })).toBeEnabled();
    });

    test.each([
        [
            "invalid JSON",
            createPickedFile("notes.txt", "Buy milk"),
            /not a Sunwake backup/
        ],
        [
            "an unknown version",
            createBackupFile((backup) => (backup.version = 2)),
            /version 2/
        ],
        [
            "a duplicate id",
            createBackupFile((backup) => backup.nights.push(backup.nights[0])),
            /Night 4 .*id: An earlier entry/
        ],
        [
            "an impossible date",
            createBackupFile((backup) => (backup.nights[2].date = "2027-04-31")),
            /not a real date/
        ],
        [
            "an out-of-range value",
            createBackupFile((backup) => (backup.nights[2].awakenings = 21)),
            /from 0 to 20/
        ],
        [
            "a file over 32 MB",
            { ...createBackupFile(), sizeBytes: 40_000_000 },
            /larger than 32 MB/
        ]
    ])("rejects %s with its cause and no change", async (_, file, expectedCause) => {
        const { database, initialData } = await renderSettings(file);

        await pressButton(IMPORT_NAME);

        expect(screen.getByRole("alert")).toHaveTextContent(expectedCause);
        expect(readUserData(database)).toEqual(initialData);
    });

    test("reports a failed write", async () => {
        const { rejectWrites } = await renderSettings(createBackupFile());
        rejectWrites();

        await pressButton(IMPORT_NAME);

        expect(screen.getByRole("alert")).toHaveTextContent(/Your data is unchanged/);
    });

    test("clears an error on the next attempt", async () => {
        const { services } = await renderSettings(createBackupFile());
        services.files.pickFile.mockResolvedValueOnce(createPickedFile("empty.json", ""));
        await pressButton(IMPORT_NAME);

        await pressButton(IMPORT_NAME);

        expect(screen.queryByRole("alert")).toBeNull();
    });
});
