import { formatDate } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";
import { formatDecimal } from "@/utils/formatNumber";
import { formatClockTime, formatDayOffset, formatHour } from "@/utils/formatTime";

test.each([
    [450, "7 h 30 min"],
    [1024, "17 h 04 min"],
    [479.6, "8 h"],
    [39, "39 min"]
])("formats %f minutes as %s", (durationMin, expected) => {
    expect(formatDuration(durationMin)).toBe(expected);
});

test.each([
    ["00:05", "12:05 AM"],
    ["12:00", "12:00 PM"],
    ["19:05", "7:05 PM"]
])("formats %s on a 12-hour clock as %s", (clockTime, expected) => {
    expect(formatClockTime(clockTime, false)).toBe(expected);
});

test("formats hour 24 on a 12-hour axis as midnight", () => {
    expect(formatHour(24, false)).toBe("12 AM");
});

test("marks a time that rounds up to midnight as the next day", () => {
    expect(formatDayOffset(Date.parse("2027-06-21T23:59:40Z"), "2027-06-21", "UTC")).toBe(
        "+1 day"
    );
});

test("formats a calendar date independently of the device zone", () => {
    expect(formatDate("2027-01-01", "EEE d MMMM yyyy")).toBe("Fri 1 January 2027");
});

test("drops the sign of a value that rounds to zero", () => {
    expect(formatDecimal(-0.04, 1)).toBe("0.0");
});
