import { createSlice } from "@reduxjs/toolkit";

import { replaceReminders } from "@/database/queries";
import { reminderSchema } from "@/domain/schemas/reminderSchema";

import { userDataLoaded } from "../userDataLoaded";
import { updateSettings } from "./settingsReducer";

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

export const selectEventReminder = (state, eventKey) =>
    state.reminders.find((reminder) => reminder.eventKey === eventKey);

export const selectDailyReminders = (state) => state.settings.dailyReminders;

export const saveReminders =
    (reminders) =>
    (dispatch, _, { database }) => {
        replaceReminders(database, reminders);
        dispatch(remindersChanged(reminders));
    };

/** Stores { eventKey, leadDays, enabled }; reconcileReminders then assigns notificationId. */
export const saveEventReminder = (fields) => (dispatch, getState) => {
    const otherReminders = selectReminders(getState()).filter(
        ({ eventKey }) => eventKey !== fields.eventKey
    );

    dispatch(saveReminders([...otherReminders, reminderSchema.parse(fields)]));
};

/** changes holds `enabled`, `leadMin` or both for the daily reminder of that kind. */
export const updateDailyReminder = (kind, changes) => (dispatch, getState) => {
    const dailyReminders = selectDailyReminders(getState());

    dispatch(
        updateSettings({
            dailyReminders: {
                ...dailyReminders,
                [kind]: { ...dailyReminders[kind], ...changes }
            }
        })
    );
};

export default remindersSlice.reducer;
