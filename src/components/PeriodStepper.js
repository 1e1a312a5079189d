import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_DATE, MIN_DATE } from "@/domain/time/supportedDates";
import { usePlusGate } from "@/hooks/usePlusGate";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";

import Icon from "./Icon";
import IconButton from "./IconButton";
import PickerDialog from "./PickerDialog";
import Text from "./Text";
import Touchable from "./Touchable";

// Keeps "September 2027" on one line between the arrows on a phone.
const MAX_TITLE_FONT_SCALE = 1.25;

/**
 * Moves through the supported calendar, which needs Plus. unit is "year" or "month", and the
 * period runs from firstDate to lastDate. onStep receives −1 or 1; onPick receives a date.
 */
const PeriodStepper = ({ unit, text, firstDate, lastDate, onStep, onPick }) => {
    const { isPlus, requirePlus } = usePlusGate();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const labelSuffix = isPlus ? "" : ", needs Plus";

    return (
        <View style={styles.row}>
            <IconButton
                icon="chevron-back"
                label={`Previous ${unit}${labelSuffix}`}
                disabled={firstDate === MIN_DATE}
                onPress={() => requirePlus("dates", () => onStep(-1))}
            />
            <Touchable
                aria-label={`${text}, choose another ${unit}${labelSuffix}`}
                onPress={() => requirePlus("dates", () => setIsPickerOpen(true))}
                style={styles.title}
            >
                <Text
                    variant="heading"
                    align="center"
                    maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                    style={styles.text}
                >
                    {text}
                </Text>
                <Icon
                    name={isPlus ? "chevron-down" : "lock-closed"}
                    size={14}
                    color="textSecondary"
                />
            </Touchable>
            <IconButton
                icon="chevron-forward"
                label={`Next ${unit}${labelSuffix}`}
                disabled={lastDate === MAX_DATE}
                onPress={() => requirePlus("dates", () => onStep(1))}
            />
            {isPickerOpen && (
                <PickerDialog
                    mode="date"
                    title={`Go to a ${unit}`}
                    value={firstDate}
                    minimumDate={MIN_DATE}
                    maximumDate={MAX_DATE}
                    onConfirm={onPick}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    // The margins align the icons, not their touch targets, with a card's padding.
    row: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        marginHorizontal: -SPACING.md,
        marginVertical: -SPACING.sm
    },
    title: {
        flexShrink: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        minHeight: TOUCH_TARGET_SIZE,
        paddingHorizontal: SPACING.xs
    },
    text: { flexShrink: 1 }
});

export default PeriodStepper;
