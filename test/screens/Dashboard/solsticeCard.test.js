import { screen } from "@testing-library/react-native";

import { BERLIN, LONGYEARBYEN, SYDNEY } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

const getCard = () => screen.getByRole("button", { name: /^(Longest|Shortest) day/ });

test("counts down to the longest day", async () => {
    await renderApp({ data: { places: [BERLIN] } });

    expect(getCard()).toHaveTextContent(/Longest day.*68 days21 Jun · 16 h 50 min/);
});

test("counts down to the shortest day in the southern hemisphere", async () => {
    await renderApp({ data: { places: [SYDNEY] } });

    expect(getCard()).toHaveTextContent(/Shortest day.*69 days/);
});

test("says Today on the solstice", async () => {
    await renderApp({ now: "2027-06-21T23:00:00+02:00", data: { places: [BERLIN] } });

    expect(getCard()).toHaveTextContent(/Longest day.*Today/);
});

test("shows the daylight lost since the longest day", async () => {
    await renderApp({ now: "2027-12-22T12:00:00+01:00", data: { places: [BERLIN] } });

    expect(getCard()).toHaveTextContent(/9 h 11 min lost since 21 Jun/);
});

test("shows no change while polar day lasts", async () => {
    await renderApp({
        now: "2027-07-10T12:00:00+02:00",
        data: { places: [LONGYEARBYEN] }
    });

    expect(getCard()).toHaveTextContent(/No change since 21 Jun/);
});

test("opens Year", async () => {
    const { getPathname } = await renderApp({ data: { places: [BERLIN] } });

    await pressButton(/^Longest day/);

    expect(getPathname()).toBe("/year");
});
