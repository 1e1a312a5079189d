import { MAX_DURATION_MIN } from "../schemas/nightSchema";
import { groupSleepDays } from "../sleep/sleepDays";
import { sliceRecentNights } from "../sleep/sleepPeriod";
import { calculateAverageDurationMin } from "../sleep/sleepStatistics";
import { resolveLocalTime } from "../time/localTime";
import { HOUR_MIN, MINUTE_MS } from "../time/units";
import { calculateTargetWake } from "./planSchedule";

const AVERAGE_DAY_COUNT = 14;
const ASSUMED_DURATION_MIN = 8 * HOUR_MIN;

/** Returns the average duration of the 14 dates up to today, or null without one. */
export const calculateRecentDurationMin = (nights, today) =>
    calculateAverageDurationMin(
        groupSleepDays(sliceRecentNights(nights, today, AVERAGE_DAY_COUNT))
    );

/**
 * Returns { durationMin, isAssumed }: the larger of the recent average and the average when
 * the plan began, so that short nights during a plan never move the bedtime later. It is at
 * most 20 h, which overlapping entries or a restored baseline can exceed.
 */
export const calculatePlannedSleep = (plan, nights, today) => {
    const durationsMin = [
        plan.baselineDurationMin,
        calculateRecentDurationMin(nights, today)
    ].filter(Boolean);

    if (durationsMin.length === 0)
        return { durationMin: ASSUMED_DURATION_MIN, isAssumed: true };

    const durationMin = Math.min(Math.max(...durationsMin), MAX_DURATION_MIN);
    return { durationMin: Math.round(durationMin), isAssumed: false };
};

/**
 * Returns the timestamp that is durationMin of elapsed time before the plan's target on
 * wakeDate ("YYYY-MM-DD") in timeZone, the device's zone. durationMin comes from
 * calculatePlannedSleep. The result can be on wakeDate or on the date before.
 */
export const calculateSuggestedBedtime = (plan, wakeDate, durationMin, timeZone) =>
    resolveLocalTime(wakeDate, calculateTargetWake(plan, wakeDate), timeZone) -
    durationMin * MINUTE_MS;
