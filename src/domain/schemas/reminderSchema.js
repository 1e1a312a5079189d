import { z } from "zod";

import { createNullableSchema } from "./fieldSchemas";

export const LEAD_DAY_OPTIONS = [0, 1, 7];

export const reminderSchema = z.object({
    eventKey: z.string().min(1),
    leadDays: z.literal(LEAD_DAY_OPTIONS),
    notificationId: createNullableSchema(z.string()),
    enabled: z.boolean()
});
