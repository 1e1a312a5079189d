import { createSelector } from "@reduxjs/toolkit";

import { calculateSunDay } from "@/domain/sun/sunDay";

import { selectPlaceDate, selectSelectedPlace } from "../reducers/placesReducer";

/** Returns today's sun day at the selected place, or null without a place. */
export const selectTodaySunDay = createSelector(
    [selectSelectedPlace, selectPlaceDate],
    (place, date) => place && calculateSunDay(place, date)
);
