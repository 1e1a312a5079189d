import { countPlanDays } from "@/domain/rhythm/planOverview";
import {
    calculatePlanShiftMin,
    calculateStepShiftMin,
    getLastStepIndex
} from "@/domain/rhythm/planSchedule";
import { countDaysBetween } from "@/domain/time/calendarDate";
import { toClockTime, toMinuteOfDay } from "@/domain/time/clockTime";

const TICK_INTERVALS_MIN = [5, 10, 15, 30, 60, 120, 180, 360];
const MAX_TICK_GAP_COUNT = 4;

/** Returns round minutes that enclose [lowestMinute, highestMinute], in ascending order. */
const listTickMinutes = (lowestMinute, highestMinute) => {
    const countGaps = (intervalMin) =>
        Math.ceil(highestMinute / intervalMin) - Math.floor(lowestMinute / intervalMin);
    const tickIntervalMin =
        TICK_INTERVALS_MIN.find(
            (intervalMin) => countGaps(intervalMin) <= MAX_TICK_GAP_COUNT
        ) ?? Math.max(...TICK_INTERVALS_MIN);
    const firstTickIndex = Math.floor(lowestMinute / tickIntervalMin);

    return Array.from(
        { length: countGaps(tickIntervalMin) + 1 },
        (_, index) => (firstTickIndex + index) * tickIntervalMin
    );
};

/**
 * Lays out plan and observedWakes in plot, { left, right, top, bottom }. Later times are
 * higher, and each date's dot is centered in its column.
 */
export const calculatePlanChartGeometry = (plan, observedWakes, plot) => {
    const startMinute = toMinuteOfDay(plan.currentWake);
    const shiftsMin = [
        0,
        calculatePlanShiftMin(plan),
        ...observedWakes.map((wake) => wake.shiftMin)
    ];
    const tickMinutes = listTickMinutes(
        startMinute + Math.min(...shiftsMin),
        startMinute + Math.max(...shiftsMin)
    );
    const rangeMin = tickMinutes[tickMinutes.length - 1] - tickMinutes[0];
    const dayWidth = (plot.right - plot.left) / countPlanDays(plan);

    const getY = (minute) =>
        plot.bottom - ((minute - tickMinutes[0]) / rangeMin) * (plot.bottom - plot.top);
    const getDateX = (date) =>
        plot.left + (countDaysBetween(plan.startDate, date) + 0.5) * dayWidth;
    const stepCommands = Array.from(
        { length: getLastStepIndex(plan) + 1 },
        (_, index) => {
            const y = getY(startMinute + calculateStepShiftMin(plan, index));

            return `V${y}h${plan.daysPerStep * dayWidth}`;
        }
    );

    return {
        dayWidth,
        getDateX,
        targetPath: `M${plot.left} ${getY(startMinute)}${stepCommands.join("")}`,
        ticks: tickMinutes.map((minute) => ({
            y: getY(minute),
            clockTime: toClockTime(minute)
        })),
        dots: observedWakes.map(({ date, shiftMin }) => ({
            date,
            x: getDateX(date),
            y: getY(startMinute + shiftMin)
        }))
    };
};
