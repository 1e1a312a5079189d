import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Button from "@/components/Button";
import IconButton from "@/components/IconButton";
import PickerDialog from "@/components/PickerDialog";
import Text from "@/components/Text";
import { useGoBack } from "@/hooks/useGoBack";
import { selectDeviceDate } from "@/state/reducers/clockReducer";
import { SPACING } from "@/theme/metrics";
import { formatLogDate } from "@/utils/formatNight";

import { getDateLimits } from "./draftParams";

// The header does not scroll, so a larger title would take room from the form.
const MAX_TITLE_FONT_SCALE = 1.3;

const EditorHeader = ({ date, onDateChange }) => {
    const goBack = useGoBack();
    const today = useSelector(selectDeviceDate);
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    return (
        <View style={styles.header}>
            <Button
                label="Cancel"
                variant="plain"
                tone="textSecondary"
                onPress={goBack}
                style={styles.cancel}
            />
            <Text
                role="heading"
                variant="heading"
                align="center"
                maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                style={styles.title}
            >
                {`Night to ${formatLogDate(date, "EEE d MMMM", today)}`}
            </Text>
            <IconButton
                icon="calendar-outline"
                label="Change date"
                color="sleep"
                onPress={() => setIsPickerOpen(true)}
                style={styles.dateButton}
            />
            {isPickerOpen && (
                <PickerDialog
                    mode="date"
                    title="The day you woke up"
                    value={date}
                    {...getDateLimits(today)}
                    onConfirm={onDateChange}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center" },
    cancel: { paddingHorizontal: SPACING.xs },
    title: { flex: 1, marginLeft: SPACING.xs },
    dateButton: { marginLeft: SPACING.md, marginRight: -SPACING.xs }
});

export default EditorHeader;
