import { CsvRowError, quoteCell } from "../csvErrors";
import { readTrackedTimes } from "../rowTimes";
import { parseIntegerCell, parseRatingCell } from "../valueCells";
import { hasColumns } from "./columnNames";

// A spreadsheet may group the digits or append ".0".
const EPOCH_PATTERN = /^(\d{9,13}|\d(?:[,.\s]\d{3}){3,4})(?:[.,]00?)?$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d[.,]?\d*E\+?\d+$/i;
const MIN_EPOCH_MS = 1e12;

/** Rewrites epoch seconds or milliseconds as a UTC datetime; other text is unchanged. */
const expandEpochTime = (text) => {
    if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
        throw new CsvRowError(
            `A spreadsheet has rounded the time to ${quoteCell(text)}. Use the file as Plees Tracker exported it.`
        );
    }

    const digits = EPOCH_PATTERN.exec(text)?.[1];
    if (!digits) return text;

    const epochTime = Number(digits.replace(/\D/g, ""));
    return new Date(
        epochTime < MIN_EPOCH_MS ? epochTime * 1000 : epochTime
    ).toISOString();
};

export const pleesTrackerLayout = {
    source: "Plees Tracker",
    matchesHeader: (names) => hasColumns(names, ["sid", "start", "stop"]),
    findColumns: (names) => ({
        bedtime: names.indexOf("start"),
        wakeTime: names.indexOf("stop"),
        rating: names.indexOf("rating"),
        awakenings: names.indexOf("wakes"),
        note: names.indexOf("comment")
    }),
    readNight: (values, options) => ({
        ...readTrackedTimes(
            {
                bedtime: expandEpochTime(values.bedtime),
                wakeTime: expandEpochTime(values.wakeTime)
            },
            options
        ),
        quality: parseRatingCell(values.rating),
        awakenings: parseIntegerCell(values.awakenings, "Times awake"),
        note: values.note.trim() || null
    })
};
