import { nightFieldsSchema } from "@/domain/schemas/nightSchema";

import { createNight } from "../../../dev/sampleData";

const validateNight = (fields) =>
    nightFieldsSchema.safeParse(createNight({ date: "2027-01-12", ...fields }));

test("yields null for every field but the date", () => {
    expect(nightFieldsSchema.parse({ date: "2027-01-12" })).toEqual({
        date: "2027-01-12",
        bedtime: null,
        wakeTime: null,
        quality: null,
        awakenings: null,
        note: null,
        timeZone: null
    });
});

test.each([
    ["exactly 1 h", "06:00"],
    ["exactly 20 h", "11:00"]
])("accepts %s", (_, bedtime) => {
    expect(validateNight({ bedtime, wakeTime: "07:00" }).success).toBe(true);
});

test.each([
    ["59 min", "06:01"],
    ["20 h 01 min", "10:59"],
    ["equal times", "07:00"]
])("rejects %s", (_, bedtime) => {
    const { error } = validateNight({ bedtime, wakeTime: "07:00" });

    expect(error.issues[0].message).toBe("Sleep must be between 1 and 20 hours.");
});

test("rejects 90 min on the clock that a clock change shortens to 30 min", () => {
    const fields = { date: "2027-03-28", bedtime: "01:45", wakeTime: "03:15" };

    expect(validateNight(fields).success).toBe(false);
});

test("keeps 0 awakenings", () => {
    expect(validateNight({ awakenings: 0 }).data.awakenings).toBe(0);
});

test.each([
    ["quality 0", { quality: 0 }],
    ["quality 6", { quality: 6 }],
    ["21 awakenings", { awakenings: 21 }],
    ["a note of 501 characters", { note: "x".repeat(501) }]
])("rejects %s", (_, fields) => {
    expect(validateNight(fields).success).toBe(false);
});
