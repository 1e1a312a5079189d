import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import FieldFrame from "@/components/FieldFrame";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { BUTTON_HEIGHT, SPACING } from "@/theme/metrics";
import { FONTS } from "@/theme/typography";
import { formatTimeZoneName } from "@/utils/formatTime";

import TimeZonePicker from "./TimeZonePicker";

const TimeZoneField = ({ value, error, onChangeText }) => {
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
        <FieldFrame label="Time zone" error={error}>
            <Touchable
                aria-label={`Time zone, ${formatTimeZoneName(value)}`}
                onPress={openPicker}
                style={styles.button}
            >
                <Text variant="heading" style={styles.value}>
                    {formatTimeZoneName(value)}
                </Text>
                <Icon name="chevron-down" size={16} color="textSecondary" />
            </Touchable>
            {isPickerOpen && (
                <TimeZonePicker
                    selectedTimeZone={value}
                    onSelect={handleSelect}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    button: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.sm,
        minHeight: BUTTON_HEIGHT,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm
    },
    value: { flex: 1, fontFamily: FONTS.regular }
});

export default TimeZoneField;
