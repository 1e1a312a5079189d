import { MINUTE_MS } from "../time/units";

const hasBothTimes = (night) => Boolean(night.bedtime && night.wakeTime);

const toEpochMinute = (isoDateTime) =>
    isoDateTime ? Math.floor(Date.parse(isoDateTime) / MINUTE_MS) : null;

const toKey = (night) =>
    `${night.date} ${toEpochMinute(night.bedtime)} ${toEpochMinute(night.wakeTime)}`;

/** Returns the time spans that nights cover, disjoint and in ascending order. */
const mergeIntervals = (nights) => {
    const intervals = nights
        .map((night) => ({
            start: Date.parse(night.bedtime),
            end: Date.parse(night.wakeTime)
        }))
        .sort((first, second) => first.start - second.start);
    const mergedIntervals = [];

    for (const interval of intervals) {
        const previous = mergedIntervals[mergedIntervals.length - 1];

        if (previous && interval.start <= previous.end) {
            previous.end = Math.max(previous.end, interval.end);
        } else {
            mergedIntervals.push(interval);
        }
    }
    return mergedIntervals;
};

const findFirstEndingAfter = (intervals, timestamp) => {
    let lowerIndex = 0;
    let upperIndex = intervals.length;

    while (lowerIndex < upperIndex) {
        const middleIndex = Math.floor((lowerIndex + upperIndex) / 2);
        if (intervals[middleIndex].end <= timestamp) lowerIndex = middleIndex + 1;
        else upperIndex = middleIndex;
    }
    return intervals[lowerIndex];
};

/**
 * Returns isDuplicate(night), which takes logarithmic time. A night with both times is a
 * duplicate when it overlaps one of loggedNights; touching is not overlapping. Any other
 * night is a duplicate when one of loggedNights has the same date and times.
 */
export const createDuplicateCheck = (loggedNights) => {
    const intervals = mergeIntervals(loggedNights.filter(hasBothTimes));
    const keys = new Set(loggedNights.filter((night) => !hasBothTimes(night)).map(toKey));

    return (night) => {
        if (!hasBothTimes(night)) return keys.has(toKey(night));

        const interval = findFirstEndingAfter(intervals, Date.parse(night.bedtime));
        return interval !== undefined && interval.start < Date.parse(night.wakeTime);
    };
};
