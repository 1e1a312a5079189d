import { formatBackup, parseBackup } from "@/domain/backup/backup";

import { createUserData } from "../../../dev/sampleData";
import backupV1 from "../../fixtures/backup-v1.json";
import { createBackupText } from "../../support/backupFixture";

describe("formatBackup", () => {
    test("writes only the documented keys", () => {
        const text = formatBackup({ ...createUserData({}), entitlement: { plus: true } });

        expect(Object.keys(JSON.parse(text))).toEqual([
            "version",
            "places",
            "settings",
            "nights",
            "plans",
            "reminders"
        ]);
    });

    test("omits the notificationId of a reminder", () => {
        const reminders = [{ ...backupV1.reminders[0], notificationId: "device-1" }];

        const text = formatBackup(createUserData({ reminders }));

        expect(JSON.parse(text).reminders).toEqual(backupV1.reminders);
    });
});

describe("parseBackup accepts", () => {
    // Users keep their backups for years: change the parser, never the fixture.
    test("a version-1 backup", () => {
        expect(parseBackup(createBackupText())).toMatchObject(backupV1);
    });

    test("a byte order mark", () => {
        expect(parseBackup(`\uFEFF${createBackupText()}`)).toMatchObject(backupV1);
    });

    test.each([
        ["an entitlement", (backup) => (backup.entitlement = { plus: true })],
        ["a notificationId", (backup) => (backup.reminders[0].notificationId = "old")],
        ["an unknown key", (backup) => (backup.nights[0].heartRate = 52)]
    ])("and drops %s", (_, editBackup) => {
        expect(parseBackup(createBackupText(editBackup))).toEqual(
            parseBackup(createBackupText())
        );
    });

    test("a backup without reminders", () => {
        const text = createBackupText((backup) => delete backup.reminders);

        expect(parseBackup(text).reminders).toEqual([]);
    });

    test("a night without its optional fields", () => {
        const { id, date, updatedAt } = backupV1.nights[1];
        const text = createBackupText(
            (backup) => (backup.nights = [{ id, date, updatedAt }])
        );

        expect(parseBackup(text).nights).toEqual([backupV1.nights[1]]);
    });

    test("settings without their optional fields", () => {
        const text = createBackupText((backup) =>
            Object.assign(backup, { places: [], settings: {} })
        );

        expect(parseBackup(text).settings).toEqual(createUserData({}).settings);
    });

    test("places without a selection, and selects the first", () => {
        const text = createBackupText((backup) => delete backup.settings.selectedPlaceId);

        expect(parseBackup(text).settings.selectedPlaceId).toBe("berlin");
    });

    test("a repeated wake time, and keeps it once", () => {
        const text = createBackupText((backup) =>
            backup.settings.wakeTimes.push("06:30")
        );

        expect(parseBackup(text).settings.wakeTimes).toEqual(["06:30", "08:00"]);
    });
});

