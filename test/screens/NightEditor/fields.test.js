import { act, fireEvent, screen } from "@testing-library/react-native";
import {
    fireGestureHandler,
    getByGestureTestId
} from "react-native-gesture-handler/jest-utils";

import { renderApp } from "../../support/renderApp";
import {
    advanceTime,
    confirmDate,
    enterText,
    layOutViews,
    pressButton,
    pressControl
} from "../../support/userActions";
import { NIGHT, openEditor, pickTime, readNights } from "./editorActions";

describe("fields", () => {
    test("stores quality, awakenings and note", async () => {
        const { database } = await openEditor();

        await pressControl("radio", "Quality 2 of 5");
        await pressButton("Increase times awake");
        await enterText("Note", "Late coffee");
        await pressButton("Save night");

        expect(readNights(database)).toMatchObject([
            { quality: 2, awakenings: 1, note: "Late coffee" }
        ]);
    });

    test("stores 0 awakenings as 0", async () => {
        const { database } = await openEditor();

        await pressButton("Decrease times awake");
        await pressButton("Save night");

        expect(readNights(database)[0].awakenings).toBe(0);
    });

    test("clears every optional field", async () => {
        const { database } = await openEditor(NIGHT);

        for (const fieldName of ["bedtime", "wake time", "quality", "times awake"]) {
            await pressButton(`Clear ${fieldName}`);
        }
        await enterText("Note", "");
        await pressButton("Save night");

        expect(readNights(database)).toMatchObject([
            { bedtime: null, wakeTime: null, quality: null, awakenings: null, note: null }
        ]);
    });

    test("moves both times with the date", async () => {
        const { database } = await openEditor(NIGHT);

        await pressButton("Change date");
        await confirmDate("2027-01-12");
        await pressButton("Save night");

        expect(readNights(database)).toMatchObject([
            {
                bedtime: "2027-01-11T23:30:00+01:00",
                wakeTime: "2027-01-12T07:00:00+01:00"
            }
        ]);
    });

    test("puts an evening Now in the night to tomorrow", async () => {
        const { database } = await openEditor(null, { now: "2027-04-14T23:10:00+02:00" });

        await pressButton("Set bedtime to now");
        await pressButton("Save night");

        expect(readNights(database)).toMatchObject([
            { date: "2027-04-15", bedtime: "2027-04-14T23:10:00+02:00" }
        ]);
    });

    test("hides Now for an earlier night", async () => {
        await openEditor(NIGHT);

        expect(screen.queryByRole("button", { name: /to now$/ })).toBeNull();
    });

    test("hides the bedtime's Now for a stored night that has ended", async () => {
        await openEditor(NIGHT, { now: "2027-04-13T23:10:00+02:00" });

        expect(screen.queryByRole("button", { name: "Set bedtime to now" })).toBeNull();
    });

    test("shows a skipped time as it will be stored", async () => {
        await renderApp({ url: "/night?date=2027-03-28" });

        await pickTime("Wake time", "02:30");

        expect(screen.getByLabelText("Wake time, 03:30, Sunday")).toBeOnTheScreen();
    });

    test("says that the date has another entry", async () => {
        await renderApp({ url: `/night?date=${NIGHT.date}`, data: { nights: [NIGHT] } });

        expect(screen.getByText("This date has 1 other entry")).toBeOnTheScreen();
    });
});

describe("duration", () => {
    test("updates before saving", async () => {
        await openEditor(NIGHT);

        await pickTime("Wake time", "08:15");

        expect(screen.getByText("8 h 45 min")).toBeOnTheScreen();
    });

    test("relates waking to the sunrise of the named place", async () => {
        await openEditor(NIGHT);

        expect(
            screen.getByText("You woke 46 min after sunrise in Berlin")
        ).toBeOnTheScreen();
    });

    test("asks about a duration only above 14 h", async () => {
        await openEditor(NIGHT);
        await pickTime("Bedtime", "17:00");
        expect(screen.queryByText("Is that right?")).toBeNull();

        await pickTime("Bedtime", "16:59");

        expect(screen.getByText("Is that right?")).toBeOnTheScreen();
    });
});

describe("bar", () => {
    // 18 h on 360 points: 3 min a point, with 23:30 at 110 and 07:00 at 260.
    const dragBar = async (x, translationX) => {
        await layOutViews({ width: 360 });
        await advanceTime(0);
        await act(async () =>
            fireGestureHandler(getByGestureTestId("night-bar-drag"), [
                { x, translationX: 0 },
                { translationX: 0 },
                { translationX }
            ])
        );
        await advanceTime(0);
    };

    test.each([
        ["bedtime in 5-minute steps", 110, -21, "Bedtime, 22:25, Monday"],
        ["wake time in 5-minute steps", 260, 11, "Wake time, 07:35, Tuesday"],
        ["bedtime no closer than 1 h to waking", 110, 200, "Bedtime, 06:00, Tuesday"]
    ])("drags the %s", async (_, x, translationX, expectedLabel) => {
        await openEditor(NIGHT);

        await dragBar(x, translationX);

        expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    });

    test("steps a time through the screen-reader action", async () => {
        await openEditor(NIGHT);

        fireEvent(
            screen.getByRole("adjustable", { name: "Wake time" }),
            "accessibilityAction",
            {
                nativeEvent: { actionName: "decrement" }
            }
        );

        expect(screen.getByLabelText("Wake time, 06:55, Tuesday")).toBeOnTheScreen();
    });
});

describe("route parameters", () => {
    test("shows a message for an unknown id", async () => {
        await renderApp({ url: "/night?id=unknown" });

        expect(screen.getByText("This night is not in your log")).toBeOnTheScreen();
    });

    test.each(["2027-02-30", "2031-01-01"])(
        "opens today for the date %s",
        async (date) => {
            await renderApp({ url: `/night?date=${date}` });

            expect(screen.getByText("Night to Wed 14 April")).toBeOnTheScreen();
        }
    );

    test("ignores an invalid time", async () => {
        await renderApp({ url: "/night?bedtime=25:00" });

        expect(screen.getByLabelText("Bedtime, not set")).toBeOnTheScreen();
    });
});
