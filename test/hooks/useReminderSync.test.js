import { act, renderHook } from "@testing-library/react-native";
import { Provider } from "react-redux";

import { readUserData } from "@/database/queries";
import { useReminderSync } from "@/hooks/useReminderSync";
import { ServicesContext } from "@/hooks/useServices";
import { SetToastContext } from "@/hooks/useToast";
import { syncClock } from "@/state/reducers/clockReducer";
import { refreshEntitlement } from "@/state/reducers/entitlementReducer";
import { addNights } from "@/state/reducers/nightsReducer";
import { savePlan } from "@/state/reducers/plansReducer";
import { saveEventReminder } from "@/state/reducers/remindersReducer";
import { updateSettings } from "@/state/reducers/settingsReducer";
import { userDataLoaded } from "@/state/userDataLoaded";

import { createNight, createSamplePlan } from "../../dev/sampleData";
import { BERLIN, NEW_YORK } from "../../dev/samplePlaces";
import { createTestStore } from "../support/createTestStore";
import { createReminder, enableDailyReminders } from "../support/reminderFixtures";
import { advanceTime, returnToForeground } from "../support/userActions";

const PLAN = createSamplePlan("2027-04-14");

const renderReminderSync = async (data, storeOptions) => {
    const { store, services, database } = await createTestStore({
        data: { places: [BERLIN, NEW_YORK], ...data },
        isPlus: true,
        ...storeOptions
    });
    const showToast = jest.fn();

    await store.dispatch(refreshEntitlement());

    const Providers = ({ children }) => (
        <ServicesContext value={services}>
            <Provider store={store}>
                <SetToastContext value={showToast}>{children}</SetToastContext>
            </Provider>
        </ServicesContext>
    );
    const mountHook = async () => {
        renderHook(useReminderSync, { wrapper: Providers });
        await advanceTime(0);
    };
    await mountHook();

    const dispatchAction = async (action) => {
        await act(async () => store.dispatch(action));
        await advanceTime(0);
    };
    return {
        notifier: services.notifier,
        database,
        showToast,
        dispatchAction,
        mountHook
    };
};

const getFirstContent = (notifier) => [...notifier.pending.values()][0].content;

test("schedules stored reminders at launch", async () => {
    const { notifier } = await renderReminderSync({ reminders: [createReminder()] });

    expect(notifier.schedule).toHaveBeenCalledTimes(1);
});

test("schedules a listed notification again at launch, as after a force stop", async () => {
    const { notifier, mountHook } = await renderReminderSync({
        reminders: [createReminder()]
    });
    notifier.schedule.mockClear();

    await mountHook();

    expect(notifier.schedule).toHaveBeenCalledTimes(1);
});

test("runs once at launch and not as the clock ticks", async () => {
    const { notifier, dispatchAction } = await renderReminderSync({
        settings: enableDailyReminders("sunset")
    });

    await advanceTime(60_000);
    await dispatchAction(syncClock());

    expect(notifier.getScheduledIds).toHaveBeenCalledTimes(1);
});

test("does not run for an unrelated setting", async () => {
    const { notifier, dispatchAction } = await renderReminderSync({
        settings: enableDailyReminders("sunset")
    });

    await dispatchAction(updateSettings({ theme: "dark" }));

    expect(notifier.getScheduledIds).toHaveBeenCalledTimes(1);
});

test("tops daily reminders up on foreground", async () => {
    const { notifier } = await renderReminderSync({
        settings: enableDailyReminders("sunset")
    });

    jest.setSystemTime(new Date("2027-04-24T11:20:00+02:00"));
    await returnToForeground();

    expect([...notifier.pending.values()].pop().eventKey).toBe("sunset:2027-06-22");
});

test("schedules the reminders of an imported backup", async () => {
    const { notifier, database, dispatchAction } = await renderReminderSync();

    await dispatchAction(
        userDataLoaded({ ...readUserData(database), reminders: [createReminder()] })
    );

    expect(notifier.pending.size).toBe(1);
});

