import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import ErrorBoundary from "@/screens/Error/ErrorBoundary";

import { BERLIN } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import { createTestDatabase } from "../../support/testDatabase";
import { pressButton } from "../../support/userActions";

test("names the cause when the database cannot be opened", async () => {
    const openSqliteClient = jest.fn().mockRejectedValue(new Error("database is locked"));

    await renderApp({ services: { openSqliteClient } });

    expect(screen.getByText("Your data could not be opened")).toBeOnTheScreen();
    expect(screen.getByText("database is locked")).toBeOnTheScreen();
});

test("opens the stored data on Retry", async () => {
    const { client } = await createTestDatabase({ places: [BERLIN] });
    const openSqliteClient = jest
        .fn()
        .mockRejectedValueOnce(new Error("database is locked"))
        .mockResolvedValue(client);
    await renderApp({ services: { openSqliteClient } });

    await pressButton("Retry");

    expect(
        screen.getByRole("button", { name: "Berlin, change place" })
    ).toBeOnTheScreen();
});

test("renders the children again on Retry after a render error", async () => {
    // React reports a caught render error on the console.
    console.error.mockImplementation(() => {});
    jest.useFakeTimers();
    const readMessage = jest.fn(() => {
        throw new Error("render failure");
    });
    const Child = () => <Text>{readMessage()}</Text>;
    render(
        <ErrorBoundary>
            <Child />
        </ErrorBoundary>
    );
    readMessage.mockReturnValue("Recovered");

    await pressButton("Retry");

    expect(screen.getByText("Recovered")).toBeOnTheScreen();
});

test("leads from an unknown link to the Dashboard", async () => {
    const { getPathname } = await renderApp({
        url: "/unknown",
        data: { places: [BERLIN] }
    });

    await pressButton("Go to Dashboard");

    expect(getPathname()).toBe("/");
});
