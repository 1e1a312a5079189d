import { HOUR_MIN } from "@/domain/time/units";

/** Returns "7 h 05 min", "8 h" or "39 min", rounded to the minute. */
export const formatDuration = (durationMin) => {
    const roundedMin = Math.round(durationMin);
    const hours = Math.floor(roundedMin / HOUR_MIN);
    const minutes = roundedMin % HOUR_MIN;

    if (hours === 0) return `${minutes} min`;
    if (minutes === 0) return `${hours} h`;
    return `${hours} h ${String(minutes).padStart(2, "0")} min`;
};
