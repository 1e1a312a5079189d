import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";
import { pressButton } from "../support/userActions";

test("a night with every optional field empty appears with its date only", async () => {
    await renderApp({ url: "/sleep", now: "2027-04-14T11:20:00+02:00" });

    await pressButton("Add night");
    await pressButton("Save night");

    expect(screen.getByRole("button", { name: "Wednesday 14 April" })).toBeOnTheScreen();
});
