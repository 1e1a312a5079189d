import { act, screen } from "@testing-library/react-native";

import { advanceTime, pressButton } from "./userActions";

/** Emits the native event that ends the transition to the top screen of the root stack. */
export const finishTransition = async () => {
    const rootStack = screen.root.findAllByType("RNSScreenStack").at(-1);
    const stackScreens = rootStack.findAll(
        (node) => node.type === "RNSScreen" && node.props.onAppear
    );

    await act(async () => stackScreens.at(-1).props.onAppear());
    await advanceTime(0);
};

/** Buys Plus on the open Upgrade screen, and returns to the screen below it. */
export const purchasePlus = async () => {
    await pressButton("Start 7 free days");
    await pressButton("Continue");
    await finishTransition();
};
