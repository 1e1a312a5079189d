import { StyleSheet, View } from "react-native";

import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { useLayout } from "@/hooks/useLayout";
import { useTheme } from "@/hooks/useTheme";
import { applyOpacity } from "@/theme/colors";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";

const MARKER_LABELS = {
    marchEquinox: "Equinox",
    juneSolstice: "Solstice",
    septemberEquinox: "Equinox",
    decemberSolstice: "Solstice"
};

/** Names the curve's markers and selects their dates, which are too narrow to tap. */
const DayShortcuts = ({ seasonMarkers, selectedIndex, onSelect }) => {
    const theme = useTheme();
    const { isLargeText } = useLayout();

    return (
        <View style={styles.row}>
            {seasonMarkers.map(({ name, date, dayIndex }) => {
                const isSelected = dayIndex === selectedIndex;

                return (
                    <Touchable
                        key={name}
                        aria-label={`${MARKER_LABELS[name]}, ${formatDate(date)}`}
                        aria-selected={isSelected}
                        onPress={() => onSelect(dayIndex)}
                        style={[
                            styles.shortcut,
                            {
                                flexBasis: isLargeText ? "40%" : 0,
                                borderColor: isSelected ? theme.accent : "transparent",
                                backgroundColor: applyOpacity(theme.accent, 0.07)
                            }
                        ]}
                    >
                        <Text variant="axis" color="textSecondary">
                            {MARKER_LABELS[name]}
                        </Text>
                        <Text variant="label">{formatDate(date, "d MMM")}</Text>
                    </Touchable>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
    shortcut: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        minHeight: TOUCH_TARGET_SIZE,
        borderWidth: 1,
        borderRadius: RADIUS.md
    }
});

export default DayShortcuts;
