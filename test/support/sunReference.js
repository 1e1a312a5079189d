// Compares sun days with astronomy-engine, whose position is independent of the app's.
import { Body, Equator, Horizon, Observer } from "astronomy-engine";
import * as fc from "fast-check";

import { LIGHT_PHASES } from "@/domain/sun/lightPhases";
import { fromEpochDay, toEpochDay } from "@/domain/time/calendarDate";

const THRESHOLDS_DEG = LIGHT_PHASES.slice(1).map((phase) => phase.minAltitudeDeg);

/** Returns repeatable { place, date } samples up to 80° latitude, from 2000 to 2050. */
export const createSunSamples = (sampleCount, seed) => {
    const samples = fc.record({
        latThousandths: fc.integer({ min: -80_000, max: 80_000 }),
        lngThousandths: fc.integer({ min: -180_000, max: 180_000 }),
        epochDay: fc.integer({
            min: toEpochDay("2000-01-01"),
            max: toEpochDay("2050-12-31")
        })
    });

    return fc
        .sample(samples, { numRuns: sampleCount, seed, unbiased: true })
        .map(({ latThousandths, lngThousandths, epochDay }) => ({
            place: {
                lat: latThousandths / 1000,
                lng: lngThousandths / 1000,
                timeZone: "UTC"
            },
            date: fromEpochDay(epochDay)
        }));
};

/** Returns the topocentric { altitude, azimuth } without refraction. */
export const calculateReferencePosition = (place, timestamp) => {
    const observer = new Observer(place.lat, place.lng, 0);
    const instant = new Date(timestamp);
    const { ra, dec } = Equator(Body.Sun, instant, observer, true, true);

    return Horizon(instant, observer, ra, dec);
};

/** Returns the seconds between timestamp and the reference's crossing of thresholdDeg. */
export const calculateCrossingErrorSeconds = (place, timestamp, thresholdDeg) => {
    const { altitude } = calculateReferencePosition(place, timestamp);
    const ratePerSecond =
        calculateReferencePosition(place, timestamp + 1000).altitude - altitude;

    return Math.abs((altitude - thresholdDeg) / ratePerSecond);
};

/** Returns { thresholdDeg, timestamp, midnight } for the 12 possible crossings of sunDay. */
export const listCrossings = ({ periods: [cycle, ...periods] }) =>
    periods.flatMap((period, index) =>
        ["start", "end"].map((edge) => ({
            thresholdDeg: THRESHOLDS_DEG[index],
            timestamp: period && period[edge] !== cycle[edge] ? period[edge] : null,
            midnight: cycle[edge]
        }))
    );

/**
 * Returns whether the reference crosses thresholdDeg between noon and midnight, or null
 * when the sun turns within 0.001° of it.
 */
export const isCrossingExpected = (place, noon, { thresholdDeg, midnight }) => {
    const marginsDeg = [noon, midnight].map(
        (timestamp) =>
            calculateReferencePosition(place, timestamp).altitude - thresholdDeg
    );

    if (marginsDeg.some((marginDeg) => Math.abs(marginDeg) < 0.001)) return null;
    return marginsDeg[0] * marginsDeg[1] < 0;
};

export const findPercentile = (values, fraction) =>
    [...values].sort((first, second) => first - second)[
        Math.ceil(values.length * fraction) - 1
    ];
