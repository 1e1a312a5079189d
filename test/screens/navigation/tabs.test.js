import { screen } from "@testing-library/react-native";

import { BERLIN } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import { pressControl } from "../../support/userActions";

test.each([
    ["tab bar", 390],
    ["side bar", 1024]
])("the %s returns to the date that the Sun tab showed", async (_, width) => {
    await renderApp({
        url: "/sun?date=2027-06-21",
        isPlus: true,
        windowMetrics: { width },
        data: { places: [BERLIN] }
    });

    await pressControl("tab", "Learn");
    await pressControl("tab", "Sun");

    expect(screen.getByText("Mon, 21 June 2027")).toBeOnTheScreen();
});
