import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import IconButton from "@/components/IconButton";
import Notice from "@/components/Notice";
import { useGuardedDispatch } from "@/hooks/useGuardedDispatch";
import { selectDeviceDate } from "@/state/reducers/clockReducer";
import {
    selectHour24,
    selectSettings,
    updateSettings
} from "@/state/reducers/settingsReducer";
import { selectVisibleDrift } from "@/state/selectors/statisticsSelectors";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { formatShift } from "@/utils/formatShift";
import { formatClockTime } from "@/utils/formatTime";

const DriftHint = () => {
    const guardedDispatch = useGuardedDispatch();
    const drift = useSelector(selectVisibleDrift);
    const today = useSelector(selectDeviceDate);
    const hour24 = useSelector(selectHour24);
    const { driftHintShownDate } = useSelector(selectSettings);
    const isUnrecorded = drift !== null && driftHintShownDate !== today;

    const recordHint = useCallback(
        (isDriftHintDismissed) =>
            guardedDispatch(
                updateSettings({ driftHintShownDate: today, isDriftHintDismissed })
            ),
        [guardedDispatch, today]
    );

    // A hint on a tab without focus has not been seen, so it must not start the 7-day wait.
    useFocusEffect(
        useCallback(() => {
            if (isUnrecorded) recordHint(false);
        }, [isUnrecorded, recordHint])
    );

    if (!drift) return null;

    const recentText = formatClockTime(drift.recentWakeTime, hour24);
    const previousText = formatClockTime(drift.previousWakeTime, hour24);

    return (
        <Notice
            icon="swap-horizontal"
            tone="sleep"
            title={`You have been waking ${formatShift(drift.shiftMin)}`}
            message={`Around ${recentText} on your last 7 nights, and ${previousText} on the 7 before.`}
            style={styles.notice}
        >
            <IconButton
                icon="close"
                size={20}
                label="Dismiss hint"
                color="textSecondary"
                onPress={() => recordHint(true)}
                style={styles.dismiss}
            />
        </Notice>
    );
};

const styles = StyleSheet.create({
    notice: { paddingRight: TOUCH_TARGET_SIZE },
    dismiss: { position: "absolute", top: SPACING.xs, right: SPACING.xs }
});

export default DriftHint;
