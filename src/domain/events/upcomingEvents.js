import { listSeasonStarts } from "../seasons/seasons";
import { addDays, getYear } from "../time/calendarDate";
import { getDayBounds, getLocalDate } from "../time/localTime";
import { listClockChanges } from "../time/timeZone";

export const EVENT_HORIZON_DAYS = 400;

// The key holds the UTC date, so that a solstice has the same key at every place.
const createEventKey = ({ type, date, timestamp }) =>
    `${type}:${timestamp === null ? date : new Date(timestamp).toISOString().slice(0, 10)}`;

/** Returns the date in eventKey, which is within a day of the event's local date. */
export const getEventKeyDate = (eventKey) => eventKey.slice(-10);

const listSeasonEvents = (place, firstDate, lastDate) => {
    const events = [];

    for (let year = getYear(firstDate); year <= getYear(lastDate); year++) {
        events.push(
            ...listSeasonStarts(place, year, "astronomical"),
            ...listSeasonStarts(place, year, "meteorological")
        );
    }
    return events.filter(({ date }) => date >= firstDate && date <= lastDate);
};

const listClockChangeEvents = ({ timeZone }, firstDate, lastDate) => {
    const { start } = getDayBounds(firstDate, timeZone);
    const { end } = getDayBounds(lastDate, timeZone);

    // listClockChanges excludes its start and includes its end.
    return listClockChanges(timeZone, start - 1, end - 1).map((change) => ({
        type: "clockChange",
        date: getLocalDate(change.timestamp, timeZone),
        ...change
    }));
};

/**
 * Returns the events from date to 400 days later, soonest first, for both season modes.
 * Each is { key, type, date, timestamp } with `season` or, for a clock change, `shiftMin`.
 * A solstice also stands for its season's start and for the longest or shortest day.
 */
export const listUpcomingEvents = (place, date) => {
    const lastDate = addDays(date, EVENT_HORIZON_DAYS);

    return [
        ...listSeasonEvents(place, date, lastDate),
        ...listClockChangeEvents(place, date, lastDate)
    ]
        .sort((first, second) => Date.parse(first.date) - Date.parse(second.date))
        .map((event) => ({ ...event, key: createEventKey(event) }));
};

export const isClockChange = (event) => event.type === "clockChange";

export const isMeteorologicalStart = (event) => event.type === "meteorologicalStart";

/** Returns true when event starts a season under seasonMode. */
export const isSeasonStart = (event, seasonMode) =>
    !isClockChange(event) &&
    isMeteorologicalStart(event) === (seasonMode === "meteorological");
