import { createSelector } from "@reduxjs/toolkit";

import { nightFieldsSchema } from "@/domain/schemas/nightSchema";
import { sliceNightsByDate } from "@/domain/sleep/nightOrder";
import { resolveNightTimes } from "@/domain/sleep/nightTimes";
import { groupSleepDays } from "@/domain/sleep/sleepDays";
import { createLogRowReader } from "@/domain/sleep/sleepLog";
import { calculateUsualTimes } from "@/domain/sleep/usualTimes";

import {
    selectCurrentTime,
    selectDeviceDate,
    selectDeviceTimeZone
} from "../reducers/clockReducer";
import { selectNights } from "../reducers/nightsReducer";
import { selectPlaces, selectSelectedPlace } from "../reducers/placesReducer";

export const selectLogRowReader = createSelector(
    [selectNights, selectSelectedPlace, selectPlaces],
    createLogRowReader
);

const findSleepDay = (nights, date) =>
    groupSleepDays(sliceNightsByDate(nights, date, date))[0] ?? null;

/** Returns the sleep day that ends today, or null when it has no entry. */
export const selectLastNight = createSelector(
    [selectNights, selectDeviceDate],
    findSleepDay
);

/** Returns the sleep day with the newest date, or null for an empty log. */
export const selectLatestSleepDay = createSelector([selectNights], (nights) =>
    findSleepDay(nights, nights[0]?.date)
);

export const selectUsualTimes = createSelector(
    [selectNights, selectDeviceDate],
    calculateUsualTimes
);

// Medians of very irregular times can give a duration that is not valid.
const selectUsualNight = createSelector(
    [selectUsualTimes, selectDeviceDate, selectDeviceTimeZone],
    (usualTimes, date, timeZone) => {
        if (!usualTimes) return null;

        const times = resolveNightTimes({ date, ...usualTimes }, timeZone);
        return nightFieldsSchema.safeParse({ date, ...times, timeZone }).data ?? null;
    }
);

/** Returns the fields of last night at the usual times, once it has ended unlogged. */
export const selectSuggestedNight = (state) => {
    const night = selectLastNight(state) ? null : selectUsualNight(state);

    return night && Date.parse(night.wakeTime) <= selectCurrentTime(state) ? night : null;
};
