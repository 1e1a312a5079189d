import { readTrackedTimes } from "../rowTimes";
import { findColumn, hasColumns } from "./columnNames";
import { diaryLayout } from "./diary";

// The date column is first, and is named after the report: "Sleep Score 7 Days".
const DATE_COLUMN_PATTERN = /^(date|sleepscore\d.*)$/;

// A diary can have "Bedtime" and "Wake Time" too. Garmin has a score, and never a note.
const isDiary = (names) =>
    diaryLayout.matchesHeader(names) &&
    (diaryLayout.findColumns(names).note !== -1 ||
        findColumn(names, ["score", "sleepneed"]) === -1);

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
