import { createSelector } from "@reduxjs/toolkit";

import { selectDeviceTimeZone } from "../reducers/clockReducer";
import { selectIsPlus } from "../reducers/entitlementReducer";
import { selectNights } from "../reducers/nightsReducer";
import { selectSelectedPlace } from "../reducers/placesReducer";
import { selectActivePlan } from "../reducers/plansReducer";
import { selectDailyReminders, selectReminders } from "../reducers/remindersReducer";
import { selectHour24 } from "../reducers/settingsReducer";

/** Returns the plan that the bedtime reminder follows, or null while it does not apply. */
const selectBedtimePlan = (state) =>
    selectDailyReminders(state).bedtime.enabled && selectIsPlus(state)
        ? selectActivePlan(state)
        : null;

/** Returns all the state that notifications depend on, as one object that is memoized. */
export const selectReminderInputs = createSelector(
    [
        selectReminders,
        selectDailyReminders,
        selectSelectedPlace,
        selectBedtimePlan,
        (state) => selectBedtimePlan(state) && selectNights(state),
        selectDeviceTimeZone,
        selectHour24
    ],
    (reminders, dailyReminders, place, plan, nights, deviceTimeZone, hour24) => ({
        reminders,
        dailyReminders,
        place,
        plan,
        nights,
        deviceTimeZone,
        hour24
    })
);

export const selectHasEnabledReminder = (state) =>
    [...selectReminders(state), ...Object.values(selectDailyReminders(state))].some(
        (reminder) => reminder.enabled
    );
