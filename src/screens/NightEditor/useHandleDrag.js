import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { HANDLE_STEP_MIN } from "@/domain/sleep/nightHandles";

const ACTIVATION_DISTANCE = 4;
const SCROLL_DISTANCE = 12;

/** Rounds minute to a step within the limits of a result of listNightHandles. */
export const snapHandleMinute = (handle, minute) => {
    "worklet";
    const steppedMinute = Math.round(minute / HANDLE_STEP_MIN) * HANDLE_STEP_MIN;

    return Math.min(handle.maxMinute, Math.max(handle.minMinute, steppedMinute));
};

/**
 * Returns { pan, drag }. The pan gesture, on a bar that is `width` points wide, moves the
 * handle nearest to the first touch and calls onMove(field, minute) at every step. drag is
 * a shared value that holds { handle, minute } during the gesture, and null otherwise.
 */
export const useHandleDrag = ({ handles, axis, width, onMove, onActiveChange }) => {
    const drag = useSharedValue(null);
    const axisStartMin = axis.startMin;
    const minutesPerPoint = (axis.endMin - axis.startMin) / width;

    const pan = Gesture.Pan()
        .withTestId("night-bar-drag")
        .enabled(handles.length > 0 && width > 0)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
        .onBegin(({ x }) => {
            const first = handles[0];
            const last = handles[handles.length - 1];
            const touchMinute = axisStartMin + x * minutesPerPoint;
            const handle = touchMinute < (first.minute + last.minute) / 2 ? first : last;

            drag.set({ handle, minute: handle.minute });
        })
        .onStart(() => scheduleOnRN(onActiveChange, true))
        .onUpdate(({ translationX }) => {
            const { handle, minute: previousMinute } = drag.get();
            const minute = snapHandleMinute(
                handle,
                handle.minute + translationX * minutesPerPoint
            );

            if (minute === previousMinute) return;
            drag.set({ handle, minute });
            scheduleOnRN(onMove, handle.field, minute);
        })
        .onFinalize(() => {
            drag.set(null);
            scheduleOnRN(onActiveChange, false);
        });

    return { pan, drag };
};
