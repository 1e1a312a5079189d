import { screen, within } from "@testing-library/react-native";

import { BERLIN } from "../../dev/samplePlaces";
import { renderApp } from "../support/renderApp";

test("shows the last Sunday of March, +60 min and a countdown for Berlin in January", async () => {
    await renderApp({ now: "2027-01-15T12:00:00+01:00", data: { places: [BERLIN] } });

    const card = within(screen.getByRole("button", { name: /Clock change/ }));

    expect(card.getByText("28 March · +60 min")).toBeOnTheScreen();
    expect(card.getByText("72 days")).toBeOnTheScreen();
});
