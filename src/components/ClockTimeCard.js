import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { useLayout } from "@/hooks/useLayout";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";
import { formatClockTime } from "@/utils/formatTime";

import Card from "./Card";
import Figure from "./Figure";
import Icon from "./Icon";
import PickerDialog from "./PickerDialog";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * A clock time that opens the picker, inside a ClockTimeRow. When value is null,
 * the picker opens at defaultValue. children are controls positioned over the card.
 */
const ClockTimeCard = ({
    label,
    icon,
    tone = "accent",
    value,
    defaultValue,
    note,
    onChange,
    children
}) => {
    const hour24 = useSelector(selectHour24);
    const { isNarrow, isLargeText } = useLayout();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const valueText = value && formatClockTime(value, hour24);

    return (
        <Card style={[styles.card, !isLargeText && styles.column]}>
            <Touchable
                aria-label={[label, valueText ?? "not set", note]
                    .filter(Boolean)
                    .join(", ")}
                onPress={() => setIsPickerOpen(true)}
                style={styles.field}
            >
                <View style={styles.labelRow}>
                    <Icon name={icon} size={16} color={tone} />
                    <Text variant="label" color="textSecondary">
                        {label}
                    </Text>
                </View>
                <Figure
                    variant="title"
                    color={value ? "text" : "textSecondary"}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    style={(isNarrow || !hour24) && styles.compactTime}
                >
                    {valueText ?? "––:––"}
                </Figure>
                <Text variant="caption" color="textSecondary">
                    {note ?? (value ? "Tap to change" : "Tap to set")}
                </Text>
            </Touchable>
            {children}
            {isPickerOpen && (
                <PickerDialog
                    mode="time"
                    title={label}
                    value={value ?? defaultValue}
                    onConfirm={onChange}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 0, padding: 0 },
    column: { flex: 1 },
    field: { gap: SPACING.xs, padding: SPACING.lg },
    labelRow: { flexDirection: "row", alignItems: "center", gap: 6 },
    compactTime: { fontSize: 28 }
});

export default ClockTimeCard;
