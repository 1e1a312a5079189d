import { screen } from "@testing-library/react-native";

import { readUserData } from "@/database/queries";

import { enterCoordinates, searchPlaces } from "../support/placeActions";
import { renderApp } from "../support/renderApp";
import { pressButton } from "../support/userActions";

test("shows the connection message offline and still saves a manual entry", async () => {
    const { database } = await renderApp({
        url: "/places",
        services: { networkStatus: { isOffline: async () => true } }
    });

    await searchPlaces("Berlin");
    expect(
        screen.getByText("Search needs a connection; enter coordinates instead.")
    ).toBeOnTheScreen();

    await pressButton("Enter coordinates");
    await enterCoordinates("52.52", "13.405");
    await pressButton("Save place");

    expect(readUserData(database).places).toMatchObject([
        { name: "Berlin", lat: 52.52, lng: 13.405, timeZone: "Europe/Berlin" }
    ]);
});
