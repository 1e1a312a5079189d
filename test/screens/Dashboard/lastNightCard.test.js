import { screen } from "@testing-library/react-native";

import { createNight } from "../../../dev/sampleData";
import { BERLIN } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

const date = "2027-04-14";

const renderDashboard = (nights) => renderApp({ data: { places: [BERLIN], nights } });

test("shows the total duration with the times of the longest entry", async () => {
    await renderDashboard([
        createNight({ date, bedtime: "23:30", wakeTime: "07:00" }),
        createNight({ date, bedtime: "09:00", wakeTime: "10:00" })
    ]);

    expect(screen.getByText("8 h 30 min")).toBeOnTheScreen();
    expect(screen.getByText("23:30 – 07:00")).toBeOnTheScreen();
});

test("does not present an older night as last night", async () => {
    await renderDashboard([createNight({ date: "2027-04-13", wakeTime: "07:00" })]);

    expect(screen.getByText("Not logged yet")).toBeOnTheScreen();
});

test("opens a new night from the empty state", async () => {
    await renderDashboard([]);

    await pressButton("Log night");

    expect(screen.getByText("Night to Wed 14 April")).toBeOnTheScreen();
});

test("opens a night that has only a bedtime for completion", async () => {
    await renderDashboard([createNight({ date, bedtime: "23:30" })]);

    await pressButton("Add wake time");

    expect(screen.getByLabelText("Bedtime, 23:30, Tuesday")).toBeOnTheScreen();
});
