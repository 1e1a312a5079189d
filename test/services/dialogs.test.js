import { Alert } from "react-native";

import { dialogs } from "@/services/dialogs";

const openDialog = () => {
    const alertSpy = jest.spyOn(Alert, "alert").mockImplementation(() => {});
    const answer = dialogs.requestConfirmation({
        title: "Delete?",
        confirmLabel: "Delete"
    });
    const [, , buttons, options] = alertSpy.mock.lastCall;

    return { answer, buttons, options };
};

test.each([
    ["Delete", true],
    ["Cancel", false]
])("resolves the %s button to %s", async (buttonText, expected) => {
    const { answer, buttons } = openDialog();

    buttons.find(({ text }) => text === buttonText).onPress();

    expect(await answer).toBe(expected);
});

test("resolves to false when Android dismisses the dialog", async () => {
    const { answer, options } = openDialog();

    options.onDismiss();

    expect(await answer).toBe(false);
});
