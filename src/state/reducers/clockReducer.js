import { createSelector, createSlice } from "@reduxjs/toolkit";

import { getLocalDate } from "@/domain/time/localTime";
import { MINUTE_MS } from "@/domain/time/units";

const clockSlice = createSlice({
    name: "clock",
    initialState: { timestamp: 0, timeZone: "UTC" },
    reducers: {
        clockSynced: (_, { payload }) => payload
    }
});

const { clockSynced } = clockSlice.actions;

export const syncClock =
    () =>
    (dispatch, _, { getDeviceTimeZone }) => {
        const timestamp = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

        dispatch(clockSynced({ timestamp, timeZone: getDeviceTimeZone() }));
    };

/** Returns the timestamp of the start of the current minute. */
export const selectCurrentTime = (state) => state.clock.timestamp;

export const selectDeviceTimeZone = (state) => state.clock.timeZone;

/** Returns today's date in the device's zone, which sleep features use. */
export const selectDeviceDate = createSelector(
    [selectCurrentTime, selectDeviceTimeZone],
    getLocalDate
);

export default clockSlice.reducer;
