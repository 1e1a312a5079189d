import {
    calculatePlannedSleep,
    calculateSuggestedBedtime
} from "@/domain/rhythm/suggestedBedtime";

import { createSamplePlan } from "../../../dev/sampleData";
import { createDailyNights } from "../../support/createDailyNights";

const TODAY = "2027-04-14";
const SEVEN_HOUR_NIGHTS = createDailyNights(TODAY, ["07:00", "07:00"], {
    bedtime: "00:00"
});

describe("calculatePlannedSleep", () => {
    test.each([
        ["the baseline when it is longer", 460, 460],
        ["the current average when it is longer", 400, 420],
        ["the current average without a baseline", null, 420],
        ["20 h for a longer baseline", 1e300, 1200]
    ])("uses %s", (_, baselineDurationMin, durationMin) => {
        const plan = createSamplePlan(TODAY, { baselineDurationMin });

        expect(calculatePlannedSleep(plan, SEVEN_HOUR_NIGHTS, TODAY)).toEqual({
            durationMin,
            isAssumed: false
        });
    });

    test("assumes 8 h without data", () => {
        const plan = createSamplePlan(TODAY, { baselineDurationMin: null });

        expect(calculatePlannedSleep(plan, [], TODAY)).toEqual({
            durationMin: 480,
            isAssumed: true
        });
    });

    test("leaves nights before the last 14 dates out of the current average", () => {
        const plan = createSamplePlan(TODAY, { baselineDurationMin: 400 });

        expect(
            calculatePlannedSleep(plan, SEVEN_HOUR_NIGHTS, "2027-04-28").durationMin
        ).toBe(400);
    });
});

describe("calculateSuggestedBedtime", () => {
    test("subtracts the duration from the wake date's target", () => {
        const bedtime = calculateSuggestedBedtime(
            createSamplePlan(TODAY),
            "2027-04-17",
            480,
            "Europe/Berlin"
        );

        expect(bedtime).toBe(Date.parse("2027-04-16T23:15:00+02:00"));
    });

    test("keeps the elapsed duration when the clocks go forward", () => {
        const plan = createSamplePlan("2027-03-28");

        expect(calculateSuggestedBedtime(plan, "2027-03-28", 480, "Europe/Berlin")).toBe(
            Date.parse("2027-03-27T22:30:00+01:00")
        );
    });
});
