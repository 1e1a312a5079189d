import { findNextSunEvent } from "@/domain/sun/nextSunEvent";
import { calculateSunDays } from "@/domain/sun/sunDay";
import { addDays, countDaysBetween } from "@/domain/time/calendarDate";
import { getLocalDate, roundToMinute } from "@/domain/time/localTime";
import { DAY_MS, MINUTE_MS } from "@/domain/time/units";
import { formatDate } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";
import { formatCount } from "@/utils/formatNumber";
import { formatMissingSunEvent } from "@/utils/formatSun";
import { formatTime } from "@/utils/formatTime";

const EVENT_LABELS = { sunrise: "Sunrise", sunset: "Sunset" };
const MAX_HOUR_COUNTDOWN_MS = 2 * DAY_MS;

/** Returns the intervals of `key` from yesterday to tomorrow, joined across solar midnight. */
const listIntervals = (sunDays, key) => {
    const intervals = [];

    for (const { start, end } of sunDays.flatMap((sunDay) => sunDay[key])) {
        const previous = intervals[intervals.length - 1];

        if (previous && start - previous.end < MINUTE_MS)
            previous.end = roundToMinute(end);
        else intervals.push({ start: roundToMinute(start), end: roundToMinute(end) });
    }
    return intervals;
};

/** Returns { text, timestamp } for the most useful change of light before or around event. */
const findLightNote = (sunDays, event, now) => {
    const isCurrent = ({ start, end }) => start <= now && now < end;
    const goldenHours = listIntervals(sunDays, "goldenHours");
    const goldenHour = goldenHours.find(isCurrent);
    const blueHour = listIntervals(sunDays, "blueHours").find(isCurrent);
    const nextGoldenHour = goldenHours.find(({ start }) => start > now);
    const { civilDawn } = event.sunDay;

    if (goldenHour) return { text: "Golden hour until", timestamp: goldenHour.end };
    if (blueHour) return { text: "Blue hour until", timestamp: blueHour.end };
    if (event.type === "sunrise" && civilDawn > now) {
        return { text: "First light at", timestamp: civilDawn };
    }
    return (
        nextGoldenHour && { text: "Golden hour from", timestamp: nextGoldenHour.start }
    );
};

/** Returns the { label, countdown, note } that the Dashboard shows on the sky. */
export const describeSky = (place, now, hour24) => {
    const today = getLocalDate(now, place.timeZone);
    const sunDays = calculateSunDays(place, addDays(today, -1), 3);
    const event = findNextSunEvent(place, now);
    const label = `${EVENT_LABELS[event.type]} in`;

    if (event.timestamp - now > MAX_HOUR_COUNTDOWN_MS) {
        const eventDate = getLocalDate(event.timestamp, place.timeZone);
        const polar = event.type === "sunrise" ? "polarNight" : "polarDay";

        return {
            label,
            countdown: formatCount(countDaysBetween(today, eventDate), "day"),
            note: `${formatMissingSunEvent({ polar })} until ${formatDate(eventDate)}`
        };
    }

    const { text, timestamp } = findLightNote(sunDays, event, now) ?? {
        text: `${EVENT_LABELS[event.type]} at`,
        timestamp: event.timestamp
    };
    return {
        label,
        countdown: formatDuration((event.timestamp - now) / MINUTE_MS),
        note: `${text} ${formatTime(timestamp, place.timeZone, hour24)}`
    };
};
