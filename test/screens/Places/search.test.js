import { screen } from "@testing-library/react-native";

import { readUserData } from "@/database/queries";

import { createFakeGeocoder } from "../../../dev/fakes/fakeGeocoder";
import { BERLIN, TROMSO } from "../../../dev/samplePlaces";
import { searchPlaces } from "../../support/placeActions";
import { renderApp } from "../../support/renderApp";
import { advanceTime, enterText, pressButton } from "../../support/userActions";

const CONNECTION_MESSAGE = "Search needs a connection; enter coordinates instead.";
const BERLIN_RESULT = /^Berlin, Germany/;

const renderWithGeocoder = (geocode) =>
    renderApp({ url: "/places", services: { geocode } });

test("shows the coordinates and zone of a result", async () => {
    await renderApp({ url: "/places" });

    await searchPlaces("Long");

    expect(screen.getByRole("button", { name: /^Longyearbyen/ })).toHaveTextContent(
        /78\.20° N, 15\.60° E · Arctic\/Longyearbyen/
    );
});

test("saves and selects the chosen result", async () => {
    const { database } = await renderApp({ url: "/places", data: { places: [TROMSO] } });

    await searchPlaces("Berlin");
    await pressButton(BERLIN_RESULT);

    const { places, settings } = readUserData(database);
    expect(places[1]).toMatchObject({ id: settings.selectedPlaceId, name: "Berlin" });
});

test("returns to the tab that opened Places", async () => {
    const { getPathname } = await renderApp({ url: "/sun" });

    await pressButton("Choose a place");
    await searchPlaces("Berlin");
    await pressButton(BERLIN_RESULT);

    expect(getPathname()).toBe("/sun");
});

test("selects a city that is saved already instead of adding it again", async () => {
    const { database } = await renderApp({
        url: "/places",
        data: { places: [TROMSO, BERLIN] }
    });

    await searchPlaces("Berlin");
    await pressButton(BERLIN_RESULT);

    expect(readUserData(database)).toMatchObject({
        places: [TROMSO, BERLIN],
        settings: { selectedPlaceId: BERLIN.id }
    });
});

test("reports a result that cannot be saved", async () => {
    const { rejectWrites } = await renderApp({ url: "/places" });
    await searchPlaces("Berlin");

    rejectWrites();
    await pressButton(BERLIN_RESULT);

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test("says when nothing matches", async () => {
    await renderApp({ url: "/places" });

    await searchPlaces("Atlantis");

    expect(screen.getByText("No places found")).toBeOnTheScreen();
});

test("sends only the final trimmed text of continuous typing", async () => {
    const geocode = jest.fn(createFakeGeocoder());
    await renderWithGeocoder(geocode);

    await enterText("Search for a city", "Be");
    await searchPlaces("Berlin ");

    expect(geocode.mock.calls).toEqual([["Berlin"]]);
});

test("shows a spinner during a slow search", async () => {
    await renderWithGeocoder(createFakeGeocoder({ delayMs: 3000 }));

    await searchPlaces("Berlin");

    expect(screen.getByLabelText("Searching")).toBeOnTheScreen();
});

test("drops the answer to a cancelled search", async () => {
    await renderWithGeocoder(createFakeGeocoder({ delayMs: 3000 }));
    await searchPlaces("Berlin");
    await advanceTime(1000);

    await pressButton("Cancel");
    await advanceTime(10_000);

    expect(screen.getByText("Where is your sky?")).toBeOnTheScreen();
});

test("drops an answer that arrives after that of a later search", async () => {
    await renderWithGeocoder(
        jest
            .fn(createFakeGeocoder())
            .mockImplementationOnce(createFakeGeocoder({ delayMs: 3000 }))
    );

    await searchPlaces("Berlin");
    await searchPlaces("Longyearbyen");
    await advanceTime(3000);

    expect(screen.getByRole("button", { name: /^Longyearbyen/ })).toBeOnTheScreen();
});

test("accepts an answer just before the 8 s timeout", async () => {
    await renderWithGeocoder(createFakeGeocoder({ delayMs: 7999 }));

    await searchPlaces("Berlin");
    await advanceTime(10_000);

    expect(screen.getByRole("button", { name: BERLIN_RESULT })).toBeOnTheScreen();
});

test("shows the connection message in place of an answer after 8 s", async () => {
    await renderWithGeocoder(createFakeGeocoder({ delayMs: 8001 }));

    await searchPlaces("Berlin");
    await advanceTime(10_000);

    expect(screen.getByText(CONNECTION_MESSAGE)).toBeOnTheScreen();
});

test("shows the connection message when the geocoder fails", async () => {
    await renderWithGeocoder(createFakeGeocoder({ shouldFail: true }));

    await searchPlaces("Berlin");

    expect(screen.getByText(CONNECTION_MESSAGE)).toBeOnTheScreen();
});

test("searches again after the connection returns", async () => {
    const isOffline = jest.fn(async () => false).mockResolvedValueOnce(true);
    await renderApp({ url: "/places", services: { networkStatus: { isOffline } } });
    await searchPlaces("Berlin");

    await pressButton("Try again");
    await advanceTime(200);

    expect(screen.getByRole("button", { name: BERLIN_RESULT })).toBeOnTheScreen();
});

test("shows the saved places again after clearing the search", async () => {
    await renderApp({ url: "/places", data: { places: [TROMSO] } });
    await searchPlaces("Berlin");

    await pressButton("Clear search");

    expect(screen.getByRole("radio", { name: /^Tromsø/ })).toBeOnTheScreen();
});
