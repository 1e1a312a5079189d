import { screen } from "@testing-library/react-native";

import { BERLIN } from "../../../dev/samplePlaces";
import { createPickedFile } from "../../support/fakeServices";
import { searchPlaces } from "../../support/placeActions";
import { renderApp } from "../../support/renderApp";
import { pressButton, pressControl } from "../../support/userActions";

test("opens the Dashboard after the first place is added", async () => {
    await renderApp();

    await pressButton("Add a place");
    await searchPlaces("Berlin");
    await pressButton(/^Berlin, Germany/);

    expect(
        screen.getByRole("button", { name: "Berlin, change place" })
    ).toBeOnTheScreen();
});

test("keeps the tabs reachable", async () => {
    const { getPathname } = await renderApp();

    await pressControl("tab", "Learn");

    expect(getPathname()).toBe("/learn");
});

test("opens the Dashboard after a backup is restored", async () => {
    const { services } = await renderApp();
    const backup = {
        version: 1,
        places: [BERLIN],
        settings: { selectedPlaceId: BERLIN.id },
        nights: [],
        plans: []
    };
    services.files.pickFile.mockResolvedValue(
        createPickedFile("backup.json", JSON.stringify(backup))
    );

    await pressButton("Restore a backup");

    expect(
        screen.getByRole("button", { name: "Berlin, change place" })
    ).toBeOnTheScreen();
});

test("reports a file that is not a backup", async () => {
    const { services } = await renderApp();
    services.files.pickFile.mockResolvedValue(createPickedFile("notes.txt", "notes"));

    await pressButton("Restore a backup");

    expect(screen.getByText(/^Not imported/)).toBeOnTheScreen();
});
