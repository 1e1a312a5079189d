import { readUserData } from "@/database/queries";
import { reconcileReminders } from "@/state/reconcileReminders";
import { saveEventReminder, selectReminders } from "@/state/reducers/remindersReducer";
import { updateSettings } from "@/state/reducers/settingsReducer";

import { BERLIN, NEW_YORK, QUITO } from "../../dev/samplePlaces";
import { createTestStore } from "../support/createTestStore";
import { createReminder, enableDailyReminders } from "../support/reminderFixtures";

/** The data defaults to Berlin with the solstice reminder. Nothing is reconciled yet. */
const createReminderStore = async ({ data, ...options } = {}) => {
    const { store, services, database } = await createTestStore({
        data: { places: [BERLIN], reminders: [createReminder()], ...data },
        ...options
    });
    const onPermissionLost = jest.fn();

    return {
        store,
        database,
        notifier: services.notifier,
        onPermissionLost,
        runReconciliation: (runOptions) =>
            store.dispatch(reconcileReminders({ onPermissionLost, ...runOptions }))
    };
};

const listPending = (notifier) => [...notifier.pending.values()];

describe("event reminders", () => {
    test.each([
        [0, "2027-06-21T09:00:00+02:00"],
        [1, "2027-06-20T09:00:00+02:00"],
        [7, "2027-06-14T09:00:00+02:00"]
    ])("schedules a lead time of %i days at %s", async (leadDays, expected) => {
        const { notifier, runReconciliation } = await createReminderStore({
            data: { reminders: [createReminder({ leadDays })] }
        });

        await runReconciliation();

        expect(notifier.listPendingDates()).toEqual([new Date(expected)]);
    });

    test("names the event, its date and the place", async () => {
        const { notifier, runReconciliation } = await createReminderStore();

        await runReconciliation();

        expect(listPending(notifier)[0].content).toEqual({
            title: "Summer solstice tomorrow",
            body: "Monday 21 June in Berlin."
        });
    });

    test("stores the notification id", async () => {
        const { notifier, database, runReconciliation } = await createReminderStore();

        await runReconciliation();

        expect([readUserData(database).reminders[0].notificationId]).toEqual([
            ...notifier.pending.keys()
        ]);
    });

    test("uses 09:00 in the device's zone, not the place's", async () => {
        const { notifier, runReconciliation } = await createReminderStore({
            deviceTimeZone: "Asia/Tokyo"
        });

        await runReconciliation();

        expect(notifier.listPendingDates()).toEqual([
            new Date("2027-06-20T09:00:00+09:00")
        ]);
    });

    test("keeps 09:00 when the lead time spans a clock change", async () => {
        const { notifier, runReconciliation } = await createReminderStore({
            data: {
                reminders: [
                    createReminder({ eventKey: "clockChange:2027-10-31", leadDays: 7 })
                ]
            }
        });

        await runReconciliation();

        expect(notifier.listPendingDates()).toEqual([
            new Date("2027-10-24T09:00:00+02:00")
        ]);
    });

    test("schedules an event whose date is over at the place but not on the device", async () => {
        const { notifier, runReconciliation } = await createReminderStore({
            now: "2027-06-01T08:00:00-10:00",
            deviceTimeZone: "Pacific/Honolulu",
            data: {
                places: [{ ...BERLIN, timeZone: "Asia/Tokyo" }],
                reminders: [
                    createReminder({
                        eventKey: "meteorologicalStart:2027-06-01",
                        leadDays: 0
                    })
                ]
            }
        });

        await runReconciliation();

        expect(notifier.listPendingDates()).toEqual([
            new Date("2027-06-01T09:00:00-10:00")
        ]);
    });

    test("moves to the solstice's local date at another place", async () => {
        const { store, notifier, runReconciliation } = await createReminderStore({
            data: {
                places: [BERLIN, NEW_YORK],
                reminders: [createReminder({ eventKey: "decemberSolstice:2027-12-22" })]
            }
        });
        await runReconciliation();

        store.dispatch(updateSettings({ selectedPlaceId: NEW_YORK.id }));
        await runReconciliation();

        expect(notifier.listPendingDates()).toEqual([
            new Date("2027-12-20T09:00:00+01:00")
        ]);
    });

    test("keeps a clock change reminder, unscheduled, at a place without that change", async () => {
        const reminder = createReminder({ eventKey: "clockChange:2027-10-31" });
        const { store, notifier, runReconciliation } = await createReminderStore({
            data: { places: [QUITO], reminders: [reminder] }
        });

        await runReconciliation();

        expect(notifier.pending.size).toBe(0);
        expect(selectReminders(store.getState())).toEqual([reminder]);
    });

    test("schedules nothing without a place", async () => {
        const { notifier, runReconciliation } = await createReminderStore({
            data: { places: [], settings: enableDailyReminders("sunset") }
        });

        await runReconciliation();

        expect(notifier.pending.size).toBe(0);
    });

    test("does not schedule a lead time that has passed", async () => {
        const { notifier, runReconciliation } = await createReminderStore({
            now: "2027-06-20T09:00:00+02:00"
        });

        await runReconciliation();

        expect(notifier.schedule).not.toHaveBeenCalled();
    });

    test("deletes the reminder of a past event", async () => {
        const { database, runReconciliation } = await createReminderStore({
            now: "2027-06-24T12:00:00+02:00"
        });

        await runReconciliation();

        expect(readUserData(database).reminders).toEqual([]);
    });
});

