import { StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const INSET = 3;

/** options is an array of { value, label, isLocked?, isDisabled? }. */
const SegmentedControl = ({ label, options, value, onChange }) => {
    const theme = useTheme();

    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.track, { backgroundColor: theme.border }]}
        >
            {options.map((option) => {
                const isSelected = option.value === value;

                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        aria-label={
                            option.isLocked ? `${option.label}, needs Plus` : option.label
                        }
                        disabled={option.isDisabled}
                        onPress={() => onChange(option.value)}
                        style={styles.target}
                    >
                        <View
                            style={[
                                styles.segment,
                                isSelected && { backgroundColor: theme.surface }
                            ]}
                        >
                            <Text
                                variant="bodyStrong"
                                color={isSelected ? "text" : "textSecondary"}
                                maxFontSizeMultiplier={1.4}
                                style={styles.label}
                            >
                                {option.label}
                            </Text>
                            {option.isLocked && (
                                <Icon
                                    name="lock-closed"
                                    size={12}
                                    color="textSecondary"
                                />
                            )}
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    track: { flexDirection: "row", borderRadius: RADIUS.md },
    target: { flex: 1, minHeight: TOUCH_TARGET_SIZE, padding: INSET },
    segment: {
        flexGrow: 1,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: SPACING.xs,
        padding: SPACING.xs,
        borderRadius: RADIUS.md - INSET
    },
    label: { flexShrink: 1, fontSize: 14, textAlign: "center" }
});

export default SegmentedControl;
