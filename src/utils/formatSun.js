import { formatDuration } from "./formatDuration";

export const PHASE_LABELS = {
    day: "Day",
    golden: "Golden hour",
    goldenSunDown: "Golden, sun down",
    blue: "Blue hour",
    nautical: "Nautical twilight",
    astronomical: "Astronomical twilight",
    night: "Night"
};

/** Returns the text that replaces a null sunrise or sunset of sunDay. */
export const formatMissingSunEvent = (sunDay) =>
    sunDay.polar === "polarNight" ? "Sun stays down" : "Sun stays up";

/** Formats the remainingMin of a calculateRemainingDaylight result. */
export const formatRemainingDaylight = ({ remainingMin, polar }) => {
    if (remainingMin > 0) return formatDuration(remainingMin);
    return polar === "polarNight" ? "0 h" : "0 h, sun has set.";
};

/** Returns what qualifies a calculateRemainingDaylight result for sunDay, or null. */
export const formatRemainingDaylightNote = ({ remainingMin, sunUpMin }, sunDay) => {
    if (sunDay.polar === "polarNight") return formatMissingSunEvent(sunDay);
    if (sunUpMin < remainingMin) {
        return `Sun is up for ${formatDuration(sunUpMin)} of that`;
    }
    return sunDay.sunset === null ? "Sun stays up · counted to midnight" : null;
};
