import { readTrackedTimes } from "../rowTimes";
import { findColumn, hasColumns } from "./columnNames";

// The date column is first, and is named after the report: "Sleep Score 7 Days".
const DATE_COLUMN_PATTERN = /^(date|sleepscore\d.*)$/;

// A diary may name its columns "Date", "Bedtime" and "Wake Time" too, and has notes to keep.
const isDiary = (names) =>
    names.includes("date") && findColumn(names, ["score", "sleepneed"]) === -1;

export const garminLayout = {
    source: "Garmin Connect",
    matchesHeader: (names) =>
        hasColumns(names, ["bedtime", "waketime"]) && !isDiary(names),
    findColumns: (names) => ({
        date: Math.max(
            0,
            names.findIndex((name) => DATE_COLUMN_PATTERN.test(name))
        ),
        bedtime: names.indexOf("bedtime"),
        wakeTime: names.indexOf("waketime")
    }),
    readNight: readTrackedTimes
};
