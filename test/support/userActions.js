import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

/** Advances the fake timers and settles the promises and renders that follow. */
export const advanceTime = (durationMs) =>
    act(() => jest.advanceTimersByTimeAsync(durationMs));

export const pressControl = async (role, name) => {
    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime(0);
};

export const pressButton = (name) => pressControl("button", name);

export const enterText = async (label, text) => {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(0);
};

/** Confirms clockTime in the open time picker. */
export const confirmTime = async (clockTime) => {
    await enterText("Time (HH:mm)", clockTime);
    await pressButton("Done");
};

/** Confirms date in the open date picker. */
export const confirmDate = async (date) => {
    await enterText("Date (YYYY-MM-DD)", date);
    await pressButton("Done");
};

/** Reports a size to every view that measures itself, since Jest performs no layout. */
export const layOutViews = ({ width = 358, height = 300 } = {}) => {
    const measuredViews = screen.root.findAll(
        (node) => typeof node.type === "string" && node.props.onLayout
    );

    return act(async () => {
        for (const view of measuredViews) {
            view.props.onLayout({
                nativeEvent: { layout: { x: 0, y: 0, width, height } },
                persist: () => {}
            });
        }
    });
};

/** Emits the AppState change of a return to the foreground to the current listeners. */
export const returnToForeground = async () => {
    const { calls, results } = AppState.addEventListener.mock;
    const listeners = calls
        .filter(
            ([type], index) =>
                type === "change" && results[index].value.remove.mock.calls.length === 0
        )
        .map(([, listener]) => listener);

    await act(async () => listeners.forEach((listener) => listener("active")));
    await advanceTime(0);
};
