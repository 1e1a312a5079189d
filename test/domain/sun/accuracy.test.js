import { Seasons } from "astronomy-engine";

import { calculateSeasonEvents } from "@/domain/seasons/seasonEvents";
import { calculateSolarPosition } from "@/domain/sun/solarPosition";
import { calculateSunDay } from "@/domain/sun/sunDay";

import {
    calculateCrossingErrorSeconds,
    calculateReferencePosition,
    createSunSamples,
    findPercentile,
    isCrossingExpected,
    listCrossings
} from "../../support/sunReference";

const SAMPLES = createSunSamples(600, 20270111);

test("has a 99th-percentile event error of at most 1 s", () => {
    const errorsSeconds = SAMPLES.flatMap(({ place, date }) =>
        listCrossings(calculateSunDay(place, date))
            .filter(({ timestamp }) => timestamp !== null)
            .map(({ timestamp, thresholdDeg }) =>
                calculateCrossingErrorSeconds(place, timestamp, thresholdDeg)
            )
    );

    expect(findPercentile(errorsSeconds, 0.99)).toBeLessThanOrEqual(1);
});

test("neither misses nor invents an event", () => {
    const mismatches = SAMPLES.flatMap(({ place, date }) => {
        const sunDay = calculateSunDay(place, date);

        return listCrossings(sunDay).filter((crossing) => {
            const isExpected = isCrossingExpected(place, sunDay.solarNoon, crossing);
            return isExpected !== null && isExpected !== (crossing.timestamp !== null);
        });
    });

    expect(mismatches).toEqual([]);
});

test.each([
    ["altitude", 0.002],
    ["azimuth", 0.01]
])("has a 99th-percentile %s error below %f°", (angleName, toleranceDeg) => {
    const errorsDeg = SAMPLES.map(({ place, date }) => {
        const timestamp = Date.parse(date);

        return Math.abs(
            calculateSolarPosition(place, timestamp)[angleName] -
                calculateReferencePosition(place, timestamp)[angleName]
        );
    });

    expect(findPercentile(errorsDeg, 0.99)).toBeLessThan(toleranceDeg);
});

test("finds every solstice and equinox from 2000 to 2050 within 90 s", () => {
    const errorsMs = Array.from({ length: 51 }, (_, index) => 2000 + index).flatMap(
        (year) => {
            const actual = calculateSeasonEvents(year);
            const expected = Seasons(year);

            return [
                actual.marchEquinox - expected.mar_equinox.date,
                actual.juneSolstice - expected.jun_solstice.date,
                actual.septemberEquinox - expected.sep_equinox.date,
                actual.decemberSolstice - expected.dec_solstice.date
            ];
        }
    );

    expect(Math.max(...errorsMs.map(Math.abs))).toBeLessThan(90_000);
});
