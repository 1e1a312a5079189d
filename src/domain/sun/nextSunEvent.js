import { addDays } from "../time/calendarDate";
import { getLocalDate, roundToMinute } from "../time/localTime";
import { calculateSunDays } from "./sunDay";

const SEARCH_BATCH_DAY_COUNT = 4;

/**
 * Returns the next { type: "sunrise" | "sunset", timestamp, sunDay } whose displayed minute
 * is after timestamp. The loop ends within 190 days, the length of polar day at a pole.
 */
export const findNextSunEvent = (place, timestamp) => {
    // The previous date's sunset can fall after midnight.
    let firstDate = addDays(getLocalDate(timestamp, place.timeZone), -1);

    for (;;) {
        for (const sunDay of calculateSunDays(place, firstDate, SEARCH_BATCH_DAY_COUNT)) {
            const type = ["sunrise", "sunset"].find(
                (name) => sunDay[name] !== null && roundToMinute(sunDay[name]) > timestamp
            );
            if (type) return { type, timestamp: roundToMinute(sunDay[type]), sunDay };
        }
        firstDate = addDays(firstDate, SEARCH_BATCH_DAY_COUNT);
    }
};
