import { screen } from "@testing-library/react-native";

import { BERLIN, LONGYEARBYEN, QUITO } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import { advanceTime } from "../../support/userActions";

const renderClockChange = (places, now = "2027-01-15T12:00:00+01:00") =>
    renderApp({ url: "/clock-change", now, data: { places } });

test("asks for a place when there is none", async () => {
    await renderClockChange([]);

    expect(screen.getByRole("heading", { name: "Add a place" })).toBeOnTheScreen();
});

test("shows the next change's date, direction and countdown", async () => {
    await renderClockChange([BERLIN]);

    expect(screen.getByText("Sunday 28 March 2027")).toBeOnTheScreen();
    expect(screen.getByText("02:00 becomes 03:00 · +60 min")).toBeOnTheScreen();
    expect(screen.getByText("72 days")).toBeOnTheScreen();
});

test("shows the zone with its offset before and after the change", async () => {
    await renderClockChange([BERLIN]);

    expect(screen.getByLabelText("Time zone, Europe/Berlin")).toBeOnTheScreen();
    expect(screen.getByLabelText("Offset now, UTC+01:00")).toBeOnTheScreen();
    expect(screen.getByLabelText("After the change, UTC+02:00")).toBeOnTheScreen();
});

test("shows sunrise on both sides of the change", async () => {
    await renderClockChange([BERLIN]);

    expect(screen.getByLabelText(/^Saturday 27 March, sunrise 05:53/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Sunday 28 March, sunrise 06:51/)).toBeOnTheScreen();
});

test("explains a change during polar night", async () => {
    await renderClockChange([LONGYEARBYEN], "2027-10-01T12:00:00+02:00");

    expect(
        screen.getByText("The sun neither rises nor sets on that day.")
    ).toBeOnTheScreen();
});

test("moves on to the following change at the minute of a change", async () => {
    await renderClockChange([BERLIN], "2027-03-28T00:59:30Z");

    await advanceTime(30_000);

    expect(screen.getByText("Sunday 31 October 2027")).toBeOnTheScreen();
});

test("says when the zone has no changes", async () => {
    await renderClockChange([QUITO]);

    expect(screen.getByText("No clock changes in this zone.")).toBeOnTheScreen();
});
