import { screen } from "@testing-library/react-native";

import { readUserData } from "@/database/queries";

import appConfig from "../../../app.json";
import {
    createFakeBilling,
    createLifetimeEntitlement
} from "../../../dev/fakes/fakeBilling";
import { purchasePlus } from "../../support/purchasePlus";
import { renderApp } from "../../support/renderApp";
import { pressButton, pressControl } from "../../support/userActions";

const renderSettings = (options) => renderApp({ url: "/settings", data: {}, ...options });

test.each([
    ["radio", "Dark", { theme: "dark" }],
    ["radio", "12-hour", { hour24: false }],
    ["radio", "Meteorological", { seasonMode: "meteorological" }],
    ["switch", "Reduce motion", { reducedMotion: true }]
])("stores the %s %s", async (role, name, expectedSettings) => {
    const { database } = await renderSettings();

    await pressControl(role, name);

    expect(screen.getByRole(role, { name })).toBeChecked();
    expect(readUserData(database).settings).toMatchObject(expectedSettings);
});

test("keeps the previous value when a write fails", async () => {
    const { rejectWrites } = await renderSettings();
    rejectWrites();

    await pressControl("radio", "12-hour");

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "24-hour" })).toBeChecked();
});

describe("a paid theme", () => {
    test("applies at once with Plus", async () => {
        await renderSettings({ isPlus: true });

        await pressControl("radio", "Ocean");

        expect(screen.getByRole("radio", { name: "Ocean" })).toBeChecked();
    });

    test("stays locked when Upgrade is closed without a purchase", async () => {
        const { database } = await renderSettings();

        await pressControl("radio", "Ocean, needs Plus");
        await pressButton("Close");

        expect(readUserData(database).settings.theme).toBe("auto");
    });

    test("applies after the purchase that it led to", async () => {
        await renderSettings();

        await pressControl("radio", "Ocean, needs Plus");
        await purchasePlus();

        expect(screen.getByRole("radio", { name: "Ocean" })).toBeChecked();
    });

    test("does not apply after a later, unrelated purchase", async () => {
        const { database } = await renderSettings();
        await pressControl("radio", "Ocean, needs Plus");
        await pressButton("Close");

        await pressButton(/^Sunwake Plus/);
        await purchasePlus();

        expect(readUserData(database).settings.theme).toBe("auto");
    });

    test("is described as kept after a lapse", async () => {
        await renderSettings({ data: { settings: { theme: "dusk" } } });

        expect(screen.getByText(/^Dusk is kept as your choice/)).toBeOnTheScreen();
    });
});

test("shows the plan after a restore", async () => {
    const billing = {
        ...createFakeBilling(),
        restore: async () => createLifetimeEntitlement()
    };
    await renderSettings({ services: { billing } });

    await pressButton(/^Restore purchases/);

    expect(screen.getByText("Lifetime unlock, yours to keep")).toBeOnTheScreen();
});

test("launches with the cached plan while the store never answers", async () => {
    const billing = { getEntitlement: () => new Promise(() => {}) };

    await renderSettings({ isPlus: true, services: { billing } });

    expect(screen.getByText("Lifetime unlock, yours to keep")).toBeOnTheScreen();
});

test.each([
    ["button", /^Import nights/, "/import"],
    ["link", "Privacy policy", "/privacy"],
    ["link", "Terms of use", "/terms"]
])("the %s %s opens %s", async (role, name, expectedPathname) => {
    const { getPathname } = await renderSettings();

    await pressControl(role, name);

    expect(getPathname()).toBe(expectedPathname);
});

test("shows the disclaimer", async () => {
    await renderSettings();

    expect(screen.getByText("Not a medical device")).toBeOnTheScreen();
    expect(screen.getByText(/assume a free horizon/)).toBeOnTheScreen();
});

test("shows the version of the app config", async () => {
    await renderSettings();

    expect(screen.getByLabelText(`Version, ${appConfig.expo.version}`)).toBeOnTheScreen();
});
