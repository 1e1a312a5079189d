import { formatNightsCsv } from "@/domain/csv/formatNightsCsv";

const createNight = (fields) => ({
    id: "night",
    date: "2027-01-12",
    bedtime: null,
    wakeTime: null,
    quality: null,
    awakenings: null,
    note: null,
    ...fields
});

const formatRows = (nights) => formatNightsCsv(nights).split("\r\n").slice(1, -1);

test("starts with a byte order mark and the seven columns", () => {
    expect(formatNightsCsv([])).toBe(
        "\uFEFFdate,bedtime,wake,durationMin,quality,awakenings,note\r\n"
    );
});

test("writes datetimes with their offset and the elapsed duration", () => {
    const night = createNight({
        date: "2027-03-28",
        bedtime: "2027-03-27T23:30:00+01:00",
        wakeTime: "2027-03-28T07:00:00+02:00",
        quality: 4,
        awakenings: 2,
        note: "Calm"
    });

    expect(formatRows([night])).toEqual([
        "2027-03-28,2027-03-27T23:30:00+01:00,2027-03-28T07:00:00+02:00,390,4,2,Calm"
    ]);
});

test("leaves missing values empty and keeps 0 awakenings", () => {
    expect(formatRows([createNight({ awakenings: 0 })])).toEqual(["2027-01-12,,,,,0,"]);
});

test("orders nights oldest first", () => {
    const nights = ["2027-01-13", "2027-01-11", "2027-01-12"].map((date) =>
        createNight({ date })
    );

    expect(formatRows(nights).map((row) => row.slice(0, 10))).toEqual([
        "2027-01-11",
        "2027-01-12",
        "2027-01-13"
    ]);
});

test("quotes a note with a comma, a quote or a line break", () => {
    const night = createNight({ note: 'Late, "again"\nRain' });

    expect(formatRows([night])).toEqual(['2027-01-12,,,,,,"Late, ""again""\nRain"']);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "=1\n+1", "'=1+1"])(
    "escapes the note %j with an apostrophe",
    (note) => {
        expect(formatRows([createNight({ note })])).toEqual([
            `2027-01-12,,,,,,"'${note}"`
        ]);
    }
);

test("does not escape an apostrophe before ordinary text", () => {
    expect(formatRows([createNight({ note: "'Twas cold" })])).toEqual([
        "2027-01-12,,,,,,'Twas cold"
    ]);
});
