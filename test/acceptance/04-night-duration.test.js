import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";
import { confirmTime, pressButton } from "../support/userActions";

test("a night from 23:30 to 07:00 shows a duration of 7 h 30 min", async () => {
    const { getPathname } = await renderApp({ url: "/sleep" });

    await pressButton("Add a night");
    await pressButton(/^Bedtime/);
    await confirmTime("23:30");
    await pressButton(/^Wake time/);
    await confirmTime("07:00");
    await pressButton("Save night");

    expect(getPathname()).toBe("/sleep");
    expect(screen.getByText("7 h 30 min")).toBeOnTheScreen();
});
