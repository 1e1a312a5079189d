import { toClockTime } from "@/domain/time/clockTime";
import { formatDate } from "@/utils/formatDate";
import { formatCount } from "@/utils/formatNumber";
import { formatMissingSunEvent } from "@/utils/formatSun";
import { formatClockTime, formatDayOffset, formatTime } from "@/utils/formatTime";

export const EXTREME_LABELS = {
    earliestSunrise: "Earliest sunrise",
    latestSunrise: "Latest sunrise",
    earliestSunset: "Earliest sunset",
    latestSunset: "Latest sunset"
};

/** Returns "21:33" or "00:04 +1 day" for an event of date. */
const formatEventTime = (timestamp, date, timeZone, hour24) =>
    [formatTime(timestamp, timeZone, hour24), formatDayOffset(timestamp, date, timeZone)]
        .filter(Boolean)
        .join(" ");

/** Returns the text summary of the year map. */
export const describeYearMap = ({ extremes }, year, timeZone, hour24) => {
    const sentences = Object.entries(extremes).map(([name, { timestamp, date }]) => {
        const timeText = formatEventTime(timestamp, date, timeZone, hour24);

        return `${EXTREME_LABELS[name]} ${timeText} on ${formatDate(date)}.`;
    });

    return [`Light at every hour of ${year}.`, ...sentences].join(" ");
};

/** Returns "06:12 – 20:03", or what replaces a missing sunrise or sunset. */
export const describeSunTimes = (sunDay, date, timeZone, hour24) => {
    const { sunrise, sunset, polar } = sunDay;
    const formatEvent = (timestamp) => formatEventTime(timestamp, date, timeZone, hour24);

    if (polar !== "none") return formatMissingSunEvent(sunDay);
    if (sunrise === null) return `Up until ${formatEvent(sunset)}`;
    if (sunset === null) return `Up from ${formatEvent(sunrise)}`;
    return `${formatEvent(sunrise)} – ${formatEvent(sunset)}`;
};

/** Returns a month's mean sunrise and sunset, or its polar dates when it has no mean. */
export const describeMonthSunTimes = (monthAverage, hour24) => {
    const { sunriseMinute, sunsetMinute, polarDayCount, polarNightCount } = monthAverage;

    if (sunriseMinute !== null && sunsetMinute !== null) {
        return [sunriseMinute, sunsetMinute]
            .map((minute) => formatClockTime(toClockTime(minute), hour24))
            .join(" – ");
    }
    if (polarNightCount > polarDayCount) {
        return `Sun stays down ${formatCount(polarNightCount, "day")}`;
    }
    if (polarDayCount > 0) return `Sun stays up ${formatCount(polarDayCount, "day")}`;
    return "Sun stays up for one night";
};
