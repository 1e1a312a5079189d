import * as fc from "fast-check";

import { formatNightsCsv } from "@/domain/csv/formatNightsCsv";
import { createImportPreview } from "@/domain/csv/importPreview";
import { parseNightsCsv } from "@/domain/csv/parseNightsCsv";
import { nightSchema } from "@/domain/schemas/nightSchema";
import { addDays } from "@/domain/time/calendarDate";
import { toClockTime } from "@/domain/time/clockTime";

import { createNight } from "../../../dev/sampleData";

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 300 };
const CSV_SYNTAX_CHARACTERS = [..."'\"=+-@,;| a\t\r\n\0\uFEFF\uFFFD"];

const timeZoneArbitrary = fc.constantFrom(
    "Europe/Berlin",
    "Europe/London",
    "America/St_Johns",
    "Australia/Lord_Howe",
    "Pacific/Apia"
);
const clockTimeArbitrary = fc.nat(1439).map(toClockTime);
const noteArbitrary = fc.oneof(
    fc.string({ unit: "grapheme", minLength: 1 }),
    fc.string({ unit: fc.constantFrom(...CSV_SYNTAX_CHARACTERS), minLength: 1 })
);
const nightArbitrary = fc
    .record({
        date: fc.nat(1000).map((dayCount) => addDays("2025-01-01", dayCount)),
        bedtime: fc.option(clockTimeArbitrary),
        wakeTime: fc.option(clockTimeArbitrary),
        timeZone: timeZoneArbitrary,
        quality: fc.option(fc.integer({ min: 1, max: 5 })),
        awakenings: fc.option(fc.nat(20)),
        note: fc.option(noteArbitrary)
    })
    .map((fields) => nightSchema.safeParse(createNight(fields)).data)
    // CSV has one empty cell for both an empty note and no note.
    .filter((night) => night && night.note !== "");
const logArbitrary = fc.array(nightArbitrary, { minLength: 1 });

const listExportedFields = (nights) =>
    nights
        .map(({ date, bedtime, wakeTime, quality, awakenings, note }) =>
            JSON.stringify([date, bedtime, wakeTime, quality, awakenings, note])
        )
        .sort();

test("an export imports with the same fields in any device zone", () => {
    fc.assert(
        fc.property(logArbitrary, timeZoneArbitrary, (log, deviceTimeZone) => {
            const { nights } = parseNightsCsv(formatNightsCsv(log), deviceTimeZone);

            expect(listExportedFields(nights)).toEqual(listExportedFields(log));
        }),
        PROPERTY_OPTIONS
    );
});

test("an export has no new night for the log that it came from", () => {
    fc.assert(
        fc.property(logArbitrary, timeZoneArbitrary, (log, deviceTimeZone) => {
            const parsedFile = parseNightsCsv(formatNightsCsv(log), deviceTimeZone);

            expect(createImportPreview(parsedFile, log, "2028-01-01").newNights).toEqual(
                []
            );
        }),
        PROPERTY_OPTIONS
    );
});

test.each(["=1+1", "'=1+1", "''=1+1", "'", "'Twas cold", " padded ", "one\r\ntwo"])(
    "the note %j survives export and import",
    (note) => {
        const text = formatNightsCsv([createNight({ date: "2027-01-12", note })]);

        expect(parseNightsCsv(text, "UTC").nights[0].note).toBe(note);
    }
);
