import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { enterText, pressButton, pressControl } from "../../support/userActions";
import { NIGHT, openEditor, pickTime, readNights } from "./editorActions";

describe("saving", () => {
    test("stores a new night in the device's zone", async () => {
        const { database } = await openEditor(null, { deviceTimeZone: "Asia/Tokyo" });

        await pickTime("Wake time", "07:00");
        await pressButton("Save night");

        expect(readNights(database)).toMatchObject([
            { wakeTime: "2027-04-14T07:00:00+09:00", timeZone: "Asia/Tokyo" }
        ]);
    });

    test("shows an edit in the log", async () => {
        await openEditor(NIGHT);

        await pickTime("Wake time", "08:00");
        await pressButton("Save night");

        expect(screen.getByText("23:30 – 08:00")).toBeOnTheScreen();
    });

    test("keeps the times of an imported night when its quality changes", async () => {
        const times = {
            bedtime: "2027-04-12T23:12:41-04:00",
            wakeTime: "2027-04-13T06:58:07-04:00",
            timeZone: null
        };
        const { database } = await openEditor({ ...NIGHT, ...times });

        await pressControl("radio", "Quality 1 of 5");
        await pressButton("Save night");

        expect(readNights(database)).toMatchObject([{ ...times, quality: 1 }]);
    });

    test("saves once on a double tap", async () => {
        const { database } = await openEditor();
        const button = screen.getByRole("button", { name: "Save night" });

        await act(async () => {
            fireEvent.press(button);
            fireEvent.press(button);
        });

        expect(readNights(database)).toHaveLength(1);
    });

    test("rejects an invalid duration and keeps the input", async () => {
        const { database } = await openEditor(NIGHT);

        await pickTime("Bedtime", "06:30");
        await pressButton("Save night");

        expect(screen.getByRole("alert")).toHaveTextContent(/between 1 and 20 hours/);
        expect(screen.getByLabelText("Bedtime, 06:30, Tuesday")).toBeOnTheScreen();
        expect(readNights(database)).toEqual([NIGHT]);
    });

    test("saves a duration above 14 h", async () => {
        const { database } = await openEditor(NIGHT);

        await pickTime("Bedtime", "11:30");
        await pressButton("Save night");

        expect(readNights(database)[0].bedtime).toBe("2027-04-12T11:30:00+02:00");
    });

    test("shows a message and keeps the input when the write fails", async () => {
        const { rejectWrites } = await openEditor();

        await enterText("Note", "Late coffee");
        rejectWrites();
        await pressButton("Save night");

        expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
        expect(screen.getByLabelText("Note")).toHaveDisplayValue("Late coffee");
    });

    test("saves on a retry after a failed write", async () => {
        const { database, rejectWrites } = await openEditor();

        rejectWrites();
        await pressButton("Save night");
        database.run("PRAGMA query_only = OFF");
        await pressButton("Save night");

        expect(readNights(database)).toHaveLength(1);
    });
});

describe("deleting", () => {
    test("deletes the night and returns to the log", async () => {
        await openEditor(NIGHT);

        await pressButton("Delete night");

        expect(screen.getByText("No nights yet")).toBeOnTheScreen();
    });

    test("restores the stored night, not the edits, on Undo", async () => {
        const { database } = await openEditor(NIGHT);

        await enterText("Note", "Edited");
        await pressButton("Delete night");
        await pressButton("Undo");

        expect(readNights(database)).toEqual([NIGHT]);
    });
});

describe("discarding", () => {
    test("closes without confirmation when nothing changed", async () => {
        const { services, getPathname } = await openEditor(NIGHT);

        await pressButton("Cancel");

        expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
        expect(getPathname()).toBe("/sleep");
    });

    test("closes without confirmation after a save", async () => {
        const { services, getPathname } = await openEditor(NIGHT);

        await enterText("Note", "Edited");
        await pressButton("Save night");

        expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
        expect(getPathname()).toBe("/sleep");
    });

    test("discards the edits after confirmation", async () => {
        const { database, getPathname } = await openEditor(NIGHT);

        await enterText("Note", "Edited");
        await pressButton("Cancel");

        expect(getPathname()).toBe("/sleep");
        expect(readNights(database)).toEqual([NIGHT]);
    });

    test.each([
        ["Cancel", () => pressButton("Cancel")],
        ["back navigation", () => act(async () => router.back())]
    ])("keeps the edits when discarding on %s is declined", async (_, leaveEditor) => {
        const { services } = await openEditor(NIGHT);

        services.dialogs.requestConfirmation.mockResolvedValue(false);
        await enterText("Note", "Edited");
        await leaveEditor();

        expect(screen.getByLabelText("Note")).toHaveDisplayValue("Edited");
    });
});
