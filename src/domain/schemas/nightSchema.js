import { z } from "zod";

import { calculateNightDurationMin } from "../sleep/nightTimes";
import { countDaysBetween } from "../time/calendarDate";
import { getRecordedDate } from "../time/isoDateTime";
import { HOUR_MIN } from "../time/units";
import {
    createIntegerSchema,
    createNullableSchema,
    createTextSchema,
    dateSchema,
    dateTimeSchema,
    idSchema,
    timeZoneSchema
} from "./fieldSchemas";

export const MIN_DURATION_MIN = HOUR_MIN;
export const MAX_DURATION_MIN = 20 * HOUR_MIN;
// A longer sleep is valid, but is often a mix-up of AM and PM.
export const MAX_LIKELY_DURATION_MIN = 14 * HOUR_MIN;
export const MAX_QUALITY = 5;
export const QUALITY_VALUES = Array.from(
    { length: MAX_QUALITY },
    (_, index) => index + 1
);
export const MAX_AWAKENINGS = 20;
export const MAX_NOTE_LENGTH = 500;

const hasValidDuration = (night) => {
    const durationMin = calculateNightDurationMin(night);

    return (
        durationMin === null ||
        (durationMin >= MIN_DURATION_MIN && durationMin <= MAX_DURATION_MIN)
    );
};

// A day either way allows for the evening before, a skipped midnight and the date line.
const hasTimesNearDate = ({ date, bedtime, wakeTime }) =>
    [bedtime, wakeTime].every(
        (time) => !time || Math.abs(countDaysBetween(date, getRecordedDate(time))) <= 1
    );

/** The fields that a user or an imported file supplies. */
export const nightFieldsSchema = z
    .object({
        date: dateSchema,
        bedtime: createNullableSchema(dateTimeSchema),
        wakeTime: createNullableSchema(dateTimeSchema),
        quality: createNullableSchema(
            createIntegerSchema(1, MAX_QUALITY, "Quality must be from 1 to 5.")
        ),
        awakenings: createNullableSchema(
            createIntegerSchema(0, MAX_AWAKENINGS, "Times awake must be from 0 to 20.")
        ),
        note: createNullableSchema(
            createTextSchema("A note must be text.").max(
                MAX_NOTE_LENGTH,
                "A note can have up to 500 characters."
            )
        ),
        timeZone: createNullableSchema(timeZoneSchema)
    })
    .refine(hasValidDuration, {
        path: ["wakeTime"],
        error: "Sleep must be between 1 and 20 hours."
    })
    .refine(hasTimesNearDate, {
        path: ["date"],
        error: "The bedtime and the wake time must be within a day of the date."
    });

export const nightSchema = nightFieldsSchema.safeExtend({
    id: idSchema,
    updatedAt: dateTimeSchema
});
