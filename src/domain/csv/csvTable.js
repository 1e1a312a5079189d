import Papa from "papaparse";

import { CsvFileError } from "./csvErrors";
import { findLayout } from "./layouts";

// Fitbit puts its body and activity tables above the sleep table.
const MAX_PREAMBLE_LINE_COUNT = 500;
const MAX_HEADER_LENGTH = 4096;

const LINE_BREAK_PATTERN = /\r\n?|\n/g;
// A range such as "(1-10)" is not a hint: it changes what the values mean.
const FORMAT_HINT_PATTERN = /\((?!\d+\D+\d+\))[^()]*\)/;
const QUOTED_CELL_OR_CR_PATTERN = /(?<![^\uFEFF,;\t|\r\n])((?:"[^"]*")+)|\r\n?/g;

/** papaparse takes one line ending per file, and an edited file can mix them. */
const normalizeLineEndings = (text) =>
    text.replace(QUOTED_CELL_OR_CR_PATTERN, (_, quotedCell) => quotedCell ?? "\n");

/**
 * "Wake Time", "wake_time" and "Wake time (hh:mm)" give "waketime". NUL stays, so UTF-16
 * matches no layout.
 */
const toColumnName = (cell) =>
    cell
        .replace(FORMAT_HINT_PATTERN, "")
        .toLowerCase()
        .replace(/[^a-z0-9\0]/g, "");

const isBlank = (cell) => cell.trim() === "";

const describeUnknownFile = (text) => {
    if (isBlank(text)) return "This file is empty.";
    if (text.startsWith("PK\x03\x04")) {
        return "This is a ZIP archive or a spreadsheet workbook. Unpack it, or save the sheet as “CSV UTF-8”, and choose the CSV file.";
    }
    if (text.includes("\0")) {
        return "This file is not UTF-8 text. Open it in a spreadsheet and save it as “CSV UTF-8”.";
    }
    if (/^\s*[{[]/.test(text)) {
        return "This is a JSON file, not a CSV file. If it is a Sunwake backup, import it in Settings.";
    }
    return "The columns in this file are not from an app that Sunwake knows. For your own diary, name the columns date, bedtime and wake.";
};

/** Each line is parsed alone, because a title would mislead the separator detection. */
const findHeader = (text) => {
    const lines = text.split("\n", MAX_PREAMBLE_LINE_COUNT);
    let offset = 0;

    for (const [index, line] of lines.entries()) {
        const { data, meta } = Papa.parse(line.slice(0, MAX_HEADER_LENGTH));
        const layout = findLayout(data.flat().map(toColumnName));

        if (layout) {
            return { layout, delimiter: meta.delimiter, offset, lineNumber: index + 1 };
        }
        offset += line.length + 1;
    }
    throw new CsvFileError(describeUnknownFile(text));
};

/** Returns { cells, lineNumber } for each record from the header on. */
const parseRecords = (text, header) => {
    const { data, errors } = Papa.parse(text.slice(header.offset), {
        delimiter: header.delimiter,
        newline: "\n"
    });
    let nextLineNumber = header.lineNumber;
    const records = data.map((cells) => {
        const lineNumber = nextLineNumber;

        nextLineNumber += 1 + (cells.join().match(LINE_BREAK_PATTERN)?.length ?? 0);
        return { cells, lineNumber };
    });

    // A stray quotation mark merges the following rows into one cell.
    if (errors.length > 0) {
        throw new CsvFileError(
            `A quotation mark on line ${records[errors[0].row].lineNumber} is not closed or is out of place. Correct it and choose the file again.`
        );
    }
    return records;
};

/**
 * Returns { layout, rows }. A row is { lineNumber, values, hasExtraCells }, where values
 * has a trimmed string for each key of layout.findColumns, empty for an absent column.
 * Empty rows and repeated headers are omitted. Throws CsvFileError.
 */
export const readCsvTable = (rawText) => {
    const text = normalizeLineEndings(rawText);
    const header = findHeader(text);
    const [headerRecord, ...records] = parseRecords(text, header);
    const columnNames = headerRecord.cells.map(toColumnName);
    const columns = header.layout.findColumns(columnNames);
    const columnEntries = Object.entries(columns);

    // Spaces around a note are part of it, unless the file pads its cells.
    const isPadded = headerRecord.cells.some((cell) => cell !== cell.trim());

    const isRepeatedHeader = (cells) =>
        toColumnName(cells[columns.bedtime] ?? "") === columnNames[columns.bedtime];

    const toRow = ({ cells, lineNumber }) => {
        const values = {};

        for (const [key, columnIndex] of columnEntries) {
            const cell = cells[columnIndex] ?? "";
            values[key] = key === "note" && !isPadded ? cell : cell.trim();
        }
        return {
            lineNumber,
            values,
            hasExtraCells: !cells.slice(columnNames.length).every(isBlank)
        };
    };

    return {
        layout: header.layout,
        rows: records
            .filter(({ cells }) => !cells.every(isBlank) && !isRepeatedHeader(cells))
            .map(toRow)
    };
};
