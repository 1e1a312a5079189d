import { canShowDriftHint, detectWakeDrift } from "@/domain/sleep/wakeDrift";

import { createNight, createSamplePlan } from "../../../dev/sampleData";
import { createDailyNights, createTwoWeeks } from "../../support/createDailyNights";

const TODAY = "2027-04-14";

const createWeek = (lastDate, wakeTime, fields) =>
    createDailyNights(lastDate, Array(7).fill(wakeTime), fields);

describe("detectWakeDrift", () => {
    test("reports a shift of 45 minutes with both means", () => {
        expect(
            detectWakeDrift(createTwoWeeks(TODAY, "07:00", "07:45"), TODAY, null)
        ).toEqual({
            shiftMin: 45,
            previousWakeTime: "07:00",
            recentWakeTime: "07:45"
        });
    });

    test("ignores a shift of 44 minutes", () => {
        expect(
            detectWakeDrift(createTwoWeeks(TODAY, "07:00", "07:44"), TODAY, null)
        ).toBeNull();
    });

    test("reports 45 minutes between two fractional means", () => {
        const wakeTimes = [
            ...Array(6).fill("08:00"),
            "08:01",
            ...Array(6).fill("08:45"),
            "08:46"
        ];

        expect(
            detectWakeDrift(createDailyNights(TODAY, wakeTimes), TODAY, null).shiftMin
        ).toBeCloseTo(45);
    });

    test("measures an earlier shift across midnight", () => {
        expect(
            detectWakeDrift(createTwoWeeks(TODAY, "00:30", "23:30"), TODAY, null).shiftMin
        ).toBe(-60);
    });

    test("needs 14 dates with a wake time", () => {
        const nights = createTwoWeeks(TODAY, "07:00", "09:00").slice(0, 13);

        expect(detectWakeDrift(nights, TODAY, null)).toBeNull();
    });

    test("skips dates without a wake time", () => {
        const nights = [
            ...createWeek(TODAY, "08:00"),
            createNight({ date: "2027-04-05", bedtime: "23:00" }),
            ...createWeek("2027-04-01", "07:00")
        ];

        expect(detectWakeDrift(nights, TODAY, null).shiftMin).toBe(60);
    });

    test("takes the wake time of a date's longest entry", () => {
        const nights = [
            createNight({ date: TODAY, bedtime: "15:00", wakeTime: "16:00" }),
            ...createDailyNights(TODAY, Array(14).fill("07:00"), { bedtime: "23:00" })
        ];

        expect(detectWakeDrift(nights, TODAY, null)).toBeNull();
    });

    test("ignores nights after today", () => {
        expect(
            detectWakeDrift(createTwoWeeks("2027-04-15", "07:00", "09:00"), TODAY, null)
        ).toBeNull();
    });

    test("reports when the latest wake time is 6 days old", () => {
        expect(
            detectWakeDrift(createTwoWeeks("2027-04-08", "07:00", "08:00"), TODAY, null)
                .shiftMin
        ).toBe(60);
    });

    test("returns null when the latest wake time is 7 days old", () => {
        expect(
            detectWakeDrift(createTwoWeeks("2027-04-07", "07:00", "08:00"), TODAY, null)
        ).toBeNull();
    });

    test("returns null for a shift in the active plan's direction", () => {
        const nights = createTwoWeeks(TODAY, "08:00", "07:00");

        expect(detectWakeDrift(nights, TODAY, createSamplePlan(TODAY))).toBeNull();
    });

    test("reports a shift against the active plan's direction", () => {
        const nights = createTwoWeeks(TODAY, "08:00", "09:00");

        expect(detectWakeDrift(nights, TODAY, createSamplePlan(TODAY)).shiftMin).toBe(60);
    });

    test("returns null after a change of offset of over 60 minutes", () => {
        const nights = [
            ...createWeek(TODAY, "05:00", { timeZone: "America/New_York" }),
            ...createWeek("2027-04-07", "07:00")
        ];

        expect(detectWakeDrift(nights, TODAY, null)).toBeNull();
    });

    test("reports across a clock change of 60 minutes", () => {
        const nights = createTwoWeeks("2027-04-03", "07:00", "08:00");

        expect(detectWakeDrift(nights, "2027-04-03", null).shiftMin).toBe(60);
    });
});

describe("canShowDriftHint", () => {
    test.each([
        ["was never shown", null, false, true],
        ["was shown today", TODAY, false, true],
        ["was dismissed today", TODAY, true, false],
        ["was shown yesterday", "2027-04-13", false, false],
        ["was shown 6 days ago", "2027-04-08", false, false],
        ["was dismissed 7 days ago", "2027-04-07", true, true],
        ["was shown tomorrow, across the date line", "2027-04-15", false, false],
        ["was shown under a clock set years ahead", "2031-01-01", true, true]
    ])(
        "decides for a hint that %s",
        (_, driftHintShownDate, isDriftHintDismissed, expected) => {
            expect(
                canShowDriftHint({ driftHintShownDate, isDriftHintDismissed }, TODAY)
            ).toBe(expected);
        }
    );
});
