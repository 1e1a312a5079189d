import { createSelector } from "@reduxjs/toolkit";

import {
    isMeteorologicalStart,
    listUpcomingEvents
} from "@/domain/events/upcomingEvents";
import { findSeason } from "@/domain/seasons/seasons";
import { findNextClockChange } from "@/domain/time/timeZone";

import { selectCurrentTime } from "../reducers/clockReducer";
import { selectPlaceDate, selectSelectedPlace } from "../reducers/placesReducer";
import { selectReminders } from "../reducers/remindersReducer";

export const selectSeasonMode = (state) => state.settings.seasonMode;

/** Returns the current season at the selected place, or null without a place. */
export const selectSeason = createSelector(
    [selectSelectedPlace, selectPlaceDate, selectSeasonMode],
    (place, date, seasonMode) => place && findSeason(place, date, seasonMode)
);

/** Returns the same cached { timestamp, shiftMin } until it has passed, or null. */
export const selectNextClockChange = (state) => {
    const place = selectSelectedPlace(state);

    return place && findNextClockChange(place.timeZone, selectCurrentTime(state));
};

const selectAllEvents = createSelector(
    [selectSelectedPlace, selectPlaceDate],
    (place, date) => (place ? listUpcomingEvents(place, date) : [])
);

/** A meteorological season start is listed in its own mode, or while its reminder is on. */
export const selectUpcomingEvents = createSelector(
    [selectAllEvents, selectSeasonMode, selectReminders],
    (events, seasonMode, reminders) =>
        events.filter(
            (event) =>
                seasonMode === "meteorological" ||
                !isMeteorologicalStart(event) ||
                reminders.some(
                    ({ eventKey, enabled }) => enabled && eventKey === event.key
                )
        )
);
