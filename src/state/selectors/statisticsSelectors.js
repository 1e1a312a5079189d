import { createSelector } from "@reduxjs/toolkit";

import { calculateSleepReport } from "@/domain/sleep/sleepReport";
import { canShowDriftHint, detectWakeDrift } from "@/domain/sleep/wakeDrift";

import { selectDeviceDate } from "../reducers/clockReducer";
import { selectNights } from "../reducers/nightsReducer";
import { selectPlaces, selectSelectedPlace } from "../reducers/placesReducer";
import { selectActivePlan } from "../reducers/plansReducer";
import { selectSettings } from "../reducers/settingsReducer";

/** Takes (state, dayCount) and returns calculateSleepReport for that period. */
export const selectSleepReport = createSelector(
    [
        selectNights,
        selectDeviceDate,
        (_, dayCount) => dayCount,
        selectSelectedPlace,
        selectPlaces
    ],
    calculateSleepReport
);

const selectWakeDrift = createSelector(
    [selectNights, selectDeviceDate, selectActivePlan],
    detectWakeDrift
);

/** Returns the drift to mention today, or null. */
export const selectVisibleDrift = (state) =>
    canShowDriftHint(selectSettings(state), selectDeviceDate(state))
        ? selectWakeDrift(state)
        : null;
