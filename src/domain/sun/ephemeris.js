// The sun's apparent geocentric coordinates. Chapter and equation numbers refer to
// Jean Meeus, Astronomical Algorithms, 2nd edition.
import { DAY_MS } from "../time/units";
import { RADIANS_PER_ARCSECOND, RADIANS_PER_DEGREE, wrapSignedAngle } from "./angles";

const { cos, sin } = Math;

const J2000_TIMESTAMP = Date.UTC(2000, 0, 1, 12);
const JULIAN_CENTURY_MS = 36525 * DAY_MS;

// The largest periodic terms of VSOP87 series L0 for the Earth (appendix III):
// amplitude in 1e-8 rad, phase in rad, frequency in rad per millennium.
const LONGITUDE_TERMS = [
    { amplitude: 3341656, phase: 4.6692568, frequency: 6283.07585 },
    { amplitude: 34894, phase: 4.6261, frequency: 12566.1517 },
    { amplitude: 3497, phase: 2.7441, frequency: 5753.3849 },
    { amplitude: 3418, phase: 2.8289, frequency: 3.5231 },
    { amplitude: 3136, phase: 3.6277, frequency: 77713.7715 },
    { amplitude: 2676, phase: 4.4181, frequency: 7860.4194 },
    { amplitude: 2343, phase: 6.1352, frequency: 3930.2097 },
    { amplitude: 1324, phase: 0.7425, frequency: 11506.7698 },
    { amplitude: 1273, phase: 2.0371, frequency: 529.691 },
    { amplitude: 1199, phase: 1.1096, frequency: 1577.3435 },
    { amplitude: 990, phase: 5.233, frequency: 5884.927 },
    { amplitude: 902, phase: 2.045, frequency: 26.298 },
    { amplitude: 857, phase: 3.508, frequency: 398.149 },
    { amplitude: 780, phase: 1.179, frequency: 5223.694 },
    { amplitude: 753, phase: 2.533, frequency: 5507.553 },
    { amplitude: 505, phase: 4.583, frequency: 18849.228 },
    { amplitude: 492, phase: 4.205, frequency: 775.523 },
    { amplitude: 357, phase: 2.92, frequency: 0.067 },
    { amplitude: 317, phase: 5.849, frequency: 11790.629 },
    { amplitude: 284, phase: 1.899, frequency: 796.298 },
    { amplitude: 271, phase: 0.315, frequency: 10977.079 }
];

/**
 * Returns ΔT = TT − UT by the Espenak and Meeus polynomial for 2005 to 2050. An error of
 * 60 s outside that range moves the sun by 2.5″.
 */
const estimateDeltaTMs = (centuries) =>
    1000 * (62.92 + centuries * (32.217 + 55.89 * centuries));

/** Returns the geometric longitude: equation 32.2 for the Earth, plus 180°. */
const calculateGeometricLongitude = (millennia) => {
    let l0 = 175347046;
    for (let index = 0; index < LONGITUDE_TERMS.length; index++) {
        const term = LONGITUDE_TERMS[index];
        l0 += term.amplitude * cos(term.phase + term.frequency * millennia);
    }
    const l1 =
        628331966747 +
        206059 * cos(2.678235 + 6283.07585 * millennia) +
        4303 * cos(2.6351 + 12566.1517 * millennia);
    const l2 = 52919 + 8720 * cos(1.0721 + 6283.0758 * millennia);

    return (l0 + millennia * (l1 + millennia * l2)) / 1e8 + Math.PI;
};

/**
 * Returns { longitude, declination, equationOfTime } at timestamp, all in radians.
 * equationOfTime is the true sun's hour angle minus the mean sun's.
 */
export const calculateSolarCoordinates = (timestamp) => {
    const universalCenturies = (timestamp - J2000_TIMESTAMP) / JULIAN_CENTURY_MS;
    const centuries =
        universalCenturies + estimateDeltaTMs(universalCenturies) / JULIAN_CENTURY_MS;
    const geometricLongitude = calculateGeometricLongitude(centuries / 10);

    // Nutation from its two largest terms (chapter 22) and obliquity (22.2).
    const lunarNode = (125.04452 - 1934.136261 * centuries) * RADIANS_PER_DEGREE;
    const meanLongitude = (280.4665 + 36000.7698 * centuries) * RADIANS_PER_DEGREE;
    const nutation =
        (-17.2 * sin(lunarNode) - 1.32 * sin(2 * meanLongitude)) * RADIANS_PER_ARCSECOND;
    const obliquity =
        (84381.448 -
            46.815 * centuries +
            9.2 * cos(lunarNode) +
            0.57 * cos(2 * meanLongitude)) *
        RADIANS_PER_ARCSECOND;

    // Aberration (25.10), with 1/R ≈ 1 + e cos M.
    const meanAnomaly = (357.52911 + 35999.05029 * centuries) * RADIANS_PER_DEGREE;
    const aberration = -20.4898 * (1 + 0.0167 * cos(meanAnomaly)) * RADIANS_PER_ARCSECOND;
    const longitude = geometricLongitude + nutation + aberration;

    // Equatorial coordinates (25.6 and 25.7).
    const sinLongitude = sin(longitude);
    const cosObliquity = cos(obliquity);
    const rightAscension = Math.atan2(cosObliquity * sinLongitude, cos(longitude));
    const declination = Math.asin(sin(obliquity) * sinLongitude);

    // Apparent sidereal time (12.4) without its 360° a day is the mean sun's right
    // ascension.
    const meanRightAscension =
        (280.46061837 + 36000.770053608 * universalCenturies) * RADIANS_PER_DEGREE +
        nutation * cosObliquity;
    const equationOfTime = wrapSignedAngle(meanRightAscension - rightAscension);

    return { longitude, declination, equationOfTime };
};
