import { addDays } from "../time/calendarDate";
import { getRecordedClockTime, getRecordedOffsetMin } from "../time/isoDateTime";
import { getLocalIsoDateTime, resolveLocalTime } from "../time/localTime";
import { MINUTE_MS } from "../time/units";

/** Returns tomorrow, the wake date of tonight's bedtime. */
export const getLatestNightDate = (today) => addDays(today, 1);

/** Takes clock times; wakeTime can be null. */
export const isBedtimeOnPreviousDate = (bedtime, wakeTime) =>
    wakeTime ? bedtime > wakeTime : bedtime >= "12:00";

/** Returns the date of going to bed for the clock times of the night that ends on date. */
export const getBedtimeDate = ({ date, bedtime, wakeTime }) =>
    isBedtimeOnPreviousDate(bedtime, wakeTime) ? addDays(date, -1) : date;

/**
 * Converts the clock times of the night that ends on date to ISO datetimes in timeZone.
 * A missing clock time gives null.
 */
export const resolveNightTimes = (clockTimes, timeZone) => {
    const { date, bedtime, wakeTime } = clockTimes;
    const resolveDateTime = (localDate, clockTime) =>
        getLocalIsoDateTime(resolveLocalTime(localDate, clockTime, timeZone), timeZone);

    return {
        bedtime: bedtime ? resolveDateTime(getBedtimeDate(clockTimes), bedtime) : null,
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

export const hasClockChange = ({ bedtime, wakeTime }) =>
    Boolean(bedtime && wakeTime) &&
    getRecordedOffsetMin(bedtime) !== getRecordedOffsetMin(wakeTime);
