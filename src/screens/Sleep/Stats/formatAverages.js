import { formatDuration } from "@/utils/formatDuration";
import { formatClockTime } from "@/utils/formatTime";

export const MISSING_VALUE_TEXT = "–";

/** Returns { duration, bedtime, wakeTime } as text for a result of calculateSleepAverages. */
export const formatAverages = (
    { averageDurationMin, averageBedtime, averageWakeTime },
    hour24
) => ({
    duration: averageDurationMin
        ? formatDuration(averageDurationMin)
        : MISSING_VALUE_TEXT,
    bedtime: averageBedtime
        ? formatClockTime(averageBedtime, hour24)
        : MISSING_VALUE_TEXT,
    wakeTime: averageWakeTime
        ? formatClockTime(averageWakeTime, hour24)
        : MISSING_VALUE_TEXT
});
