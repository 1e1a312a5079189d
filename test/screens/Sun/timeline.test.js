import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
    fireGestureHandler,
    getByGestureTestId
} from "react-native-gesture-handler/jest-utils";

import { BERLIN } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import {
    advanceTime,
    layOutViews,
    pressButton,
    pressControl
} from "../../support/userActions";

// At this width, one point of the sun's path is one minute of a 24-hour day.
const WIDTH = 1440;
const SETTLE_DURATION_MS = 50;

const renderTimeline = async ({ settings, ...options } = {}) => {
    const app = await renderApp({
        url: "/sun",
        data: { places: [BERLIN], settings },
        ...options
    });

    await layOutViews({ width: WIDTH });
    await advanceTime(SETTLE_DURATION_MS);
    return app;
};

const getSlider = () => screen.getByRole("adjustable", { name: "Time of day" });

const getShownTime = () => getSlider().props["aria-valuetext"].slice(0, 5);

/** Activates a gesture at the first of xCoordinates and moves it through the others. */
const performGesture = async (testId, xCoordinates) => {
    const events = xCoordinates.map((x) => ({ state: State.ACTIVE, x }));

    await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
    await advanceTime(SETTLE_DURATION_MS);
};

const adjustSlider = async (actionName) => {
    fireEvent(getSlider(), "accessibilityAction", { nativeEvent: { actionName } });
    await advanceTime(SETTLE_DURATION_MS);
};

describe("scrubbing", () => {
    test("a drag on the path moves the time, phase, altitude and direction", async () => {
        await renderTimeline();

        await performGesture("sun-path-pan", [700, 19 * 60 + 24]);

        expect(getSlider()).toHaveAccessibilityValue({ text: /^19:24, Golden hour/ });
        expect(screen.getByText("4.9° high")).toBeOnTheScreen();
        expect(screen.getByText("279° W")).toBeOnTheScreen();
    });

    test("a tap on the middle of the scrubber selects 12:00", async () => {
        await renderTimeline();

        await performGesture("scrubber-tap", [WIDTH / 2]);

        expect(getShownTime()).toBe("12:00");
    });

    test("a drag past the end stops at 23:59", async () => {
        await renderTimeline();

        await performGesture("scrubber-pan", [700, WIDTH + 50]);

        expect(getShownTime()).toBe("23:59");
    });

    test.each([
        [23, "2027-03-28T09:00:00+02:00", "12:30"],
        [25, "2027-10-31T09:00:00+01:00", "11:30"]
    ])("the scrubber spans a day of %i hours", async (hourCount, now, middleTime) => {
        await renderTimeline({ now });

        await performGesture("scrubber-pan", [100, WIDTH / 2]);

        expect(getSlider()).toHaveAccessibilityValue({ max: hourCount * 60 - 1 });
        expect(getShownTime()).toBe(middleTime);
    });

    test("ticks once at sunrise and once at sunset", async () => {
        const { services } = await renderTimeline();

        await performGesture("sun-path-pan", [300, 360, 380, 700, 1190, 1210, 1300]);

        expect(services.haptics.playTick).toHaveBeenCalledTimes(2);
    });

    test("does not tick when a drag begins beyond the horizon", async () => {
        const { services } = await renderTimeline();

        await performGesture("sun-path-pan", [1300, 1350]);

        expect(services.haptics.playTick).not.toHaveBeenCalled();
    });

    test.each([
        ["increment", "11:30"],
        ["decrement", "11:15"]
    ])("a screen reader's %s moves from 11:20 to %s", async (actionName, time) => {
        await renderTimeline();

        await adjustSlider(actionName);

        expect(getShownTime()).toBe(time);
    });
});

