import { screen } from "@testing-library/react-native";

import { BERLIN, QUITO } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

test.each([
    [/Spring · 27%/, "/seasons"],
    [/31 October · −60 min/, "/clock-change"],
    [/Summer solstice/, "/events"]
])("opens the card that shows %s at %s", async (name, expectedPathname) => {
    const { getPathname } = await renderApp({ data: { places: [BERLIN] } });

    await pressButton(name);

    expect(getPathname()).toBe(expectedPathname);
});

test("says when the zone has no clock changes", async () => {
    await renderApp({ data: { places: [QUITO] } });

    expect(screen.getByText("No clock changes in this zone.")).toBeOnTheScreen();
});
