import {
    createEmptyDraft,
    createNightDraft,
    createNowChanges,
    resolveDraft
} from "@/domain/sleep/nightDraft";

import { createNight } from "../../../dev/sampleData";

const DEVICE_TIME_ZONE = "Europe/Berlin";

const TOKYO_NIGHT = createNight({
    date: "2027-04-14",
    bedtime: "23:30",
    wakeTime: "07:00",
    timeZone: "Asia/Tokyo"
});

const IMPORTED_NIGHT = {
    ...createNight({ date: "2027-03-14" }),
    bedtime: "2027-03-13T23:12:41-05:00",
    wakeTime: "2027-03-14T06:58:07-04:00",
    timeZone: null
};

const resolveEdit = (storedNight, changes) =>
    resolveDraft(
        { ...createNightDraft(storedNight), ...changes },
        storedNight,
        DEVICE_TIME_ZONE
    );

describe("resolveDraft", () => {
    test("resolves a new night in the device's zone", () => {
        const draft = { ...createEmptyDraft("2027-04-14"), wakeTime: "07:00" };

        expect(resolveDraft(draft, null, "America/New_York")).toMatchObject({
            wakeTime: "2027-04-14T07:00:00-04:00",
            timeZone: "America/New_York"
        });
    });

    test("keeps the stored times and null zone when only the note changes", () => {
        const { bedtime, wakeTime, timeZone } = IMPORTED_NIGHT;

        expect(resolveEdit(IMPORTED_NIGHT, { note: "Hotel" })).toMatchObject({
            bedtime,
            wakeTime,
            timeZone
        });
    });

    test("resolves an edited time in the night's own zone", () => {
        expect(resolveEdit(TOKYO_NIGHT, { wakeTime: "08:00" })).toMatchObject({
            wakeTime: "2027-04-14T08:00:00+09:00",
            timeZone: "Asia/Tokyo"
        });
    });

    test("resolves an edited time at its recorded offset without a zone", () => {
        expect(resolveEdit(IMPORTED_NIGHT, { bedtime: "22:00" })).toMatchObject({
            bedtime: "2027-03-13T22:00:00-05:00",
            timeZone: null
        });
    });

    test("keeps the seconds of the time that was not edited", () => {
        const { wakeTime } = resolveEdit(IMPORTED_NIGHT, { bedtime: "22:00" });

        expect(wakeTime).toBe(IMPORTED_NIGHT.wakeTime);
    });

    test("keeps the second occurrence of a repeated time that was not edited", () => {
        const storedNight = {
            ...createNight({ date: "2027-10-31", wakeTime: "09:00" }),
            bedtime: "2027-10-31T02:30:00+01:00"
        };

        expect(resolveEdit(storedNight, { wakeTime: "10:00" }).bedtime).toBe(
            storedNight.bedtime
        );
    });

    test("gives an added time the offset of the other one", () => {
        const storedNight = { ...IMPORTED_NIGHT, bedtime: null };

        expect(resolveEdit(storedNight, { bedtime: "23:00" }).bedtime).toBe(
            "2027-03-13T23:00:00-04:00"
        );
    });

    test("uses one offset when a night without a zone moves to another date", () => {
        expect(resolveEdit(IMPORTED_NIGHT, { date: "2027-03-16" })).toMatchObject({
            bedtime: "2027-03-15T23:12:00-04:00",
            wakeTime: "2027-03-16T06:58:00-04:00"
        });
    });

    test("uses the recorded offset when the stored zone contradicts it", () => {
        const storedNight = { ...TOKYO_NIGHT, timeZone: "Europe/Berlin" };

        expect(resolveEdit(storedNight, { wakeTime: "08:00" }).wakeTime).toBe(
            "2027-04-14T08:00:00+09:00"
        );
    });

    test("uses the device's zone for a stored night without a zone or times", () => {
        const storedNight = { ...createNight({ date: "2027-04-14" }), timeZone: null };

        expect(resolveEdit(storedNight, { wakeTime: "08:00" }).wakeTime).toBe(
            "2027-04-14T08:00:00+02:00"
        );
    });

    test("resolves a blank note to null", () => {
        expect(resolveEdit(TOKYO_NIGHT, { note: " \n" }).note).toBeNull();
    });
});

describe("createNowChanges", () => {
    test.each([
        ["bedtime", "23:10", "2027-04-15"],
        ["bedtime", "00:40", "2027-04-14"],
        ["wakeTime", "15:30", "2027-04-14"]
    ])("puts %s at %s on 14 April in the night to %s", (field, clockTime, date) => {
        const changes = createNowChanges(
            field,
            Date.parse(`2027-04-14T${clockTime}:00+02:00`),
            {
                draft: createEmptyDraft("2027-04-14"),
                storedNight: null,
                deviceTimeZone: DEVICE_TIME_ZONE
            }
        );

        expect(changes).toEqual({ [field]: clockTime, date });
    });

    test.each([
        ["own zone", TOKYO_NIGHT, "21:00"],
        ["recorded offset", IMPORTED_NIGHT, "08:00"]
    ])("reads the clock in a stored night's %s", (_, storedNight, expected) => {
        const changes = createNowChanges("wakeTime", Date.parse("2027-04-14T12:00:00Z"), {
            draft: createNightDraft(storedNight),
            storedNight,
            deviceTimeZone: DEVICE_TIME_ZONE
        });

        expect(changes.wakeTime).toBe(expected);
    });
});
