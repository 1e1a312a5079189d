import { screen } from "@testing-library/react-native";

import { BERLIN, LONGYEARBYEN, NEW_YORK, REYKJAVIK } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import { advanceTime, returnToForeground } from "../../support/userActions";

test("counts down to sunset during the day", async () => {
    await renderApp({ now: "2027-06-21T12:00:00+02:00", data: { places: [BERLIN] } });

    expect(screen.getByText("Sunset in")).toBeOnTheScreen();
    expect(screen.getByText("9 h 33 min")).toBeOnTheScreen();
});

test("counts down to the next date's sunrise after sunset", async () => {
    await renderApp({ now: "2027-06-20T23:43:00+02:00", data: { places: [BERLIN] } });

    expect(screen.getByText("Sunrise in")).toBeOnTheScreen();
    expect(screen.getByText("5 h")).toBeOnTheScreen();
});

test("counts down to the previous date's sunset just after midnight", async () => {
    await renderApp({ now: "2027-06-22T00:01:00Z", data: { places: [REYKJAVIK] } });

    expect(screen.getByText("Sunset in")).toBeOnTheScreen();
    expect(screen.getByText("3 min")).toBeOnTheScreen();
});

test("counts days to the end of polar day", async () => {
    await renderApp({
        now: "2027-06-21T12:00:00+02:00",
        data: { places: [LONGYEARBYEN] }
    });

    expect(screen.getByText(/^Sun stays up until 2\d August$/)).toBeOnTheScreen();
});

test("updates the countdown on the minute", async () => {
    await renderApp({ now: "2027-06-21T12:00:30+02:00", data: { places: [BERLIN] } });

    await advanceTime(30_000);

    expect(screen.getByText("9 h 32 min")).toBeOnTheScreen();
});

test("updates the countdown on foreground", async () => {
    await renderApp({ now: "2027-06-21T12:00:00+02:00", data: { places: [BERLIN] } });

    jest.setSystemTime(new Date("2027-06-21T21:00:00+02:00"));
    await returnToForeground();

    expect(screen.getByText("33 min")).toBeOnTheScreen();
});

test("shows the place's time when the device has another offset", async () => {
    await renderApp({
        now: "2027-07-11T18:00:00+02:00",
        deviceTimeZone: "Europe/Rome",
        data: { places: [NEW_YORK] }
    });

    expect(screen.getByText("Local time 12:00")).toBeOnTheScreen();
});
