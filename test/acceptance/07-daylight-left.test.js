import { screen } from "@testing-library/react-native";

import { BERLIN } from "../../dev/samplePlaces";
import { renderApp } from "../support/renderApp";
import { pressButton } from "../support/userActions";

test("Daylight Left in Berlin on 21 December matches the solstice column", async () => {
    await renderApp({
        now: "2027-12-21T09:00:00+01:00",
        data: { places: [BERLIN], settings: { wakeTimes: ["07:00"] } }
    });
    expect(screen.getByRole("button", { name: /Daylight left/ })).toHaveTextContent(
        /8 h 54 min/
    );

    await pressButton(/Daylight left/);

    expect(screen.getByRole("img", { name: /^Winter solstice/ })).toHaveTextContent(
        /8 h 54 min/
    );
});
