// Dates are matched here, not by date-fns `parse`, which would more than double the time
// of an import and builds its result in the device's zone.
import { enUS } from "date-fns/locale/en-US";
import { z } from "zod";

import { MAX_DATE, MIN_DATE } from "../time/supportedDates";
import { CsvFileError, CsvRowError, quoteCell } from "./csvErrors";

const MONTH_COUNT = 12;
const MAX_DAY_OF_MONTH = 31;

// Each pattern allows a weekday before the date.
const YEAR_FIRST_PATTERN = /^(?:[a-z]+,? )?(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?$/i;
// Not anchored at its end, so that it also matches the date of a datetime.
const YEAR_LAST_PATTERN = /^(?:[a-z]+,? )?(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4})\b/i;
const DAY_MONTH_NAME_PATTERN =
    /^(?:[a-z]+,? )?(\d\d?)(?:\.|st|nd|rd|th)?[ -]([a-z]+)[.,]?[ -](\d{4})$/i;
const MONTH_NAME_DAY_PATTERN =
    /^(?:[a-z]+,? )?([a-z]+)\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/i;

const FULL_YEAR_PATTERN = /\d{4}/;
const SHORT_YEAR_PATTERN =
    /^(\d\d?[-/. ]+(\d\d?|[a-z]+)|[a-z]+ \d\d?,)[-/. ]+\d\d(?![\d:])/i;
const NO_YEAR_PATTERN = /^(\d\d?[-/. ]+(\d\d?(?!\d)|[a-z]{3})|([a-z]{3,}[ ,.-]+)+\d)/i;
const SERIAL_DATE_PATTERN = /^\d{5}$/;

const DATE_FORMAT_HINT = "Write dates like 2027-01-31.";

/** Returns the message for a date whose year is short or absent, and otherwise null. */
const describeIncompleteYear = (text) => {
    if (FULL_YEAR_PATTERN.test(text)) return null;
    if (SHORT_YEAR_PATTERN.test(text)) {
        return `${quoteCell(text)} has a two-digit year. ${DATE_FORMAT_HINT}`;
    }
    return NO_YEAR_PATTERN.test(text)
        ? `${quoteCell(text)} has no year. ${DATE_FORMAT_HINT}`
        : null;
};

const describeCell = ({ text, lineNumber }) => `${quoteCell(text)} on line ${lineNumber}`;

/** Throws CsvFileError when cells, each { text, lineNumber }, has dates but no full year. */
export const assertFullYears = (cells) => {
    if (cells.some(({ text }) => FULL_YEAR_PATTERN.test(text))) return;

    const cell = cells.find(({ text }) => describeIncompleteYear(text));
    if (cell) {
        throw new CsvFileError(
            `The dates in this file need a four-digit year. On line ${cell.lineNumber}, ${describeIncompleteYear(cell.text)}`
        );
    }
};

const isDayOnly = (number) => number > MONTH_COUNT && number <= MAX_DAY_OF_MONTH;

/**
 * Returns whether the year-last dates among cells start with the month. A number over 12
 * settles it; without one, dotted dates start with the day. Throws CsvFileError when the
 * order is unsettled or contradictory.
 */
export const detectIsMonthFirst = (cells) => {
    let dayFirstCell, monthFirstCell, ambiguousCell;

    for (const cell of cells) {
        const match = YEAR_LAST_PATTERN.exec(cell.text);
        if (!match) continue;

        const first = Number(match[1]);
        const second = Number(match[3]);
        if (first > MONTH_COUNT && second > MONTH_COUNT) continue;

        if (isDayOnly(first)) dayFirstCell ??= cell;
        else if (isDayOnly(second)) monthFirstCell ??= cell;
        else if (first !== second && match[2] !== ".") ambiguousCell ??= cell;
    }

    if (dayFirstCell && monthFirstCell) {
        throw new CsvFileError(
            `${describeCell(dayFirstCell)} starts with the day, but ${describeCell(monthFirstCell)} starts with the month. ${DATE_FORMAT_HINT}`
        );
    }
    if (ambiguousCell && !dayFirstCell && !monthFirstCell) {
        throw new CsvFileError(
            `${describeCell(ambiguousCell)} could start with the day or the month, and no other row shows which. ${DATE_FORMAT_HINT}`
        );
    }
    return Boolean(monthFirstCell);
};

/** Returns 1 to 12, or 0 for a word that is not an English month. */
const parseMonthName = (name) =>
    (enUS.match.month(name, { width: "abbreviated" })?.value ?? -1) + 1;

/** Returns [year, month, day], or null when text has no known date format. */
const matchDateParts = (text, isMonthFirst) => {
    const yearFirst = YEAR_FIRST_PATTERN.exec(text);
    if (yearFirst) return yearFirst.slice(1);

    const yearLast = YEAR_LAST_PATTERN.exec(text);
    if (yearLast?.[0] === text) {
        const [, first, , second, year] = yearLast;
        return isMonthFirst ? [year, first, second] : [year, second, first];
    }

    const dayFirst = DAY_MONTH_NAME_PATTERN.exec(text);
    if (dayFirst) return [dayFirst[3], parseMonthName(dayFirst[2]), dayFirst[1]];

    const monthFirst = MONTH_NAME_DAY_PATTERN.exec(text);
    return monthFirst && [monthFirst[3], parseMonthName(monthFirst[1]), monthFirst[2]];
};

const describeUnknownDate = (text) => {
    // Serial dates count from 1900 or from 1904, and the file does not say which.
    if (SERIAL_DATE_PATTERN.test(text)) {
        return `${quoteCell(text)} is a number. In your spreadsheet, format the column as dates.`;
    }
    return (
        describeIncompleteYear(text) ??
        `${quoteCell(text)} is not a date. ${DATE_FORMAT_HINT}`
    );
};

const isSupportedDate = (text) =>
    z.regexes.date.test(text) && text >= MIN_DATE && text <= MAX_DATE;

/** Returns "YYYY-MM-DD". Throws CsvRowError. */
export const parseDateCell = (text, isMonthFirst) => {
    if (isSupportedDate(text)) return text;

    const parts = matchDateParts(text, isMonthFirst);
    if (!parts) throw new CsvRowError(describeUnknownDate(text));

    const date = parts.map((part) => String(part).padStart(2, "0")).join("-");
    if (!isSupportedDate(date)) {
        throw new CsvRowError(`${quoteCell(text)} is not a real date.`);
    }
    return date;
};
