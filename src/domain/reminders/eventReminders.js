import { getEventKeyDate, listUpcomingEvents } from "../events/upcomingEvents";
import { LEAD_DAY_OPTIONS } from "../schemas/reminderSchema";
import { addDays } from "../time/calendarDate";
import { getLocalDate, resolveLocalTime } from "../time/localTime";

export const EVENT_REMINDER_CLOCK_TIME = "09:00";

const DEFAULT_LEAD_DAYS = 1;

// The place, the device and the UTC date in an event key differ by at most this many dates.
const ZONE_MARGIN_DAYS = 2;

const calculateReminderTime = (event, leadDays, deviceTimeZone) =>
    resolveLocalTime(
        addDays(event.date, -leadDays),
        EVENT_REMINDER_CLOCK_TIME,
        deviceTimeZone
    );

/** Returns the lead times, in ascending order, whose reminder is later than now. */
export const listAvailableLeadDays = (event, deviceTimeZone, now) =>
    LEAD_DAY_OPTIONS.filter(
        (leadDays) => calculateReminderTime(event, leadDays, deviceTimeZone) > now
    );

/** Returns the longest of availableLeadDays that does not exceed preferredLeadDays. */
export const chooseLeadDays = (
    availableLeadDays,
    preferredLeadDays = DEFAULT_LEAD_DAYS
) => Math.max(...availableLeadDays.filter((leadDays) => leadDays <= preferredLeadDays));

/** Returns true once the event of reminder is over at every place. */
export const isReminderExpired = (reminder, deviceDate) =>
    getEventKeyDate(reminder.eventKey) < addDays(deviceDate, -ZONE_MARGIN_DAYS);

/** Returns { event, leadDays, timestamp } for each enabled reminder that applies to place. */
export const listEventOccurrences = ({ reminders, place, deviceTimeZone }, now) => {
    const enabledReminders = reminders.filter((reminder) => reminder.enabled);
    if (!place || enabledReminders.length === 0) return [];

    // The event can be over at the place before 09:00 on its date in deviceTimeZone.
    const dates = [place.timeZone, deviceTimeZone].map((zone) => getLocalDate(now, zone));
    const [earliestDate] = dates.sort();

    return listUpcomingEvents(place, earliestDate).flatMap((event) =>
        enabledReminders
            .filter(({ eventKey }) => eventKey === event.key)
            .map(({ leadDays }) => ({
                event,
                leadDays,
                timestamp: calculateReminderTime(event, leadDays, deviceTimeZone)
            }))
    );
};
