import { clockTimeSchema, dateSchema } from "@/domain/schemas/fieldSchemas";
import { createEmptyDraft } from "@/domain/sleep/nightDraft";
import { addDays } from "@/domain/time/calendarDate";
import { MIN_DATE } from "@/domain/time/supportedDates";

/** The latest date is tomorrow, the wake date of tonight's bedtime. */
export const getDateLimits = (today) => ({
    minimumDate: MIN_DATE,
    maximumDate: addDays(today, 1)
});

/** Returns the draft of a new night from route params; an invalid param is ignored. */
export const parseDraftParams = (params, today) => {
    const { minimumDate, maximumDate } = getDateLimits(today);
    const date = dateSchema
        .refine((value) => value >= minimumDate && value <= maximumDate)
        .catch(today)
        .parse(params.date);
    const timeSchema = clockTimeSchema.catch(null);

    return {
        ...createEmptyDraft(date),
        bedtime: timeSchema.parse(params.bedtime),
        wakeTime: timeSchema.parse(params.wakeTime)
    };
};
