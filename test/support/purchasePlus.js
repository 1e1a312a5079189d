import { pressButton } from "./userActions";

/** Buys Plus on the open Upgrade screen, and returns to the screen below it. */
export const purchasePlus = async () => {
    await pressButton("Start 7 free days");
    await pressButton("Continue");
};
