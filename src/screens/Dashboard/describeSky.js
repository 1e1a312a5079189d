import { findNextLightChange } from "@/domain/sun/nextLightChange";
import { findNextSunEvent } from "@/domain/sun/nextSunEvent";
import { countDaysBetween } from "@/domain/time/calendarDate";
import { getLocalDate } from "@/domain/time/localTime";
import { DAY_MS, MINUTE_MS } from "@/domain/time/units";
import { formatDate } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";
import { formatCount } from "@/utils/formatNumber";
import { formatMissingSunEvent } from "@/utils/formatSun";
import { formatTime } from "@/utils/formatTime";

const EVENT_LABELS = { sunrise: "Sunrise", sunset: "Sunset" };
const MAX_HOUR_COUNTDOWN_MS = 2 * DAY_MS;

const LIGHT_CHANGE_LABELS = {
    dark: "First light at",
    blue: "Blue hour until",
    golden: "Golden hour until",
    day: "Golden hour from"
};

/** Returns the { label, countdown, note } that the Dashboard shows on the sky. */
export const describeSky = (place, now, hour24) => {
    const { timeZone } = place;
    const event = findNextSunEvent(place, now);
    const eventLabel = EVENT_LABELS[event.type];
    const eventDate = getLocalDate(event.timestamp, timeZone);
    const label = `${eventLabel} in`;

    if (event.timestamp - now > MAX_HOUR_COUNTDOWN_MS) {
        const polar = event.type === "sunrise" ? "polarNight" : "polarDay";
        const dayCount = countDaysBetween(getLocalDate(now, timeZone), eventDate);

        return {
            label,
            countdown: formatCount(dayCount, "day"),
            note: `${formatMissingSunEvent({ polar })} until ${formatDate(eventDate)}`
        };
    }

    const change = findNextLightChange(place, now);

    return {
        label,
        countdown: formatDuration((event.timestamp - now) / MINUTE_MS),
        note: change
            ? `${LIGHT_CHANGE_LABELS[change.group]} ${formatTime(change.end, timeZone, hour24)}`
            : `${eventLabel} on ${formatDate(eventDate)} at ${formatTime(event.timestamp, timeZone, hour24)}`
    };
};
