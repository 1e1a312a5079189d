import { screen } from "@testing-library/react-native";

import { BERLIN } from "../../../dev/samplePlaces";
import { purchasePlus } from "../../support/purchasePlus";
import { renderApp } from "../../support/renderApp";
import { advanceTime, confirmDate, pressButton } from "../../support/userActions";

const renderYear = (options) =>
    renderApp({ url: "/year", data: { places: [BERLIN] }, ...options });

const queryMap = (year) =>
    screen.queryByRole("img", { name: new RegExp(`every hour of ${year}`) });

describe("without Plus", () => {
    test("opens Upgrade for another year", async () => {
        const { getPathname } = await renderYear();

        await pressButton("Next year, needs Plus");

        expect(getPathname()).toBe("/upgrade");
    });

    test("shows the requested year after a purchase", async () => {
        await renderYear();
        await pressButton("Next year, needs Plus");

        await purchasePlus();

        expect(queryMap(2028)).toBeOnTheScreen();
    });

    test("locks a link to another year", async () => {
        await renderYear({ url: "/year?year=2030" });

        expect(screen.getByText("See 2030 with Plus")).toBeOnTheScreen();
        expect(queryMap(2030)).toBeNull();
    });

    test("returns from a locked year to the current one", async () => {
        await renderYear({ url: "/year?year=2030" });

        await pressButton("Show this year");

        expect(queryMap(2027)).toBeOnTheScreen();
    });

    test("takes the current year from the place's zone", async () => {
        await renderYear({
            now: "2027-12-31T23:30:00Z",
            deviceTimeZone: "America/New_York"
        });

        expect(queryMap(2028)).toBeOnTheScreen();
    });

    test("moves to the new year at midnight", async () => {
        await renderYear({ now: "2028-12-31T23:59:30+01:00" });

        await advanceTime(30_000);

        expect(screen.getByText("Day length · 1 January")).toBeOnTheScreen();
    });

    test("opens Upgrade for the month table", async () => {
        const { getPathname } = await renderYear();

        await pressButton("April, day by day, needs Plus");

        expect(getPathname()).toBe("/upgrade");
    });
});

describe("with Plus", () => {
    test("steps to the previous year", async () => {
        await renderYear({ isPlus: true });

        await pressButton("Previous year");

        expect(queryMap(2026)).toBeOnTheScreen();
    });

    test("goes to the year of a picked date", async () => {
        await renderYear({ isPlus: true });

        await pressButton("2027, choose another year");
        await confirmDate("1969-07-20");

        expect(queryMap(1969)).toBeOnTheScreen();
    });

    test.each([
        [1900, "Previous year"],
        [2100, "Next year"]
    ])("stops at %i", async (year, name) => {
        await renderYear({ url: `/year?year=${year}`, isPlus: true });

        expect(screen.getByRole("button", { name })).toBeDisabled();
    });

    test("opens the selected month's table", async () => {
        await renderYear({ isPlus: true });

        await pressButton("April, day by day");

        expect(screen.getByText("April 2027")).toBeOnTheScreen();
    });
});

test("names the supported range for an invalid year", async () => {
    await renderYear({ url: "/year?year=abc" });

    expect(screen.getByText(/every year from 1900 to 2100/)).toBeOnTheScreen();
});