describe("the clock", () => {
    const NOW = "2027-04-14T11:20:59+02:00";

    test("moves the timeline on the minute", async () => {
        await renderTimeline({ now: NOW });

        await advanceTime(1000);
        await advanceTime(1000);

        expect(getShownTime()).toBe("11:21");
    });

    test("does not run backward through the day at midnight", async () => {
        await renderTimeline({ now: "2027-04-14T23:59:59+02:00" });

        await advanceTime(1000);
        await advanceTime(450);

        expect(getShownTime()).toBe("00:00");
    });

    test("leaves a scrubbed time unchanged", async () => {
        await renderTimeline({ now: NOW });
        await performGesture("sun-path-pan", [700, 900]);

        await advanceTime(1000);
        await advanceTime(1000);

        expect(getShownTime()).toBe("15:00");
    });

    test("takes over again after Now", async () => {
        await renderTimeline();
        await performGesture("sun-path-pan", [700, 900]);

        await pressButton("Now");
        await advanceTime(1000);

        expect(getShownTime()).toBe("11:20");
    });
});

describe("Play", () => {
    test("runs from midnight to noon in 5 s", async () => {
        await renderTimeline();

        await pressButton("Play the day");
        await advanceTime(5000);

        expect(getShownTime()).toMatch(/^(11:5|12:0)/);
    });

    test("stops at the end of the day after 10 s", async () => {
        await renderTimeline();

        await pressButton("Play the day");
        await advanceTime(10_100);

        expect(getShownTime()).toBe("23:59");
        expect(screen.getByRole("button", { name: "Play the day" })).toBeOnTheScreen();
    });

    test("resumes from a scrubbed time", async () => {
        await renderTimeline();
        await performGesture("sun-path-pan", [700, 900]);

        await pressButton("Play the day");
        await advanceTime(600);

        expect(getShownTime()).toMatch(/^16:/);
    });

    test("holds its time after Pause", async () => {
        await renderTimeline();
        await pressButton("Play the day");
        await advanceTime(1000);

        await pressButton("Pause");
        await advanceTime(2000);

        expect(getShownTime()).toMatch(/^02:/);
    });

    test("yields to a drag", async () => {
        await renderTimeline();
        await pressButton("Play the day");

        await performGesture("sun-path-pan", [700, 900]);
        await advanceTime(1000);

        expect(getShownTime()).toBe("15:00");
    });

    test("stops when another tab opens", async () => {
        await renderTimeline();
        await pressButton("Play the day");
        await advanceTime(1000);

        await pressControl("tab", "Sleep");
        await advanceTime(2000);
        await pressControl("tab", "Sun");

        expect(getShownTime()).toMatch(/^02:/);
    });

    test("steps by the hour with reduced motion", async () => {
        await renderTimeline({ settings: { reducedMotion: true } });
        const shownTimes = new Set();

        await pressButton("Play the day");
        for (let sampleIndex = 0; sampleIndex < 10; sampleIndex++) {
            await advanceTime(100);
            shownTimes.add(getShownTime());
        }

        expect([...shownTimes]).toEqual(["00:00", "01:00", "02:00"]);
    });
});

describe("render counts", () => {
    const STEP_COUNT = 20;

    /** Counts renders during the steps: each render gives an element a new props object. */
    const countRenders = async (performStep) => {
        const getTableProps = () => screen.getByLabelText(/^Sunrise,/).props;
        const tableProps = new Set([getTableProps()]);
        const sliderProps = new Set([getSlider().props]);

        for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
            await performStep(stepIndex);
            tableProps.add(getTableProps());
            sliderProps.add(getSlider().props);
        }
        return { table: tableProps.size - 1, slider: sliderProps.size - 1 };
    };

    test("scrubbing does not render the event table", async () => {
        await renderTimeline();

        const renderCounts = await countRenders((stepIndex) =>
            performGesture("sun-path-pan", [700, stepIndex * 70])
        );

        expect(renderCounts).toEqual({ table: 0, slider: STEP_COUNT });
    });

    test("Play does not render the event table", async () => {
        await renderTimeline();

        const renderCounts = await countRenders(async (stepIndex) => {
            if (stepIndex === 0) await pressButton("Play the day");
            await advanceTime(510);
        });

        expect(renderCounts).toEqual({ table: 0, slider: STEP_COUNT });
    });

    test("each change of date renders the event table", async () => {
        await renderTimeline({ isPlus: true });

        const renderCounts = await countRenders(() => pressButton("Next day"));

        expect(renderCounts.table).toBe(STEP_COUNT);
    });
});
