import { PHASE_INDEX } from "./lightPhases";
import { calculateSolarPosition } from "./solarPosition";

const INTERVAL_COUNT = 48;

/**
 * Returns { sunriseAzimuth, sunsetAzimuth, positions } of sunDay. An azimuth is null
 * without its event. positions samples the time that the sun is up, and can be empty.
 */
export const calculateSunCourse = (place, sunDay) => {
    const sunUp = sunDay.periods[PHASE_INDEX.golden];
    if (!sunUp) return { sunriseAzimuth: null, sunsetAzimuth: null, positions: [] };

    const intervalMs = (sunUp.end - sunUp.start) / INTERVAL_COUNT;
    const positions = Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) =>
        calculateSolarPosition(place, sunUp.start + index * intervalMs)
    );

    return {
        sunriseAzimuth: sunDay.sunrise === null ? null : positions[0].azimuth,
        sunsetAzimuth: sunDay.sunset === null ? null : positions[INTERVAL_COUNT].azimuth,
        positions
    };
};
