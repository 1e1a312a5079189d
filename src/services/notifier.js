import * as Notifications from "expo-notifications";

import { createNotificationId } from "@/domain/reminders/notificationChanges";

const CHANNEL_ID = "reminders";

// Android needs the channel before it prompts and before it delivers. iOS ignores the call.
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

    // A restored backup can schedule without requestPermission, so both await the channel.
    let isChannelCreated = false;
    const ensureChannel = async () => {
        if (!isChannelCreated) await createChannel();
        isChannelCreated = true;
    };

    return {
        getPermissionStatus: async () =>
            (await Notifications.getPermissionsAsync()).status,

        requestPermission: async () => {
            await ensureChannel();
            return (await Notifications.requestPermissionsAsync()).status;
        },

        schedule: async (eventKey, date, content) => {
            await ensureChannel();
            return Notifications.scheduleNotificationAsync({
                identifier: createNotificationId(eventKey, date, content),
                content: { ...content, sound: true },
                trigger: {
                    type: Notifications.SchedulableTriggerInputTypes.DATE,
                    date,
                    channelId: CHANNEL_ID
                }
            });
        },

        cancel: (notificationId) =>
            Notifications.cancelScheduledNotificationAsync(notificationId),

        getScheduledIds: async () =>
            (await Notifications.getAllScheduledNotificationsAsync()).map(
                (request) => request.identifier
            ),

        addResponseListener: (listener) => {
            const handleResponse = () => {
                Notifications.clearLastNotificationResponse();
                listener();
            };

            // The response that launched the app arrives before any listener exists.
            if (Notifications.getLastNotificationResponse()) handleResponse();
            return Notifications.addNotificationResponseReceivedListener(handleResponse);
        }
    };
};
