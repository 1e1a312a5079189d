import * as Notifications from "expo-notifications";

const CHANNEL_ID = "reminders";

// Android shows the permission prompt only once a channel exists. iOS ignores the call.
const createChannel = () =>
    Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: "Reminders",
        importance: Notifications.AndroidImportance.DEFAULT
    });

export const createNotifier = () => {
    // Without a handler, a notification that arrives in the foreground is not shown.
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false
        })
    });

    return {
        getPermissionStatus: async () =>
            (await Notifications.getPermissionsAsync()).status,

        requestPermission: async () => {
            await createChannel();
            return (await Notifications.requestPermissionsAsync()).status;
        },

        schedule: (eventKey, date, content) =>
            Notifications.scheduleNotificationAsync({
                content: { ...content, data: { eventKey } },
                trigger: { type: "date", date, channelId: CHANNEL_ID }
            }),

        cancel: (notificationId) =>
            Notifications.cancelScheduledNotificationAsync(notificationId),

        getScheduledIds: async () =>
            (await Notifications.getAllScheduledNotificationsAsync()).map(
                (request) => request.identifier
            ),

        addResponseListener: (listener) =>
            Notifications.addNotificationResponseReceivedListener(listener)
    };
};
