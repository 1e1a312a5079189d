import { parseNightsCsv } from "@/domain/csv/parseNightsCsv";

const parseRows = (rows, timeZone = "Europe/Berlin") =>
    parseNightsCsv(["date;bedtime;wake", ...rows].join("\n"), timeZone);

const parseDates = (...dates) => parseRows(dates.map((date) => `${date};23:30;07:00`));

describe("dates", () => {
    test.each([
        "2027-01-12",
        "2027/1/12",
        "2027-01-12 00:00:00",
        "12.01.2027",
        "12. 1. 2027",
        "Tue, 12.01.2027",
        "12 Jan 2027",
        "12th January 2027",
        "Jan 12th, 2027",
        "12-Jan-2027",
        "Jan 12, 2027",
        "Tuesday, January 12, 2027"
    ])("reads %s", (text) => {
        expect(parseDates(text).nights[0].date).toBe("2027-01-12");
    });

    test.each([
        ["13/04/2027", "2027-04-03"],
        ["04/13/2027", "2027-03-04"],
        ["Tue 04/13/2027", "2027-03-04"]
    ])("applies the order of %s to 03/04/2027", (otherDate, expectedDate) => {
        expect(parseDates("03/04/2027", otherDate).nights[0].date).toBe(expectedDate);
    });

    test("needs no order when day and month are equal", () => {
        expect(parseDates("03/03/2027").nights[0].date).toBe("2027-03-03");
    });

    test("rejects a file in which no row settles day against month", () => {
        expect(() => parseDates("03/03/2027", "03/04/2027")).toThrow(
            "“03/04/2027” on line 3 could start with the day or the month"
        );
    });

    test("does not let an impossible date settle the order", () => {
        expect(() => parseDates("03/04/2027", "45/04/2027")).toThrow(
            "could start with the day or the month"
        );
    });

    test("rejects a file with both orders", () => {
        expect(() => parseDates("13/04/2027", "04/14/2027")).toThrow(
            "“13/04/2027” on line 2 starts with the day, but “04/14/2027” on line 3 starts with the month."
        );
    });

    test.each(["13/01/27", "13.01.27", "13-Jan-27", "Jan 13, 27"])(
        "rejects a file with dates like %s",
        (text) => {
            expect(() => parseDates(text)).toThrow(`“${text}” has a two-digit year.`);
        }
    );

    test.each(["13.01.", "1/13", "13 Jan", "Wed, Jan 13"])(
        "rejects a file with dates like %s",
        (text) => {
            expect(() => parseDates(text)).toThrow(`“${text}” has no year.`);
        }
    );

    test.each([
        ["2027-02-29", "is not a real date"],
        ["0227-01-12", "is not a real date"],
        ["12 Foo 2027", "is not a real date"],
        ["13/01/27", "has a two-digit year"],
        ["46399", "format the column as dates"],
        ["Total", "is not a date"],
        ["", "The date of waking up is missing"]
    ])("skips a single row with the date %j", (text, expectedReason) => {
        expect(parseDates("2027-01-11", text).skippedRows).toEqual([
            { lineNumber: 3, reason: expect.stringMatching(expectedReason) }
        ]);
    });

    test("prefers the date of a wake datetime to the date column", () => {
        const { nights } = parseRows(["2027-01-11;2027-01-11 23:30;2027-01-12 07:00"]);

        expect(nights[0].date).toBe("2027-01-12");
    });

    test.each([
        ["2027-01-12;;1900-01-01 07:00:00", "does not match the date “2027-01-12”"],
        ["2027-01-12;1900-01-01 23:30:00;", "must be within a day of the date"]
    ])("skips the placeholder date in %s", (row, expectedReason) => {
        expect(parseRows([row]).skippedRows[0].reason).toMatch(expectedReason);
    });
});

describe("times", () => {
    test.each([
        ["23:30", "2027-01-11T23:30:00+01:00"],
        ["23:30:00", "2027-01-11T23:30:00+01:00"],
        ["11:30 PM", "2027-01-11T23:30:00+01:00"],
        ["11:30\u202Fp.m.", "2027-01-11T23:30:00+01:00"],
        ["11.30pm", "2027-01-11T23:30:00+01:00"],
        ["23h30", "2027-01-11T23:30:00+01:00"],
        ["23h", "2027-01-11T23:00:00+01:00"],
        ["24:00", "2027-01-12T00:00:00+01:00"],
        ["11pm", "2027-01-11T23:00:00+01:00"],
        ["12:15 AM", "2027-01-12T00:15:00+01:00"],
        ["1:05", "2027-01-12T01:05:00+01:00"],
        ["2027-01-11T23:30", "2027-01-11T23:30:00+01:00"],
        ["2027-01-11T22:30:00Z", "2027-01-11T23:30:00+01:00"],
        ["2027-01-11 23:30:00 +0530", "2027-01-11T23:30:00+05:30"]
    ])("reads the bedtime %s", (text, expectedBedtime) => {
        const { nights } = parseRows([`2027-01-12;${text};07:00`]);

        expect(nights[0].bedtime).toBe(expectedBedtime);
    });

    test.each([
        "25:00",
        "23:60",
        "13:00 PM",
        "0.98",
        "23.30",
        "late",
        "about 23:30",
        "23:30+02:00"
    ])("skips the bedtime %s", (text) => {
        const { skippedRows } = parseRows([`2027-01-12;${text};07:00`]);

        expect(skippedRows[0].reason).toMatch(`“${text}” is not a time.`);
    });

    test("skips a 12-hour bedtime without AM or PM", () => {
        const { skippedRows } = parseRows(["2027-01-12;11:30;7:00"]);

        expect(skippedRows[0].reason).toMatch("Add AM or PM.");
    });

    test("reads day sleep on the 24-hour clock", () => {
        const { nights } = parseRows(["2027-01-12;08:30;15:00"]);

        expect(nights[0].bedtime).toBe("2027-01-12T08:30:00+01:00");
    });

    test("resolves times in the given zone", () => {
        const { nights } = parseRows(["2027-01-12;23:30;07:00"], "Asia/Kathmandu");

        expect(nights[0].wakeTime).toBe("2027-01-12T07:00:00+05:45");
    });

    test("moves a time that a clock change skipped forward", () => {
        const { nights } = parseRows(["2027-03-28;2027-03-28 02:30;09:00"]);

        expect(nights[0].bedtime).toBe("2027-03-28T03:30:00+02:00");
    });

    test("dates a UTC wake time by the given zone", () => {
        const { nights } = parseRows(["2027-01-11;;2027-01-11T22:00:00Z"], "Asia/Tokyo");

        expect(nights[0].date).toBe("2027-01-12");
    });
});
