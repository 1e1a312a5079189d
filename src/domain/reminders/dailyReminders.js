import { getPlanEndDate } from "../rhythm/planSchedule";
import {
    calculatePlannedSleep,
    calculateSuggestedBedtime
} from "../rhythm/suggestedBedtime";
import { calculateSunDays } from "../sun/sunDay";
import { addDays, listDates } from "../time/calendarDate";
import { getLocalDate, roundToMinute } from "../time/localTime";
import { MINUTE_MS } from "../time/units";
import { MAX_PENDING_COUNT } from "./notificationChanges";

// One kind alone can fill every pending slot.
export const DAILY_HORIZON_DAYS = MAX_PENDING_COUNT;

// Each returns a timestamp, or null on a day without that event.
const SUN_EVENT_GETTERS = {
    sunrise: (sunDay) => sunDay.sunrise,
    // A sun that stays below +6° has one golden period, which starts in the morning.
    goldenHour: (sunDay) =>
        sunDay.goldenHours.find(({ start }) => start > sunDay.solarNoon)?.start ?? null,
    sunset: (sunDay) => sunDay.sunset
};

const listSunEvents = (kind, { place }, now) => {
    if (!place) return [];

    // Yesterday's sunset can fall after midnight.
    const firstDate = addDays(getLocalDate(now, place.timeZone), -1);
    const dates = listDates(firstDate, DAILY_HORIZON_DAYS + 2);

    return calculateSunDays(place, firstDate, dates.length)
        .map(SUN_EVENT_GETTERS[kind])
        .map((eventTime, index) => ({ date: dates[index], eventTime }))
        .filter(({ eventTime }) => eventTime !== null);
};

const listBedtimes = ({ plan, nights, deviceTimeZone }, now) => {
    if (!plan) return [];

    const today = getLocalDate(now, deviceTimeZone);
    const endDate = getPlanEndDate(plan);
    const { durationMin } = calculatePlannedSleep(plan, nights, today);

    return listDates(today, DAILY_HORIZON_DAYS + 1)
        .filter((date) => date >= plan.startDate && date <= endDate)
        .map((date) => ({
            date,
            eventTime: calculateSuggestedBedtime(plan, date, durationMin, deviceTimeZone)
        }));
};

/**
 * Returns { kind, date, eventTime, timestamp } for each day that has the event, for every
 * enabled daily reminder. `timestamp` is leadMin before eventTime, and can be before now.
 * inputs is { dailyReminders, place, plan, nights, deviceTimeZone }.
 */
export const listDailyOccurrences = (inputs, now) =>
    Object.entries(inputs.dailyReminders)
        .filter(([, { enabled }]) => enabled)
        .flatMap(([kind, { leadMin }]) => {
            const events =
                kind === "bedtime"
                    ? listBedtimes(inputs, now)
                    : listSunEvents(kind, inputs, now);

            return events.map(({ date, eventTime }) => ({
                kind,
                date,
                eventTime,
                timestamp: roundToMinute(eventTime) - leadMin * MINUTE_MS
            }));
        });
