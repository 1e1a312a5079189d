import { getOffsetMin } from "../time/timeZone";
import { DAY_MIN, HOUR_MIN } from "../time/units";

const MAX_PLAUSIBLE_DIFFERENCE_MIN = 3.5 * HOUR_MIN;
const SOLAR_MIN_PER_DEG = DAY_MIN / 360;

/**
 * Returns the minutes between the zone's clock and mean solar time at lng when they are over
 * 3.5 h, else null. Whole days do not count: Samoa, at 172° W and UTC+13, is 27 min off.
 */
export const findTimeZoneMismatchMin = ({ lng, timeZone }, timestamp) => {
    const solarOffsetMin = lng * SOLAR_MIN_PER_DEG;
    const differenceMin = Math.abs(getOffsetMin(timeZone, timestamp) - solarOffsetMin);
    const clockDifferenceMin = Math.min(differenceMin, Math.abs(differenceMin - DAY_MIN));

    return clockDifferenceMin > MAX_PLAUSIBLE_DIFFERENCE_MIN ? clockDifferenceMin : null;
};
