// Conversions between timestamps and a zone's calendar date and clock time.
import { addDays, fromEpochDay, toEpochDay } from "./calendarDate";
import { toClockTime, toMinuteOfDay, wrapMinuteOfDay } from "./clockTime";
import { toIsoDateTime } from "./isoDateTime";
import { getOffsetMin } from "./timeZone";
import { DAY_MS, MINUTE_MS } from "./units";

/** Returns the timestamp at which UTC shows the clock reading of timeZone. */
const toWallTimestamp = (timestamp, timeZone) =>
    timestamp + getOffsetMin(timeZone, timestamp) * MINUTE_MS;

export const roundToMinute = (timestamp) => Math.round(timestamp / MINUTE_MS) * MINUTE_MS;

export const getLocalDate = (timestamp, timeZone) =>
    fromEpochDay(Math.floor(toWallTimestamp(timestamp, timeZone) / DAY_MS));

/** Returns a fractional minute in [0, 1440). */
export const getLocalMinuteOfDay = (timestamp, timeZone) =>
    wrapMinuteOfDay(toWallTimestamp(timestamp, timeZone) / MINUTE_MS);

/** Rounds to the nearest minute. */
export const getLocalClockTime = (timestamp, timeZone) =>
    toClockTime(getLocalMinuteOfDay(roundToMinute(timestamp), timeZone));

export const getLocalIsoDateTime = (timestamp, timeZone) =>
    toIsoDateTime(timestamp, getOffsetMin(timeZone, timestamp));

/**
 * Returns the timestamp of clockTime on date in timeZone. A skipped time moves forward by
 * the length of the gap (02:30 becomes 03:30); a repeated time is its first occurrence.
 */
export const resolveLocalTime = (date, clockTime, timeZone) => {
    const wallTimestamp =
        toEpochDay(date) * DAY_MS + toMinuteOfDay(clockTime) * MINUTE_MS;
    const offsetBeforeMin = getOffsetMin(timeZone, wallTimestamp - DAY_MS);
    const offsetAfterMin = getOffsetMin(timeZone, wallTimestamp + DAY_MS);
    const candidates = [offsetBeforeMin, offsetAfterMin].map(
        (offsetMin) => wallTimestamp - offsetMin * MINUTE_MS
    );
    const exactMatch = candidates.find(
        (timestamp) => toWallTimestamp(timestamp, timeZone) === wallTimestamp
    );

    return exactMatch ?? candidates[0];
};

/** Returns { start, end } of date in timeZone; a clock change alters the 24 h span. */
export const getDayBounds = (date, timeZone) => ({
    start: resolveLocalTime(date, "00:00", timeZone),
    end: resolveLocalTime(addDays(date, 1), "00:00", timeZone)
});
