// Finds when the sun crosses an altitude between solar noon and one solar midnight.
// An `arc` describes that half day as a function of the absolute hour angle H, from 0 at
// noon to π at midnight:
//   declination(H) = noonDeclination + H * (declinationSlope + H * declinationCurvature)
//   timestamp(H)   = noon + H / π * (midnight - noon)

const { cos, sin } = Math;

// Newton's method leaves an error of about step² × cot H / 2, so a step below this value
// times sin H leaves less than 0.1 s.
const FINAL_STEP_RAD = 4e-3;
const MAX_ITERATION_COUNT = 40;

/**
 * Solves Meeus 13.6, sin h = sin φ sin δ + cos φ cos δ cos H, for H by Newton's method and
 * returns the timestamp. sinAltitude must lie between the arc's noon and midnight values.
 */
export const solveAltitudeCrossing = (arc, sinAltitude) => {
    const { sinLatitude, cosLatitude, sinNoonAltitude, sinMidnightAltitude } = arc;
    const isAboveAtNoon = sinNoonAltitude >= sinAltitude;
    let lowerBound = 0;
    let upperBound = Math.PI;

    // The seed is the hour angle for a constant declination (Meeus 15.1).
    const amplitude = sinNoonAltitude - sinMidnightAltitude;
    let hourAngle = Math.acos((2 * (sinAltitude - sinMidnightAltitude)) / amplitude - 1);

    for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
        const rate = arc.declinationSlope + hourAngle * arc.declinationCurvature;
        const declination = arc.noonDeclination + hourAngle * rate;
        const sinDeclination = sin(declination);
        const cosDeclination = cos(declination);
        const sinHourAngle = sin(hourAngle);
        const amplitudeAtLatitude = cosLatitude * cosDeclination;
        const residual =
            sinLatitude * sinDeclination +
            amplitudeAtLatitude * cos(hourAngle) -
            sinAltitude;
        const derivative =
            sinLatitude * cosDeclination * rate - amplitudeAtLatitude * sinHourAngle;
        const step = residual / derivative;

        if (residual >= 0 === isAboveAtNoon) lowerBound = hourAngle;
        else upperBound = hourAngle;

        hourAngle -= step;
        if (!(hourAngle >= lowerBound && hourAngle <= upperBound)) {
            // The derivative is near 0 where the sun grazes the altitude: bisect instead.
            hourAngle = (lowerBound + upperBound) / 2;
        } else if (Math.abs(step) < FINAL_STEP_RAD * sinHourAngle) {
            break;
        }
    }
    return Math.round(arc.noon + (hourAngle / Math.PI) * (arc.midnight - arc.noon));
};
