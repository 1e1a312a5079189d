import { parseNightsCsv } from "@/domain/csv/parseNightsCsv";

import { readCsvFixture } from "../../support/csvFixtures";

const TIME_ZONE = "Europe/Berlin";

const parseFixture = (name) => parseNightsCsv(readCsvFixture(name), TIME_ZONE);
const parseLines = (...lines) => parseNightsCsv(lines.join("\n"), TIME_ZONE);

const listTimes = ({ nights }) =>
    nights.map(({ date, bedtime, wakeTime }) => [date, bedtime, wakeTime]);
const listDetails = ({ nights }) =>
    nights.map(({ quality, awakenings, note }) => [quality, awakenings, note]);

test.each([
    ["sunwake", "Sunwake or a spreadsheet"],
    ["diary", "Sunwake or a spreadsheet"],
    ["pleesTracker", "Plees Tracker"],
    ["sleepAsAndroid", "Sleep as Android"],
    ["fitbit", "Fitbit"],
    ["oura", "Oura"],
    ["garmin", "Garmin Connect"]
])("recognizes the %s fixture", (name, expectedSource) => {
    expect(parseFixture(name).source).toBe(expectedSource);
});

describe("Sunwake", () => {
    test("keeps the recorded offsets", () => {
        expect(listTimes(parseFixture("sunwake"))).toEqual([
            ["2027-03-26", null, null],
            ["2027-03-27", "2027-03-26T23:10:00+01:00", "2027-03-27T06:55:00+01:00"],
            ["2027-03-28", "2027-03-27T23:30:00+01:00", "2027-03-28T07:00:00+02:00"],
            ["2027-03-30", "2027-03-29T22:45:00-04:00", "2027-03-30T06:15:00-04:00"]
        ]);
    });

    test("reads quality, awakenings and unescaped notes", () => {
        expect(listDetails(parseFixture("sunwake"))).toEqual([
            [null, null, null],
            [4, 0, 'Café, then a "short" walk'],
            [3, 2, "=tired"],
            [5, null, null]
        ]);
    });

    test("assigns the device's zone only to nights with its offsets", () => {
        const timeZones = parseFixture("sunwake").nights.map((night) => night.timeZone);

        expect(timeZones).toEqual([TIME_ZONE, TIME_ZONE, TIME_ZONE, null]);
    });
});

describe("diary", () => {
    test("takes the date as the wake date", () => {
        expect(listTimes(parseFixture("diary"))).toEqual([
            ["2027-01-11", "2027-01-10T23:30:00+01:00", "2027-01-11T07:00:00+01:00"],
            ["2027-01-12", "2027-01-12T00:15:00+01:00", "2027-01-12T07:40:00+01:00"],
            ["2027-01-13", "2027-01-12T22:50:00+01:00", "2027-01-13T06:30:00+01:00"],
            ["2027-01-14", null, "2027-01-14T07:10:00+01:00"]
        ]);
    });

    test.each([
        "Date,Bedtime,Wake Time,Quality,Notes",
        "Day,Bedtime,Wake Time,Quality,Notes",
        "Date,Bedtime,Wake Time,Quality,Notes,Score"
    ])("keeps the notes under the Garmin-like header %s", (header) => {
        const result = parseLines(header, "2027-01-12,23:30,07:00,4,Calm");

        expect(listDetails(result)).toEqual([[4, null, "Calm"]]);
    });
});

describe("Plees Tracker", () => {
    test("converts epoch milliseconds to the device's zone", () => {
        expect(listTimes(parseFixture("pleesTracker"))).toEqual([
            ["2027-01-12", "2027-01-11T23:05:12+01:00", "2027-01-12T06:50:40+01:00"],
            ["2027-01-13", "2027-01-12T23:40:00+01:00", "2027-01-13T07:15:00+01:00"]
        ]);
    });

    test("reads ratings, wakes and comments, with rating 0 as unrated", () => {
        expect(listDetails(parseFixture("pleesTracker"))).toEqual([
            [4, 1, "Rain at night\nSlept well"],
            [null, 0, null]
        ]);
    });

    test.each([
        ["1799793600", "1799820900"],
        ["1799793600000.0", "1799820900000.0"],
        ['"1,799,793,600,000"', '"1,799,820,900,000"'],
        ["2027-01-12 23:40", "2027-01-13 07:15"],
        ["2027-01-12 23:40:00 +01:00", "2027-01-13 07:15:00 +01:00"]
    ])("reads the times %s and %s", (start, stop) => {
        expect(listTimes(parseLines("sid,start,stop", `1,${start},${stop}`))).toEqual([
            ["2027-01-13", "2027-01-12T23:40:00+01:00", "2027-01-13T07:15:00+01:00"]
        ]);
    });

    test("skips times that a spreadsheet has rounded", () => {
        const { skippedRows } = parseLines("sid,start,stop", "1,1.79979E+12,1.79982E+12");

        expect(skippedRows[0].reason).toMatch("A spreadsheet has rounded the time");
    });
});

