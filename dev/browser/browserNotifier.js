import { createNotificationId } from "@/domain/reminders/notificationChanges";

/** Grants permission and tracks ids, but shows nothing. */
export const createBrowserNotifier = () => {
    const scheduledIds = new Set();

    return {
        getPermissionStatus: async () => "granted",
        requestPermission: async () => "granted",
        schedule: async (eventKey, date, content) => {
            const notificationId = createNotificationId(eventKey, date, content);

            scheduledIds.add(notificationId);
            return notificationId;
        },
        cancel: async (notificationId) => scheduledIds.delete(notificationId),
        getScheduledIds: async () => [...scheduledIds],
        addResponseListener: () => ({ remove: () => {} })
    };
};
