import { createSlice } from "@reduxjs/toolkit";

import { writeSettings } from "@/database/queries";
import { settingsSchema } from "@/domain/schemas/settingsSchema";

import { userDataLoaded } from "../userDataLoaded";

const settingsSlice = createSlice({
    name: "settings",
    initialState: () => settingsSchema.parse({}),
    reducers: {
        settingsChanged: (settings, { payload }) => ({ ...settings, ...payload })
    },
    extraReducers: (builder) =>
        builder.addCase(userDataLoaded, (_, { payload }) => payload.settings)
});

export const { settingsChanged } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;

export const selectHour24 = (state) => state.settings.hour24;

export const selectPrimaryWakeTime = (state) => state.settings.wakeTimes[0];

export const updateSettings =
    (changes) =>
    (dispatch, getState, { database }) => {
        const settings = { ...selectSettings(getState()), ...changes };

        writeSettings(database, settingsSchema.parse(settings));
        dispatch(settingsChanged(changes));
    };

export default settingsSlice.reducer;
