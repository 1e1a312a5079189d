import { addDays } from "@/domain/time/calendarDate";

import { createNight } from "../../dev/sampleData";

/**
 * Returns one night per wake time on consecutive dates. wakeTimes are oldest first and end
 * on lastDate; the result is newest first, as in the store. fields applies to every night.
 */
export const createDailyNights = (lastDate, wakeTimes, fields) =>
    [...wakeTimes]
        .reverse()
        .map((wakeTime, index) =>
            createNight({ date: addDays(lastDate, -index), wakeTime, ...fields })
        );

/** Returns 7 nights that end at previousWakeTime, followed by 7 that end at recentWakeTime. */
export const createTwoWeeks = (lastDate, previousWakeTime, recentWakeTime) =>
    createDailyNights(lastDate, [
        ...Array(7).fill(previousWakeTime),
        ...Array(7).fill(recentWakeTime)
    ]);
