import DateTimePicker, {
    DateTimePickerAndroid
} from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import NativeDateTimePicker from "@/services/NativeDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: { open: jest.fn() }
}));

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

// Android reports a choice once, from its dialog. iOS reports every change until Done.
const { getNativeProps, confirmChoice, cancelChoice } = Platform.select({
    android: {
        getNativeProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
        confirmChoice: () => {},
        cancelChoice: () => DateTimePickerAndroid.open.mock.lastCall[0].onDismiss()
    },
    ios: {
        getNativeProps: () => DateTimePicker.mock.lastCall[0],
        confirmChoice: () =>
            fireEvent.press(screen.getByRole("button", { name: "Done" })),
        cancelChoice: () => fireEvent.press(screen.getByRole("button", { name: "Close" }))
    }
});

const renderPicker = (props) =>
    render(
        <SafeAreaInsetsContext value={NO_INSETS}>
            <NativeDateTimePicker title="Choose" hour24 {...props} />
        </SafeAreaInsetsContext>
    );

test("opens on the given clock time", () => {
    renderPicker({ mode: "time", value: "02:30" });

    const { value } = getNativeProps();
    expect([value.getHours(), value.getMinutes()]).toEqual([2, 30]);
});

test("opens on the given date in the device's zone", () => {
    renderPicker({ mode: "date", value: "2027-03-28" });

    expect(getNativeProps().value.toDateString()).toBe("Sun Mar 28 2027");
});

test.each([
    ["time", "07:00", "23:05"],
    ["date", "2027-01-01", "2027-06-21"]
])("confirms a %s as text", (mode, value, expected) => {
    const onConfirm = jest.fn();
    renderPicker({ mode, value, onConfirm });

    act(() => getNativeProps().onValueChange({}, new Date(2027, 5, 21, 23, 5)));
    confirmChoice();

    expect(onConfirm.mock.calls).toEqual([[expected]]);
});

test("reports a cancellation", () => {
    const onCancel = jest.fn();
    renderPicker({ mode: "time", value: "07:00", onCancel });

    cancelChoice();

    expect(onCancel).toHaveBeenCalledTimes(1);
});
