import { calculateMean } from "../calculateMean";
import { getWeekday } from "../time/calendarDate";
import { groupSleepDays } from "./sleepDays";
import { getPeriodStartDate, sliceRecentNights } from "./sleepPeriod";
import {
    calculateSleepAverages,
    calculateSleepStatistics,
    calculateWakeDeviationMin
} from "./sleepStatistics";
import { calculateSleepTimeline } from "./sleepTimeline";
import { calculateSunriseStatistics } from "./sunriseStatistics";

const WEEKEND_DAYS = [0, 6];

const isWeekend = (sleepDay) => WEEKEND_DAYS.includes(getWeekday(sleepDay.date));

const calculateFieldMean = (nights, fieldName) =>
    calculateMean(
        nights.map((night) => night[fieldName]).filter((value) => value !== null)
    );

/**
 * Returns everything that Sleep Stats shows for the dayCount dates up to today, or null
 * below 3 dates with a time. allNights are newest first. A weekend night is one that ends
 * on a Saturday or a Sunday.
 */
export const calculateSleepReport = (
    allNights,
    today,
    dayCount,
    selectedPlace,
    places
) => {
    const nights = sliceRecentNights(allNights, today, dayCount);
    const statistics = calculateSleepStatistics(nights);
    if (!statistics) return null;

    const sleepDays = groupSleepDays(nights);
    const firstDate = getPeriodStartDate(today, dayCount);
    const timeline = calculateSleepTimeline({
        sleepDays,
        firstDate,
        dayCount,
        selectedPlace,
        places
    });

    return {
        ...statistics,
        wakeDeviationMin: calculateWakeDeviationMin(sleepDays),
        averageQuality: calculateFieldMean(nights, "quality"),
        averageAwakenings: calculateFieldMean(nights, "awakenings"),
        weekdays: calculateSleepAverages(sleepDays.filter((day) => !isWeekend(day))),
        weekends: calculateSleepAverages(sleepDays.filter(isWeekend)),
        sunrise: calculateSunriseStatistics(timeline.rows),
        timeline
    };
};
