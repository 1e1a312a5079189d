import { act, fireEvent, screen } from "@testing-library/react-native";

import { readUserData } from "@/database/queries";

import { createNight } from "../../../dev/sampleData";
import { BERLIN } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import { advanceTime, pressButton } from "../../support/userActions";

const nights = ["2027-04-13", "2027-04-12", "2027-04-11"].map((date) =>
    createNight({ date, bedtime: "23:30", wakeTime: "07:00" })
);

const readLastNights = (database) =>
    readUserData(database).nights.filter((night) => night.date === "2027-04-14");

describe.each([
    ["Sleep tab", "/sleep", "Yes, log it"],
    ["Last Night card", "/", "Log it"]
])("%s", (_, url, saveLabel) => {
    const renderSuggestion = (now) =>
        renderApp({ url, now, data: { places: [BERLIN], nights } });

    test("saves the usual times with one tap", async () => {
        const { database } = await renderSuggestion();

        await pressButton(saveLabel);

        expect(readLastNights(database)).toMatchObject([
            {
                bedtime: "2027-04-13T23:30:00+02:00",
                wakeTime: "2027-04-14T07:00:00+02:00"
            }
        ]);
    });

    test("saves once on a double tap", async () => {
        const { database } = await renderSuggestion();
        const button = screen.getByRole("button", { name: saveLabel });

        await act(async () => {
            fireEvent.press(button);
            fireEvent.press(button);
        });

        expect(readLastNights(database)).toHaveLength(1);
    });

    test("removes the night on Undo", async () => {
        const { database } = await renderSuggestion();

        await pressButton(saveLabel);
        await pressButton("Undo");

        expect(readLastNights(database)).toEqual([]);
    });

    test("opens the editor with the usual times on Adjust, without saving", async () => {
        const { database } = await renderSuggestion();

        await pressButton("Adjust");

        expect(screen.getByLabelText("Bedtime, 23:30, Tuesday")).toBeOnTheScreen();
        expect(readLastNights(database)).toEqual([]);
    });

    test("appears when the usual wake time is reached", async () => {
        await renderSuggestion("2027-04-14T06:59:00+02:00");
        expect(screen.queryByRole("button", { name: saveLabel })).toBeNull();

        await advanceTime(60_000);

        expect(screen.getByRole("button", { name: saveLabel })).toBeOnTheScreen();
    });
});
