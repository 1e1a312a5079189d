import { calculateSunDay, calculateSunYear } from "@/domain/sun/sunDay";
import { getLocalClockTime, getLocalDate } from "@/domain/time/localTime";

import {
    APIA,
    BERLIN,
    LONGYEARBYEN,
    NEW_YORK,
    REYKJAVIK,
    TROMSO
} from "../../../dev/samplePlaces";

const formatLocal = (timestamp, { timeZone }) =>
    `${getLocalDate(timestamp, timeZone)} ${getLocalClockTime(timestamp, timeZone)}`;

test.each([
    { place: BERLIN, date: "2027-06-21", event: "sunrise", expected: "2027-06-21 04:43" },
    { place: BERLIN, date: "2027-06-21", event: "sunset", expected: "2027-06-21 21:33" },
    {
        place: BERLIN,
        date: "2027-06-21",
        event: "nauticalDusk",
        expected: "2027-06-21 23:47"
    },
    { place: BERLIN, date: "2027-03-27", event: "sunrise", expected: "2027-03-27 05:53" },
    { place: BERLIN, date: "2027-03-28", event: "sunrise", expected: "2027-03-28 06:51" },
    {
        place: REYKJAVIK,
        date: "2027-06-21",
        event: "sunrise",
        expected: "2027-06-21 02:55"
    },
    {
        place: REYKJAVIK,
        date: "2027-06-21",
        event: "sunset",
        expected: "2027-06-22 00:04"
    },
    { place: APIA, date: "2027-10-15", event: "sunrise", expected: "2027-10-15 06:01" },
    { place: APIA, date: "2027-10-15", event: "sunset", expected: "2027-10-15 18:25" },
    {
        place: NEW_YORK,
        date: "2027-07-11",
        event: "sunrise",
        expected: "2027-07-11 05:35"
    }
])(
    "finds $event of $date in $place.name at $expected",
    ({ place, date, event, expected }) => {
        expect(formatLocal(calculateSunDay(place, date)[event], place)).toBe(expected);
    }
);

test("returns null astronomical dusk in Berlin at midsummer", () => {
    expect(calculateSunDay(BERLIN, "2027-06-21").astronomicalDusk).toBeNull();
});

test("returns no blue hour when the sun stays above −4°", () => {
    expect(calculateSunDay(REYKJAVIK, "2027-06-21").blueHours).toEqual([]);
});

test("returns a sunrise without a sunset on the date before polar day", () => {
    expect(calculateSunDay(TROMSO, "2027-05-18")).toMatchObject({
        sunrise: expect.any(Number),
        sunset: null,
        polar: "none"
    });
});

test("returns one golden hour around noon when the sun stays just below the horizon", () => {
    const { goldenHours } = calculateSunDay(TROMSO, "2027-11-30");

    expect(
        goldenHours.map(({ start, end }) => [
            formatLocal(start, TROMSO),
            formatLocal(end, TROMSO)
        ])
    ).toEqual([["2027-11-30 09:27", "2027-11-30 13:38"]]);
});

test("returns 1440 minutes and no events during polar day", () => {
    expect(calculateSunDay(LONGYEARBYEN, "2027-06-21")).toMatchObject({
        sunrise: null,
        sunset: null,
        dayLengthMin: 1440,
        polar: "polarDay"
    });
});

test("returns 0 minutes and no events during polar night", () => {
    expect(calculateSunDay(TROMSO, "2027-11-30")).toMatchObject({
        sunrise: null,
        sunset: null,
        dayLengthMin: 0,
        polar: "polarNight"
    });
});

test.each([90, -90])("finds one sunrise and one sunset a year at latitude %d", (lat) => {
    const sunDays = calculateSunYear({ lat, lng: 0, timeZone: "UTC" }, 2027);

    expect(sunDays.filter((sunDay) => sunDay.sunrise !== null)).toHaveLength(1);
    expect(sunDays.filter((sunDay) => sunDay.sunset !== null)).toHaveLength(1);
});

test("returns 366 days for a leap year", () => {
    expect(calculateSunYear(BERLIN, 2028)).toHaveLength(366);
});

test("returns the same day from a year as from a single date", () => {
    expect(calculateSunYear(BERLIN, 2027)[31]).toEqual(
        calculateSunDay(BERLIN, "2027-02-01")
    );
});
