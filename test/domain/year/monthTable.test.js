import { calculateSunDay } from "@/domain/sun/sunDay";
import { calculateMonthTable } from "@/domain/year/monthTable";

import { APIA, BERLIN } from "../../../dev/samplePlaces";

const SANTIAGO = { lat: -33.45, lng: -70.67, timeZone: "America/Santiago" };

const listClockShifts = (place, month) =>
    calculateMonthTable(place, month)
        .filter(({ clockShiftMin }) => clockShiftMin !== null)
        .map(({ date, clockShiftMin }) => [date, clockShiftMin]);

test.each([
    ["2027-02", 28],
    ["2028-02", 29],
    ["2100-12", 31]
])("has one row per date of %s", (month, dayCount) => {
    expect(calculateMonthTable(BERLIN, month)).toHaveLength(dayCount);
});

test("gives each row the sun day of its date", () => {
    const rows = calculateMonthTable(BERLIN, "2027-06");

    expect(rows[20].sunDay).toEqual(calculateSunDay(BERLIN, "2027-06-21"));
});

test("compares the first row with the last date of the month before", () => {
    const expectedMin =
        calculateSunDay(BERLIN, "2027-04-01").dayLengthMin -
        calculateSunDay(BERLIN, "2027-03-31").dayLengthMin;

    expect(calculateMonthTable(BERLIN, "2027-04")[0].changeMin).toBe(expectedMin);
});

test("marks the date of a clock change", () => {
    expect(listClockShifts(BERLIN, "2027-10")).toEqual([["2027-10-31", -60]]);
});

test("marks a clock change at midnight on the date that it begins", () => {
    expect(listClockShifts(SANTIAGO, "2024-09")).toEqual([["2024-09-08", 60]]);
});

test("omits a date that the zone skipped", () => {
    const dates = calculateMonthTable(APIA, "2011-12").map(({ date }) => date);

    expect(dates.slice(-2)).toEqual(["2011-12-29", "2011-12-31"]);
});
