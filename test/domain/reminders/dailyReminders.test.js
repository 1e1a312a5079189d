import { listDailyOccurrences } from "@/domain/reminders/dailyReminders";
import { getLocalIsoDateTime } from "@/domain/time/localTime";

import { createSamplePlan } from "../../../dev/sampleData";
import { BERLIN, LONGYEARBYEN, REYKJAVIK, TROMSO } from "../../../dev/samplePlaces";

/** Returns the future reminder times of one kind as ISO datetimes in the place's zone. */
const listReminderTimes = ({ kind, now, leadMin = 0, place = BERLIN, plan = null }) =>
    listDailyOccurrences(
        {
            dailyReminders: { [kind]: { enabled: true, leadMin } },
            place,
            plan,
            nights: [],
            deviceTimeZone: BERLIN.timeZone
        },
        Date.parse(now)
    )
        .filter(({ timestamp }) => timestamp > Date.parse(now))
        .map(({ timestamp }) => getLocalIsoDateTime(timestamp, place.timeZone));

test("subtracts the lead time from sunset", () => {
    const times = listReminderTimes({
        kind: "sunset",
        leadMin: 45,
        now: "2027-06-21T10:00Z"
    });

    expect(times[0]).toBe("2027-06-21T20:48:00+02:00");
});

test("follows sunrise across a clock change", () => {
    const times = listReminderTimes({
        kind: "sunrise",
        leadMin: 30,
        now: "2027-03-26T12:00Z"
    });

    expect(times.slice(0, 2)).toEqual([
        "2027-03-27T05:23:00+01:00",
        "2027-03-28T06:21:00+02:00"
    ]);
});

test("uses the evening golden hour and not the morning one", () => {
    const times = listReminderTimes({ kind: "goldenHour", now: "2027-04-14T01:00Z" });

    expect(times[0]).toBe("2027-04-14T19:17:00+02:00");
});

test("skips days on which the golden hour lasts all day", () => {
    expect(
        listReminderTimes({ kind: "goldenHour", place: TROMSO, now: "2027-11-30T01:00Z" })
    ).toEqual([]);
});

test("includes the previous date's sunset just after midnight", () => {
    const times = listReminderTimes({
        kind: "sunset",
        place: REYKJAVIK,
        now: "2027-06-22T00:01Z"
    });

    expect(times[0]).toBe("2027-06-22T00:04:00+00:00");
});

test.each([
    ["polar day", "2027-06-01T12:00Z"],
    ["polar night", "2027-11-15T12:00Z"]
])("lists no sunrise during %s", (_, now) => {
    expect(listReminderTimes({ kind: "sunrise", place: LONGYEARBYEN, now })).toEqual([]);
});

test("resumes with the first sunset after polar day", () => {
    const times = listReminderTimes({
        kind: "sunset",
        place: LONGYEARBYEN,
        now: "2027-08-01T12:00Z"
    });

    expect(times[0]).toMatch(/^2027-08-2[456]/);
});

describe("bedtime", () => {
    // 08:00 to 07:00 in steps of 15 min every 3 days; it ends on day 12.
    const createPlan = (startDate) =>
        createSamplePlan(startDate, { startDate, baselineDurationMin: 480 });

    test("is the planned duration before the next date's target", () => {
        const times = listReminderTimes({
            kind: "bedtime",
            plan: createPlan("2027-04-09"),
            now: "2027-04-14T10:00Z"
        });

        expect(times[0]).toBe("2027-04-14T23:30:00+02:00");
    });

    test("keeps the elapsed duration across a clock change", () => {
        const times = listReminderTimes({
            kind: "bedtime",
            plan: createPlan("2027-03-27"),
            now: "2027-03-27T10:00Z"
        });

        expect(times[0]).toBe("2027-03-27T23:00:00+01:00");
    });

    test("covers the nights before the plan's first to last morning", () => {
        const times = listReminderTimes({
            kind: "bedtime",
            plan: createPlan("2027-04-20"),
            now: "2027-04-14T10:00Z"
        });

        expect([times[0], times.pop()]).toEqual([
            "2027-04-20T00:00:00+02:00",
            "2027-05-01T23:00:00+02:00"
        ]);
    });
});
