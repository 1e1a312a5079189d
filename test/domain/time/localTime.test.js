import {
    getDayBounds,
    getLocalClockTime,
    getLocalDate,
    getLocalIsoDateTime,
    resolveLocalTime
} from "@/domain/time/localTime";
import { HOUR_MS } from "@/domain/time/units";

test("moves a skipped time forward by the gap", () => {
    expect(resolveLocalTime("2027-03-28", "02:30", "Europe/Berlin")).toBe(
        Date.parse("2027-03-28T03:30:00+02:00")
    );
});

test("takes the first occurrence of a repeated time", () => {
    expect(resolveLocalTime("2027-10-31", "02:30", "Europe/Berlin")).toBe(
        Date.parse("2027-10-31T02:30:00+02:00")
    );
});

test.each([
    ["2027-03-28", "Europe/Berlin", 23],
    ["2027-06-21", "Europe/Berlin", 24],
    ["2027-10-31", "Europe/Berlin", 25],
    ["2027-09-05", "America/Santiago", 23]
])("spans %s in %s with %d hours", (date, timeZone, expectedHours) => {
    const { start, end } = getDayBounds(date, timeZone);

    expect((end - start) / HOUR_MS).toBe(expectedHours);
});

test("returns the date on the far side of the date line", () => {
    expect(getLocalDate(Date.parse("2027-01-11T11:00:00Z"), "Pacific/Apia")).toBe(
        "2027-01-12"
    );
});

test("rounds a clock time to the nearest minute", () => {
    expect(getLocalClockTime(Date.parse("2027-01-11T23:59:30Z"), "UTC")).toBe("00:00");
});

test("writes a negative half-hour offset", () => {
    expect(
        getLocalIsoDateTime(Date.parse("2027-01-11T12:00:00Z"), "America/St_Johns")
    ).toBe("2027-01-11T08:30:00-03:30");
});
