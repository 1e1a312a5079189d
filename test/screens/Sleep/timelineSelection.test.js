import { act, screen } from "@testing-library/react-native";
import {
    fireGestureHandler,
    getByGestureTestId
} from "react-native-gesture-handler/jest-utils";

import { BERLIN } from "../../../dev/samplePlaces";
import { createDailyNights } from "../../support/createDailyNights";
import { renderApp } from "../../support/renderApp";
import { advanceTime, pressButton, pressControl } from "../../support/userActions";

const MARCH_NIGHTS = createDailyNights("2027-03-20", ["09:00", "09:00", "09:00"]);

// The 30 rows are 12 points high, and the first is 14 April.
const touchTimeline = async (testId, events) => {
    await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
    await advanceTime(0);
};

beforeEach(async () => {
    await renderApp({
        url: "/sleep?view=stats",
        isPlus: true,
        data: { nights: MARCH_NIGHTS, places: [BERLIN] }
    });
    await pressControl("radio", "30 days");
});

test("starts on the newest logged night", () => {
    expect(screen.getByText("Sat 20 Mar")).toBeOnTheScreen();
});

test("selects a tapped row", async () => {
    await touchTimeline("timeline-tap", [{ y: 30 }, { y: 30 }]);

    expect(screen.getByText("Mon 12 Apr")).toBeOnTheScreen();
});

test("stops a drag at the oldest row", async () => {
    await touchTimeline("timeline-drag", [{ y: 30 }, { y: 30 }, { y: 500 }]);

    expect(screen.getByText("Tue 16 Mar")).toBeOnTheScreen();
});

test("steps to the previous night", async () => {
    await pressButton("Previous night");

    expect(screen.getByText("Fri 19 Mar")).toBeOnTheScreen();
});

test.each(["Saturday 20 March, Woke at 09:00", "Edit night"])(
    "opens the selected night from %s",
    async (name) => {
        await pressButton(name);

        expect(
            screen.getByRole("button", { name: "Wake time, 09:00, Saturday" })
        ).toBeOnTheScreen();
    }
);

test("opens a new night on a selected date without one", async () => {
    await pressButton("Next night");

    await pressButton("Log night");

    expect(screen.getByText("Night to Sun 21 March")).toBeOnTheScreen();
});
