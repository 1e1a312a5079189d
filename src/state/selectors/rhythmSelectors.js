import { createSelector } from "@reduxjs/toolkit";

import { calculatePlannedSleep } from "@/domain/rhythm/suggestedBedtime";

import { selectDeviceDate } from "../reducers/clockReducer";
import { selectNights } from "../reducers/nightsReducer";
import { selectActivePlan } from "../reducers/plansReducer";

/** Returns { durationMin, isAssumed } for calculateSuggestedBedtime, or null without a plan. */
export const selectPlannedSleep = createSelector(
    [selectActivePlan, selectNights, selectDeviceDate],
    (plan, nights, today) => plan && calculatePlannedSleep(plan, nights, today)
);
