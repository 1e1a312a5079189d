import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { NO_ENTITLEMENT } from "@/domain/entitlement/entitlement";

import { createLifetimeEntitlement } from "../../../dev/fakes/fakeBilling";
import { APIA, BERLIN } from "../../../dev/samplePlaces";
import { finishTransition } from "../../support/purchasePlus";
import { renderApp } from "../../support/renderApp";
import {
    advanceTime,
    confirmDate,
    pressButton,
    returnToForeground
} from "../../support/userActions";

const renderSunScreen = (options) =>
    renderApp({ url: "/sun", data: { places: [BERLIN] }, ...options });

const changeEntitlement = async (services, entitlement) => {
    services.billing.getEntitlement = async () => entitlement;
    await returnToForeground();
};

describe("without Plus", () => {
    test.each([
        "Previous day, needs Plus",
        "Next day, needs Plus",
        "Today, 14 April, choose a date, needs Plus"
    ])('"%s" opens Upgrade', async (name) => {
        const { getPathname } = await renderSunScreen();

        await pressButton(name);

        expect(getPathname()).toBe("/upgrade");
    });

    test("a deep link to another date shows today and the lock", async () => {
        await renderSunScreen({ url: "/sun?date=2027-06-21" });

        expect(screen.getByLabelText("Sunrise, 06:12")).toBeOnTheScreen();
        expect(screen.getByText("21 June 2027 needs Plus")).toBeOnTheScreen();
    });

    test("the lock of a deep link opens Upgrade", async () => {
        const { getPathname } = await renderSunScreen({ url: "/sun?date=2027-06-21" });

        await pressButton("See Plus");

        expect(getPathname()).toBe("/upgrade");
    });

    test("the lock of a deep link can be dismissed", async () => {
        await renderSunScreen({ url: "/sun?date=2027-06-21" });

        await pressButton("Dismiss");

        expect(screen.queryByText("21 June 2027 needs Plus")).toBeNull();
    });

    test("a deep link to today is not locked", async () => {
        await renderSunScreen({ url: "/sun?date=2027-04-14" });

        expect(screen.queryByRole("button", { name: "See Plus" })).toBeNull();
    });

    test("the requested day opens on return from a purchase", async () => {
        const { services } = await renderSunScreen();
        await pressButton("Next day, needs Plus");

        await changeEntitlement(services, createLifetimeEntitlement());
        await act(async () => router.back());
        await finishTransition();

        expect(screen.getByText("Thu, 15 April 2027")).toBeOnTheScreen();
    });
});

describe("with Plus", () => {
    test("steps to the next day across a clock change", async () => {
        await renderSunScreen({ isPlus: true, url: "/sun?date=2027-03-27" });
        expect(screen.getByLabelText("Sunrise, 05:53")).toBeOnTheScreen();

        await pressButton("Next day");

        expect(screen.getByLabelText("Sunrise, 06:51")).toBeOnTheScreen();
    });

    test("steps to the previous day", async () => {
        await renderSunScreen({ isPlus: true });

        await pressButton("Previous day");

        expect(screen.getByText("Tue, 13 April 2027")).toBeOnTheScreen();
    });

    test("shows the date from the picker", async () => {
        await renderSunScreen({ isPlus: true });

        await pressButton(/choose a date/);
        await confirmDate("2027-06-21");

        expect(screen.getByLabelText("Sunrise, 04:43")).toBeOnTheScreen();
    });

    test("Now returns to today", async () => {
        await renderSunScreen({ isPlus: true, url: "/sun?date=2027-06-21" });

        await pressButton("Now");

        expect(screen.getByText("Today, 14 April")).toBeOnTheScreen();
    });

    test.each([
        ["1900-01-01", "Previous day"],
        ["2100-12-31", "Next day"]
    ])('on %s, "%s" is disabled', async (date, name) => {
        await renderSunScreen({ isPlus: true, url: `/sun?date=${date}` });

        expect(screen.getByRole("button", { name })).toBeDisabled();
    });

    test.each(["2027-02-30", "1899-12-31", "tomorrow"])(
        "a deep link to %s shows today and says why",
        async (date) => {
            await renderSunScreen({ isPlus: true, url: `/sun?date=${date}` });

            expect(screen.getByText("Today, 14 April")).toBeOnTheScreen();
            expect(
                screen.getByText(/needs a real date from 1900 to 2100/)
            ).toBeOnTheScreen();
        }
    );

    test("a date that the zone skipped shows the next date", async () => {
        await renderSunScreen({
            isPlus: true,
            url: "/sun?date=2011-12-30",
            data: { places: [APIA] }
        });

        expect(screen.getByText("Sat, 31 December 2011")).toBeOnTheScreen();
    });

    test("a lapse returns to today", async () => {
        const { services } = await renderSunScreen({
            isPlus: true,
            url: "/sun?date=2027-06-21"
        });

        await changeEntitlement(services, NO_ENTITLEMENT);

        expect(screen.getByText("Today, 14 April")).toBeOnTheScreen();
    });

    test("today follows midnight after a visit to another date", async () => {
        await renderSunScreen({ isPlus: true, now: "2027-04-14T23:59:58+02:00" });
        await pressButton("Previous day");
        await pressButton("Next day");

        await advanceTime(2000);

        expect(screen.getByText("Today, 15 April")).toBeOnTheScreen();
    });
});
