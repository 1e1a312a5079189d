import * as fc from "fast-check";

import { LIGHT_PHASES } from "@/domain/sun/lightPhases";
import { findNextSunEvent } from "@/domain/sun/nextSunEvent";
import { calculatePhaseSegments } from "@/domain/sun/phaseSegments";
import { calculateSolarPosition } from "@/domain/sun/solarPosition";
import { calculateSunDay } from "@/domain/sun/sunDay";
import { fromEpochDay, toEpochDay } from "@/domain/time/calendarDate";
import { getDayBounds } from "@/domain/time/localTime";

const RUN_OPTIONS = { seed: 20270111, numRuns: 2000 };

const places = fc.record({
    lat: fc.oneof(
        fc.constantFrom(-90, 90, 89.95),
        fc.integer({ min: -9000, max: 9000 }).map((hundredths) => hundredths / 100)
    ),
    lng: fc.integer({ min: -18000, max: 18000 }).map((hundredths) => hundredths / 100),
    timeZone: fc.constantFrom(
        "UTC",
        "Europe/Berlin",
        "America/Santiago",
        "Australia/Lord_Howe",
        "Pacific/Kiritimati"
    )
});
const dates = fc
    .integer({ min: toEpochDay("1900-01-01"), max: toEpochDay("2100-12-31") })
    .map(fromEpochDay);

const checkProperty = (predicate) =>
    fc.assert(fc.property(places, dates, predicate), RUN_OPTIONS);

const getLightPhase = (altitudeDeg) =>
    LIGHT_PHASES.findLast(({ minAltitudeDeg }) => altitudeDeg >= minAltitudeDeg).name;

const calculateDaySegments = (place, date) => {
    const { start, end } = getDayBounds(date, place.timeZone);

    return { start, end, segments: calculatePhaseSegments(place, start, end) };
};

test("orders the events of a day", () => {
    checkProperty((place, date) => {
        const sunDay = calculateSunDay(place, date);
        const timestamps = [
            sunDay.astronomicalDawn,
            sunDay.nauticalDawn,
            sunDay.civilDawn,
            sunDay.sunrise,
            // At a pole the sun can rise after noon.
            Math.abs(place.lat) < 89.9 ? sunDay.solarNoon : null,
            sunDay.sunset,
            sunDay.civilDusk,
            sunDay.nauticalDusk,
            sunDay.astronomicalDusk
        ].filter((timestamp) => timestamp !== null);

        expect(timestamps).toEqual(
            [...timestamps].sort((first, second) => first - second)
        );
    });
});

test("returns no NaN", () => {
    checkProperty((place, date) => {
        const sunDay = calculateSunDay(place, date);
        const periodBounds = sunDay.periods
            .filter(Boolean)
            .flatMap(({ start, end }) => [start, end]);
        const position = calculateSolarPosition(place, sunDay.solarNoon);

        expect(
            [
                ...Object.values(sunDay),
                ...periodBounds,
                ...Object.values(position)
            ].filter(Number.isNaN)
        ).toEqual([]);
    });
});

test("keeps dayLengthMin from 0 to 1440", () => {
    checkProperty((place, date) => {
        const { dayLengthMin } = calculateSunDay(place, date);

        expect(dayLengthMin).toBeGreaterThanOrEqual(0);
        expect(dayLengthMin).toBeLessThanOrEqual(1440);
    });
});

test("fills the local day with phases without a gap or an overlap", () => {
    checkProperty((place, date) => {
        const { start, end, segments } = calculateDaySegments(place, date);

        expect([...segments.map((segment) => segment.start), end]).toEqual([
            start,
            ...segments.map((segment) => segment.end)
        ]);
    });
});

test("names each segment after the altitude at its middle", () => {
    checkProperty((place, date) => {
        const segments = calculateDaySegments(place, date).segments.filter(
            ({ start, end }) => end - start > 60_000
        );
        const expectedPhases = segments.map(({ start, end }) =>
            getLightPhase(calculateSolarPosition(place, (start + end) / 2).altitude)
        );

        expect(segments.map(({ phase }) => phase)).toEqual(expectedPhases);
    });
});

test("finds the next sunrise or sunset within 192 days", () => {
    checkProperty((place, date) => {
        const delayDays =
            (findNextSunEvent(place, Date.parse(date)).timestamp - Date.parse(date)) /
            86_400_000;

        expect(delayDays).toBeGreaterThan(0);
        expect(delayDays).toBeLessThan(192);
    });
});
