import { screen } from "@testing-library/react-native";

import { BERLIN } from "../../../dev/samplePlaces";
import { createReminder } from "../../support/reminderFixtures";
import { renderApp } from "../../support/renderApp";
import { pressButton, pressControl } from "../../support/userActions";

const SOLSTICE_BELL = "Reminder: Summer solstice, 21 June 2027";

const renderEvents = ({ now, ...data } = {}) =>
    renderApp({ url: "/events", now, data: { places: [BERLIN], ...data } });

test("asks for a place when there is none", async () => {
    await renderEvents({ places: [] });

    expect(screen.getByRole("heading", { name: "Add a place" })).toBeOnTheScreen();
});

test("shows a solstice, its season start and the longest day as one row with one bell", async () => {
    await renderEvents();

    expect(
        screen.getByLabelText(/^Summer solstice, .* Longest day · Summer begins$/)
    ).toBeOnTheScreen();
    expect(screen.getAllByRole("switch", { name: /21 June 2027/ })).toHaveLength(1);
});

test("gives a meteorological season start its own row", async () => {
    await renderEvents({ settings: { seasonMode: "meteorological" } });

    expect(screen.getByLabelText(/^Summer begins, 1 June/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Summer solstice, .* Longest day$/)).toBeOnTheScreen();
});

test("lists a meteorological start in astronomical mode only while its reminder is on", async () => {
    await renderEvents({
        reminders: [createReminder({ eventKey: "meteorologicalStart:2027-06-01" })]
    });

    expect(screen.getByRole("switch", { name: /Summer begins/ })).toBeChecked();
    expect(screen.queryByRole("switch", { name: /Autumn begins/ })).toBeNull();
});

test("schedules a reminder for the day before when a bell is turned on", async () => {
    const { services } = await renderEvents();

    await pressControl("switch", SOLSTICE_BELL);

    expect(screen.getByText("Reminder on Sunday 20 June at 09:00")).toBeOnTheScreen();
    expect(services.notifier.listPendingDates()).toEqual([
        new Date("2027-06-20T09:00:00+02:00")
    ]);
});

test("replaces the notification when the lead time changes", async () => {
    const { services } = await renderEvents({ reminders: [createReminder()] });

    await pressControl("radio", "7 days before");

    expect(services.notifier.listPendingDates()).toEqual([
        new Date("2027-06-14T09:00:00+02:00")
    ]);
});

test("cancels the notification when a bell is turned off", async () => {
    const { services } = await renderEvents({ reminders: [createReminder()] });

    await pressControl("switch", SOLSTICE_BELL);

    expect(services.notifier.pending.size).toBe(0);
});

test("disables a lead time that has passed", async () => {
    await renderEvents({
        now: "2027-06-18T12:00:00+02:00",
        reminders: [createReminder()]
    });

    expect(screen.getByRole("radio", { name: "7 days before" })).toBeDisabled();
    expect(screen.getByRole("radio", { name: "Same day" })).toBeEnabled();
});

test("disables the bell once every lead time has passed", async () => {
    await renderEvents({ now: "2027-06-21T09:00:00+02:00" });

    expect(screen.getByRole("switch", { name: SOLSTICE_BELL })).toBeDisabled();
});

test("opens the system settings from the permission note", async () => {
    const { services } = await renderEvents();
    services.notifier.setPermissionStatus("denied");
    await pressControl("switch", SOLSTICE_BELL);

    await pressButton("Open system settings");

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test("leaves the bell off and says so when the reminder cannot be stored", async () => {
    const { rejectWrites } = await renderEvents();
    rejectWrites();

    await pressControl("switch", SOLSTICE_BELL);

    expect(screen.getByText("The reminder could not be turned on.")).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: SOLSTICE_BELL })).not.toBeChecked();
});
