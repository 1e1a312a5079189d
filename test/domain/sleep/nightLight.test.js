import {
    calculateAxisPhases,
    calculateWakeAfterSunriseMin,
    findLightPlace
} from "@/domain/sleep/nightLight";
import { toClockTime } from "@/domain/time/clockTime";

import { createNight } from "../../../dev/sampleData";
import { BERLIN, LONGYEARBYEN, NEW_YORK, TROMSO } from "../../../dev/samplePlaces";

const AXIS = { startMin: -360, endMin: 720 };

const createWake = (date, wakeTime) => createNight({ date, wakeTime });

describe("findLightPlace", () => {
    const berlinNight = createWake("2027-04-14", "07:00");

    test("prefers the selected place among those with the night's offset", () => {
        expect(findLightPlace(berlinNight, TROMSO, [BERLIN, TROMSO])).toBe(TROMSO);
    });

    test("takes a saved place when the selected one has another offset", () => {
        expect(findLightPlace(berlinNight, NEW_YORK, [NEW_YORK, BERLIN])).toBe(BERLIN);
    });

    test("returns null when no place has the night's offset", () => {
        expect(findLightPlace(berlinNight, NEW_YORK, [NEW_YORK])).toBeNull();
    });

    test("takes the selected place for a night without times", () => {
        const night = createNight({ date: "2027-04-14" });

        expect(findLightPlace(night, NEW_YORK, [BERLIN, NEW_YORK])).toBe(NEW_YORK);
    });
});

describe("calculateAxisPhases", () => {
    test.each([
        ["2027-03-27", "05:53"],
        ["2027-03-28", "06:51"]
    ])("puts Berlin's sunrise on %s at %s on the clock", (date, expected) => {
        const sunrisePhase = calculateAxisPhases(BERLIN, date, AXIS).find(
            ({ phase, startMin }) => phase === "golden" && startMin > 0
        );

        expect(toClockTime(sunrisePhase.startMin)).toBe(expected);
    });

    test.each(["2027-03-28", "2027-06-21", "2027-10-31"])(
        "fills the axis without gaps on %s",
        (date) => {
            const phases = calculateAxisPhases(TROMSO, date, AXIS);

            expect([...phases.map((phase) => phase.startMin), AXIS.endMin]).toEqual([
                AXIS.startMin,
                ...phases.map((phase) => phase.endMin)
            ]);
        }
    );

    test("returns one phase during polar day", () => {
        expect(calculateAxisPhases(LONGYEARBYEN, "2027-06-21", AXIS)).toEqual([
            { phase: "day", ...AXIS }
        ]);
    });
});

describe("calculateWakeAfterSunriseMin", () => {
    test.each([
        ["07:00", 137],
        ["04:43", 0],
        ["04:00", -43]
    ])("compares %s with a sunrise at 04:43", (wakeTime, expectedMin) => {
        const night = createWake("2027-06-21", wakeTime);

        expect(calculateWakeAfterSunriseMin(night, BERLIN)).toBe(expectedMin);
    });

    test("uses the night's date when wakeTime records another", () => {
        const night = { date: "2027-06-21", wakeTime: "2027-06-22T07:00:41+02:00" };

        expect(calculateWakeAfterSunriseMin(night, BERLIN)).toBe(137);
    });

    test("returns null without a sunrise", () => {
        const night = createWake("2027-06-21", "07:00");

        expect(calculateWakeAfterSunriseMin(night, LONGYEARBYEN)).toBeNull();
    });
});
