import { RADIANS_PER_DEGREE } from "./angles";
import { SUNRISE_ALTITUDE_DEG } from "./lightPhases";

const ARCMINUTES_PER_DEGREE = 60;

/** Returns how far the air lifts the sun at a geometric altitude (Meeus 16.4). */
const calculateRefractionDeg = (altitudeDeg) => {
    const angleDeg = altitudeDeg + 10.3 / (altitudeDeg + 5.11);

    return 1.02 / Math.tan(angleDeg * RADIANS_PER_DEGREE) / ARCMINUTES_PER_DEGREE;
};

/**
 * Returns the length of a shadow on level ground as a multiple of the object's height:
 * null while the sun is down, and Infinity while only its upper half is visible.
 */
export const calculateShadowRatio = (altitudeDeg) => {
    if (altitudeDeg < SUNRISE_ALTITUDE_DEG) return null;

    const apparentAltitudeDeg = altitudeDeg + calculateRefractionDeg(altitudeDeg);
    if (apparentAltitudeDeg <= 0) return Infinity;
    return 1 / Math.tan(apparentAltitudeDeg * RADIANS_PER_DEGREE);
};
