import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Icon from "@/components/Icon";
import { HANDLE_STEP_MIN } from "@/domain/sleep/nightHandles";
import { toClockTime } from "@/domain/time/clockTime";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { PHASE_COLORS, SKY_COLORS, applyOpacity } from "@/theme/colors";
import { formatClockTime } from "@/utils/formatTime";

import { TIME_FIELDS } from "./timeFields";
import { snapHandleMinute } from "./useHandleDrag";

const HANDLE_SIZE = 30;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** The knob at one end of a SleepRange. The whole bar is its touch target. */
const RangeHandle = ({ handle, onMove }) => {
    const hour24 = useSelector(selectHour24);
    const { label, icon } = TIME_FIELDS[handle.field];

    const handleAccessibilityAction = ({ nativeEvent }) => {
        const direction = nativeEvent.actionName === "increment" ? 1 : -1;

        onMove(
            handle.field,
            snapHandleMinute(handle, handle.minute + direction * HANDLE_STEP_MIN)
        );
    };

    return (
        <View
            accessible
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuetext={formatClockTime(toClockTime(handle.minute), hour24)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
            style={[styles.handle, styles[handle.field]]}
        >
            <Icon name={icon} size={15} color={PHASE_COLORS.astronomical} />
        </View>
    );
};

const styles = StyleSheet.create({
    handle: {
        position: "absolute",
        width: HANDLE_SIZE,
        height: HANDLE_SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: HANDLE_SIZE / 2,
        backgroundColor: SKY_COLORS.text,
        boxShadow: `0 1px 5px ${applyOpacity(PHASE_COLORS.night, 0.5)}`
    },
    bedtime: { left: -HANDLE_SIZE / 2 },
    wakeTime: { right: -HANDLE_SIZE / 2 }
});

export default RangeHandle;
