import Papa from "papaparse";

import { parseNightsCsv } from "@/domain/csv/parseNightsCsv";

import { readCsvFixture } from "../../support/csvFixtures";

const HEADER = "date,bedtime,wake,quality,awakenings,note";
const ROW = "2027-01-12,23:30,07:00,4,1,Calm";

const parseText = (text) => parseNightsCsv(text, "Europe/Berlin");
const parseLines = (...lines) => parseText(lines.join("\n"));

const VARIANT_FORMATTERS = {
    semicolons: (rows) => Papa.unparse(rows, { delimiter: ";" }),
    tabs: (rows) => Papa.unparse(rows, { delimiter: "\t" }),
    "CR line endings": (rows) => Papa.unparse(rows, { newline: "\r" }),
    "mixed line endings": (rows) =>
        rows
            .map((row, index) => Papa.unparse([row]) + ["\r\n", "\n", "\r"][index % 3])
            .join(""),
    "a byte order mark and quoted cells": (rows) =>
        `\uFEFF${Papa.unparse(rows, { quotes: true })}`,
    "a title": (rows) => `My sleep, 2027\n\n${Papa.unparse(rows, { delimiter: ";" })}`,
    "empty rows": (rows) =>
        Papa.unparse(rows.flatMap((row) => [row, [""], ["", " ", ""]])),
    "an uppercase header": ([firstRow, ...rows]) =>
        Papa.unparse([firstRow.map((cell) => cell.toUpperCase()), ...rows])
};

describe.each([
    "sunwake",
    "diary",
    "pleesTracker",
    "sleepAsAndroid",
    "fitbit",
    "oura",
    "garmin"
])("the %s fixture", (name) => {
    const text = readCsvFixture(name);
    const { data: rows } = Papa.parse(text, { delimiter: ",", skipEmptyLines: true });

    test.each(Object.keys(VARIANT_FORMATTERS))(
        "gives the same nights with %s",
        (variant) => {
            const variantText = VARIANT_FORMATTERS[variant](rows);

            expect(parseText(variantText).nights).toEqual(parseText(text).nights);
        }
    );
});

test.each([
    [
        "another order",
        "note,wake,mood,awakenings,quality,bedtime,date\nCalm,07:00,ok,1,4,23:30,2027-01-12"
    ],
    ["spaces after separators", `${HEADER}\n${ROW}`.replace(/,/g, ", ")],
    ["a trailing separator", `${HEADER}\n${ROW},`],
    [
        "a diary's own names",
        `Date,Went to bed,Wake-up time,Sleep quality,Times woken,Remarks\n${ROW}`
    ],
    [
        "format hints",
        `Date (y-m-d),Bedtime (24h),Wake (hh:mm),Quality (1-5),Awakenings,Notes\n${ROW}`
    ],
    ["a weekday before the date", `Day,${HEADER}\nTue,${ROW}`],
    ["a quality out of 5", `${HEADER}\n2027-01-12,23:30,07:00,4/5,1,Calm`],
    ["decimal points", `${HEADER}\n2027-01-12,23:30,07:00,4.0,1.0,Calm`]
])("reads columns with %s", (_, text) => {
    expect(parseText(text).nights).toEqual(parseLines(HEADER, ROW).nights);
});

test("does not read a quality on another scale", () => {
    const { nights } = parseLines("date,bedtime,wake,Quality (1-10)", "2027-01-12,,,4");

    expect(nights[0].quality).toBeNull();
});

describe("skipped rows", () => {
    test("counts titles, empty rows and multi-line cells in line numbers", () => {
        const { skippedRows } = parseLines(
            "My diary",
            HEADER,
            '2027-01-11,,,,,"One',
            'Two"',
            "",
            "2027-01-32,,,,,"
        );

        expect(skippedRows[0].lineNumber).toBe(6);
    });

    test.each([
        ["2027-01-12,06:30,07:00,,,", "Sleep must be between 1 and 20 hours."],
        ["2027-01-12,,,6,,", "Quality must be from 1 to 5."],
        ["2027-01-12,,,good,,", "Quality must be a number, not “good”."],
        ["2027-01-12,,,3.5,,", "Quality must be a whole number, not “3.5”."],
        ["2027-01-12,,,,21,", "Times awake must be from 0 to 20."],
        ["2027-01-12,,,,,Late, again", "This row has more cells than the header."],
        ["2027-01-12,,,,,Caf\uFFFD", "Save the file as “CSV UTF-8”."]
    ])("gives the reason for %s", (row, expectedReason) => {
        expect(parseLines(HEADER, row).skippedRows).toEqual([
            { lineNumber: 2, reason: expect.stringContaining(expectedReason) }
        ]);
    });

    test("does not truncate a note that is too long", () => {
        const { skippedRows } = parseLines(HEADER, `2027-01-12,,,,,${"z".repeat(501)}`);

        expect(skippedRows[0].reason).toBe("A note can have up to 500 characters.");
    });
});

test.each([
    ["an empty file", " \n", "This file is empty."],
    ["a header alone", HEADER, "no nights below them"],
    [
        "unknown columns",
        "day,steps\n2027-01-12,9000",
        "name the columns date, bedtime and wake"
    ],
    ["UTF-16", Buffer.from(`${HEADER}\n${ROW}`, "utf16le").toString(), "not UTF-8 text"],
    ["a workbook", "PK\x03\x04\x14\0", "a ZIP archive or a spreadsheet workbook"],
    ["a backup", '{"version":1,"nights":[]}', "If it is a Sunwake backup"],
    [
        "an unclosed quote",
        `${HEADER}\n${ROW}\n2027-01-13,,,,,"Late\n${ROW}`,
        "quotation mark on line 3"
    ]
])("rejects %s with its cause", (_, text, expectedMessage) => {
    expect(() => parseText(text)).toThrow(expectedMessage);
});
