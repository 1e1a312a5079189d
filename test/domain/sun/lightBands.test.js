import * as fc from "fast-check";

import { calculateLightBand } from "@/domain/sun/lightBands";
import { calculateSolarPosition } from "@/domain/sun/solarPosition";
import { calculateSunDay } from "@/domain/sun/sunDay";
import { fromEpochDay, toEpochDay } from "@/domain/time/calendarDate";
import { HOUR_MS } from "@/domain/time/units";

// An altitude this close to a limit can count on either side of it.
const TOLERANCE_DEG = 0.02;

const placeArbitrary = fc.record({
    lat: fc.integer({ min: -9000, max: 9000 }).map((hundredths) => hundredths / 100),
    lng: fc.integer({ min: -180, max: 180 }),
    timeZone: fc.constant("UTC")
});
const dateArbitrary = fc
    .integer({ min: toEpochDay("1900-01-01"), max: toEpochDay("2100-12-31") })
    .map(fromEpochDay);
const hourFromNoonArbitrary = fc.double({ min: -11.9, max: 11.9, noNaN: true });

const containsTimestamp = ({ interval, morning, evening }, timestamp) =>
    [interval, morning, evening]
        .filter(Boolean)
        .some(
            ({ start, end }) =>
                (start ?? -Infinity) <= timestamp && timestamp <= (end ?? Infinity)
        );

test.each([
    ["golden", -4, 6],
    ["blue", -6, -4],
    ["civil", -6, -0.833],
    ["nautical", -12, -6],
    ["astronomical", -18, -12]
])("the %s band is the time between %d° and %d°", (bandName, minDeg, maxDeg) => {
    const property = fc.property(
        placeArbitrary,
        dateArbitrary,
        hourFromNoonArbitrary,
        (place, date, hourFromNoon) => {
            const sunDay = calculateSunDay(place, date);
            const timestamp = sunDay.solarNoon + hourFromNoon * HOUR_MS;
            const { altitude } = calculateSolarPosition(place, timestamp);
            const marginDeg = Math.min(altitude - minDeg, maxDeg - altitude);

            fc.pre(Math.abs(marginDeg) > TOLERANCE_DEG);
            expect(
                containsTimestamp(calculateLightBand(sunDay, bandName), timestamp)
            ).toBe(marginDeg > 0);
        }
    );

    fc.assert(property, { seed: 2027, numRuns: 2000 });
});
