import { countPlanDays } from "@/domain/rhythm/planOverview";
import {
    calculatePlanShiftMin,
    calculateStepShiftMin,
    getLastStepIndex
} from "@/domain/rhythm/planSchedule";
import { countDaysBetween } from "@/domain/time/calendarDate";
import { toClockTime, toMinuteOfDay } from "@/domain/time/clockTime";

const TICK_INTERVALS_MIN = [1, 5, 10, 15, 30, 60, 120, 180, 360];
const MAX_TICK_COUNT = 5;

/** Returns up to 5 round minutes in [lowestMinute, highestMinute], a range of at most 24 h. */
const listTickMinutes = (lowestMinute, highestMinute) => {
    const intervalMin = TICK_INTERVALS_MIN.find(
        (candidateMin) => (highestMinute - lowestMinute) / candidateMin < MAX_TICK_COUNT
    );
    const firstIndex = Math.ceil(lowestMinute / intervalMin);
    const lastIndex = Math.floor(highestMinute / intervalMin);

    return Array.from(
        { length: lastIndex - firstIndex + 1 },
        (_, index) => (firstIndex + index) * intervalMin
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
    const lowestMinute = startMinute + Math.min(...shiftsMin);
    const highestMinute = startMinute + Math.max(...shiftsMin);
    const minuteHeight = (plot.bottom - plot.top) / (highestMinute - lowestMinute);
    const dayWidth = (plot.right - plot.left) / countPlanDays(plan);

    const getY = (minute) => plot.bottom - (minute - lowestMinute) * minuteHeight;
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
        ticks: listTickMinutes(lowestMinute, highestMinute).map((minute) => ({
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
