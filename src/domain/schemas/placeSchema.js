import { z } from "zod";

import { dateTimeSchema, idSchema, timeZoneSchema } from "./fieldSchemas";

const createCoordinateSchema = (limit, message) =>
    z.number(message).min(-limit, message).max(limit, message);

export const placeSchema = z.object({
    id: idSchema,
    name: z.string("Enter a name.").trim().min(1, "Enter a name."),
    lat: createCoordinateSchema(90, "Enter a latitude between −90 and 90."),
    lng: createCoordinateSchema(180, "Enter a longitude between −180 and 180."),
    timeZone: timeZoneSchema,
    createdAt: dateTimeSchema
});
