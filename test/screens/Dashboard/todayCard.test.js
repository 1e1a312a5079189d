import { screen } from "@testing-library/react-native";

import { BERLIN, LONGYEARBYEN, REYKJAVIK } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import { advanceTime } from "../../support/userActions";

test("shows the change in day length since yesterday", async () => {
    await renderApp({ now: "2027-04-14T12:00:00+02:00", data: { places: [BERLIN] } });

    expect(screen.getByText("4 min more than yesterday")).toBeOnTheScreen();
});

test("shows a change below one minute in seconds", async () => {
    await renderApp({ now: "2027-06-25T12:00:00+02:00", data: { places: [BERLIN] } });

    expect(screen.getByText(/^\d+ s less than yesterday$/)).toBeOnTheScreen();
});

test("marks a sunset after midnight", async () => {
    await renderApp({ now: "2027-06-21T12:00:00Z", data: { places: [REYKJAVIK] } });

    expect(screen.getByText("+1 day")).toBeOnTheScreen();
});

test("shows no daylight during polar night", async () => {
    await renderApp({
        now: "2027-12-15T12:00:00+01:00",
        data: { places: [LONGYEARBYEN] }
    });

    expect(screen.getByText("No daylight")).toBeOnTheScreen();
});

test("follows the 12-hour setting", async () => {
    await renderApp({
        now: "2027-06-21T12:00:00+02:00",
        data: { places: [BERLIN], settings: { hour24: false } }
    });

    expect(screen.getByText("9:33 PM")).toBeOnTheScreen();
});

test("moves to the next date at midnight", async () => {
    await renderApp({ now: "2027-03-27T23:59:00+01:00", data: { places: [BERLIN] } });

    await advanceTime(60_000);

    expect(screen.getByText("06:51")).toBeOnTheScreen();
});
