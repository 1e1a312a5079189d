import * as fc from "fast-check";

import { calculatePhaseSegments } from "@/domain/sun/phaseSegments";
import { countDaysBetween, listDates } from "@/domain/time/calendarDate";
import { toClockTime, toMinuteOfDay } from "@/domain/time/clockTime";
import { getDayBounds, getLocalMinuteOfDay } from "@/domain/time/localTime";
import { DAY_MIN, MINUTE_MS } from "@/domain/time/units";
import { calculateYearMap } from "@/domain/year/yearMap";

import {
    APIA,
    BERLIN,
    LONGYEARBYEN,
    QUITO,
    REYKJAVIK,
    SYDNEY,
    TROMSO
} from "../../../dev/samplePlaces";

const NORTH_POLE = { name: "the North Pole", lat: 90, lng: 0, timeZone: "UTC" };
const SOUTH_POLE = {
    name: "the South Pole",
    lat: -90,
    lng: 0,
    timeZone: "Pacific/Auckland"
};

// The map rounds to the minute, so samples stay this far inside a segment.
const SAMPLE_MARGIN_MS = MINUTE_MS;

const getDayIndex = (date) => countDaysBetween(`${date.slice(0, 4)}-01-01`, date);

const findMapPhase = (layers, dayIndex, minute) =>
    layers.findLast(({ columns }) =>
        columns[dayIndex].some(({ start, end }) => start <= minute && minute < end)
    )?.phase ?? "night";

const getSunUpIntervals = (place, date) =>
    calculateYearMap(place, Number(date.slice(0, 4))).find(
        ({ phase }) => phase === "golden"
    ).columns[getDayIndex(date)];

/** Samples both ends of each phase segment of year, and returns those the map disagrees with. */
const listMismatches = (place, year) => {
    const layers = calculateYearMap(place, year);

    return listDates(`${year}-01-01`, layers[0].columns.length).flatMap(
        (date, dayIndex) => {
            const bounds = getDayBounds(date, place.timeZone);
            // One column cannot show both passes through a repeated hour.
            if (bounds.end - bounds.start > DAY_MIN * MINUTE_MS) return [];

            return calculatePhaseSegments(place, bounds.start, bounds.end)
                .filter(({ start, end }) => end - start > 2 * SAMPLE_MARGIN_MS)
                .flatMap(({ phase, start, end }) =>
                    [start + SAMPLE_MARGIN_MS, end - SAMPLE_MARGIN_MS].map(
                        (timestamp) => ({
                            date,
                            phase,
                            minute: getLocalMinuteOfDay(timestamp, place.timeZone)
                        })
                    )
                )
                .filter(
                    ({ phase, minute }) =>
                        findMapPhase(layers, dayIndex, minute) !== phase
                );
        }
    );
};

test.each([
    APIA,
    BERLIN,
    LONGYEARBYEN,
    QUITO,
    REYKJAVIK,
    SYDNEY,
    TROMSO,
    NORTH_POLE,
    SOUTH_POLE
])("agrees with calculatePhaseSegments through a leap year at $name", (place) => {
    expect(listMismatches(place, 2028)).toEqual([]);
});

test("agrees with calculatePhaseSegments for any place, zone and year", () => {
    const placeArbitrary = fc.record({
        lat: fc.double({ min: -90, max: 90, noNaN: true }),
        lng: fc.double({ min: -180, max: 180, noNaN: true }),
        timeZone: fc.constantFrom(
            "Europe/Berlin",
            "America/Santiago",
            "Pacific/Kiritimati",
            "Etc/GMT+12"
        )
    });

    fc.assert(
        fc.property(
            placeArbitrary,
            fc.integer({ min: 1900, max: 2100 }),
            (place, year) => {
                expect(listMismatches(place, year)).toEqual([]);
            }
        ),
        { seed: 2027, numRuns: 30 }
    );
});

test.each([
    [2027, 365],
    [2028, 366],
    [2100, 365]
])("has one column per date of %i", (year, dayCount) => {
    expect(calculateYearMap(BERLIN, year)[0].columns).toHaveLength(dayCount);
});

test.each([
    ["2027-03-27", "05:53"],
    ["2027-03-28", "06:51"],
    ["2027-10-30", "07:58"],
    ["2027-10-31", "07:00"]
])("follows a clock change: Berlin's sun is up on %s from %s", (date, sunrise) => {
    const [{ start }] = getSunUpIntervals(BERLIN, date);

    expect(toClockTime(start)).toBe(sunrise);
});

test("continues a sunset after midnight in the next date's column", () => {
    expect(getSunUpIntervals(REYKJAVIK, "2027-06-22")).toEqual([
        { start: 0, end: toMinuteOfDay("00:04") },
        { start: toMinuteOfDay("02:55"), end: DAY_MIN }
    ]);
});

test("fills a column of polar day with one interval", () => {
    expect(getSunUpIntervals(LONGYEARBYEN, "2027-06-21")).toEqual([
        { start: 0, end: DAY_MIN }
    ]);
});

test("has no sun in a column of polar night", () => {
    expect(getSunUpIntervals(LONGYEARBYEN, "2027-12-21")).toEqual([]);
});
