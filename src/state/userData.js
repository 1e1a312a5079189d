import { replaceUserData } from "@/database/queries";

import { userDataLoaded } from "./userDataLoaded";

/** Returns a new object on every call, so useSelector must not receive it. */
export const selectUserData = ({ places, settings, nights, plans, reminders }) => ({
    places,
    settings,
    nights,
    plans,
    reminders
});

/** Replaces all user data with a result of parseBackup; its reminders are unscheduled. */
export const restoreBackup =
    (backup) =>
    (dispatch, _, { database }) => {
        const userData = {
            ...backup,
            reminders: backup.reminders.map((reminder) => ({
                ...reminder,
                notificationId: null
            }))
        };

        replaceUserData(database, userData);
        dispatch(userDataLoaded(userData));
    };
