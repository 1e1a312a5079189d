// A notification is { eventKey, timestamp, content: { title, body } }.
import { HOUR_MS } from "../time/units";

// iOS keeps 64 pending notifications and drops the rest.
export const MAX_PENDING_COUNT = 60;

// iOS rejects a trigger that passes while the ones before it are being scheduled.
const MIN_TRIGGER_DELAY_MS = 5000;

// Android can deliver an inexact alarm this late, and lists it as pending until then.
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

/**
 * Returns the id under which every Notifier schedules. It covers the time and the text, so
 * a pending id shows that its notification is current without any stored state.
 */
export const createNotificationId = (eventKey, date, { title, body }) =>
    [eventKey, date.toISOString(), title, body].join("|");

const addNotificationId = (notification) => ({
    ...notification,
    id: createNotificationId(
        notification.eventKey,
        new Date(notification.timestamp),
        notification.content
    )
});

const sortByTime = (notifications) =>
    [...notifications].sort((first, second) => first.timestamp - second.timestamp);

/**
 * Returns { expected, missing, obsoleteIds }: the notifications that should be pending,
 * each with its `id`, those of them to schedule, and the scheduledIds to cancel. With
 * shouldRescheduleAll, `missing` also has the pending ones that are still in the future.
 */
export const calculateNotificationChanges = ({
    eventNotifications,
    dailyNotifications,
    scheduledIds,
    shouldRescheduleAll,
    now
}) => {
    const isScheduled = ({ id }) => scheduledIds.includes(id);
    const isSchedulable = ({ timestamp }) => timestamp > now + MIN_TRIGGER_DELAY_MS;
    const isDeliverable = (notification) =>
        isScheduled(notification)
            ? notification.timestamp > now - MAX_DELIVERY_DELAY_MS
            : isSchedulable(notification);

    const expected = [
        ...sortByTime(eventNotifications),
        ...sortByTime(dailyNotifications)
    ]
        .map(addNotificationId)
        .filter(isDeliverable)
        .slice(0, MAX_PENDING_COUNT);
    const expectedIds = expected.map(({ id }) => id);

    return {
        expected,
        missing: expected
            .filter(isSchedulable)
            .filter((notification) => shouldRescheduleAll || !isScheduled(notification)),
        obsoleteIds: scheduledIds.filter((id) => !expectedIds.includes(id))
    };
};
