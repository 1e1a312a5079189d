import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Stepper from "@/components/Stepper";
import SwitchRow from "@/components/SwitchRow";
import Text from "@/components/Text";
import PermissionSheet from "@/components/events/PermissionSheet";
import { MAX_DAILY_LEAD_MIN } from "@/domain/schemas/settingsSchema";
import { useGuardedDispatch } from "@/hooks/useGuardedDispatch";
import { usePermissionGate } from "@/hooks/usePermissionGate";
import {
    selectDailyReminders,
    updateDailyReminder
} from "@/state/reducers/remindersReducer";
import { SPACING } from "@/theme/metrics";

import { DAILY_REMINDER_LABELS } from "./dailyReminderLabels";

const LEAD_STEP_MIN = 15;

/** A switch and, while it is on, `status` and the lead time. */
const DailyReminderRow = ({ kind, status }) => {
    const guardedDispatch = useGuardedDispatch();
    const { dispatchIfPermitted, isDenied, dismissDenial } = usePermissionGate();
    const { enabled, leadMin } = useSelector(selectDailyReminders)[kind];
    const labels = DAILY_REMINDER_LABELS[kind];

    const handleToggle = (isOn) => {
        const dispatchUpdate = isOn ? dispatchIfPermitted : guardedDispatch;

        dispatchUpdate(updateDailyReminder(kind, { enabled: isOn }));
    };

    // A backup can hold a lead time between two steps, so the result is clamped.
    const changeLead = (changeMin) => {
        const nextLeadMin = Math.min(
            Math.max(leadMin + changeMin, 0),
            MAX_DAILY_LEAD_MIN
        );

        guardedDispatch(updateDailyReminder(kind, { leadMin: nextLeadMin }));
    };

    return (
        <View>
            <SwitchRow
                {...labels}
                subtitle={enabled ? status : null}
                isOn={enabled}
                onChange={handleToggle}
            />
            {enabled && (
                <View style={styles.lead}>
                    <Text color="textSecondary" style={styles.leadLabel}>
                        Minutes before
                    </Text>
                    <Stepper
                        label={`minutes before ${labels.title.toLowerCase()}`}
                        valueText={String(leadMin)}
                        tone={labels.iconColor}
                        canDecrease={leadMin > 0}
                        canIncrease={leadMin < MAX_DAILY_LEAD_MIN}
                        onDecrease={() => changeLead(-LEAD_STEP_MIN)}
                        onIncrease={() => changeLead(LEAD_STEP_MIN)}
                    />
                </View>
            )}
            {isDenied && <PermissionSheet onClose={dismissDenial} />}
        </View>
    );
};

const styles = StyleSheet.create({
    lead: {
        flexDirection: "row",
        alignItems: "center",
        marginTop: -SPACING.sm,
        paddingLeft: SPACING.xxl,
        paddingBottom: SPACING.xs
    },
    leadLabel: { flex: 1 }
});

export default DailyReminderRow;
