import * as fc from "fast-check";

import { getLocalClockTime } from "@/domain/time/localTime";
import { DAY_MIN, HOUR_MIN } from "@/domain/time/units";
import { calculateYearOverview } from "@/domain/year/yearOverview";

import { APIA, BERLIN, LONGYEARBYEN, REYKJAVIK, SYDNEY } from "../../../dev/samplePlaces";

const findExtreme = (place, name, year = 2027) => {
    const { date, timestamp } = calculateYearOverview(place, year).extremes[name];

    return { date, clockTime: getLocalClockTime(timestamp, place.timeZone) };
};

const findMonthAverage = (place, month) =>
    calculateYearOverview(place, Number(month.slice(0, 4))).monthAverages.find(
        (monthAverage) => monthAverage.month === month
    );

describe("extremes", () => {
    test.each([
        ["earliestSunrise", "2027-06-17", "04:43"],
        ["latestSunrise", "2027-12-30", "08:17"],
        ["earliestSunset", "2027-12-13", "15:52"],
        ["latestSunset", "2027-06-25", "21:34"]
    ])("finds Berlin's %s", (name, date, clockTime) => {
        expect(findExtreme(BERLIN, name)).toEqual({ date, clockTime });
    });

    test("counts a sunset after midnight as the latest", () => {
        expect(findExtreme(REYKJAVIK, "latestSunset").clockTime).toBe("00:04");
    });

    test("does not count a sunset after midnight as the earliest", () => {
        expect(findExtreme(REYKJAVIK, "earliestSunset").clockTime).toBe("15:29");
    });

    test("counts a sunrise before midnight as the earliest", () => {
        const place = { lat: 66, lng: 25, timeZone: "UTC" };

        expect(findExtreme(place, "earliestSunrise").clockTime).toMatch(/^22:/);
    });

    test("compares clock times, so the latest sunrise can precede a clock change", () => {
        expect(findExtreme(SYDNEY, "latestSunrise").date).toBe("2027-04-03");
    });

    test("ignores a date that the zone skipped", () => {
        expect(findExtreme(APIA, "earliestSunset", 2011).date).toMatch(/^2011-0[56]/);
    });

    test("exist at any latitude in any year", () => {
        const latitudeArbitrary = fc.oneof(
            fc.constantFrom(-90, 90),
            fc.double({ min: -90, max: 90, noNaN: true }),
            fc.double({ min: 89.5, max: 90, noNaN: true })
        );

        fc.assert(
            fc.property(
                latitudeArbitrary,
                fc.integer({ min: 1900, max: 2100 }),
                (lat, year) => {
                    const { extremes } = calculateYearOverview(
                        { lat, lng: 0, timeZone: "UTC" },
                        year
                    );

                    return Object.values(extremes).every(({ timestamp }) =>
                        Number.isFinite(timestamp)
                    );
                }
            ),
            { seed: 2027, numRuns: 100 }
        );
    });
});

describe("month averages", () => {
    test("average the 29 day lengths of a leap February", () => {
        const { sunDays, monthAverages } = calculateYearOverview(BERLIN, 2028);
        const totalMin = sunDays
            .slice(31, 60)
            .reduce((sum, sunDay) => sum + sunDay.dayLengthMin, 0);

        expect(monthAverages[1].dayLengthMin).toBeCloseTo(totalMin / 29, 6);
    });

    test("average sunsets on both sides of midnight", () => {
        const { sunsetMinute } = findMonthAverage(REYKJAVIK, "2027-06");

        expect(Math.abs(sunsetMinute - DAY_MIN)).toBeLessThan(HOUR_MIN / 4);
    });

    test("have no mean sunrise when a date lacks one", () => {
        expect(findMonthAverage(LONGYEARBYEN, "2027-02").sunriseMinute).toBeNull();
    });

    test("count the dates of polar day", () => {
        expect(findMonthAverage(LONGYEARBYEN, "2027-06").polarDayCount).toBe(30);
    });
});

test("dates the solstices and equinoxes in the place's zone", () => {
    const { seasonMarkers } = calculateYearOverview(SYDNEY, 2027);

    expect(seasonMarkers.map(({ date }) => date)).toEqual([
        "2027-03-21",
        "2027-06-22",
        "2027-09-23",
        "2027-12-22"
    ]);
});
