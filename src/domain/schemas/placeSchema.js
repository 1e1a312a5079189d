import { z } from "zod";

import { parseCoordinate } from "../places/coordinates";
import {
    createTextSchema,
    dateTimeSchema,
    idSchema,
    timeZoneSchema
} from "./fieldSchemas";

const createCoordinateSchema = (limit, message) =>
    z.number(message).min(-limit, message).max(limit, message);

export const placeSchema = z.object({
    id: idSchema,
    name: createTextSchema("Enter a name.").trim().min(1, "Enter a name."),
    lat: createCoordinateSchema(90, "Enter a latitude between −90 and 90."),
    lng: createCoordinateSchema(180, "Enter a longitude between −180 and 180."),
    timeZone: timeZoneSchema,
    createdAt: dateTimeSchema
});

const createCoordinateTextSchema = (axis) =>
    z.preprocess((text) => parseCoordinate(text, axis), placeSchema.shape[axis]);

/** The part of the coordinate form that determines the sun times; lat and lng are text. */
export const locationFormSchema = z.object({
    lat: createCoordinateTextSchema("lat"),
    lng: createCoordinateTextSchema("lng"),
    timeZone: timeZoneSchema
});

export const placeFormSchema = locationFormSchema.extend({
    name: placeSchema.shape.name
});
