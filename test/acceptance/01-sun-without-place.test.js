import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";
import { pressControl } from "../support/userActions";

test("the Sun tab of a fresh install prompts for a place", async () => {
    const { getPathname } = await renderApp();

    await pressControl("tab", "Sun");

    expect(getPathname()).toBe("/sun");
    expect(screen.getByRole("heading", { name: "Add a place" })).toBeOnTheScreen();
});
