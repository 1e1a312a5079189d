import { screen } from "@testing-library/react-native";

import { BERLIN } from "../../dev/samplePlaces";
import { renderApp } from "../support/renderApp";

test("Sun Detail shows 04:43 and 21:33 for Berlin on 21 June", async () => {
    await renderApp({
        url: "/sun",
        now: "2027-06-21T12:00:00+02:00",
        data: { places: [BERLIN] }
    });

    expect(screen.getByLabelText("Sunrise, 04:43")).toBeOnTheScreen();
    expect(screen.getByLabelText("Sunset, 21:33")).toBeOnTheScreen();
});
