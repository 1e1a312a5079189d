import { z } from "zod";

import { getYear } from "./calendarDate";

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2100;
export const MIN_DATE = `${MIN_YEAR}-01-01`;
export const MAX_DATE = `${MAX_YEAR}-12-31`;

const isSupportedYear = (year) => year >= MIN_YEAR && year <= MAX_YEAR;

/** Parses "2027" to a number. */
export const yearParamSchema = z
    .string()
    .regex(/^\d{4}$/)
    .transform(Number)
    .refine(isSupportedYear);

/** Accepts "2027-04". */
export const monthParamSchema = z
    .string()
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
    .refine((month) => isSupportedYear(getYear(month)));
