import { MAX_QUALITY } from "../schemas/nightSchema";
import { CsvRowError, quoteCell } from "./csvErrors";

const MISSING_VALUE_PATTERN = /^(|--?|[–—?]|#?n\/?a|null|none|nan)$/i;
const NUMBER_PATTERN = /^[+-]?\d+([.,]\d\d?0*)?$/;

export const isMissingValue = (text) => MISSING_VALUE_PATTERN.test(text);

/** Returns null for a missing value. label names the column in the CsvRowError. */
const parseNumberCell = (text, label) => {
    if (isMissingValue(text)) return null;
    if (!NUMBER_PATTERN.test(text)) {
        throw new CsvRowError(`${label} must be a number, not ${quoteCell(text)}.`);
    }
    return Number(text.replace(",", "."));
};

export const parseIntegerCell = (text, label) => {
    const number = parseNumberCell(text, label);

    if (number !== null && !Number.isInteger(number)) {
        throw new CsvRowError(`${label} must be a whole number, not ${quoteCell(text)}.`);
    }
    return number;
};

/** Converts a rating from 0 (unrated) to 5, possibly fractional, to a quality. */
export const parseRatingCell = (text) => {
    const rating = parseNumberCell(text, "The rating");

    if (!rating) return null;
    if (rating < 0 || rating > MAX_QUALITY) {
        throw new CsvRowError(`The rating must be from 0 to 5, not ${quoteCell(text)}.`);
    }
    return Math.max(1, Math.round(rating));
};
