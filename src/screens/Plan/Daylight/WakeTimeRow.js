import { StyleSheet, View } from "react-native";

import Figure from "@/components/Figure";
import IconButton from "@/components/IconButton";
import Touchable from "@/components/Touchable";
import { WAKE_TIME_STEP_MIN } from "@/domain/sun/wakeTimes";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";

const WakeTimeRow = ({
    wakeText,
    isPrimary,
    hasAlternatives,
    onEdit,
    onStep,
    onPromote,
    onRemove
}) => (
    <View style={styles.row}>
        {hasAlternatives && (
            <IconButton
                role="radio"
                aria-checked={isPrimary}
                icon={isPrimary ? "star" : "star-outline"}
                size={20}
                color={isPrimary ? "accent" : "textSecondary"}
                label={`Show ${wakeText} on the Dashboard`}
                onPress={onPromote}
                style={styles.star}
            />
        )}
        <Touchable aria-label={`Change ${wakeText}`} onPress={onEdit} style={styles.time}>
            <Figure>{wakeText}</Figure>
        </Touchable>
        <View style={styles.actions}>
            <IconButton
                icon="remove-circle-outline"
                size={28}
                label={`${WAKE_TIME_STEP_MIN} minutes earlier than ${wakeText}`}
                onPress={() => onStep(-1)}
            />
            <IconButton
                icon="add-circle-outline"
                size={28}
                label={`${WAKE_TIME_STEP_MIN} minutes later than ${wakeText}`}
                onPress={() => onStep(1)}
            />
            {hasAlternatives && (
                <IconButton
                    icon="close"
                    size={20}
                    color="textSecondary"
                    label={`Remove ${wakeText}`}
                    onPress={onRemove}
                />
            )}
        </View>
    </View>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        paddingVertical: SPACING.xs
    },
    // The margins align the icons, not their touch targets, with the card's padding.
    star: { marginLeft: -SPACING.md },
    actions: { flexDirection: "row", marginLeft: "auto", marginRight: -SPACING.sm },
    time: { flexGrow: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: "center" }
});

export default WakeTimeRow;
