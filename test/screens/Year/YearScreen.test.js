import { act, fireEvent, screen, within } from "@testing-library/react-native";
import {
    fireGestureHandler,
    getByGestureTestId
} from "react-native-gesture-handler/jest-utils";
import { Path } from "react-native-svg";

import { BERLIN, QUITO, REYKJAVIK } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import { advanceTime, layOutViews, pressButton } from "../../support/userActions";

const CURVE_LABEL = "Day length through the year";

const renderYear = ({ place = BERLIN, settings, ...options } = {}) =>
    renderApp({ url: "/year", data: { places: [place], settings }, ...options });

const getMap = () => screen.getByRole("img", { name: /^Light at every hour/ });

const adjustChart = (name, actionName) =>
    fireEvent(screen.getByRole("adjustable", { name }), "accessibilityAction", {
        nativeEvent: { actionName }
    });

test("asks for a place when there is none", async () => {
    await renderApp({ url: "/year" });

    expect(screen.getByText("Add a place")).toBeOnTheScreen();
});

describe("map", () => {
    test("draws one path per phase above night", async () => {
        await renderYear();

        expect(within(getMap()).UNSAFE_getAllByType(Path)).toHaveLength(6);
    });

    test("marks today", async () => {
        await renderYear();

        expect(within(getMap()).getByText("Today")).toBeOnTheScreen();
    });

    test("does not mark today in another year", async () => {
        await renderYear({ url: "/year?year=2028", isPlus: true });

        expect(within(getMap()).queryByText("Today")).toBeNull();
    });

    test("marks the first wake time in the chosen clock format", async () => {
        await renderYear({ settings: { wakeTimes: ["06:15", "08:00"], hour24: false } });

        expect(screen.getByText("You wake at 6:15 AM")).toBeOnTheScreen();
    });

    test("has a text summary", async () => {
        await renderYear();

        expect(getMap()).toHaveAccessibleName(/Earliest sunrise 04:43 on 17 June/);
    });
});

describe("day-length curve", () => {
    test("starts on today", async () => {
        await renderYear();

        expect(
            screen.getByRole("adjustable", { name: CURVE_LABEL })
        ).toHaveAccessibilityValue({
            text: "14 April, 13 h 51 min, 06:12 – 20:03"
        });
    });

    test("follows a drag", async () => {
        await renderYear();
        await layOutViews({ width: 365 });
        await advanceTime(0);

        act(() =>
            fireGestureHandler(getByGestureTestId(`${CURVE_LABEL}: drag`), [
                { x: 10 },
                { x: 20 },
                { x: 31.5 }
            ])
        );
        await advanceTime(0);

        expect(screen.getByText("Day length · 1 February")).toBeOnTheScreen();
    });

    test.each([
        ["increment", "15 April"],
        ["decrement", "13 April"],
        ["jumpForward", "14 May"]
    ])("moves on the screen-reader action %s", async (actionName, dateText) => {
        await renderYear();

        adjustChart(CURVE_LABEL, actionName);

        expect(screen.getByText(`Day length · ${dateText}`)).toBeOnTheScreen();
    });

    test("stops at the end of the year", async () => {
        await renderYear({ now: "2027-12-20T12:00:00+01:00" });

        adjustChart(CURVE_LABEL, "jumpForward");

        expect(screen.getByText("Day length · 31 December")).toBeOnTheScreen();
    });

    test("selects a solstice from its button", async () => {
        await renderYear();

        await pressButton("Solstice, 21 June");

        expect(screen.getByText("04:43 – 21:33")).toBeOnTheScreen();
    });
});

test("shows the averages of the selected month", async () => {
    await renderYear();

    adjustChart("Average day length by month", "increment");

    expect(screen.getByText("Monthly averages · May")).toBeOnTheScreen();
});

test("counts down to the longest day", async () => {
    await renderYear();

    expect(screen.getByText("21 June in 68 days")).toBeOnTheScreen();
});

test("counts down to next year's longest day once it has passed", async () => {
    await renderYear({ now: "2027-06-22T12:00:00+02:00" });

    expect(screen.getByText("21 June again in 364 days")).toBeOnTheScreen();
});

test("shows the daylight gained since the last solstice", async () => {
    await renderYear();

    expect(screen.getByText("6 h 12 min gained since 21 December")).toBeOnTheScreen();
});

test("qualifies the shortest day near the equator", async () => {
    await renderYear({ place: QUITO });

    expect(screen.getByText(/^This close to the equator/)).toBeOnTheScreen();
});

test("marks a latest sunset that falls on the next date", async () => {
    await renderYear({ place: REYKJAVIK });

    expect(screen.getByText("22 June · +1 day")).toBeOnTheScreen();
});
