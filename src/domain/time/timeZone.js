// The only module that reads the zone database. It takes nothing but offsets from
// date-fns-tz, whose conversion functions are an hour off for a wall time that falls in
// the device's own daylight-saving gap.
import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";

import { parseOffsetMin } from "./isoDateTime";
import { DAY_MS, MINUTE_MS } from "./units";

// Shorter than any offset period since 1970; the shortest is one hour under a week.
const PROBE_INTERVAL_MS = 6 * DAY_MS;
const CACHE_BLOCK_MS = 61 * PROBE_INTERVAL_MS;
const CLOCK_CHANGE_HORIZON_MS = 400 * DAY_MS;

// Maps a zone name to a Map of block index to { initialOffsetMin, transitions }.
const blocksByTimeZone = new Map();

const readOffsetMin = (timeZone, timestamp) =>
    parseOffsetMin(formatInTimeZone(timestamp, timeZone, "xxx"));

/** Returns the first whole minute in (start, end] whose offset is not startOffsetMin. */
const bisectTransition = (timeZone, start, end, startOffsetMin) => {
    let lowerMinute = start / MINUTE_MS;
    let upperMinute = end / MINUTE_MS;

    while (upperMinute - lowerMinute > 1) {
        const middleMinute = Math.floor((lowerMinute + upperMinute) / 2);
        if (readOffsetMin(timeZone, middleMinute * MINUTE_MS) === startOffsetMin) {
            lowerMinute = middleMinute;
        } else {
            upperMinute = middleMinute;
        }
    }
    return upperMinute * MINUTE_MS;
};

const scanBlock = (timeZone, blockIndex) => {
    const blockStart = blockIndex * CACHE_BLOCK_MS;
    const blockEnd = blockStart + CACHE_BLOCK_MS;
    const initialOffsetMin = readOffsetMin(timeZone, blockStart);
    const transitions = [];
    let offsetMin = initialOffsetMin;

    for (let start = blockStart; start < blockEnd; start += PROBE_INTERVAL_MS) {
        const end = start + PROBE_INTERVAL_MS;
        const endOffsetMin = readOffsetMin(timeZone, end);
        if (endOffsetMin !== offsetMin) {
            transitions.push({
                timestamp: bisectTransition(timeZone, start, end, offsetMin),
                shiftMin: endOffsetMin - offsetMin
            });
            offsetMin = endOffsetMin;
        }
    }
    return { initialOffsetMin, transitions };
};

const getBlockIndex = (timestamp) => Math.floor(timestamp / CACHE_BLOCK_MS);

const getBlock = (timeZone, blockIndex) => {
    if (!blocksByTimeZone.has(timeZone)) blocksByTimeZone.set(timeZone, new Map());
    const blocks = blocksByTimeZone.get(timeZone);

    if (!blocks.has(blockIndex)) blocks.set(blockIndex, scanBlock(timeZone, blockIndex));
    return blocks.get(blockIndex);
};

/** Returns the minutes by which timeZone is ahead of UTC at timestamp. */
export const getOffsetMin = (timeZone, timestamp) => {
    const block = getBlock(timeZone, getBlockIndex(timestamp));
    let offsetMin = block.initialOffsetMin;

    for (const transition of block.transitions) {
        if (transition.timestamp <= timestamp) offsetMin += transition.shiftMin;
    }
    return offsetMin;
};

export const hasSameOffset = (firstTimeZone, secondTimeZone, timestamp) =>
    getOffsetMin(firstTimeZone, timestamp) === getOffsetMin(secondTimeZone, timestamp);

/** Returns every { timestamp, shiftMin } in (start, end], in ascending order. */
export const listClockChanges = (timeZone, start, end) => {
    const transitions = [];

    for (let index = getBlockIndex(start); index <= getBlockIndex(end); index++) {
        transitions.push(...getBlock(timeZone, index).transitions);
    }
    return transitions.filter(({ timestamp }) => timestamp > start && timestamp <= end);
};

/** Returns null when the offset is constant for 400 days after timestamp. */
export const findNextClockChange = (timeZone, timestamp) =>
    listClockChanges(timeZone, timestamp, timestamp + CLOCK_CHANGE_HORIZON_MS)[0] ?? null;

// Creating a formatter is slow, and a backup names the same zone in every night.
const supportedTimeZones = new Set();

export const isSupportedTimeZone = (timeZone) => {
    if (supportedTimeZones.has(timeZone)) return true;

    try {
        Intl.DateTimeFormat("en-US", { timeZone });
    } catch {
        return false;
    }
    supportedTimeZones.add(timeZone);
    return true;
};
