import { calculateNightDurationMin } from "./nightTimes";

/** Ranks an entry by duration; a wake time alone outranks a bedtime alone. */
const rankEntry = (night) => {
    const durationMin = calculateNightDurationMin(night);
    if (durationMin !== null) return durationMin;
    if (night.wakeTime) return 0;
    return night.bedtime ? -1 : -2;
};

const createSleepDay = (date, entries) => {
    const durationsMin = entries
        .map(calculateNightDurationMin)
        .filter((durationMin) => durationMin !== null);
    const mainEntry = entries.reduce((longest, entry) =>
        rankEntry(entry) > rankEntry(longest) ? entry : longest
    );

    return {
        date,
        entries,
        mainEntry,
        bedtime: mainEntry.bedtime ?? null,
        wakeTime: mainEntry.wakeTime ?? null,
        durationMin:
            durationsMin.length > 0
                ? durationsMin.reduce((sum, durationMin) => sum + durationMin)
                : null
    };
};

/**
 * Returns one sleep day per date, in the order of nights. Durations on a date add up, and
 * its longest entry (mainEntry) supplies bedtime and wakeTime.
 */
export const groupSleepDays = (nights) => {
    const entriesByDate = new Map();

    for (const night of nights) {
        if (!entriesByDate.has(night.date)) entriesByDate.set(night.date, []);
        entriesByDate.get(night.date).push(night);
    }
    return Array.from(entriesByDate, ([date, entries]) => createSleepDay(date, entries));
};
