import { screen } from "@testing-library/react-native";

import { unavailableBilling } from "@/services/unavailableBilling";

import {
    createFakeBilling,
    createLifetimeEntitlement
} from "../../../dev/fakes/fakeBilling";
import { renderApp } from "../../support/renderApp";
import {
    advanceTime,
    pressButton,
    pressControl,
    returnToForeground
} from "../../support/userActions";

const renderUpgrade = (billing = createFakeBilling()) =>
    renderApp({ url: "/upgrade", services: { billing } });

describe("the offer", () => {
    test("lists the store's three products with their prices", async () => {
        await renderUpgrade();

        expect(
            screen.getAllByRole("radio").map(({ props }) => props.accessibilityLabel)
        ).toEqual([
            "Monthly, €1.99, 7 days free, then billed monthly",
            "Yearly, €11.99, Billed once a year",
            "Lifetime, €29.99, Pay once"
        ]);
    });

    test.each([
        [/^Monthly/, /Then €1.99 a month. Renews until you cancel./],
        [/^Yearly/, /€11.99 a year. Renews until you cancel./],
        [/^Lifetime/, /One payment of €29.99. Nothing renews./]
    ])("states the renewal terms of %s", async (planName, expectedTerms) => {
        await renderUpgrade();

        await pressControl("radio", planName);

        expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
    });

    test("leads with the requested feature", async () => {
        await renderApp({ url: "/upgrade?feature=rhythm" });

        expect(screen.getAllByRole("listitem")[0]).toHaveTextContent(
            /The rhythm planner/
        );
    });

    test("ignores an unknown feature parameter", async () => {
        await renderApp({ url: "/upgrade?feature=constructor" });

        expect(screen.getByText(/^Every day of the year/)).toBeOnTheScreen();
    });

    test.each([
        ["Terms", /^Monthly and yearly plans$/],
        ["Privacy", /^Everything you enter stays on this device/]
    ])("links to %s", async (linkName, expectedText) => {
        await renderUpgrade();

        await pressControl("link", linkName);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test("shows a loading state until the prices arrive", async () => {
        await renderUpgrade(createFakeBilling({ productsDelayMs: 1000 }));
        expect(screen.getByText("Loading prices")).toBeOnTheScreen();

        await advanceTime(1000);

        expect(screen.getByText("€1.99")).toBeOnTheScreen();
    });

    test("reports the release's store as unavailable", async () => {
        await renderUpgrade(unavailableBilling);

        expect(screen.getByText("The store is not available")).toBeOnTheScreen();
        expect(screen.queryByRole("radio")).toBeNull();
    });

    test("loads the prices on a retry", async () => {
        const billing = createFakeBilling();
        jest.spyOn(billing, "getProducts").mockRejectedValueOnce(new Error("Timeout."));
        await renderUpgrade(billing);

        await pressButton("Try again");

        expect(screen.getByText("€1.99")).toBeOnTheScreen();
    });

    test("is replaced by the plan for a Plus user", async () => {
        await renderApp({ url: "/upgrade", isPlus: true });

        expect(screen.getByText("You have Plus")).toBeOnTheScreen();
        expect(screen.queryByRole("radio")).toBeNull();
    });
});

describe("a purchase", () => {
    test("buys the selected product", async () => {
        await renderUpgrade();

        await pressControl("radio", /^Yearly/);
        await pressButton("Subscribe for €11.99");

        expect(screen.getByText("Welcome to Plus")).toBeOnTheScreen();
        expect(
            screen.getByText("Yearly plan, active until 13 April 2028")
        ).toBeOnTheScreen();
    });

    test("closes Upgrade on Continue", async () => {
        const { getPathname } = await renderUpgrade();
        await pressButton("Start 7 free days");

        await pressButton("Continue");

        expect(getPathname()).toBe("/");
    });

    test("cannot be started twice", async () => {
        const billing = createFakeBilling({ delayMs: 1000 });
        jest.spyOn(billing, "purchase");
        await renderUpgrade(billing);

        await pressButton("Start 7 free days");
        await pressButton("Waiting for the store");

        expect(billing.purchase).toHaveBeenCalledTimes(1);
    });

    test("is not an error when cancelled", async () => {
        await renderUpgrade(createFakeBilling({ outcome: "cancel" }));

        await pressButton("Start 7 free days");

        expect(screen.getByText("Purchase cancelled")).toBeOnTheScreen();
        expect(screen.queryByRole("alert")).toBeNull();
    });

    test("shows an error and keeps the offer when it fails", async () => {
        await renderUpgrade(createFakeBilling({ outcome: "fail" }));

        await pressButton("Start 7 free days");

        expect(screen.getByRole("alert")).toHaveTextContent(/did not go through/);
        expect(screen.getByRole("button", { name: "Start 7 free days" })).toBeEnabled();
    });

    test("that awaits approval unlocks on a later foreground", async () => {
        const billing = createFakeBilling({ outcome: "defer" });
        await renderUpgrade(billing);
        await pressButton("Start 7 free days");
        expect(screen.getByText(/as soon as the payment is approved/)).toBeOnTheScreen();

        billing.getEntitlement = async () => createLifetimeEntitlement();
        await returnToForeground();

        expect(screen.getByText("Welcome to Plus")).toBeOnTheScreen();
    });
});

describe("Restore", () => {
    test("unlocks an earlier purchase", async () => {
        await renderUpgrade({
            ...createFakeBilling(),
            restore: async () => createLifetimeEntitlement()
        });

        await pressButton("Restore purchases");

        expect(screen.getByText("Purchase restored")).toBeOnTheScreen();
    });

    test("says when there is nothing to restore", async () => {
        await renderUpgrade();

        await pressButton("Restore purchases");

        expect(screen.getByText("Nothing to restore")).toBeOnTheScreen();
    });

    test("shows an error when the store is unavailable", async () => {
        await renderUpgrade(unavailableBilling);

        await pressButton("Restore purchases");

        expect(screen.getByRole("alert")).toHaveTextContent(/could not be restored/);
    });
});
