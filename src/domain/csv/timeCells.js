import { CsvRowError, quoteCell } from "./csvErrors";
import { parseDateCell } from "./dateCells";

// A dot separates minutes only before AM or PM, since "23.25" can be decimal hours.
const TIME_START_PATTERN = /\d\d?(:\d\d|h|(\.\d\d)?\s?[ap]\.?m)/i;
const END_OF_DAY_PATTERN = /^24:00(:00)?$/;
const DATE_TIME_SEPARATOR_PATTERN = /(T|,?\s+)$/;
// Groups: hour, minute, second, "a" or "p", and the offset.
const TIME_PATTERN =
    /^(\d\d?)(?:[:.h]([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?|h)?\s*(?:([ap])\.?m\.?)?\s*(Z|UTC|[+-][01]\d(?::?[0-5]\d)?)?$/i;

/** Returns [dateText, timeText]; either can be empty. */
export const splitDateTime = (text) => {
    const timeIndex = text.search(TIME_START_PATTERN);
    if (timeIndex === -1) return [text, ""];

    return [
        text.slice(0, timeIndex).replace(DATE_TIME_SEPARATOR_PATTERN, ""),
        text.slice(timeIndex)
    ];
};

const isValidHour = (hour, period) => (period ? hour >= 1 && hour <= 12 : hour <= 23);

const toHour24 = (hour, period) => {
    if (!period) return hour;
    return (hour % 12) + (period.toLowerCase() === "p" ? 12 : 0);
};

/** Converts "+01", "+0100" and "+01:00" to "+01:00", and "Z" and "UTC" to "Z". */
const normalizeOffset = (offset) => {
    if (/^[a-z]/i.test(offset)) return "Z";
    return `${offset.slice(0, 3)}:${offset.length > 3 ? offset.slice(-2) : "00"}`;
};

/**
 * Parses a clock time or a datetime into { date, clockTime, second, offset, hasPeriod }.
 * date and offset are null when text has none. Throws CsvRowError.
 */
export const parseTimeCell = (text, isMonthFirst) => {
    const [dateText, timeText] = splitDateTime(text.replace(END_OF_DAY_PATTERN, "00:00"));
    const [, hourText, minute = "00", second = "00", period, offset] =
        TIME_PATTERN.exec(timeText) ?? [];
    const hour = Number(hourText);
    // An offset needs a date, and a prefix such as "about" is not one.
    const isDateMissing = (dateText || offset) && !/\d/.test(dateText);

    if (!isValidHour(hour, period) || isDateMissing) {
        throw new CsvRowError(
            `${quoteCell(text)} is not a time. Write times like 23:30 or 11:30 PM.`
        );
    }
    return {
        date: dateText ? parseDateCell(dateText, isMonthFirst) : null,
        clockTime: `${String(toHour24(hour, period)).padStart(2, "0")}:${minute}`,
        second,
        offset: offset ? normalizeOffset(offset) : null,
        hasPeriod: Boolean(period)
    };
};
