import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Card from "@/components/Card";
import Figure from "@/components/Figure";
import Icon from "@/components/Icon";
import PickerDialog from "@/components/PickerDialog";
import Text from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";
import { formatClockTime } from "@/utils/formatTime";

const WakeTimeField = ({ label, icon, value, note, onChange }) => {
    const { isNarrow, isLargeText } = useLayout();
    const hour24 = useSelector(selectHour24);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const valueText = formatClockTime(value, hour24);

    return (
        <>
            <Card
                aria-label={`${label} ${valueText}`}
                onPress={() => setIsPickerOpen(true)}
                style={[styles.card, !isLargeText && styles.column]}
            >
                <View style={styles.header}>
                    <Icon name={icon} size={16} color="accent" />
                    <Text variant="label" color="textSecondary">
                        {label}
                    </Text>
                </View>
                <Figure
                    variant={isNarrow && !hour24 ? "value" : "title"}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                >
                    {valueText}
                </Figure>
                <Text variant="caption" color="textSecondary">
                    {note}
                </Text>
            </Card>
            {isPickerOpen && (
                <PickerDialog
                    mode="time"
                    title={label}
                    value={value}
                    onConfirm={onChange}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    card: { gap: 2 },
    column: { flex: 1 },
    header: { flexDirection: "row", alignItems: "center", gap: SPACING.sm }
});

export default WakeTimeField;
