import { FULL_TURN_RAD, wrapSignedAngle } from "../sun/angles";
import { calculateSolarCoordinates } from "../sun/ephemeris";
import { getLocalDate } from "../time/localTime";
import { DAY_MS } from "../time/units";

const TROPICAL_YEAR_MS = 365.2422 * DAY_MS;

// Each iteration divides the error by at least 30; the seed is within 3 days.
const ITERATION_COUNT = 5;

/** Returns when the sun's apparent longitude is quarterIndex × 90° (Meeus 27.1). */
const findSeasonEvent = (year, quarterIndex) => {
    const targetLongitude = (quarterIndex * FULL_TURN_RAD) / 4;
    let timestamp = Date.UTC(year, 2 + 3 * quarterIndex, 21);

    for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
        const { longitude } = calculateSolarCoordinates(timestamp);
        const errorRad = wrapSignedAngle(targetLongitude - longitude);
        timestamp += (errorRad / FULL_TURN_RAD) * TROPICAL_YEAR_MS;
    }
    return Math.round(timestamp);
};

export const calculateSeasonEvents = (year) => ({
    marchEquinox: findSeasonEvent(year, 0),
    juneSolstice: findSeasonEvent(year, 1),
    septemberEquinox: findSeasonEvent(year, 2),
    decemberSolstice: findSeasonEvent(year, 3)
});

export const isSouthernHemisphere = (place) => place.lat < 0;

/** Returns { summerSolstice, winterSolstice } of year as dates in the place's zone. */
export const calculateSolsticeDates = (place, year) => {
    const { juneSolstice, decemberSolstice } = calculateSeasonEvents(year);
    const juneDate = getLocalDate(juneSolstice, place.timeZone);
    const decemberDate = getLocalDate(decemberSolstice, place.timeZone);

    return isSouthernHemisphere(place)
        ? { summerSolstice: decemberDate, winterSolstice: juneDate }
        : { summerSolstice: juneDate, winterSolstice: decemberDate };
};
