import { unescapeFormula } from "../formulaEscape";
import { readRowTimes } from "../rowTimes";
import { parseIntegerCell } from "../valueCells";
import { findColumn } from "./columnNames";

// "quality15" is the name of "Quality (1-5)".
const COLUMN_NAMES = {
    date: ["date", "wakedate", "day"],
    bedtime: ["bedtime", "bed", "wenttobed"],
    wakeTime: ["wake", "waketime", "wakeup", "wakeuptime", "wokeup"],
    quality: ["quality", "quality15", "sleepquality", "sleepquality15", "rating"],
    awakenings: ["awakenings", "numberofawakenings", "timesawake", "timeswoken"],
    note: ["note", "notes", "comment", "comments", "remarks"]
};
const REQUIRED_KEYS = ["date", "bedtime", "wakeTime"];
const OUT_OF_FIVE_PATTERN = / ?\/ ?5$/;

/** Sunwake's own export, and a diary typed in a spreadsheet. */
export const diaryLayout = {
    source: "Sunwake or a spreadsheet",
    matchesHeader: (names) =>
        REQUIRED_KEYS.every((key) => findColumn(names, COLUMN_NAMES[key]) !== -1),
    findColumns: (names) =>
        Object.fromEntries(
            Object.entries(COLUMN_NAMES).map(([key, acceptedNames]) => [
                key,
                findColumn(names, acceptedNames)
            ])
        ),
    readNight: (values, options) => ({
        ...readRowTimes(values, options),
        quality: parseIntegerCell(
            values.quality.replace(OUT_OF_FIVE_PATTERN, ""),
            "Quality"
        ),
        awakenings: parseIntegerCell(values.awakenings, "Times awake"),
        note: unescapeFormula(values.note) || null
    })
};
