import { screen } from "@testing-library/react-native";

import { readUserData } from "@/database/queries";

import { BERLIN, NEW_YORK, REYKJAVIK, TROMSO } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import { pressButton, pressControl } from "../../support/userActions";

const renderPlaces = (places, options) =>
    renderApp({ url: "/places", data: { places }, ...options });

test("shows a place's own time and sun times", async () => {
    await renderPlaces([NEW_YORK], { now: "2027-07-11T18:00:00+02:00" });

    expect(
        screen.getByRole("radio", { name: /^New York, local time 12:00, Sunrise 05:35/ })
    ).toBeOnTheScreen();
});

test.each([
    {
        place: REYKJAVIK,
        date: "2027-06-21",
        expectedText: "Sunrise 02:55 · Sunset 00:04 +1 day"
    },
    { place: TROMSO, date: "2027-05-18", expectedText: /^Sunrise .* · No sunset$/ },
    { place: TROMSO, date: "2027-06-21", expectedText: "Sun stays up" }
])(
    "describes the daylight at $place.name on $date",
    async ({ place, date, expectedText }) => {
        await renderPlaces([place], { now: `${date}T12:00:00Z` });

        expect(screen.getByRole("radio", { name: expectedText })).toBeOnTheScreen();
    }
);

test("marks the selected place", async () => {
    await renderPlaces([BERLIN, TROMSO]);

    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(/Berlin/);
});

test("opens the Dashboard for the chosen place", async () => {
    await renderPlaces([BERLIN, TROMSO]);

    await pressControl("radio", /^Tromsø/);

    expect(
        screen.getByRole("button", { name: "Tromsø, change place" })
    ).toBeOnTheScreen();
});

test("selects another place after deleting the selected one", async () => {
    const { database } = await renderPlaces([BERLIN, TROMSO]);

    await pressButton("Delete Berlin");

    expect(readUserData(database)).toMatchObject({
        places: [TROMSO],
        settings: { selectedPlaceId: TROMSO.id }
    });
});

test("keeps the selection after deleting another place", async () => {
    const settings = { selectedPlaceId: NEW_YORK.id };
    const { database } = await renderApp({
        url: "/places",
        data: { places: [BERLIN, TROMSO, NEW_YORK], settings }
    });

    await pressButton("Delete Tromsø");

    expect(readUserData(database).settings).toMatchObject(settings);
});

test("returns to the first-run screen after deleting the only place", async () => {
    await renderPlaces([BERLIN]);

    await pressButton("Delete Berlin");
    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Add a place" })).toBeOnTheScreen();
});

test("keeps a place whose deletion is not confirmed", async () => {
    const { database, services } = await renderPlaces([BERLIN]);
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton("Delete Berlin");

    expect(readUserData(database).places).toEqual([BERLIN]);
});

test("keeps showing a place that cannot be deleted", async () => {
    const { rejectWrites } = await renderPlaces([BERLIN]);

    rejectWrites();
    await pressButton("Delete Berlin");

    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: /^Berlin/ })).toBeOnTheScreen();
});
