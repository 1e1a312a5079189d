import { createImportPreview } from "@/domain/csv/importPreview";
import { parseNightsCsv } from "@/domain/csv/parseNightsCsv";

import { createNight } from "../../../dev/sampleData";

const LOGGED_NIGHT = createNight({
    date: "2027-01-12",
    bedtime: "23:30",
    wakeTime: "07:00"
});

const previewRows = (rows, loggedNights) =>
    createImportPreview(
        parseNightsCsv(["date,bedtime,wake", ...rows].join("\n"), "Europe/Berlin"),
        loggedNights,
        "2027-04-14"
    );

test("divides five rows into three new, one duplicate and one invalid", () => {
    const preview = previewRows(
        [
            "2027-01-11,23:00,06:30",
            "2027-01-12,23:30,07:00",
            "2027-01-13,06:30,07:00",
            "2027-01-14,23:15,07:10",
            "2027-01-15,,"
        ],
        [LOGGED_NIGHT]
    );

    expect(preview).toMatchObject({
        newNights: [
            { date: "2027-01-11" },
            { date: "2027-01-14" },
            { date: "2027-01-15" }
        ],
        duplicateRows: [{ lineNumber: 3, date: "2027-01-12" }],
        invalidRows: [{ lineNumber: 4, reason: "Sleep must be between 1 and 20 hours." }]
    });
});

test("accepts tomorrow and skips a later date", () => {
    const preview = previewRows(["2027-04-15,23:00,", "2027-04-16,23:00,07:00"], []);

    expect(preview).toMatchObject({
        newNights: [{ date: "2027-04-15" }],
        invalidRows: [{ lineNumber: 3, reason: "This date is in the future." }]
    });
});

test("lists future and unreadable rows in line order", () => {
    const { invalidRows } = previewRows(["2072-01-12,,", "2027-02-30,,"], []);

    expect(invalidRows.map(({ lineNumber }) => lineNumber)).toEqual([2, 3]);
});

test("spans the dates of unordered rows", () => {
    const preview = previewRows(["2027-01-14,,", "2026-12-30,,", "2027-01-02,,"], []);

    expect(preview).toMatchObject({ firstDate: "2026-12-30", lastDate: "2027-01-14" });
});

test.each([
    ["overlaps its start", "2027-01-11,21:00,23:31"],
    ["overlaps its end", "2027-01-12,06:59,09:00"],
    ["lies within it", "2027-01-12,01:00,03:00"],
    ["contains it", "2027-01-12,22:00,08:00"],
    [
        "is the same time in another zone",
        "2027-01-12,2027-01-11T17:30-05:00,2027-01-12T01:00-05:00"
    ]
])("a row is a duplicate of a night when it %s", (_, row) => {
    expect(previewRows([row], [LOGGED_NIGHT]).duplicateRows).toHaveLength(1);
});

test.each([
    ["ends at its bedtime", "2027-01-11,21:00,23:30"],
    ["starts at its wake time", "2027-01-12,07:00,09:00"],
    ["is a nap on its date", "2027-01-12,13:00,14:30"],
    ["has its date and no times", "2027-01-12,,"]
])("a row is no duplicate of a night when it %s", (_, row) => {
    expect(previewRows([row], [LOGGED_NIGHT]).newNights).toHaveLength(1);
});

test("finds an overlap with a night that contains a shorter logged one", () => {
    const shortNight = createNight({
        date: "2027-01-12",
        bedtime: "01:00",
        wakeTime: "02:00"
    });
    const preview = previewRows(["2027-01-12,05:00,08:00"], [LOGGED_NIGHT, shortNight]);

    expect(preview.duplicateRows).toHaveLength(1);
});

test("does not compare the rows of one file with each other", () => {
    const preview = previewRows(["2027-01-12,23:30,07:00", "2027-01-12,23:30,07:00"], []);

    expect(preview.newNights).toHaveLength(2);
});

test("finds nothing new in a second import, with or without times", () => {
    const rows = [
        "2027-01-11,23:00,06:30",
        "2027-01-12,,",
        "2027-01-13,23:00,",
        "2027-01-14,,07:00"
    ];
    const { newNights } = previewRows(rows, []);

    expect(previewRows(rows, newNights).duplicateRows).toHaveLength(4);
});
