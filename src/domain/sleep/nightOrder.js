const compareDescending = (first, second) =>
    Number(first < second) - Number(first > second);

const getTimeKey = (night) => night.wakeTime ?? night.bedtime ?? "";

/** Orders nights newest first. The id breaks ties, so the order is the same on reload. */
export const compareNights = (first, second) =>
    compareDescending(first.date, second.date) ||
    compareDescending(getTimeKey(first), getTimeKey(second)) ||
    compareDescending(first.id, second.id);

/** Returns the first index whose date is at most `date`; nights are newest first. */
const findFirstIndexOnOrBefore = (nights, date) => {
    let lowerIndex = 0;
    let upperIndex = nights.length;

    while (lowerIndex < upperIndex) {
        const middleIndex = Math.floor((lowerIndex + upperIndex) / 2);
        if (nights[middleIndex].date > date) lowerIndex = middleIndex + 1;
        else upperIndex = middleIndex;
    }
    return lowerIndex;
};

/** Returns the nights from firstDate to lastDate inclusive; nights are newest first. */
export const sliceNightsByDate = (nights, firstDate, lastDate) => {
    const startIndex = findFirstIndexOnOrBefore(nights, lastDate);
    let endIndex = startIndex;

    while (endIndex < nights.length && nights[endIndex].date >= firstDate) endIndex++;
    return nights.slice(startIndex, endIndex);
};
