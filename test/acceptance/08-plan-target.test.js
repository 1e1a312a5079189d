import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";
import { confirmTime, pressButton, returnToForeground } from "../support/userActions";

test("shows 07:30 on day 6 of a plan from 08:00 to 07:00 in 15 minutes every 3 days", async () => {
    await renderApp({ url: "/plan", isPlus: true, now: "2027-04-08T12:00:00+02:00" });
    await pressButton(/^You wake at/);
    await confirmTime("08:00");
    await pressButton(/^Target/);
    await confirmTime("07:00");
    await pressButton("Start plan");

    jest.setSystemTime(new Date("2027-04-14T12:00:00+02:00"));
    await returnToForeground();

    expect(screen.getByText("Today’s target 07:30")).toBeOnTheScreen();
});
