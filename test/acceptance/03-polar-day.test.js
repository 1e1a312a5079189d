import { screen } from "@testing-library/react-native";

import { LONGYEARBYEN } from "../../dev/samplePlaces";
import { renderApp } from "../support/renderApp";

test('the sunrise field reads "Sun stays up" at 78.2° N on 21 June', async () => {
    await renderApp({
        url: "/sun",
        now: "2027-06-21T12:00:00+02:00",
        data: { places: [LONGYEARBYEN] }
    });

    expect(screen.getByLabelText(/^Sunrise,/)).toHaveTextContent("Sun stays up");
});