test("reschedules for a new device zone", async () => {
    const getDeviceTimeZone = jest.fn(() => "Europe/Berlin");
    const { notifier, dispatchAction } = await renderReminderSync(
        { reminders: [createReminder()] },
        { services: { getDeviceTimeZone } }
    );

    getDeviceTimeZone.mockReturnValue("America/New_York");
    await dispatchAction(syncClock());

    expect(notifier.listPendingDates()).toEqual([new Date("2027-06-20T09:00:00-04:00")]);
});

test("follows a change of place", async () => {
    const { notifier, dispatchAction } = await renderReminderSync({
        settings: enableDailyReminders("sunset")
    });

    await dispatchAction(updateSettings({ selectedPlaceId: NEW_YORK.id }));

    const bodies = new Set(
        [...notifier.pending.values()].map(({ content }) => content.body)
    );
    expect([...bodies]).toEqual([expect.stringContaining("New York")]);
});

test("rewrites times for the 12-hour clock", async () => {
    const { notifier, dispatchAction } = await renderReminderSync({
        settings: enableDailyReminders("sunset")
    });

    await dispatchAction(updateSettings({ hour24: false }));

    expect(getFirstContent(notifier).title).toBe("Sunset at 8:03 PM");
});

test("cancels bedtimes when the plan is paused", async () => {
    const { notifier, dispatchAction } = await renderReminderSync({
        plans: [PLAN],
        settings: enableDailyReminders("bedtime")
    });

    await dispatchAction(
        savePlan({ ...PLAN, state: "paused", pausedDate: "2027-04-14" })
    );

    expect(notifier.cancel).toHaveBeenCalled();
    expect(notifier.pending.size).toBe(0);
});

test("moves the bedtime when a longer night raises the average", async () => {
    const { notifier, dispatchAction } = await renderReminderSync({
        plans: [PLAN],
        settings: enableDailyReminders("bedtime")
    });

    await dispatchAction(
        addNights([
            createNight({ date: "2027-04-14", bedtime: "22:30", wakeTime: "07:30" })
        ])
    );

    expect(getFirstContent(notifier).title).toBe("Bedtime at 22:30");
});

test("schedules once when triggers arrive during a slow run", async () => {
    const { notifier, dispatchAction } = await renderReminderSync();
    const scheduleAtOnce = notifier.schedule.getMockImplementation();
    notifier.schedule.mockImplementation(async (...parameters) => {
        await new Promise((resolve) => setTimeout(resolve, 1000));
        return scheduleAtOnce(...parameters);
    });

    await dispatchAction(saveEventReminder(createReminder()));
    await returnToForeground();
    await advanceTime(5000);

    expect(notifier.schedule).toHaveBeenCalledTimes(1);
});

test("shows a scheduling failure with its cause", async () => {
    const { notifier, showToast, dispatchAction } = await renderReminderSync();
    notifier.schedule.mockRejectedValueOnce(new Error("alarm limit reached"));

    await dispatchAction(saveEventReminder(createReminder()));

    expect(showToast).toHaveBeenCalledWith({
        message: expect.stringContaining("could not be scheduled"),
        detail: "alarm limit reached"
    });
});

test("recovers from a scheduling failure on foreground", async () => {
    const { notifier, dispatchAction } = await renderReminderSync();
    notifier.schedule.mockRejectedValueOnce(new Error("alarm limit reached"));
    await dispatchAction(saveEventReminder(createReminder()));

    await returnToForeground();

    expect(notifier.pending.size).toBe(1);
});

test("reports a revoked permission on foreground", async () => {
    const { notifier, showToast } = await renderReminderSync({
        reminders: [createReminder()]
    });

    notifier.setPermissionStatus("denied");
    await returnToForeground();

    expect(showToast.mock.calls).toEqual([
        [
            expect.objectContaining({
                message: expect.stringContaining("reminders are off")
            })
        ]
    ]);
});
