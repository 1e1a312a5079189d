// A solar cycle runs from one solar midnight to the next. Cycle n has its mean noon at
// 12:00 local mean time on epoch day n.
import { DAY_MS } from "../time/units";
import { solveAltitudeCrossing } from "./altitudeCrossing";
import { FULL_TURN_RAD, RADIANS_PER_DEGREE } from "./angles";
import { calculateSolarCoordinates } from "./ephemeris";
import { LIGHT_PHASES, SOLAR_PARALLAX_DEG } from "./lightPhases";

const SIN_THRESHOLDS = LIGHT_PHASES.slice(1).map(({ minAltitudeDeg }) =>
    Math.sin((minAltitudeDeg + SOLAR_PARALLAX_DEG) * RADIANS_PER_DEGREE)
);

const getMeanNoon = (place, cycleIndex) => (cycleIndex + 0.5 - place.lng / 360) * DAY_MS;

/** Returns the index of the cycle whose mean noon is nearest to timestamp. */
export const findCycleIndex = (place, timestamp) =>
    Math.floor(timestamp / DAY_MS + place.lng / 360);

/** Returns a function of the day offset from the middle of three daily values (3.3). */
const createInterpolator = (previous, middle, next) => {
    const slope = (next - previous) / 2;
    const curvature = (next + previous) / 2 - middle;

    return (dayOffset) => middle + dayOffset * (slope + dayOffset * curvature);
};

/** Returns the morning and evening arcs of a cycle, as altitudeCrossing.js defines them. */
const createArcs = (place, meanNoon, previous, current, next) => {
    const getDeclination = createInterpolator(
        previous.declination,
        current.declination,
        next.declination
    );
    const getEquationOfTime = createInterpolator(
        previous.equationOfTime,
        current.equationOfTime,
        next.equationOfTime
    );
    // A true transit precedes the mean transit by the equation of time at that instant.
    const findTransitOffset = (meanOffset) =>
        meanOffset -
        getEquationOfTime(meanOffset - current.equationOfTime / FULL_TURN_RAD) /
            FULL_TURN_RAD;

    const latitude = place.lat * RADIANS_PER_DEGREE;
    const noonOffset = findTransitOffset(0);
    const noonDeclination = getDeclination(noonOffset);

    const createArc = (midnightOffset) => {
        const midnightDeclination = getDeclination(midnightOffset);
        const halfwayDeclination = getDeclination((noonOffset + midnightOffset) / 2);
        const change = midnightDeclination - noonDeclination;
        const bend = 2 * change - 4 * (halfwayDeclination - noonDeclination);

        return {
            sinLatitude: Math.sin(latitude),
            cosLatitude: Math.cos(latitude),
            noon: Math.round(meanNoon + noonOffset * DAY_MS),
            midnight: Math.round(meanNoon + midnightOffset * DAY_MS),
            sinNoonAltitude: Math.cos(latitude - noonDeclination),
            sinMidnightAltitude: -Math.cos(latitude + midnightDeclination),
            noonDeclination,
            declinationSlope: (change - bend) / Math.PI,
            declinationCurvature: bend / (Math.PI * Math.PI)
        };
    };

    return {
        morning: createArc(findTransitOffset(-0.5)),
        evening: createArc(findTransitOffset(0.5))
    };
};

/** Returns the { start, end } during which the sun is above the altitude, or null. */
const findPeriodAbove = (morning, evening, sinAltitude) => {
    const isAboveAtStart = morning.sinMidnightAltitude >= sinAltitude;
    const isAboveAtEnd = evening.sinMidnightAltitude >= sinAltitude;

    if (morning.sinNoonAltitude >= sinAltitude) {
        return {
            start: isAboveAtStart
                ? morning.midnight
                : solveAltitudeCrossing(morning, sinAltitude),
            end: isAboveAtEnd
                ? evening.midnight
                : solveAltitudeCrossing(evening, sinAltitude)
        };
    }
    // Within 0.1° of a pole the declination outpaces the rotation, so the sun can set
    // before noon or rise after it.
    if (isAboveAtStart) {
        return {
            start: morning.midnight,
            end: solveAltitudeCrossing(morning, sinAltitude)
        };
    }
    if (isAboveAtEnd) {
        return {
            start: solveAltitudeCrossing(evening, sinAltitude),
            end: evening.midnight
        };
    }
    return null;
};

/**
 * Returns calculateCycle(cycleIndex) for place. Its result is { noon, periods }, where
 * periods[i] is the { start, end } with at least the light of LIGHT_PHASES[i], or null.
 * periods[0] is the whole cycle, and each period lies within the one before it.
 * Consecutive cycles share their ephemeris evaluations.
 */
export const createCycleCalculator = (place) => {
    const coordinatesByIndex = new Map();

    const getCoordinates = (cycleIndex) => {
        let coordinates = coordinatesByIndex.get(cycleIndex);
        if (!coordinates) {
            coordinates = calculateSolarCoordinates(getMeanNoon(place, cycleIndex));
            coordinatesByIndex.set(cycleIndex, coordinates);
        }
        return coordinates;
    };

    return (cycleIndex) => {
        const { morning, evening } = createArcs(
            place,
            getMeanNoon(place, cycleIndex),
            getCoordinates(cycleIndex - 1),
            getCoordinates(cycleIndex),
            getCoordinates(cycleIndex + 1)
        );
        const periods = [{ start: morning.midnight, end: evening.midnight }];

        for (const sinAltitude of SIN_THRESHOLDS) {
            periods.push(findPeriodAbove(morning, evening, sinAltitude));
        }
        return { noon: morning.noon, periods };
    };
};
