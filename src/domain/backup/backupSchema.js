import { z } from "zod";

import { isPlanOpen } from "../rhythm/planLifecycle";
import { nightSchema } from "../schemas/nightSchema";
import { placeSchema } from "../schemas/placeSchema";
import { planSchema } from "../schemas/planSchema";
import { reminderSchema } from "../schemas/reminderSchema";
import { settingsSchema } from "../schemas/settingsSchema";

export const BACKUP_VERSION = 1;

/** Returns the schema of a list in which no two entries have the same keyField. */
const createUniqueListSchema = (entrySchema, keyField) =>
    z.array(entrySchema).superRefine((entries, context) => {
        const seenKeys = new Set();

        entries.forEach((entry, index) => {
            if (seenKeys.has(entry[keyField])) {
                context.addIssue({
                    path: [index, keyField],
                    message: "An earlier entry has the same one."
                });
            }
            seenKeys.add(entry[keyField]);
        });
    });

const hasAtMostOneOpenPlan = (plans) => plans.filter(isPlanOpen).length <= 1;

const hasKnownSelectedPlace = ({ places, settings: { selectedPlaceId } }) =>
    selectedPlaceId === null || places.some(({ id }) => id === selectedPlaceId);

// With places but no selection, every sun screen would ask for a place.
const applyDefaultPlace = (backup) => ({
    ...backup,
    settings: {
        ...backup.settings,
        selectedPlaceId: backup.settings.selectedPlaceId ?? backup.places[0]?.id ?? null
    }
});

export const backupSchema = z
    .object({
        version: z.literal(BACKUP_VERSION),
        places: createUniqueListSchema(placeSchema, "id"),
        settings: settingsSchema,
        nights: createUniqueListSchema(nightSchema, "id"),
        plans: createUniqueListSchema(planSchema, "id").refine(
            hasAtMostOneOpenPlan,
            "More than one plan is active or paused."
        ),
        // A notificationId is valid only on the device that issued it.
        reminders: createUniqueListSchema(
            reminderSchema.omit({ notificationId: true }),
            "eventKey"
        ).default([])
    })
    .refine(hasKnownSelectedPlace, {
        path: ["settings", "selectedPlaceId"],
        error: "It is not one of the places in this backup."
    })
    .transform(applyDefaultPlace);
