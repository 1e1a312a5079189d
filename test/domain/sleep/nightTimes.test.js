import {
    calculateNightDurationMin,
    hasClockChange,
    resolveNightTimes
} from "@/domain/sleep/nightTimes";

const resolveInBerlin = (date, bedtime, wakeTime) =>
    resolveNightTimes({ date, bedtime, wakeTime }, "Europe/Berlin");

describe("resolveNightTimes", () => {
    test("puts a bedtime later on the clock than the wake time on the previous date", () => {
        expect(resolveInBerlin("2027-01-12", "23:30", "07:00")).toEqual({
            bedtime: "2027-01-11T23:30:00+01:00",
            wakeTime: "2027-01-12T07:00:00+01:00"
        });
    });

    test("keeps a bedtime before the wake time on the wake date", () => {
        const { bedtime } = resolveInBerlin("2027-01-12", "14:00", "15:30");

        expect(bedtime).toBe("2027-01-12T14:00:00+01:00");
    });

    test.each([
        ["12:00", "2027-01-11T12:00:00+01:00"],
        ["11:59", "2027-01-12T11:59:00+01:00"]
    ])("resolves a bedtime alone at %s to %s", (clockTime, expected) => {
        expect(resolveInBerlin("2027-01-12", clockTime, null).bedtime).toBe(expected);
    });

    test("returns null for missing times", () => {
        expect(resolveInBerlin("2027-01-12", null, null)).toEqual({
            bedtime: null,
            wakeTime: null
        });
    });

    test("moves a skipped 02:30 to 03:30", () => {
        const { wakeTime } = resolveInBerlin("2027-03-28", null, "02:30");

        expect(wakeTime).toBe("2027-03-28T03:30:00+02:00");
    });

    test("takes the first occurrence of a repeated 02:30", () => {
        const { wakeTime } = resolveInBerlin("2027-10-31", null, "02:30");

        expect(wakeTime).toBe("2027-10-31T02:30:00+02:00");
    });
});

describe("calculateNightDurationMin", () => {
    test.each([
        ["2027-01-12", 450],
        ["2027-03-28", 390],
        ["2027-10-31", 510]
    ])("returns the elapsed time from 23:30 to 07:00 on %s", (date, expectedMin) => {
        const night = resolveInBerlin(date, "23:30", "07:00");

        expect(calculateNightDurationMin(night)).toBe(expectedMin);
    });

    test("returns null for one time alone", () => {
        const night = resolveInBerlin("2027-01-12", "23:30", null);

        expect(calculateNightDurationMin(night)).toBeNull();
    });
});

test.each([
    ["2027-03-27", false],
    ["2027-03-28", true],
    ["2027-10-31", true]
])("hasClockChange for the night to %s is %s", (date, expected) => {
    expect(hasClockChange(resolveInBerlin(date, "23:30", "07:00"))).toBe(expected);
});
