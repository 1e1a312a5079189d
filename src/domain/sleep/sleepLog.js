import { calculateNightAxis, listSleepSpans } from "./nightAxis";
import { findLightPlace } from "./nightLight";
import { sliceNightsByDate } from "./nightOrder";
import { groupSleepDays } from "./sleepDays";

const getYearMonth = (night) => night?.date.slice(0, 7);

const createLogMonth = (monthNights, selectedPlace, places) => {
    const lightPlaces = monthNights
        .filter((night) => night.bedtime || night.wakeTime)
        .map((night) => findLightPlace(night, selectedPlace, places))
        .filter(Boolean);
    const spans = listSleepSpans(monthNights);

    return {
        axis: spans.length > 0 ? calculateNightAxis(spans) : null,
        place: lightPlaces.includes(selectedPlace)
            ? selectedPlace
            : (lightPlaces[0] ?? null),
        sleepDaysByDate: new Map(
            groupSleepDays(monthNights).map((day) => [day.date, day])
        )
    };
};

/**
 * Returns readLogRow(index), which describes nights[index] among its neighbors; nights are
 * newest first. A month is grouped when one of its rows is first read, so the cost of the
 * log does not grow with its length.
 *
 * monthAxis is shared by the month's bars, and is null when the month has no times.
 * monthPlace is the place that the month's heading names. totalDurationMin is set on the
 * last row of a date with several entries.
 */
export const createLogRowReader = (nights, selectedPlace, places) => {
    const monthsByYearMonth = new Map();

    const getLogMonth = (yearMonth) => {
        if (!monthsByYearMonth.has(yearMonth)) {
            const monthNights = sliceNightsByDate(
                nights,
                `${yearMonth}-01`,
                `${yearMonth}-31`
            );

            monthsByYearMonth.set(
                yearMonth,
                createLogMonth(monthNights, selectedPlace, places)
            );
        }
        return monthsByYearMonth.get(yearMonth);
    };

    return (index) => {
        const night = nights[index];
        const yearMonth = getYearMonth(night);
        const month = getLogMonth(yearMonth);
        const { entries, durationMin } = month.sleepDaysByDate.get(night.date);
        const hasTotal = entries.length > 1 && entries[entries.length - 1] === night;

        return {
            night,
            monthAxis: month.axis,
            monthPlace: month.place,
            isFirstOfMonth: getYearMonth(nights[index - 1]) !== yearMonth,
            isLastOfMonth: getYearMonth(nights[index + 1]) !== yearMonth,
            isFirstOfDate: entries[0] === night,
            totalDurationMin: hasTotal ? durationMin : null
        };
    };
};
