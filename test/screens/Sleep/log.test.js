import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
    fireGestureHandler,
    getByGestureTestId
} from "react-native-gesture-handler/jest-utils";

import { readUserData } from "@/database/queries";

import { createNight, createSampleNights } from "../../../dev/sampleData";
import { BERLIN, NEW_YORK } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import { advanceTime, pressButton, pressControl } from "../../support/userActions";

const createSleep = (date, fields) =>
    createNight({ date, bedtime: "23:30", wakeTime: "07:00", ...fields });

const NIGHT = createSleep("2027-04-13", { quality: 4, awakenings: 2, note: "Rain" });

const renderLog = (nights, { places = [BERLIN], settings, ...options } = {}) =>
    renderApp({ url: "/sleep", data: { places, nights, settings }, ...options });

const swipeNight = async (translationX, endState = State.END) => {
    await act(async () =>
        fireGestureHandler(getByGestureTestId(`swipe-${NIGHT.id}`), [
            { state: State.BEGAN },
            { state: State.ACTIVE },
            { translationX },
            { translationX, state: endState }
        ])
    );
    await advanceTime(0);
};

describe("frame", () => {
    test("shows the empty state without nights", async () => {
        await renderLog([]);

        expect(screen.getByText("No nights yet")).toBeOnTheScreen();
    });

    test("opens the CSV import from the empty state", async () => {
        const { getPathname } = await renderLog([]);

        await pressButton("Import from CSV");

        expect(getPathname()).toBe("/import");
    });

    test("switches to the statistics", async () => {
        await renderLog([NIGHT]);

        await pressControl("radio", "Stats");

        expect(screen.getByRole("radio", { name: "Stats" })).toBeChecked();
        expect(screen.queryByText("Rain")).toBeNull();
    });

    test("shows the log for an unknown view parameter", async () => {
        await renderLog([NIGHT], { url: "/sleep?view=unknown" });

        expect(screen.getByText("Rain")).toBeOnTheScreen();
    });

    test("shows the latest night beside the list in a wide window", async () => {
        await renderLog([NIGHT], { windowMetrics: { width: 1024 } });

        expect(screen.getByText("Night to Tuesday 13 April")).toBeOnTheScreen();
    });
});

describe("rows", () => {
    test("labels a row with every field", async () => {
        await renderLog([NIGHT]);

        expect(
            screen.getByLabelText(
                "Tuesday 13 April, 7 h 30 min, 23:30 – 07:00, quality 4 of 5, awake 2 times, Rain"
            )
        ).toBeOnTheScreen();
    });

    test("groups by month, newest first, with the year of an earlier one", async () => {
        await renderLog([createSleep("2026-12-31"), NIGHT]);

        const headings = screen.getAllByRole("heading", { name: /April|December/ });

        expect(headings.map((heading) => heading.props.children)).toEqual([
            "April",
            "December 2026"
        ]);
    });

    test("follows the 12-hour setting", async () => {
        await renderLog([NIGHT], { settings: { hour24: false } });

        expect(screen.getByText("11:30 PM – 7:00 AM")).toBeOnTheScreen();
    });

    test("marks the night of a clock change", async () => {
        await renderLog([createSleep("2027-03-28")]);

        expect(screen.getByLabelText(/6 h 30 min.*clocks changed/)).toBeOnTheScreen();
    });

    test("adds up the entries of a date", async () => {
        const nap = createSleep(NIGHT.date, { bedtime: "14:00", wakeTime: "15:00" });

        await renderLog([NIGHT, nap]);

        expect(screen.getByText("8 h 30 min in all that day")).toBeOnTheScreen();
    });

    test("keeps the recorded clock times after travel", async () => {
        await renderLog([NIGHT], { deviceTimeZone: "Asia/Tokyo" });

        expect(screen.getByText("23:30 – 07:00")).toBeOnTheScreen();
    });

    test("mounts only the first rows of ten years of nights", async () => {
        await renderLog(createSampleNights({ lastDate: "2027-04-14", nightCount: 3650 }));

        expect(screen.getAllByLabelText(/quality \d of 5/).length).toBeLessThan(30);
    });
});

describe("daylight", () => {
    const newYorkNight = createSleep("2027-04-12", { timeZone: NEW_YORK.timeZone });

    test("names the selected place", async () => {
        await renderLog([NIGHT]);

        expect(screen.getByText("Daylight in Berlin")).toBeOnTheScreen();
    });

    test("names the saved place of a night with another offset", async () => {
        await renderLog([NIGHT, newYorkNight], { places: [BERLIN, NEW_YORK] });

        expect(screen.getByText("daylight in New York")).toBeOnTheScreen();
    });

    test("explains the plain track of a night without a matching place", async () => {
        await renderLog([NIGHT, newYorkNight]);

        expect(screen.getByText("no place saved in UTC−04:00")).toBeOnTheScreen();
    });

    test("explains the plain tracks of a month without a matching place", async () => {
        await renderLog([NIGHT], { places: [NEW_YORK] });

        expect(screen.getByText("No place saved in this time zone")).toBeOnTheScreen();
    });

    test("links to Places when none is saved", async () => {
        const { getPathname } = await renderLog([NIGHT], { places: [] });

        await pressButton(/See your nights on daylight/);

        expect(getPathname()).toBe("/places");
    });
});

describe("deletion", () => {
    test("deletes the stored night on a swipe", async () => {
        const { database } = await renderLog([NIGHT]);

        await swipeNight(-200);

        expect(readUserData(database).nights).toEqual([]);
    });

    test.each([
        ["short", -60, State.END],
        ["cancelled", -200, State.CANCELLED]
    ])("keeps the night after a %s swipe", async (_, translationX, endState) => {
        const { database } = await renderLog([NIGHT]);

        await swipeNight(translationX, endState);

        expect(readUserData(database).nights).toEqual([NIGHT]);
    });

    test("deletes through the screen-reader action", async () => {
        const { database } = await renderLog([NIGHT]);

        fireEvent(
            screen.getByRole("button", { name: /13 April/ }),
            "accessibilityAction",
            {
                nativeEvent: { actionName: "delete" }
            }
        );
        await advanceTime(0);

        expect(readUserData(database).nights).toEqual([]);
    });

    test("restores the identical row on Undo within 5 seconds", async () => {
        const { database } = await renderLog([NIGHT]);

        await swipeNight(-200);
        await advanceTime(4900);
        await pressButton("Undo");

        expect(readUserData(database).nights).toEqual([NIGHT]);
    });

    test("removes Undo after 5 seconds", async () => {
        await renderLog([NIGHT]);

        await swipeNight(-200);
        await advanceTime(5000);

        expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
    });

    test("keeps the row and shows a message when the deletion fails", async () => {
        const { rejectWrites } = await renderLog([NIGHT]);

        rejectWrites();
        await swipeNight(-200);

        expect(screen.getByText("The night could not be deleted.")).toBeOnTheScreen();
        expect(screen.getByText("Rain")).toBeOnTheScreen();
    });
});