describe("pending notifications", () => {
    test("leaves unchanged notifications alone on a later date", async () => {
        const { notifier, runReconciliation } = await createReminderStore({
            data: { settings: enableDailyReminders("sunset") }
        });
        await runReconciliation();
        notifier.schedule.mockClear();

        jest.setSystemTime(new Date("2027-04-15T11:20:00+02:00"));
        await runReconciliation();

        expect(notifier.cancel.mock.calls).toEqual([
            [expect.stringContaining("sunset:2027-04-14")]
        ]);
        expect(notifier.schedule).toHaveBeenCalledTimes(1);
    });

    test("schedules a notification again when the system has lost it", async () => {
        const { notifier, runReconciliation } = await createReminderStore();
        await runReconciliation();

        notifier.pending.clear();
        await runReconciliation();

        expect(notifier.pending.size).toBe(1);
    });

    test("does not reschedule an overdue notification with shouldRescheduleAll", async () => {
        const { notifier, runReconciliation } = await createReminderStore();
        await runReconciliation();
        notifier.schedule.mockClear();

        jest.setSystemTime(new Date("2027-06-20T09:05:00+02:00"));
        await runReconciliation({ shouldRescheduleAll: true });

        expect(notifier.schedule).not.toHaveBeenCalled();
    });

    test("cancels a notification that belongs to no reminder", async () => {
        const { notifier, runReconciliation } = await createReminderStore({
            data: { reminders: [] }
        });
        notifier.pending.set("orphan", {});

        await runReconciliation();

        expect(notifier.pending.size).toBe(0);
    });

    test("does not cancel a notification whose delivery is a few minutes late", async () => {
        const { notifier, runReconciliation } = await createReminderStore();
        await runReconciliation();

        jest.setSystemTime(new Date("2027-06-20T09:05:00+02:00"));
        await runReconciliation();

        expect(notifier.cancel).not.toHaveBeenCalled();
    });

    test("keeps a reminder that is saved during a run", async () => {
        const { store, notifier, runReconciliation } = await createReminderStore();
        const laterReminder = createReminder({ eventKey: "clockChange:2027-10-31" });
        notifier.schedule.mockImplementationOnce(async () =>
            store.dispatch(saveEventReminder(laterReminder))
        );

        await runReconciliation();

        expect(selectReminders(store.getState())).toContainEqual(laterReminder);
    });

    test("marks the time as local when the place has another offset", async () => {
        const { notifier, runReconciliation } = await createReminderStore({
            now: "2027-07-11T08:00:00+02:00",
            data: {
                places: [NEW_YORK],
                reminders: [],
                settings: enableDailyReminders("sunrise")
            }
        });

        await runReconciliation();

        expect(listPending(notifier)[0].content.title).toBe(
            "Sunrise at 05:35 local time"
        );
    });
});

describe("the limit of 60", () => {
    const settings = enableDailyReminders("sunrise", "goldenHour", "sunset");

    test("gives an event reminder priority over sooner daily ones", async () => {
        const { notifier, runReconciliation } = await createReminderStore({
            data: { settings }
        });

        await runReconciliation();

        expect(notifier.pending.size).toBe(60);
        expect(listPending(notifier)[0].eventKey).toBe("juneSolstice:2027-06-21");
    });

    test("fills the rest with the soonest daily reminders of every kind", async () => {
        const { notifier, runReconciliation } = await createReminderStore({
            data: { settings }
        });

        await runReconciliation();

        const eventKeys = listPending(notifier).map(({ eventKey }) => eventKey);
        expect(eventKeys.slice(1, 4)).toEqual([
            "goldenHour:2027-04-14",
            "sunset:2027-04-14",
            "sunrise:2027-04-15"
        ]);
        expect(eventKeys.pop()).toBe("sunset:2027-05-03");
    });

    test("cancels the latest daily reminder to make room for a new event reminder", async () => {
        const { store, notifier, runReconciliation } = await createReminderStore({
            data: { settings }
        });
        await runReconciliation();

        store.dispatch(
            saveEventReminder(createReminder({ eventKey: "clockChange:2027-10-31" }))
        );
        await runReconciliation();

        expect(notifier.cancel.mock.calls).toEqual([
            [expect.stringContaining("sunset:2027-05-03")]
        ]);
        expect(notifier.pending.size).toBe(60);
    });
});

describe("permission", () => {
    const revokePermission = async () => {
        const context = await createReminderStore({
            data: { settings: enableDailyReminders("sunset") }
        });

        await context.runReconciliation();
        context.notifier.setPermissionStatus("denied");
        await context.runReconciliation();
        return context;
    };

    test("turns both kinds of reminder off once revoked", async () => {
        const { database } = await revokePermission();

        expect(readUserData(database)).toMatchObject({
            reminders: [{ enabled: false, notificationId: null }],
            settings: { dailyReminders: { sunset: { enabled: false, leadMin: 30 } } }
        });
    });

    test("cancels every notification once revoked", async () => {
        const { notifier } = await revokePermission();

        expect(notifier.pending.size).toBe(0);
    });

    test("reports a revocation without asking again", async () => {
        const { notifier, onPermissionLost } = await revokePermission();

        expect(onPermissionLost).toHaveBeenCalledTimes(1);
        expect(notifier.requestPermission).not.toHaveBeenCalled();
    });

    test("is requested for reminders restored on a new device", async () => {
        const { notifier, runReconciliation } = await createReminderStore();
        notifier.setPermissionStatus("undetermined");
        notifier.requestPermission.mockResolvedValue("granted");

        await runReconciliation();

        expect(notifier.pending.size).toBe(1);
    });

    test("is not read while every reminder is off", async () => {
        const { notifier, runReconciliation } = await createReminderStore({
            data: { reminders: [createReminder({ enabled: false })] }
        });

        await runReconciliation();

        expect(notifier.getPermissionStatus).not.toHaveBeenCalled();
    });
});
