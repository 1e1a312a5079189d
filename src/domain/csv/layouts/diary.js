import { unescapeFormula } from "../formulaEscape";
import { readRowTimes } from "../rowTimes";
import { parseNumberCell } from "../valueCells";
import { findColumn, hasColumns } from "./columnNames";

const WAKE_COLUMN_NAMES = ["wake", "waketime", "wakeup"];

/** Sunwake's own export, and a diary typed in a spreadsheet. */
export const diaryLayout = {
    source: "Sunwake or a spreadsheet",
    matchesHeader: (names) =>
        hasColumns(names, ["date", "bedtime"]) &&
        findColumn(names, WAKE_COLUMN_NAMES) !== -1,
    findColumns: (names) => ({
        date: names.indexOf("date"),
        bedtime: names.indexOf("bedtime"),
        wakeTime: findColumn(names, WAKE_COLUMN_NAMES),
        quality: names.indexOf("quality"),
        awakenings: findColumn(names, ["awakenings", "timesawake"]),
        note: findColumn(names, ["note", "notes", "comment", "comments"])
    }),
    readNight: (values, options) => ({
        ...readRowTimes(values, options),
        quality: parseNumberCell(values.quality, "Quality"),
        awakenings: parseNumberCell(values.awakenings, "Times awake"),
        note: unescapeFormula(values.note) || null
    })
};
