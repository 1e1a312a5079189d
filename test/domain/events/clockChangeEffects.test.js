import {
    compareDaysAroundClockChange,
    getClockJump
} from "@/domain/events/clockChangeEffects";
import { getLocalClockTime } from "@/domain/time/localTime";
import { findNextClockChange } from "@/domain/time/timeZone";

import { BERLIN } from "../../../dev/samplePlaces";

const SANTIAGO = { lat: -33.45, lng: -70.67, timeZone: "America/Santiago" };

const compareDaysFromJanuary = (place) =>
    compareDaysAroundClockChange(
        place,
        findNextClockChange(place.timeZone, Date.parse("2027-01-15"))
    );

test.each([
    ["Europe/Berlin", "2027-01-15", "02:00", "03:00"],
    ["Europe/Berlin", "2027-07-15", "03:00", "02:00"],
    ["Australia/Lord_Howe", "2027-01-15", "02:00", "01:30"],
    ["America/Santiago", "2027-01-15", "00:00", "23:00"]
])("in %s after %s, the clocks jump from %s to %s", (timeZone, date, from, to) => {
    const clockChange = findNextClockChange(timeZone, Date.parse(date));

    expect(getClockJump(clockChange, timeZone)).toEqual({ from, to });
});

test("moves Berlin's sunrise from 05:53 to 06:51 in March", () => {
    const { before, after } = compareDaysFromJanuary(BERLIN);

    expect(getLocalClockTime(before.sunDay.sunrise, BERLIN.timeZone)).toBe("05:53");
    expect(getLocalClockTime(after.sunDay.sunrise, BERLIN.timeZone)).toBe("06:51");
});

test("compares Saturday with Sunday when the clocks go back into Saturday", () => {
    const { before, after } = compareDaysFromJanuary(SANTIAGO);

    expect([before.date, after.date]).toEqual(["2027-04-03", "2027-04-04"]);
});

test("starts each day's segments at midnight in that day's offset", () => {
    const { before, after } = compareDaysFromJanuary(BERLIN);

    expect(before.segments[0].start).toBe(Date.parse("2027-03-27T00:00:00+01:00"));
    expect(after.segments[0].start).toBe(Date.parse("2027-03-28T00:00:00+02:00"));
});
