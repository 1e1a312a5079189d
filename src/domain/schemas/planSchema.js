import { z } from "zod";

import {
    clockTimeSchema,
    createIntegerSchema,
    createNullableSchema,
    dateSchema,
    idSchema
} from "./fieldSchemas";

export const STEP_RANGE_MIN = { min: 5, max: 30 };
export const DAYS_PER_STEP_RANGE = { min: 1, max: 7 };

/** The fields of the setup form. */
export const planFieldsSchema = z
    .object({
        currentWake: clockTimeSchema,
        targetWake: clockTimeSchema,
        stepMin: createIntegerSchema(
            STEP_RANGE_MIN.min,
            STEP_RANGE_MIN.max,
            "A step must be from 5 to 30 minutes."
        ),
        daysPerStep: createIntegerSchema(
            DAYS_PER_STEP_RANGE.min,
            DAYS_PER_STEP_RANGE.max,
            "A step must last from 1 to 7 days."
        ),
        startDate: dateSchema
    })
    .refine((plan) => plan.currentWake !== plan.targetWake, {
        path: ["targetWake"],
        error: "Choose a target that differs from your current wake time."
    });

export const planSchema = planFieldsSchema.safeExtend({
    id: idSchema,
    state: z.enum(["active", "paused", "completed", "abandoned"]),
    restarts: z.int().min(0),
    pausedDate: createNullableSchema(dateSchema),
    baselineDurationMin: createNullableSchema(z.number().positive())
});
