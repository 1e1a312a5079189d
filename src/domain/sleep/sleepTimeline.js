import { listDates } from "../time/calendarDate";
import { DAY_MIN } from "../time/units";
import { calculateNightAxis, listSleepSpans } from "./nightAxis";
import { calculateAxisPhases, findLightPlace } from "./nightLight";

/**
 * Returns { axis, rows } with one { date, sleepDay, spans, place } for each of dayCount dates
 * from firstDate, newest first. sleepDay is null for a date without an entry, and place is
 * null for a plain track.
 */
export const calculateSleepTimeline = ({
    sleepDays,
    firstDate,
    dayCount,
    selectedPlace,
    places
}) => {
    const sleepDaysByDate = new Map(sleepDays.map((day) => [day.date, day]));
    const rows = listDates(firstDate, dayCount)
        .reverse()
        .map((date) => {
            const sleepDay = sleepDaysByDate.get(date);
            if (!sleepDay)
                return { date, sleepDay: null, spans: [], place: selectedPlace };

            return {
                date,
                sleepDay,
                spans: listSleepSpans(sleepDay.entries),
                place: findLightPlace(sleepDay.mainEntry, selectedPlace, places)
            };
        });

    return { axis: calculateNightAxis(rows.flatMap((row) => row.spans)), rows };
};

/** Splits rows into runs of consecutive dates that have the same place. */
export const groupRowsByPlace = (rows) => {
    const runs = [];

    for (const row of rows) {
        const lastRun = runs[runs.length - 1];

        if (lastRun?.place === row.place) lastRun.rows.push(row);
        else runs.push({ place: row.place, rows: [row] });
    }
    return runs;
};

/** Solves one long axis and cuts it into dates, so that each solar day is solved once. */
const calculateRunPhases = ({ place, rows }, axis) => {
    if (!place) return rows.map(() => []);

    const lastIndex = rows.length - 1;
    const runPhases = calculateAxisPhases(place, rows[lastIndex].date, {
        startMin: axis.startMin,
        endMin: axis.endMin + lastIndex * DAY_MIN
    });
    const phasesByRow = rows.map(() => []);

    for (const { phase, startMin, endMin } of runPhases) {
        const firstDayIndex = Math.max(
            0,
            Math.floor((startMin - axis.endMin) / DAY_MIN) + 1
        );
        const lastDayIndex = Math.min(
            lastIndex,
            Math.ceil((endMin - axis.startMin) / DAY_MIN) - 1
        );

        for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex++) {
            phasesByRow[lastIndex - dayIndex].push({
                phase,
                startMin: Math.max(axis.startMin, startMin - dayIndex * DAY_MIN),
                endMin: Math.min(axis.endMin, endMin - dayIndex * DAY_MIN)
            });
        }
    }
    return phasesByRow;
};

/** Returns calculateAxisPhases for every row of timeline; a plain track has none. */
export const calculateTimelinePhases = ({ axis, rows }) =>
    groupRowsByPlace(rows).flatMap((run) => calculateRunPhases(run, axis));
