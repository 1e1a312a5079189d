import { isSupportedTimeZone } from "../../time/timeZone";
import { CsvRowError, quoteCell } from "../csvErrors";
import { readTrackedTimes } from "../rowTimes";
import { parseRatingCell } from "../valueCells";
import { hasColumns } from "./columnNames";

// A record may be followed by a line of noise levels, which leaves these cells empty.
const isNoiseRow = (values) => !values.timeZone && !values.bedtime && !values.wakeTime;

const readNight = (values, options) => {
    if (isNoiseRow(values)) return null;

    const timeZone = values.timeZone || options.timeZone;
    if (!isSupportedTimeZone(timeZone)) {
        throw new CsvRowError(`The time zone ${quoteCell(timeZone)} is not known.`);
    }
    return {
        ...readTrackedTimes(values, { ...options, timeZone }),
        quality: parseRatingCell(values.rating),
        note: values.note.trim() || null
    };
};

export const sleepAsAndroidLayout = {
    source: "Sleep as Android",
    hasVariableColumns: true,
    matchesHeader: (names) => hasColumns(names, ["tz", "from", "to"]),
    findColumns: (names) => ({
        timeZone: names.indexOf("tz"),
        bedtime: names.indexOf("from"),
        wakeTime: names.indexOf("to"),
        rating: names.indexOf("rating"),
        note: names.indexOf("comment")
    }),
    readNight
};
