import { createDuplicateCheck } from "./duplicateNights";

/**
 * Compares a result of parseNightsCsv with the log. Returns { source, firstDate, lastDate,
 * newNights, duplicateRows, invalidRows }. The dates span every readable row, and are null
 * without one. A duplicate row is { lineNumber, date }, an invalid one { lineNumber, reason }.
 */
export const createImportPreview = (parsedFile, loggedNights) => {
    const { source, nights, lineNumbers, skippedRows } = parsedFile;
    const isDuplicate = createDuplicateCheck(loggedNights);
    const dates = nights.map((night) => night.date).sort();
    const newNights = [];
    const duplicateRows = [];

    nights.forEach((night, index) => {
        if (isDuplicate(night)) {
            duplicateRows.push({ lineNumber: lineNumbers[index], date: night.date });
        } else {
            newNights.push(night);
        }
    });

    return {
        source,
        firstDate: dates[0] ?? null,
        lastDate: dates[dates.length - 1] ?? null,
        newNights,
        duplicateRows,
        invalidRows: skippedRows
    };
};
