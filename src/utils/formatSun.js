import { formatDuration } from "./formatDuration";
import { formatDecimal } from "./formatNumber";

export const PHASE_LABELS = {
    day: "Day",
    golden: "Golden hour",
    goldenSunDown: "Golden, sun down",
    blue: "Blue hour",
    nautical: "Nautical twilight",
    astronomical: "Astronomical twilight",
    night: "Night"
};

const COMPASS_POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");
const MAX_SHADOW_RATIO = 100;

/** Returns "279° W". */
export const formatAzimuth = (azimuthDeg) => {
    const pointIndex = Math.round((azimuthDeg / 360) * COMPASS_POINTS.length);
    const point = COMPASS_POINTS[pointIndex % COMPASS_POINTS.length];

    return `${Math.round(azimuthDeg) % 360}° ${point}`;
};

/** Returns "4.9° high" or "12.0° below". */
export const formatAltitude = (altitudeDeg) =>
    `${formatDecimal(Math.abs(altitudeDeg), 1)}° ${altitudeDeg < 0 ? "below" : "high"}`;

/** Formats a calculateShadowRatio result: "1.4× height". */
export const formatShadowRatio = (ratio) => {
    if (ratio === null) return "Sun is down";
    if (ratio > MAX_SHADOW_RATIO) return `>${MAX_SHADOW_RATIO}× height`;
    return `${formatDecimal(ratio, ratio < 10 ? 1 : 0)}× height`;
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
