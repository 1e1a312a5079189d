import {
    calculateSolsticeProgress,
    countDaysToSolstice
} from "@/domain/year/solsticeDays";

import { BERLIN, MELBOURNE } from "../../../dev/samplePlaces";

describe("calculateSolsticeProgress", () => {
    test.each([
        ["2027-01-01", "2026-12-21", "2027-06-21"],
        ["2027-06-21", "2026-12-21", "2027-06-21"],
        ["2027-06-22", "2027-06-21", "2027-12-22"],
        ["2027-07-01", "2027-06-21", "2027-12-22"],
        ["2027-12-31", "2027-12-22", "2028-06-20"]
    ])("puts %s between %s and %s", (date, previousDate, nextDate) => {
        expect(calculateSolsticeProgress(BERLIN, date)).toMatchObject({
            previous: { date: previousDate },
            next: { date: nextDate }
        });
    });

    test("makes June's solstice the shortest day in the southern hemisphere", () => {
        expect(calculateSolsticeProgress(MELBOURNE, "2027-04-14").next.kind).toBe(
            "shortest"
        );
    });

    test("measures the day length gained since the shortest day", () => {
        // 13 h 51 min on 14 April, and 7 h 39 min on 21 December.
        expect(calculateSolsticeProgress(BERLIN, "2027-04-14").changeMin).toBeCloseTo(
            372,
            0
        );
    });

    test("measures a loss after the longest day", () => {
        expect(calculateSolsticeProgress(BERLIN, "2027-08-01").changeMin).toBeLessThan(0);
    });
});

describe("countDaysToSolstice", () => {
    test.each([
        ["2027-04-14", 68],
        ["2027-06-21", 0],
        ["2027-06-22", 364]
    ])("counts from %s to the next longest day", (date, dayCount) => {
        expect(countDaysToSolstice(BERLIN, date, "longest")).toBe(dayCount);
    });
});
