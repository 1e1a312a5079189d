import { screen } from "@testing-library/react-native";

import { readUserData } from "@/database/queries";

import { BERLIN, MELBOURNE } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import { advanceTime, pressControl } from "../../support/userActions";

const renderSeasons = (options) =>
    renderApp({ url: "/seasons", data: { places: [BERLIN] }, ...options });

test("asks for a place when there is none", async () => {
    await renderSeasons({ data: {} });

    expect(screen.getByRole("heading", { name: "Add a place" })).toBeOnTheScreen();
});

test("shows the season's progress, start and end", async () => {
    await renderSeasons();

    expect(
        screen.getByRole("img", { name: "Spring is 27% complete, 68 days to go" })
    ).toBeOnTheScreen();
    expect(screen.getByText("20 March")).toBeOnTheScreen();
    expect(screen.getByText("21 June")).toBeOnTheScreen();
});

test("abbreviates the months at 200% text size", async () => {
    await renderSeasons({ windowMetrics: { fontScale: 2 } });

    expect(screen.getByText("20 Mar")).toBeOnTheScreen();
});

test("switches to meteorological seasons", async () => {
    await renderSeasons();

    await pressControl("radio", "Meteorological");

    expect(screen.getByText("31 May")).toBeOnTheScreen();
    expect(screen.getByLabelText("Summer begins, 1 June · in 48 days")).toBeOnTheScreen();
});

test("stores the season mode", async () => {
    const { database } = await renderSeasons();

    await pressControl("radio", "Meteorological");

    expect(readUserData(database).settings.seasonMode).toBe("meteorological");
});

test("counts down to the winter solstice in Melbourne in June", async () => {
    await renderSeasons({
        now: "2027-06-10T12:00:00+10:00",
        data: { places: [MELBOURNE] }
    });

    expect(
        screen.getByLabelText("Winter solstice, 22 June · in 12 days")
    ).toBeOnTheScreen();
});

test("starts the next season at the place's midnight", async () => {
    await renderSeasons({ now: "2027-06-20T23:59:30+02:00" });

    await advanceTime(30_000);

    expect(screen.getByRole("img", { name: /^Summer is 0% complete/ })).toBeOnTheScreen();
});

test("schedules a reminder from a bell", async () => {
    const { services } = await renderSeasons();

    await pressControl("switch", /Autumn equinox/);

    expect(services.notifier.listPendingDates()).toEqual([
        new Date("2027-09-22T09:00:00+02:00")
    ]);
});
