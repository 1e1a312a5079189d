import { getLatestNightDate } from "../sleep/nightTimes";
import { createDuplicateCheck } from "./duplicateNights";

const FUTURE_DATE_REASON = "This date is in the future.";

/**
 * Compares a result of parseNightsCsv with the log on the date today. Returns { source,
 * firstDate, lastDate, newNights, duplicateRows, invalidRows }. The dates span every valid
 * row, and are null without one. A duplicate row is { lineNumber, date }, an invalid one
 * { lineNumber, reason }.
 */
export const createImportPreview = (parsedFile, loggedNights, today) => {
    const { source, nights, lineNumbers, skippedRows } = parsedFile;
    const isDuplicate = createDuplicateCheck(loggedNights);
    const latestDate = getLatestNightDate(today);
    const newNights = [];
    const duplicateRows = [];
    const invalidRows = [...skippedRows];

    nights.forEach((night, index) => {
        const lineNumber = lineNumbers[index];

        if (night.date > latestDate) {
            invalidRows.push({ lineNumber, reason: FUTURE_DATE_REASON });
        } else if (isDuplicate(night)) {
            duplicateRows.push({ lineNumber, date: night.date });
        } else {
            newNights.push(night);
        }
    });

    const dates = [...newNights, ...duplicateRows].map(({ date }) => date).sort();
    return {
        source,
        firstDate: dates[0] ?? null,
        lastDate: dates[dates.length - 1] ?? null,
        newNights,
        duplicateRows,
        invalidRows: invalidRows.sort(
            (first, second) => first.lineNumber - second.lineNumber
        )
    };
};
