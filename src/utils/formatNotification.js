// Android can deliver a notification late, so the text gives a time and never a countdown.
import { calculateTargetWake } from "@/domain/rhythm/planSchedule";
import { hasSameOffset } from "@/domain/time/timeZone";

import { formatDate, formatDayCountdown } from "./formatDate";
import { formatEventName } from "./formatEvent";
import { formatClockTime, formatTime } from "./formatTime";

const SUN_EVENT_TEXTS = {
    sunrise: { title: "Sunrise", body: "A new day begins" },
    goldenHour: { title: "Golden hour", body: "The evening light turns golden" },
    sunset: { title: "Sunset", body: "The last of today's sun" }
};

/** Returns { title, body } for a result of listEventOccurrences. */
export const formatEventNotification = ({ event, leadDays }, { place }) => ({
    title: `${formatEventName(event)} ${formatDayCountdown(leadDays)}`,
    body: `${formatDate(event.date, "EEEE d MMMM")} in ${place.name}.`
});

/** Returns { title, body } for a result of listDailyOccurrences. */
export const formatDailyNotification = (
    { kind, date, eventTime },
    { place, plan, deviceTimeZone, hour24 }
) => {
    if (kind === "bedtime") {
        const wakeTime = formatClockTime(calculateTargetWake(plan, date), hour24);

        return {
            title: `Bedtime at ${formatTime(eventTime, deviceTimeZone, hour24)}`,
            body: `Your plan's wake time is ${wakeTime}.`
        };
    }

    const { title, body } = SUN_EVENT_TEXTS[kind];
    const time = formatTime(eventTime, place.timeZone, hour24);
    const isDeviceOffset = hasSameOffset(place.timeZone, deviceTimeZone, eventTime);

    return {
        title: isDeviceOffset ? `${title} at ${time}` : `${title} at ${time} local time`,
        body: `${body} in ${place.name}.`
    };
};