describe("Sleep as Android", () => {
    const parseRecord = (timeZone, rating) =>
        parseLines(
            "Id,Tz,From,To,Rating",
            `1,${timeZone},12. 01. 2027 0:10,12. 01. 2027 7:30,"${rating}"`
        );

    test("reads each record in its own zone", () => {
        expect(listTimes(parseFixture("sleepAsAndroid"))).toEqual([
            ["2027-01-14", "2027-01-13T23:40:00-05:00", "2027-01-14T06:45:00-05:00"],
            ["2027-01-12", "2027-01-12T00:10:00+01:00", "2027-01-12T07:30:00+01:00"]
        ]);
    });

    test("does not report repeated headers or noise lines", () => {
        expect(parseFixture("sleepAsAndroid").skippedRows).toEqual([]);
    });

    test("reads comments", () => {
        expect(parseFixture("sleepAsAndroid").nights[0].note).toBe("#hotel");
    });

    test.each([
        ["0.0", null],
        ["0.25", 1],
        ["3.25", 3],
        ["3,75", 4],
        ["5.0", 5]
    ])("converts the rating %s to quality %s", (rating, expectedQuality) => {
        expect(parseRecord(TIME_ZONE, rating).nights[0].quality).toBe(expectedQuality);
    });

    test("skips a rating over 5", () => {
        expect(parseRecord(TIME_ZONE, "5.25").skippedRows[0].reason).toBe(
            "The rating must be from 0 to 5, not “5.25”."
        );
    });

    test("skips a record in an unknown zone", () => {
        expect(parseRecord("Europe/Atlantis", "0").skippedRows[0].reason).toBe(
            "The time zone “Europe/Atlantis” is not known."
        );
    });
});

describe("Fitbit", () => {
    test("reads nights and naps on the 12-hour clock", () => {
        expect(listTimes(parseFixture("fitbit"))).toEqual([
            ["2027-01-14", "2027-01-14T00:20:00+01:00", "2027-01-14T07:05:00+01:00"],
            ["2027-01-13", "2027-01-13T12:40:00+01:00", "2027-01-13T14:00:00+01:00"],
            ["2027-01-13", "2027-01-12T23:10:00+01:00", "2027-01-13T06:40:00+01:00"]
        ]);
    });

    test("omits the sensor's awakenings", () => {
        const awakenings = parseFixture("fitbit").nights.map((night) => night.awakenings);

        expect(awakenings).toEqual([null, null, null]);
    });
});

describe("Oura", () => {
    test("keeps the recorded offsets", () => {
        expect(listTimes(parseFixture("oura"))).toEqual([
            ["2027-01-12", "2027-01-11T23:12:31+01:00", "2027-01-12T07:03:31+01:00"],
            ["2027-01-14", "2027-01-14T00:05:09+02:00", "2027-01-14T07:21:09+02:00"]
        ]);
    });

    test("skips a day without sleep", () => {
        expect(parseFixture("oura").skippedRows).toEqual([
            { lineNumber: 3, reason: "No sleep was recorded on this day." }
        ]);
    });
});

describe("Garmin Connect", () => {
    test("takes the first column as the wake date", () => {
        expect(listTimes(parseFixture("garmin"))).toEqual([
            ["2027-01-14", "2027-01-13T23:25:00+01:00", "2027-01-14T06:48:00+01:00"],
            ["2027-01-12", "2027-01-12T00:35:00+01:00", "2027-01-12T07:05:00+01:00"]
        ]);
    });

    test("reads the first column under any heading", () => {
        const { nights } = parseLines(
            "Week 2,Bedtime,Wake Time",
            "2027-01-12,23:30,7:00"
        );

        expect(nights[0].date).toBe("2027-01-12");
    });

    test("skips a day whose times are dashes", () => {
        expect(parseFixture("garmin").skippedRows).toEqual([
            { lineNumber: 3, reason: "No sleep was recorded on this day." }
        ]);
    });

    test("rejects the report without a year", () => {
        expect(() =>
            parseLines("Sleep Score 4 Weeks,Bedtime,Wake Time", "Jan 12,11:25 PM,6:48 AM")
        ).toThrow("On line 2, “Jan 12” has no year.");
    });
});
