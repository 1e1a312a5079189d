import { getOffsetMin } from "./timeZone";
import { DAY_MIN, MINUTE_MS } from "./units";

/**
 * Returns the clock reading of timestamp in timeZone as minutes from 00:00 on epochDay.
 * It does not wrap: 00:04 on the following date is 1444.
 */
export const getWallMinute = (timestamp, epochDay, timeZone) =>
    timestamp / MINUTE_MS + getOffsetMin(timeZone, timestamp) - epochDay * DAY_MIN;
