import { formatDate } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";
import { formatClockDirection } from "@/utils/formatEvent";
import { formatMissingSunEvent } from "@/utils/formatSun";
import { formatDayOffset, formatTime } from "@/utils/formatTime";

const MINUTE_S = 60;

/** Returns "+4 min 02 s" or "−38 s", or null for less than half a second. */
const formatChange = (changeMin) => {
    const totalSeconds = Math.round(Math.abs(changeMin) * MINUTE_S);
    const minutes = Math.floor(totalSeconds / MINUTE_S);
    const seconds = totalSeconds % MINUTE_S;
    const sign = changeMin > 0 ? "+" : "−";

    if (totalSeconds === 0) return null;
    if (minutes === 0) return `${sign}${seconds} s`;
    return `${sign}${minutes} min ${String(seconds).padStart(2, "0")} s`;
};

const describeEvent = ({ date, sunDay }, eventName, timeZone, hour24) => {
    const timestamp = sunDay[eventName];

    if (timestamp === null)
        return { text: formatMissingSunEvent(sunDay), variant: "caption" };
    return {
        text: formatTime(timestamp, timeZone, hour24),
        note: formatDayOffset(timestamp, date, timeZone)
    };
};

const describeClockChange = (shiftMin) =>
    `${formatClockDirection(shiftMin)} ${formatDuration(Math.abs(shiftMin))}`;

/**
 * Returns the texts of a row of calculateMonthTable: { label, text, note } for each of
 * `events` and for `daylight`, then clockChange and the whole row's `summary`.
 */
export const describeMonthRow = (row, eventColumns, timeZone, hour24) => {
    const events = eventColumns.map(({ eventName, label }) => ({
        label,
        ...describeEvent(row, eventName, timeZone, hour24)
    }));
    const daylight = {
        label: "Daylight",
        text: formatDuration(row.sunDay.dayLengthMin),
        note: formatChange(row.changeMin)
    };
    const clockChange =
        row.clockShiftMin === null ? null : describeClockChange(row.clockShiftMin);
    const cellTexts = [...events, daylight].map(({ label, text, note }) =>
        [label, text, note].filter(Boolean).join(" ")
    );
    const summary = [formatDate(row.date, "EEEE d MMMM"), ...cellTexts, clockChange]
        .filter(Boolean)
        .join(", ");

    return { events, daylight, clockChange, summary };
};
