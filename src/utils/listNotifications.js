import { listDailyOccurrences } from "@/domain/reminders/dailyReminders";
import { listEventOccurrences } from "@/domain/reminders/eventReminders";

import { formatDailyNotification, formatEventNotification } from "./formatNotification";

const listEventNotifications = (inputs, now) =>
    listEventOccurrences(inputs, now).map((occurrence) => ({
        eventKey: occurrence.event.key,
        timestamp: occurrence.timestamp,
        content: formatEventNotification(occurrence, inputs)
    }));

const listDailyNotifications = (inputs, now) =>
    listDailyOccurrences(inputs, now).map((occurrence) => ({
        eventKey: `${occurrence.kind}:${occurrence.date}`,
        timestamp: occurrence.timestamp,
        content: formatDailyNotification(occurrence, inputs)
    }));

/** Returns every candidate notification for a result of selectReminderInputs. */
export const listNotifications = (inputs, now) => ({
    eventNotifications: listEventNotifications(inputs, now),
    dailyNotifications: listDailyNotifications(inputs, now)
});
