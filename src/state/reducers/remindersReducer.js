import { createSlice } from "@reduxjs/toolkit";

import { replaceReminders } from "@/database/queries";

import { userDataLoaded } from "../userDataLoaded";

const remindersSlice = createSlice({
    name: "reminders",
    initialState: [],
    reducers: {
        remindersChanged: (_, { payload }) => payload
    },
    extraReducers: (builder) =>
        builder.addCase(userDataLoaded, (_, { payload }) => payload.reminders)
});

const { remindersChanged } = remindersSlice.actions;

export const selectReminders = (state) => state.reminders;

export const saveReminders =
    (reminders) =>
    (dispatch, _, { database }) => {
        replaceReminders(database, reminders);
        dispatch(remindersChanged(reminders));
    };

export default remindersSlice.reducer;
