import { DAY_MS } from "../time/units";
import { FULL_TURN_RAD, RADIANS_PER_DEGREE } from "./angles";
import { calculateSolarCoordinates } from "./ephemeris";
import { SOLAR_PARALLAX_DEG } from "./lightPhases";

/**
 * Returns { altitude, azimuth } in degrees: altitude without refraction, azimuth
 * clockwise from north. Meeus, equations 13.5 and 13.6.
 */
export const calculateSolarPosition = (place, timestamp) => {
    const { declination, equationOfTime } = calculateSolarCoordinates(timestamp);
    const latitude = place.lat * RADIANS_PER_DEGREE;
    const meanHourAngle = FULL_TURN_RAD * (((timestamp / DAY_MS) % 1) - 0.5);
    const hourAngle = meanHourAngle + place.lng * RADIANS_PER_DEGREE + equationOfTime;

    const equatorialComponent = Math.cos(declination) * Math.cos(hourAngle);
    const up =
        Math.sin(latitude) * Math.sin(declination) +
        Math.cos(latitude) * equatorialComponent;
    const north =
        Math.cos(latitude) * Math.sin(declination) -
        Math.sin(latitude) * equatorialComponent;
    const east = -Math.cos(declination) * Math.sin(hourAngle);
    const cosAltitude = Math.hypot(north, east);

    return {
        altitude:
            Math.atan2(up, cosAltitude) / RADIANS_PER_DEGREE -
            SOLAR_PARALLAX_DEG * cosAltitude,
        azimuth: (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360
    };
};
