import Papa from "papaparse";

import { nightFieldsSchema } from "../schemas/nightSchema";
import { CsvFileError, CsvRowError } from "./csvErrors";
import { readCsvTable } from "./csvTable";
import { assertFullYears, detectIsMonthFirst } from "./dateCells";

// What a UTF-8 decoder substitutes for bytes of another encoding.
const REPLACEMENT_CHARACTER = "\uFFFD";

const listDateCells = (rows) =>
    rows.flatMap(({ values, lineNumber }) =>
        [values.date ?? "", values.bedtime, values.wakeTime].map((text) => ({
            text,
            lineNumber
        }))
    );

/** Returns the validated night, or null for a row that is not a record. */
const parseRow = (row, layout, options) => {
    if (row.hasExtraCells && !layout.hasVariableColumns) {
        throw new CsvRowError(
            "This row has more cells than the header. Put quotation marks around text that has a comma or a semicolon."
        );
    }

    const fields = layout.readNight(row.values, options);
    if (!fields) return null;
    if (!options.hasByteOrderMark && fields.note?.includes(REPLACEMENT_CHARACTER)) {
        throw new CsvRowError(
            "Some letters in the note cannot be read. Save the file as “CSV UTF-8”."
        );
    }

    const { data: night, error } = nightFieldsSchema.safeParse(fields);
    if (error) throw new CsvRowError(error.issues[0].message);
    return night;
};

/**
 * Returns { source, nights, lineNumbers, skippedRows }. nights are results of
 * nightFieldsSchema, lineNumbers[i] is the line on which nights[i] starts, and a skipped
 * row is { lineNumber, reason }. Times without an offset are in timeZone. Throws
 * CsvFileError for an unknown, ambiguous or empty file.
 */
export const parseNightsCsv = (text, timeZone) => {
    const { layout, rows } = readCsvTable(text);
    if (rows.length === 0) {
        throw new CsvFileError("This file has column names, but no nights below them.");
    }

    const dateCells = listDateCells(rows);
    assertFullYears(dateCells);

    const options = {
        timeZone,
        isMonthFirst: detectIsMonthFirst(dateCells),
        hasByteOrderMark: text.startsWith(Papa.BYTE_ORDER_MARK)
    };
    const result = {
        source: layout.source,
        nights: [],
        lineNumbers: [],
        skippedRows: []
    };

    for (const row of rows) {
        try {
            const night = parseRow(row, layout, options);
            if (!night) continue;

            result.nights.push(night);
            result.lineNumbers.push(row.lineNumber);
        } catch (error) {
            if (!(error instanceof CsvRowError)) throw error;
            result.skippedRows.push({
                lineNumber: row.lineNumber,
                reason: error.message
            });
        }
    }
    return result;
};
