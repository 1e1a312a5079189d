import { fireEvent, screen } from "@testing-library/react-native";

import { readUserData } from "@/database/queries";

import { enterCoordinates } from "../../support/placeActions";
import { renderApp } from "../../support/renderApp";
import { enterText, pressButton, pressControl } from "../../support/userActions";

const LATITUDE_ERROR = "Enter a latitude between −90 and 90.";

const renderForm = (name, options) =>
    renderApp({ url: `/places/coordinates?name=${name}`, ...options });

test("saves coordinates written with a comma or a hemisphere letter", async () => {
    const { database } = await renderForm("Cabin");

    await enterCoordinates("33.87 S", "18,42");
    await pressButton("Save place");

    expect(readUserData(database).places).toMatchObject([{ lat: -33.87, lng: 18.42 }]);
});

test("makes a coordinate negative without a minus key", async () => {
    const { database } = await renderForm("Cabin");

    await enterCoordinates("38.72", "9.13");
    await pressControl("radio", "West");
    await pressButton("Save place");

    expect(readUserData(database).places).toMatchObject([{ lat: 38.72, lng: -9.13 }]);
});

test("fills both coordinates from a pasted pair", async () => {
    await renderForm("Cabin");

    await enterText("Latitude", "38.72, -9.13");

    expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("38.72");
    expect(screen.getByLabelText("Longitude")).toHaveDisplayValue("-9.13");
});

test("does not split a pair while it is being typed", async () => {
    await renderForm("Cabin");

    await enterText("Latitude", "52.52, ");
    await enterText("Latitude", "52.52, 1");

    expect(screen.getByLabelText("Longitude")).toHaveDisplayValue("");
});

test("does not save an empty coordinate as 0", async () => {
    const { database } = await renderForm("Cabin");

    await enterText("Longitude", "13.4");
    await pressButton("Save place");

    expect(screen.getByText(LATITUDE_ERROR)).toBeOnTheScreen();
    expect(readUserData(database).places).toEqual([]);
});

test("shows no error while a coordinate is being typed", async () => {
    await renderForm("Cabin");

    await enterText("Latitude", "−");

    expect(screen.queryByText(LATITUDE_ERROR)).toBeNull();
});

test("shows the error of an invalid coordinate on leaving its field", async () => {
    await renderForm("Cabin");

    await enterText("Latitude", "95");
    fireEvent(screen.getByLabelText("Latitude"), "blur");

    expect(screen.getByText(LATITUDE_ERROR)).toBeOnTheScreen();
});

test("fills in the form from a suggestion while offline", async () => {
    const { database } = await renderForm("Lisb", {
        services: { networkStatus: { isOffline: async () => true } }
    });

    await pressButton(/^Lisbon, Portugal/);
    await pressButton("Save place");

    expect(readUserData(database).places).toMatchObject([
        { name: "Lisbon", lat: 38.717, lng: -9.133, timeZone: "Europe/Lisbon" }
    ]);
});

test("hides the suggestions when a coordinate field gains focus", async () => {
    await renderForm("Lisb");

    fireEvent(screen.getByLabelText("Latitude"), "focus");

    expect(screen.queryByText("Suggestions")).toBeNull();
});

test("previews today's sun times", async () => {
    await renderForm("Cabin", { now: "2027-06-21T12:00:00+02:00" });

    await enterCoordinates("52.52", "13.405");

    expect(screen.getByText("Sunrise 04:43 · Sunset 21:33")).toBeOnTheScreen();
});

test("saves the zone that is picked from the searchable list", async () => {
    const { database } = await renderForm("Cabin");
    await enterCoordinates("61.64", "8.31");

    await pressButton("Time zone, Europe/Berlin");
    await enterText("City or country", "norway");
    await pressControl("radio", "Europe/Oslo, Norway");
    await pressButton("Save place");

    expect(readUserData(database).places).toMatchObject([{ timeZone: "Europe/Oslo" }]);
});

test("warns about a zone that is far from the longitude", async () => {
    await renderForm("Cabin");

    await enterCoordinates("40.71", "-74.01");

    expect(screen.getByText("Check the time zone")).toBeOnTheScreen();
});

test("does not warn about a zone across the date line", async () => {
    await renderForm("Cabin", { deviceTimeZone: "Pacific/Apia" });

    await enterCoordinates("-13.83", "-171.76");

    expect(screen.queryByText("Check the time zone")).toBeNull();
});

test("returns to the screen that opened Places after saving", async () => {
    const { getPathname } = await renderApp({ url: "/year" });
    await pressButton("Choose a place");
    await pressButton("Enter coordinates");

    await enterText("Name", "Cabin");
    await enterCoordinates("61.64", "8.31");
    await pressButton("Save place");

    expect(getPathname()).toBe("/year");
});

test("opens the Dashboard after saving from a deep link", async () => {
    const { getPathname } = await renderForm("Cabin");

    await enterCoordinates("61.64", "8.31");
    await pressButton("Save place");

    expect(getPathname()).toBe("/");
});

test("keeps the input when saving fails", async () => {
    const { rejectWrites } = await renderForm("Cabin");
    await enterCoordinates("61.64", "8.31");

    rejectWrites();
    await pressButton("Save place");

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("61.64");
});

test("keeps the input when discarding it is not confirmed", async () => {
    const { services } = await renderForm("Cabin");
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await enterText("Latitude", "61.64");

    await pressButton("Back");

    expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("61.64");
});

test("closes an unchanged form without a confirmation", async () => {
    const { services, getPathname } = await renderForm("Cabin");
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton("Back");

    expect(getPathname()).toBe("/");
});