describe("parseBackup rejects", () => {
    test.each([
        ["an empty file", ""],
        ["a CSV file", "date,bedtime\n2027-01-12,23:30"],
        ["a truncated file", createBackupText().slice(0, -40)]
    ])("%s as invalid JSON", (_, text) => {
        expect(() => parseBackup(text)).toThrow(
            "not a Sunwake backup, or it is incomplete"
        );
    });

    test.each(["null", "[]", "1", "{}", '{"version":"1"}'])(
        "%s for its missing version",
        (text) => {
            expect(() => parseBackup(text)).toThrow("it has no version number");
        }
    );

    test.each([
        [
            "an unknown version",
            (backup) => (backup.version = 2),
            "This backup has version 2, and this app reads version 1."
        ],
        ["a missing list", (backup) => delete backup.nights, "Nights: This is missing."],
        [
            "a list of the wrong type",
            (backup) => (backup.plans = {}),
            "Plans: This value is not allowed."
        ],
        [
            "a null entry",
            (backup) => (backup.nights[1] = null),
            "Night 2: This value is not allowed."
        ],
        [
            "a duplicate night id",
            (backup) => (backup.nights[2].id = "date-only"),
            "Night 3 (2027-01-12), id: An earlier entry has the same one."
        ],
        [
            "a duplicate place id",
            (backup) => (backup.places[0].id = "tromso"),
            "Place 2 (Tromsø), id: An earlier entry has the same one."
        ],
        [
            "a duplicate plan id",
            (backup) => (backup.plans[1].id = "completed"),
            "Plan 2 (2027-03-22), id: An earlier entry has the same one."
        ],
        [
            "a duplicate reminder key",
            (backup) => backup.reminders.push(backup.reminders[0]),
            /^Reminder 2 .*, event: An earlier entry has the same one/
        ],
        [
            "an impossible date",
            (backup) => (backup.nights[1].date = "2027-02-29"),
            "Night 2 (2027-02-29), date: This is not a real date."
        ],
        [
            "a night in the year 1",
            (backup) => (backup.nights[1].date = "0001-01-01"),
            "Night 2 (0001-01-01), date: The year must be from 1900 to 2100."
        ],
        [
            "a plan in the year 9999",
            (backup) => (backup.plans[1].startDate = "9999-12-31"),
            "Plan 2 (9999-12-31), start date: The year must be from 1900 to 2100."
        ],
        [
            "a time two days from its date",
            (backup) => (backup.nights[1].bedtime = "2027-01-11T23:00:00+01:00"),
            "Night 2 (2027-01-13), date: The bedtime and the wake time must be within a day"
        ],
        [
            "an offset that no zone has",
            (backup) => (backup.nights[1].wakeTime = "2027-01-13T07:00:00+23:59"),
            "Night 2 (2027-01-13), wake time: No time zone is more than 14 hours from UTC."
        ],
        [
            "an impossible time",
            (backup) => (backup.nights[2].wakeTime = "2027-01-12T25:00:00+01:00"),
            "Night 3 (2027-01-12), wake time: This is not a real date and time."
        ],
        [
            "a quality above 5",
            (backup) => (backup.nights[0].quality = 6),
            "Night 1 (2027-03-28), quality: Quality must be from 1 to 5."
        ],
        [
            "a note of 501 characters",
            (backup) => (backup.nights[0].note = "z".repeat(501)),
            "Night 1 (2027-03-28), note: A note can have up to 500 characters."
        ],
        [
            "a duration above 20 hours",
            (backup) => (backup.nights[2].bedtime = "2027-01-11T10:59:00+01:00"),
            "Night 3 (2027-01-12), wake time: Sleep must be between 1 and 20 hours."
        ],
        [
            "a latitude above 90",
            (backup) => (backup.places[0].lat = 91),
            "Place 1 (Berlin), latitude: Enter a latitude between −90 and 90."
        ],
        [
            "an unknown time zone",
            (backup) => (backup.places[0].timeZone = "Europe/Nowhere"),
            "Place 1 (Berlin), time zone: This time zone is not known."
        ],
        [
            "a step above 30 minutes",
            (backup) => (backup.plans[0].stepMin = 31),
            "Plan 1 (2027-02-01), step size: A step must be from 5 to 30 minutes."
        ],
        [
            "an unknown theme",
            (backup) => (backup.settings.theme = "neon"),
            "Settings, theme: This value is not allowed."
        ],
        [
            "a lead time of 3 days",
            (backup) => (backup.reminders[0].leadDays = 3),
            "lead time: This value is not allowed."
        ],
        [
            "a selectedPlaceId without a place",
            (backup) => backup.places.pop(),
            "Settings, selected place: It is not one of the places in this backup."
        ],
        [
            "an active plan beside a paused one",
            (backup) => (backup.plans[0].state = "active"),
            "Plans: More than one plan is active or paused."
        ]
    ])("%s", (_, editBackup, expectedMessage) => {
        expect(() => parseBackup(createBackupText(editBackup))).toThrow(expectedMessage);
    });
});
