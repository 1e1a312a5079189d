import { screen } from "@testing-library/react-native";

import { BERLIN, NEW_YORK, REYKJAVIK } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

const renderSunScreen = (now, place = BERLIN, options = {}) =>
    renderApp({ url: "/sun", now, data: { places: [place] }, ...options });

test("shows the current phase, altitude and direction", async () => {
    await renderSunScreen("2027-04-14T19:24:00+02:00");

    expect(screen.getByLabelText("Time of day")).toHaveAccessibilityValue({
        text: "19:24, Golden hour, 4.9° high"
    });
    expect(screen.getByText("4.9° high")).toBeOnTheScreen();
    expect(screen.getByText("279° W")).toBeOnTheScreen();
});

test("shows day length and solar noon with its altitude", async () => {
    await renderSunScreen("2027-04-14T11:20:00+02:00");

    expect(screen.getByText("13 h 51 min")).toBeOnTheScreen();
    expect(screen.getByText("13:07")).toBeOnTheScreen();
    expect(screen.getByText("46.9°")).toBeOnTheScreen();
});

test("summarizes the compass by its bearings", async () => {
    await renderSunScreen("2027-04-14T11:20:00+02:00");

    expect(
        screen.getByRole("img", { name: "Compass. Sunrise: 73° ENE. Sunset: 287° WNW." })
    ).toBeOnTheScreen();
});

test("shows the shadow length at the current time", async () => {
    await renderSunScreen("2027-04-14T11:20:00+02:00");

    expect(screen.getByText("1.1× height")).toBeOnTheScreen();
});

test("says that times assume a free horizon", async () => {
    await renderSunScreen("2027-04-14T11:20:00+02:00");

    expect(screen.getByText(/assume a free horizon/)).toBeOnTheScreen();
});

test("names the length of a day with a clock change", async () => {
    await renderSunScreen("2027-03-28T12:00:00+02:00");

    expect(screen.getByText(/this day lasts 23 h/)).toBeOnTheScreen();
});

test("marks a sunset after midnight", async () => {
    await renderSunScreen("2027-06-21T12:00:00Z", REYKJAVIK);

    expect(screen.getByLabelText(/^Sunset,/)).toHaveTextContent("00:04+1 day");
});

test("uses the date and time of New York on a device in Rome", async () => {
    await renderSunScreen("2027-07-12T02:00:00+02:00", NEW_YORK, {
        deviceTimeZone: "Europe/Rome"
    });

    expect(screen.getByText("Today, 11 July")).toBeOnTheScreen();
    expect(screen.getByText("Local time 20:00")).toBeOnTheScreen();
    expect(screen.getByLabelText("Sunrise, 05:35")).toBeOnTheScreen();
});

test.each([
    ["The year in light", "/year"],
    ["Season compass", "/seasons"],
    ["Clock change", "/clock-change"],
    ["Upcoming events", "/events"]
])("%s opens %s", async (name, pathname) => {
    const { getPathname } = await renderSunScreen("2027-04-14T11:20:00+02:00");

    await pressButton(name);

    expect(getPathname()).toBe(pathname);
});
