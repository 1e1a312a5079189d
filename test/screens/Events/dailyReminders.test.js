import { screen } from "@testing-library/react-native";

import { readUserData } from "@/database/queries";

import { createSamplePlan } from "../../../dev/sampleData";
import { BERLIN, LONGYEARBYEN } from "../../../dev/samplePlaces";
import { enableDailyReminders } from "../../support/reminderFixtures";
import { renderApp } from "../../support/renderApp";
import { pressButton, pressControl } from "../../support/userActions";

const PLAN = createSamplePlan("2027-04-14");

const renderEvents = ({ now, isPlus, ...data } = {}) =>
    renderApp({ url: "/events", now, isPlus, data: { places: [BERLIN], ...data } });

test("schedules nothing by default", async () => {
    const { services } = await renderEvents();

    expect(screen.queryAllByRole("switch", { checked: true })).toEqual([]);
    expect(services.notifier.pending.size).toBe(0);
});

test("schedules the next reminder that the row shows", async () => {
    const { services } = await renderEvents();

    await pressControl("switch", "Sunset");

    expect(screen.getByText("Next: today at 19:33")).toBeOnTheScreen();
    expect(services.notifier.listPendingDates()[0]).toEqual(
        new Date("2027-04-14T19:33:00+02:00")
    );
});

test("reschedules when the lead time changes", async () => {
    const { services } = await renderEvents({ settings: enableDailyReminders("sunset") });

    await pressButton("Increase minutes before sunset");

    expect(services.notifier.listPendingDates()[0]).toEqual(
        new Date("2027-04-14T19:18:00+02:00")
    );
});

test("stops a lead time between two steps at zero", async () => {
    const { database } = await renderEvents({
        settings: { dailyReminders: { sunset: { enabled: true, leadMin: 10 } } }
    });

    await pressButton("Decrease minutes before sunset");

    expect(readUserData(database).settings.dailyReminders.sunset.leadMin).toBe(0);
});

test("cancels every notification when turned off", async () => {
    const { services } = await renderEvents({ settings: enableDailyReminders("sunset") });

    await pressControl("switch", /^Sunset/);

    expect(services.notifier.pending.size).toBe(0);
});

test("stays off and shows the help note when permission is denied", async () => {
    const { services } = await renderEvents();
    services.notifier.setPermissionStatus("denied");

    await pressControl("switch", "Sunrise");

    expect(screen.getByRole("switch", { name: "Sunrise" })).not.toBeChecked();
    expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
});

test("says that no sunset is due during polar day", async () => {
    await renderEvents({
        now: "2027-06-01T12:00:00+02:00",
        places: [LONGYEARBYEN],
        settings: enableDailyReminders("sunset")
    });

    expect(screen.getByText("None in the next 60 days")).toBeOnTheScreen();
});

describe("bedtime", () => {
    test("schedules the bedtime of the active plan", async () => {
        const { services } = await renderEvents({ isPlus: true, plans: [PLAN] });

        await pressControl("switch", "Bedtime");

        expect([...services.notifier.pending.values()][0].content).toEqual({
            title: "Bedtime at 23:50",
            body: "Your plan's wake time is 07:30."
        });
    });

    test.each([true, false])(
        "opens the planner without a plan when isPlus is %p",
        async (isPlus) => {
            const { getPathname } = await renderEvents({ isPlus });

            await pressButton(/^Bedtime/);

            expect(getPathname()).toBe("/plan");
        }
    );

    test("closes Events when it opens the planner", async () => {
        await renderEvents();

        await pressButton(/^Bedtime/);

        expect(
            screen.queryByText("Daily reminders", { includeHiddenElements: true })
        ).toBeNull();
    });

    test("pauses without Plus", async () => {
        const { services } = await renderEvents({
            plans: [PLAN],
            settings: enableDailyReminders("bedtime")
        });

        expect(screen.getByText("Paused until you have Plus")).toBeOnTheScreen();
        expect(services.notifier.pending.size).toBe(0);
    });

    test("can be turned off without a place", async () => {
        const { services } = await renderEvents({
            isPlus: true,
            places: [],
            plans: [PLAN],
            settings: enableDailyReminders("bedtime")
        });

        await pressControl("switch", /^Bedtime/);

        expect(services.notifier.pending.size).toBe(0);
    });
});
