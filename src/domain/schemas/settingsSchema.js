import { z } from "zod";

import {
    clockTimeSchema,
    createNullableSchema,
    dateSchema,
    idSchema
} from "./fieldSchemas";

export const THEME_NAMES = ["auto", "light", "dark", "dawn", "dusk", "ocean", "forest"];
export const MAX_WAKE_TIME_COUNT = 6;
export const MAX_DAILY_LEAD_MIN = 120;

export const DEFAULT_CARD_ORDER = [
    "today",
    "daylightLeft",
    "lastNight",
    "season",
    "solstice",
    "clockChange",
    "events"
];

const createDailyReminderSchema = (defaultLeadMin) =>
    z
        .object({
            enabled: z.boolean(),
            leadMin: z.int().min(0).max(MAX_DAILY_LEAD_MIN)
        })
        .default({ enabled: false, leadMin: defaultLeadMin });

export const settingsSchema = z.object({
    selectedPlaceId: createNullableSchema(idSchema),
    theme: z.enum(THEME_NAMES).default("auto"),
    reducedMotion: z.boolean().default(false),
    hour24: z.boolean().default(true),
    seasonMode: z.enum(["astronomical", "meteorological"]).default("astronomical"),
    cardOrder: z.array(z.string()).default(DEFAULT_CARD_ORDER),
    hiddenCards: z.array(z.string()).default([]),
    wakeTimes: z
        .array(clockTimeSchema)
        .min(1)
        .max(MAX_WAKE_TIME_COUNT)
        .overwrite((wakeTimes) => [...new Set(wakeTimes)])
        .default(["07:00"]),
    driftHintShownDate: createNullableSchema(dateSchema),
    isDriftHintDismissed: z.boolean().default(false),
    dailyReminders: z
        .object({
            sunrise: createDailyReminderSchema(30),
            goldenHour: createDailyReminderSchema(30),
            sunset: createDailyReminderSchema(30),
            bedtime: createDailyReminderSchema(0)
        })
        .prefault({})
});
