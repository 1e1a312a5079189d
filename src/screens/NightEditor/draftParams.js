import { clockTimeSchema, dateSchema } from "@/domain/schemas/fieldSchemas";
import { createEmptyDraft } from "@/domain/sleep/nightDraft";
import { getLatestNightDate } from "@/domain/sleep/nightTimes";
import { MIN_DATE } from "@/domain/time/supportedDates";

export const getDateLimits = (today) => ({
    minimumDate: MIN_DATE,
    maximumDate: getLatestNightDate(today)
});

/** Returns the draft of a new night from route params; an invalid param is ignored. */
export const parseDraftParams = (params, today) => {
    const { maximumDate } = getDateLimits(today);
    const date = dateSchema
        .refine((value) => value <= maximumDate)
        .catch(today)
        .parse(params.date);
    const timeSchema = clockTimeSchema.catch(null);

    return {
        ...createEmptyDraft(date),
        bedtime: timeSchema.parse(params.bedtime),
        wakeTime: timeSchema.parse(params.wakeTime)
    };
};
