import { createNotificationId } from "@/domain/reminders/notificationChanges";

/**
 * A recording Notifier. `pending` maps a notification id to { eventKey, date, content }.
 * hasLaunchResponse simulates a cold start from a notification.
 */
export const createFakeNotifier = ({
    permissionStatus = "granted",
    hasLaunchResponse = false
} = {}) => {
    const pending = new Map();
    const listeners = new Set();
    let currentStatus = permissionStatus;

    return {
        getPermissionStatus: jest.fn(async () => currentStatus),
        requestPermission: jest.fn(async () => currentStatus),
        schedule: jest.fn(async (eventKey, date, content) => {
            const notificationId = createNotificationId(eventKey, date, content);

            pending.set(notificationId, { eventKey, date, content });
            return notificationId;
        }),
        cancel: jest.fn(async (notificationId) => pending.delete(notificationId)),
        getScheduledIds: jest.fn(async () => [...pending.keys()]),
        addResponseListener: (listener) => {
            if (hasLaunchResponse) listener();
            listeners.add(listener);
            return { remove: () => listeners.delete(listener) };
        },

        pending,
        listPendingDates: () => [...pending.values()].map(({ date }) => date),
        setPermissionStatus: (status) => {
            currentStatus = status;
        },
        emitResponse: () => listeners.forEach((listener) => listener())
    };
};
