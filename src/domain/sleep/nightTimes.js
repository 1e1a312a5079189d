import { addDays } from "../time/calendarDate";
import { getRecordedClockTime } from "../time/isoDateTime";
import { getLocalIsoDateTime, resolveLocalTime } from "../time/localTime";
import { MINUTE_MS } from "../time/units";

/** Takes clock times; wakeTime can be null. */
export const isBedtimeOnPreviousDate = (bedtime, wakeTime) =>
    wakeTime ? bedtime > wakeTime : bedtime >= "12:00";

/**
 * Converts the clock times of the night that ends on date to ISO datetimes in timeZone.
 * A missing clock time gives null.
 */
export const resolveNightTimes = ({ date, bedtime, wakeTime }, timeZone) => {
    const resolveDateTime = (localDate, clockTime) =>
        getLocalIsoDateTime(resolveLocalTime(localDate, clockTime, timeZone), timeZone);
    const bedDate =
        bedtime && isBedtimeOnPreviousDate(bedtime, wakeTime) ? addDays(date, -1) : date;

    return {
        bedtime: bedtime ? resolveDateTime(bedDate, bedtime) : null,
        wakeTime: wakeTime ? resolveDateTime(date, wakeTime) : null
    };
};

/** Returns the elapsed minutes, or null unless both ISO datetimes are set. */
export const calculateNightDurationMin = ({ bedtime, wakeTime }) =>
    bedtime && wakeTime ? (Date.parse(wakeTime) - Date.parse(bedtime)) / MINUTE_MS : null;

/** Returns the recorded { bedtime, wakeTime } of a stored night as clock times or null. */
export const getNightClockTimes = ({ bedtime, wakeTime }) => ({
    bedtime: bedtime ? getRecordedClockTime(bedtime) : null,
    wakeTime: wakeTime ? getRecordedClockTime(wakeTime) : null
});
