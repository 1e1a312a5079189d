import { calculatePlanOverview } from "@/domain/rhythm/planOverview";

import { createNight, createSamplePlan } from "../../../dev/sampleData";
import { createDailyNights } from "../../support/createDailyNights";

// Day 8 of a plan from 08:00 to 07:00; days 6 to 8 have the target 07:30.
const TODAY = "2027-04-16";
const END_DATE = "2027-04-20";

const createPlan = (fields) =>
    createSamplePlan(TODAY, { startDate: "2027-04-08", ...fields });

const calculateOverview = (wakeTimes, planFields, today = TODAY) =>
    calculatePlanOverview(
        createPlan(planFields),
        createDailyNights(today, wakeTimes),
        today
    );

describe("isBehind", () => {
    test.each([
        ["exactly 2 steps late", ["08:00", "08:00", "08:00"], false],
        ["over 2 steps late on 3 days", ["08:01", "08:01", "08:01"], true],
        ["late on only 2 of 3 days", ["08:01", "07:30", "08:01"], false],
        ["late on the only 2 logged days", ["09:00", "09:00"], false],
        [
            "late on the 3 latest logged days, with a gap",
            ["09:00", "09:00", null, "09:00"],
            true
        ],
        ["back on target today", ["09:00", "09:00", "09:00", "07:30"], false],
        ["far ahead", ["06:00", "06:00", "06:00"], false]
    ])("decides for wake times %s", (_, wakeTimes, expected) => {
        expect(calculateOverview(wakeTimes).isBehind).toBe(expected);
    });

    test("counts early waking in a plan that moves later", () => {
        expect(
            calculateOverview(["07:59", "07:59", "07:59"], { targetWake: "09:00" })
                .isBehind
        ).toBe(true);
    });

    test("compares across midnight", () => {
        const planFields = { currentWake: "00:15", targetWake: "23:15" };

        expect(calculateOverview(["00:16", "00:16", "00:16"], planFields).isBehind).toBe(
            true
        );
    });

    test("ignores nights before the start date", () => {
        expect(
            calculateOverview(["09:00", "09:00", "09:00"], { startDate: "2027-04-15" })
                .isBehind
        ).toBe(false);
    });

    test("is false while paused", () => {
        const planFields = { state: "paused", pausedDate: TODAY };

        expect(calculateOverview(["09:00", "09:00", "09:00"], planFields).isBehind).toBe(
            false
        );
    });
});

describe("status", () => {
    test("is upcoming before the start date", () => {
        expect(calculateOverview([], {}, "2027-04-07").status).toBe("upcoming");
    });

    test("is running on the day before the end date", () => {
        expect(calculateOverview([], {}, "2027-04-19").status).toBe("running");
    });

    test("stays paused past the end date", () => {
        expect(
            calculateOverview([], { state: "paused", pausedDate: TODAY }, "2027-06-01")
                .status
        ).toBe("paused");
    });

    test.each([
        ["06:40", "reached"],
        ["07:14", "reached"],
        ["07:15", "finished"],
        [null, "finished"]
    ])("on the end date, with the wake time %s, is %s", (wakeTime, expected) => {
        expect(calculateOverview([wakeTime], {}, END_DATE).status).toBe(expected);
    });

    test("is finished when the wake time of a one-step plan has not moved", () => {
        expect(calculateOverview(["08:00"], { targetWake: "07:50" }).status).toBe(
            "finished"
        );
    });
});

test("observes the longest entry of a date, not a later nap", () => {
    const nights = [
        createNight({ date: TODAY, bedtime: "14:00", wakeTime: "15:00" }),
        createNight({ date: TODAY, bedtime: "23:30", wakeTime: "07:30" })
    ];

    expect(calculatePlanOverview(createPlan(), nights, TODAY).latestWake.wakeTime).toBe(
        "07:30"
    );
});
