import { createSelector } from "@reduxjs/toolkit";

import { calculatePlanOverview } from "@/domain/rhythm/planOverview";
import { calculatePlannedSleep } from "@/domain/rhythm/suggestedBedtime";
import {
    calculateRecentWakeTime,
    createSuggestedPlan
} from "@/domain/rhythm/suggestedPlan";

import { selectDeviceDate } from "../reducers/clockReducer";
import { selectNights } from "../reducers/nightsReducer";
import { selectActivePlan, selectCurrentPlan } from "../reducers/plansReducer";
import { selectPrimaryWakeTime } from "../reducers/settingsReducer";

/** Returns { durationMin, isAssumed } for calculateSuggestedBedtime, or null without a plan. */
export const selectPlannedSleep = createSelector(
    [selectActivePlan, selectNights, selectDeviceDate],
    (plan, nights, today) => plan && calculatePlannedSleep(plan, nights, today)
);

/** Returns calculatePlanOverview of the current plan, or null without one. */
export const selectPlanOverview = createSelector(
    [selectCurrentPlan, selectNights, selectDeviceDate],
    (plan, nights, today) => plan && calculatePlanOverview(plan, nights, today)
);

export const selectRecentWakeTime = createSelector(
    [selectNights, selectDeviceDate],
    calculateRecentWakeTime
);

export const selectSuggestedPlan = createSelector(
    [selectRecentWakeTime, selectPrimaryWakeTime, selectDeviceDate],
    (recentWakeTime, primaryWakeTime, today) =>
        createSuggestedPlan(recentWakeTime ?? primaryWakeTime, today)
);
