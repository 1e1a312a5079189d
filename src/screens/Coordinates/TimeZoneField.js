import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import Icon from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { useTheme } from "@/hooks/useTheme";
import { BUTTON_HEIGHT, RADIUS, SPACING } from "@/theme/metrics";
import { FONTS } from "@/theme/typography";
import { formatTimeZoneName } from "@/utils/formatTime";

import TimeZonePicker from "./TimeZonePicker";

/** Looks like a TextField, and opens the list of zones. */
const TimeZoneField = ({ value, error, onChangeText }) => {
    const theme = useTheme();
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    const openPicker = () => {
        Keyboard.dismiss();
        setIsPickerOpen(true);
    };

    const handleSelect = (timeZone) => {
        setIsPickerOpen(false);
        onChangeText(timeZone);
    };

    return (
        <View style={styles.field}>
            <Text variant="label" color="textSecondary" style={styles.caption}>
                Time zone
            </Text>
            <Touchable
                aria-label={`Time zone, ${formatTimeZoneName(value)}`}
                onPress={openPicker}
                style={[
                    styles.button,
                    {
                        backgroundColor: theme.surface,
                        borderColor: error ? theme.danger : theme.border
                    }
                ]}
            >
                <Text variant="heading" style={styles.value}>
                    {formatTimeZoneName(value)}
                </Text>
                <Icon name="chevron-down" size={16} color="textSecondary" />
            </Touchable>
            {error && (
                <Text
                    role="alert"
                    variant="caption"
                    color="danger"
                    style={styles.caption}
                >
                    {error}
                </Text>
            )}
            {isPickerOpen && (
                <TimeZonePicker
                    selectedTimeZone={value}
                    onSelect={handleSelect}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    field: { gap: SPACING.xs },
    caption: { paddingHorizontal: SPACING.xs },
    button: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.sm,
        minHeight: BUTTON_HEIGHT + 2,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderWidth: 1,
        borderRadius: RADIUS.md
    },
    value: { flex: 1, fontFamily: FONTS.regular }
});

export default TimeZoneField;
