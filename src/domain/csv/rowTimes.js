import { resolveNightTimes } from "../sleep/nightTimes";
import { countDaysBetween } from "../time/calendarDate";
import { getRecordedDate, getRecordedOffsetMin } from "../time/isoDateTime";
import { getLocalIsoDateTime, resolveLocalTime } from "../time/localTime";
import { getOffsetMin } from "../time/timeZone";
import { CsvRowError, quoteCell } from "./csvErrors";
import { parseDateCell } from "./dateCells";
import { parseTimeCell, splitDateTime } from "./timeCells";
import { isMissingValue } from "./valueCells";

const SECOND_MS = 1000;

/** A numeric offset records the sleeper's clock and is kept; UTC does not, and is converted. */
const resolveDateTime = ({ date, clockTime, second, offset }, timeZone) => {
    if (offset && offset !== "Z") return `${date}T${clockTime}:${second}${offset}`;

    const timestamp = offset
        ? Date.parse(`${date}T${clockTime}:00Z`)
        : resolveLocalTime(date, clockTime, timeZone);
    return getLocalIsoDateTime(timestamp + Number(second) * SECOND_MS, timeZone);
};

const resolveTimes = (date, bedtime, wakeTime, timeZone) => {
    const clockTimes = {
        date,
        bedtime: bedtime?.clockTime,
        wakeTime: wakeTime?.clockTime
    };
    const times =
        bedtime?.date && wakeTime?.date ? {} : resolveNightTimes(clockTimes, timeZone);

    if (bedtime?.date) times.bedtime = resolveDateTime(bedtime, timeZone);
    if (wakeTime?.date) times.wakeTime = resolveDateTime(wakeTime, timeZone);
    return times;
};

/** "11:30" to "7:00" is far more likely a 12-hour clock than 19 h 30 min of sleep. */
const isPeriodOmitted = (bedtime, wakeTime) =>
    !bedtime.date &&
    !bedtime.hasPeriod &&
    bedtime.clockTime < "13:00" &&
    bedtime.clockTime > wakeTime.clockTime;

const isInTimeZone = (isoDateTime, timeZone) =>
    getRecordedOffsetMin(isoDateTime) === getOffsetMin(timeZone, Date.parse(isoDateTime));

/**
 * Converts the date, bedtime and wakeTime cells of a row to a night's { date, bedtime,
 * wakeTime, timeZone }. A date in the wakeTime cell overrides the date cell. The result's
 * timeZone is null when the row's offsets belong to another zone. Throws CsvRowError.
 */
export const readRowTimes = (values, { timeZone, isMonthFirst }) => {
    const [bedtime, wakeTime] = [values.bedtime, values.wakeTime].map((text) =>
        isMissingValue(text) ? null : parseTimeCell(text, isMonthFirst)
    );
    const rowDate = isMissingValue(values.date ?? "")
        ? null
        : parseDateCell(splitDateTime(values.date)[0] || values.date, isMonthFirst);
    const date = wakeTime?.date ?? rowDate;

    if (!date) throw new CsvRowError("The date of waking up is missing.");
    // A spreadsheet can save a clock time with a placeholder date, such as 1900-01-01.
    if (rowDate && Math.abs(countDaysBetween(rowDate, date)) > 1) {
        throw new CsvRowError(
            `The wake time ${quoteCell(values.wakeTime)} does not match the date ${quoteCell(values.date)}.`
        );
    }
    if (bedtime && wakeTime && isPeriodOmitted(bedtime, wakeTime)) {
        throw new CsvRowError(
            `The bedtime ${quoteCell(values.bedtime)} could be in the morning or at night. Add AM or PM.`
        );
    }

    const times = resolveTimes(date, bedtime, wakeTime, timeZone);
    const isLocal =
        (!bedtime?.offset || isInTimeZone(times.bedtime, timeZone)) &&
        (!wakeTime?.offset || isInTimeZone(times.wakeTime, timeZone));
    return {
        date: times.wakeTime ? getRecordedDate(times.wakeTime) : date,
        ...times,
        timeZone: isLocal ? timeZone : null
    };
};

/** As readRowTimes, for a tracker, whose row without times is a day without a night. */
export const readTrackedTimes = (values, options) => {
    if (isMissingValue(values.bedtime) && isMissingValue(values.wakeTime)) {
        throw new CsvRowError("No sleep was recorded on this day.");
    }
    return readRowTimes(values, options);
};
