import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
    fireGestureHandler,
    getByGestureTestId
} from "react-native-gesture-handler/jest-utils";

import { readUserData } from "@/database/queries";
import { DEFAULT_CARD_ORDER } from "@/domain/schemas/settingsSchema";

import { BERLIN } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import { advanceTime, pressButton, pressControl } from "../../support/userActions";

const renderCustomize = (settings) =>
    renderApp({ url: "/customize", data: { places: [BERLIN], settings } });

const performAction = async (cardName, actionName) => {
    fireEvent(screen.getByRole("switch", { name: cardName }), "accessibilityAction", {
        nativeEvent: { actionName }
    });
    await advanceTime(0);
};

test("removes a switched-off card from the Dashboard", async () => {
    await renderCustomize();

    await pressControl("switch", "Today");
    await pressButton("Back");

    expect(screen.getByText("Sunset in")).toBeOnTheScreen();
    expect(screen.queryByText("Solar noon")).toBeNull();
});

test("stores the order after a drag", async () => {
    const { database } = await renderCustomize();

    await act(async () => {
        fireGestureHandler(getByGestureTestId("drag-today"), [
            { translationY: 0 },
            { translationY: 10 },
            { translationY: 150 }
        ]);
    });
    await advanceTime(0);

    expect(readUserData(database).settings.cardOrder.slice(0, 3)).toEqual([
        "daylightLeft",
        "lastNight",
        "today"
    ]);
});

test("keeps the order after a cancelled drag", async () => {
    const { database } = await renderCustomize();

    await act(async () => {
        fireGestureHandler(getByGestureTestId("drag-today"), [
            { translationY: 0 },
            { translationY: 10 },
            { translationY: 150 },
            { state: State.CANCELLED }
        ]);
    });
    await advanceTime(0);

    expect(readUserData(database).settings.cardOrder).toEqual(DEFAULT_CARD_ORDER);
});

test("stores the order after a screen-reader action", async () => {
    const { database } = await renderCustomize();

    await performAction("Daylight left", "moveUp");

    expect(readUserData(database).settings.cardOrder.slice(0, 2)).toEqual([
        "daylightLeft",
        "today"
    ]);
});

test("keeps the first card first when it is moved up", async () => {
    const { database } = await renderCustomize();

    await performAction("Today", "moveUp");

    expect(readUserData(database).settings.cardOrder).toEqual(DEFAULT_CARD_ORDER);
});

test("resets the order and visibility", async () => {
    const { database } = await renderCustomize({
        cardOrder: ["events"],
        hiddenCards: ["today"]
    });

    await pressButton("Reset to default");

    expect(readUserData(database).settings).toMatchObject({
        cardOrder: DEFAULT_CARD_ORDER,
        hiddenCards: []
    });
});

test("lists every card once when the stored order has unknown and repeated ids", async () => {
    await renderCustomize({ cardOrder: ["weather", "events", "events"] });

    expect(screen.getAllByRole("switch")).toHaveLength(7);
});

test("reports a failed write and leaves the switch on", async () => {
    const { rejectWrites } = await renderCustomize();
    rejectWrites();

    await pressControl("switch", "Today");

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Today" })).toBeChecked();
});

test("offers Customize on a Dashboard with every card hidden", async () => {
    await renderApp({
        data: { places: [BERLIN], settings: { hiddenCards: DEFAULT_CARD_ORDER } }
    });

    expect(screen.getByRole("button", { name: "Choose cards" })).toBeOnTheScreen();
});
