import { roundToMinute } from "../time/localTime";
import { createCycleCalculator, findCycleIndex } from "./solarCycle";
import { createSunDay } from "./sunDay";

/**
 * Returns the next { type: "sunrise" | "sunset", timestamp } whose displayed minute
 * is after timestamp. The search ends within 192 days, the length of polar day at a pole.
 */
export const findNextSunEvent = (place, timestamp) => {
    const calculateCycle = createCycleCalculator(place);

    // The true cycle can end 16 min after the mean cycle, so start one cycle early.
    for (let index = findCycleIndex(place, timestamp) - 1; ; index++) {
        const sunDay = createSunDay(calculateCycle(index));
        const type = ["sunrise", "sunset"].find(
            (name) => sunDay[name] !== null && roundToMinute(sunDay[name]) > timestamp
        );

        if (type) return { type, timestamp: roundToMinute(sunDay[type]) };
    }
};
