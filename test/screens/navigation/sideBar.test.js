import { screen } from "@testing-library/react-native";

import { BERLIN } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import { pressButton, pressControl } from "../../support/userActions";

const renderTablet = () =>
    renderApp({
        windowMetrics: { width: 1024, height: 768 },
        data: { places: [BERLIN] }
    });

test("replaces the tab bar in a wide window", async () => {
    await renderTablet();

    expect(screen.getByText("Sunwake")).toBeOnTheScreen();
    expect(screen.getAllByRole("tab")).toHaveLength(5);
});

test("keeps the tab below a pushed screen selected", async () => {
    await renderTablet();

    await pressButton("Customize");

    expect(screen.getByRole("tab", { name: "Dashboard" })).toBeSelected();
});

test("opens another tab from a pushed screen", async () => {
    const { getPathname } = await renderTablet();
    await pressButton("Customize");

    await pressControl("tab", "Sleep");

    expect(getPathname()).toBe("/sleep");
});
