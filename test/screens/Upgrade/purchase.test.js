import { screen } from "@testing-library/react-native";

import { renderApp } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

test("closes on Continue after a purchase", async () => {
    const { getPathname } = await renderApp({ url: "/upgrade" });

    await pressButton("Start 7 free days");
    await pressButton("Continue");

    expect(getPathname()).toBe("/");
    expect(screen.queryByText("Welcome to Plus")).toBeNull();
});
