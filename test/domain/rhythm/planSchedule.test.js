import * as fc from "fast-check";

import {
    calculateTargetWake,
    getPlanEndDate,
    getPlanStep
} from "@/domain/rhythm/planSchedule";
import { planSchema } from "@/domain/schemas/planSchema";
import { addDays, countDaysBetween, listDates } from "@/domain/time/calendarDate";
import {
    calculateClockShiftMin,
    toClockTime,
    toMinuteOfDay
} from "@/domain/time/clockTime";

import { createSamplePlan } from "../../../dev/sampleData";

const START_DATE = "2027-04-08";

// From 08:00 to 07:00 in steps of 15 minutes every 3 days, unless fields differ.
const createPlan = (fields) =>
    createSamplePlan(START_DATE, { startDate: START_DATE, ...fields });

const listTargets = (plan, dayIndexes) =>
    dayIndexes.map((dayIndex) =>
        calculateTargetWake(plan, addDays(START_DATE, dayIndex))
    );

test("counts the start date as day 0", () => {
    expect(listTargets(createPlan(), [0, 2, 3, 6])).toEqual([
        "08:00",
        "08:00",
        "07:45",
        "07:30"
    ]);
});

test("returns currentWake before the start date", () => {
    expect(listTargets(createPlan(), [-5])).toEqual(["08:00"]);
});

test("caps the target at targetWake", () => {
    expect(listTargets(createPlan(), [12, 400])).toEqual(["07:00", "07:00"]);
});

test("moves later toward a later target", () => {
    expect(listTargets(createPlan({ targetWake: "09:00" }), [3, 6])).toEqual([
        "08:15",
        "08:30"
    ]);
});

test("takes the shorter way across midnight", () => {
    const plan = createPlan({ currentWake: "00:30", targetWake: "23:30" });

    expect(listTargets(plan, [3, 6, 9, 12])).toEqual([
        "00:15",
        "00:00",
        "23:45",
        "23:30"
    ]);
});

test("ends on day 12 for 4 steps of 3 days", () => {
    expect(
        getPlanEndDate(createPlan({ currentWake: "00:30", targetWake: "23:30" }))
    ).toBe("2027-04-20");
});

test("shortens the last step", () => {
    expect(listTargets(createPlan({ targetWake: "07:20" }), [6, 9])).toEqual([
        "07:30",
        "07:20"
    ]);
});

test("holds the target of pausedDate while paused", () => {
    const plan = createPlan({ state: "paused", pausedDate: "2027-04-12" });

    expect(listTargets(plan, [30])).toEqual(["07:45"]);
});

test("returns the dates and target of a step", () => {
    expect(getPlanStep(createPlan(), 1)).toEqual({
        index: 1,
        firstDate: "2027-04-11",
        lastDate: "2027-04-13",
        targetWake: "07:45"
    });
});

test.each([
    { targetWake: "08:00" },
    { stepMin: 4 },
    { stepMin: 31 },
    { daysPerStep: 0 },
    { daysPerStep: 8 }
])("rejects a plan with %j", (fields) => {
    const { error } = planSchema.safeParse(createPlan(fields));

    expect(error.issues[0].path).toEqual(Object.keys(fields));
});

test("moves targets one way, by at most stepMin, and ends on targetWake", () => {
    const planArbitrary = fc.record({
        startMinute: fc.integer({ min: 0, max: 1439 }),
        shiftMin: fc
            .integer({ min: -720, max: 719 })
            .filter((shiftMin) => shiftMin !== 0),
        stepMin: fc.integer({ min: 5, max: 30 }),
        daysPerStep: fc.integer({ min: 1, max: 7 })
    });

    fc.assert(
        fc.property(planArbitrary, ({ startMinute, shiftMin, stepMin, daysPerStep }) => {
            const plan = createPlan({
                currentWake: toClockTime(startMinute),
                targetWake: toClockTime(startMinute + shiftMin),
                stepMin,
                daysPerStep
            });
            const dates = listDates(
                START_DATE,
                countDaysBetween(START_DATE, getPlanEndDate(plan)) + 1
            );
            const minutes = dates.map((date) =>
                toMinuteOfDay(calculateTargetWake(plan, date))
            );
            const movesMin = minutes
                .slice(1)
                .map(
                    (minute, index) =>
                        Math.sign(shiftMin) *
                        calculateClockShiftMin(minutes[index], minute)
                );

            expect(
                movesMin.filter((moveMin) => moveMin < 0 || moveMin > stepMin)
            ).toEqual([]);
            expect(toClockTime(minutes.at(-1))).toBe(plan.targetWake);
        }),
        { seed: 20270408, numRuns: 300 }
    );
});
