// Schema messages are shown to users by forms, backup import and CSV import.
import { z } from "zod";

import { getRecordedOffsetMin } from "../time/isoDateTime";
import { MAX_DATE, MAX_YEAR, MIN_DATE, MIN_YEAR } from "../time/supportedDates";
import { isSupportedTimeZone } from "../time/timeZone";
import { resolveTimeZoneName } from "../time/timeZoneAliases";
import { HOUR_MIN } from "../time/units";

const MAX_OFFSET_MIN = 14 * HOUR_MIN;

// A pair matches first, so that it can be kept. The shorter pattern with the u flag does not
// work: Babel's translation of it also consumes the character before a lone surrogate.
const SURROGATE_OR_NUL_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\0\uD800-\uDFFF]/g;

/**
 * Returns text as SQLite will read it back. A NUL would truncate it and a lone surrogate has
 * no UTF-8 form, so both become U+FFFD. A UTF-8 decoder may drop a leading byte order mark.
 */
const toStorableText = (text) =>
    text
        .replace(SURROGATE_OR_NUL_PATTERN, (match) =>
            match.length === 2 ? match : "\uFFFD"
        )
        .replace(/^\uFEFF+/, "");

export const createTextSchema = (message) => z.string(message).overwrite(toStorableText);

export const idSchema = z.string("The id is missing.").min(1, "The id is missing.");

export const dateSchema = z.iso
    .date("This is not a real date.")
    .refine(
        (date) => date >= MIN_DATE && date <= MAX_DATE,
        `The year must be from ${MIN_YEAR} to ${MAX_YEAR}.`
    );

export const dateTimeSchema = z.iso
    .datetime({ offset: true, abort: true, error: "This is not a real date and time." })
    .refine(
        (isoDateTime) => Math.abs(getRecordedOffsetMin(isoDateTime)) <= MAX_OFFSET_MIN,
        "No time zone is more than 14 hours from UTC."
    );

export const clockTimeSchema = z.iso.time({
    precision: -1,
    error: "This is not a time of day."
});

export const timeZoneSchema = z
    .string("Choose a time zone.")
    .overwrite(resolveTimeZoneName)
    .refine(isSupportedTimeZone, "This time zone is not known.");

/** Accepts null or a missing key, and yields null for both. */
export const createNullableSchema = (schema) => schema.nullable().default(null);

export const createIntegerSchema = (min, max, message) =>
    z.int(message).min(min, message).max(max, message);
