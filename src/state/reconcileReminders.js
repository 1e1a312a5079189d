import { isReminderExpired } from "@/domain/reminders/eventReminders";
import { calculateNotificationChanges } from "@/domain/reminders/notificationChanges";
import { listNotifications } from "@/utils/listNotifications";

import { selectDeviceDate } from "./reducers/clockReducer";
import {
    saveReminders,
    selectDailyReminders,
    selectReminders,
    updateDailyReminder
} from "./reducers/remindersReducer";
import {
    selectHasEnabledReminder,
    selectReminderInputs
} from "./selectors/reminderSelectors";

const checkPermission = async (notifier, scheduledIds) => {
    if ((await notifier.getPermissionStatus()) === "granted") return true;

    // Reminders with nothing pending come from a backup, so the user may not have been asked.
    return (
        scheduledIds.length === 0 && (await notifier.requestPermission()) === "granted"
    );
};

const disableAllReminders = () => (dispatch, getState) => {
    const reminders = selectReminders(getState());

    dispatch(
        saveReminders(reminders.map((reminder) => ({ ...reminder, enabled: false })))
    );
    for (const kind of Object.keys(selectDailyReminders(getState()))) {
        dispatch(updateDailyReminder(kind, { enabled: false }));
    }
};

const deleteExpiredReminders = () => (dispatch, getState) => {
    const reminders = selectReminders(getState());
    const deviceDate = selectDeviceDate(getState());
    const currentReminders = reminders.filter(
        (reminder) => !isReminderExpired(reminder, deviceDate)
    );

    if (currentReminders.length < reminders.length)
        dispatch(saveReminders(currentReminders));
};

// Writes only on a difference, because every write starts another reconciliation.
const saveNotificationIds = (notifications) => (dispatch, getState) => {
    const reminders = selectReminders(getState());
    const updatedReminders = reminders.map((reminder) => ({
        ...reminder,
        notificationId:
            notifications.find(({ eventKey }) => eventKey === reminder.eventKey)?.id ??
            null
    }));
    const hasChanged = updatedReminders.some(
        ({ notificationId }, index) => notificationId !== reminders[index].notificationId
    );

    if (hasChanged) dispatch(saveReminders(updatedReminders));
};

/**
 * Makes the system's pending notifications match the stored reminders. Without permission
 * it turns every reminder off and calls onPermissionLost. Runs must not overlap.
 * shouldRescheduleAll also schedules the notifications that the system lists as pending.
 */
export const reconcileReminders =
    ({ onPermissionLost, shouldRescheduleAll = false }) =>
    async (dispatch, getState, { notifier }) => {
        dispatch(deleteExpiredReminders());

        const scheduledIds = await notifier.getScheduledIds();
        if (
            selectHasEnabledReminder(getState()) &&
            !(await checkPermission(notifier, scheduledIds))
        ) {
            dispatch(disableAllReminders());
            onPermissionLost();
        }

        const now = Date.now();
        const { expected, missing, obsoleteIds } = calculateNotificationChanges({
            ...listNotifications(selectReminderInputs(getState()), now),
            scheduledIds,
            shouldRescheduleAll,
            now
        });

        // Cancelling first keeps the pending count within the limit at every step.
        for (const notificationId of obsoleteIds) await notifier.cancel(notificationId);
        for (const { eventKey, timestamp, content } of missing) {
            await notifier.schedule(eventKey, new Date(timestamp), content);
        }
        dispatch(saveNotificationIds(expected));
    };
