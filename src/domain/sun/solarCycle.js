// A solar cycle runs from one solar midnight to the next. Cycle n has its mean noon at
// 12:00 local mean time on epoch day n.
import { DAY_MS } from "../time/units";
import { solveAltitudeCrossing } from "./altitudeCrossing";
import { FULL_TURN_RAD, RADIANS_PER_DEGREE } from "./angles";
import { calculateSolarCoordinates } from "./ephemeris";
import { LIGHT_PHASES, SOLAR_PARALLAX_DEG } from "./lightPhases";

const { cos, sin } = Math;

const SIN_THRESHOLDS = LIGHT_PHASES.slice(1).map(({ minAltitudeDeg }) =>
    sin((minAltitudeDeg + SOLAR_PARALLAX_DEG) * RADIANS_PER_DEGREE)
);

const getMeanNoon = (place, cycleIndex) => (cycleIndex + 0.5 - place.lng / 360) * DAY_MS;

/** Returns the index of the cycle whose mean noon is nearest to timestamp. */
export const findCycleIndex = (place, timestamp) =>
    Math.floor(timestamp / DAY_MS + place.lng / 360);

/** Returns the parabola through three daily values, centered on the middle one (3.3). */
const fitParabola = (previous, middle, next) => ({
    middle,
    slope: (next - previous) / 2,
    curvature: (next + previous) / 2 - middle
});

const evaluateParabola = ({ middle, slope, curvature }, dayOffset) =>
    middle + dayOffset * (slope + dayOffset * curvature);

/**
 * Returns the true transit for the mean transit at meanOffset, both in days from mean noon.
 * It is earlier by the parabola equationOfTime at that instant.
 */
const findTransitOffset = (equationOfTime, meanOffset) => {
    const estimatedOffset = meanOffset - equationOfTime.middle / FULL_TURN_RAD;

    return meanOffset - evaluateParabola(equationOfTime, estimatedOffset) / FULL_TURN_RAD;
};

/** Returns the morning and evening arcs of a cycle, as altitudeCrossing.js defines them. */
const createArcs = (place, meanNoon, previous, current, next) => {
    const declination = fitParabola(
        previous.declination,
        current.declination,
        next.declination
    );
    const equationOfTime = fitParabola(
        previous.equationOfTime,
        current.equationOfTime,
        next.equationOfTime
    );
    const latitude = place.lat * RADIANS_PER_DEGREE;
    const sinLatitude = sin(latitude);
    const cosLatitude = cos(latitude);
    const noonOffset = findTransitOffset(equationOfTime, 0);
    const noon = Math.round(meanNoon + noonOffset * DAY_MS);
    const noonDeclination = evaluateParabola(declination, noonOffset);
    const noonSlope = declination.slope + 2 * noonOffset * declination.curvature;
    const sinNoonAltitude = cos(latitude - noonDeclination);

    const createArc = (meanMidnightOffset) => {
        const midnightOffset = findTransitOffset(equationOfTime, meanMidnightOffset);
        const midnightDeclination = evaluateParabola(declination, midnightOffset);
        const daysPerRadian = (midnightOffset - noonOffset) / Math.PI;

        return {
            sinLatitude,
            cosLatitude,
            noon,
            midnight: Math.round(meanNoon + midnightOffset * DAY_MS),
            sinNoonAltitude,
            sinMidnightAltitude: -cos(latitude + midnightDeclination),
            noonDeclination,
            declinationSlope: noonSlope * daysPerRadian,
            declinationCurvature: declination.curvature * daysPerRadian * daysPerRadian
        };
    };

    return { morning: createArc(-0.5), evening: createArc(0.5) };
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

        for (let index = 0; index < SIN_THRESHOLDS.length; index++) {
            periods.push(findPeriodAbove(morning, evening, SIN_THRESHOLDS[index]));
        }
        return { noon: morning.noon, periods };
    };
};
