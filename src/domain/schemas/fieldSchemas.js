// Schema messages are shown to users by forms, backup import and CSV import.
import { z } from "zod";

import { isSupportedTimeZone } from "../time/timeZone";

export const idSchema = z.string("The id is missing.").min(1, "The id is missing.");

export const dateSchema = z.iso.date("This is not a real date.");

export const dateTimeSchema = z.iso.datetime({
    offset: true,
    error: "This is not a real date and time."
});

export const clockTimeSchema = z.iso.time({
    precision: -1,
    error: "This is not a time of day."
});

export const timeZoneSchema = z
    .string("Choose a time zone.")
    .refine(isSupportedTimeZone, "This time zone is not known.");

/** Accepts null or a missing key, and yields null for both. */
export const createNullableSchema = (schema) => schema.nullable().default(null);

export const createIntegerSchema = (min, max, message) =>
    z.int(message).min(min, message).max(max, message);
