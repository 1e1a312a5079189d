import { createSelector } from "@reduxjs/toolkit";

import { formatEntitlement } from "@/utils/formatEntitlement";

import { selectCurrentTime, selectDeviceTimeZone } from "../reducers/clockReducer";
import { selectEntitlement, selectIsPlus } from "../reducers/entitlementReducer";

/** Returns the user's plan and its end date as text, or null without Plus. */
export const selectPlusSummary = createSelector(
    [selectIsPlus, selectEntitlement, selectCurrentTime, selectDeviceTimeZone],
    (isPlus, entitlement, timestamp, timeZone) =>
        isPlus ? formatEntitlement(entitlement, timestamp, timeZone) : null
);
