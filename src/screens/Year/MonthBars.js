import { StyleSheet, View } from "react-native";

import Text from "@/components/Text";
import { HOUR_MIN } from "@/domain/time/units";
import { useTheme } from "@/hooks/useTheme";
import { PHASE_COLORS } from "@/theme/colors";
import { formatDate } from "@/utils/formatDate";

const MAX_BAR_HEIGHT = 92;
const MIN_BAR_HEIGHT = 2;

export const MONTH_BARS_HEIGHT = 132;

/** One bar per month from 0 h, with its rounded hours above and its initial below. */
const MonthBars = ({ monthAverages, selectedIndex }) => {
    const theme = useTheme();
    // A dark palette's accent can be as golden as the other bars.
    const selectedColor = theme.isDark ? theme.text : theme.accent;
    const maxDayLengthMin = Math.max(
        ...monthAverages.map(({ dayLengthMin }) => dayLengthMin)
    );

    return (
        <View style={styles.row}>
            {monthAverages.map(({ month, dayLengthMin }, index) => {
                const isSelected = index === selectedIndex;
                const textColor = isSelected ? "text" : "textSecondary";
                const height = (MAX_BAR_HEIGHT * dayLengthMin) / maxDayLengthMin;

                return (
                    <View key={month} style={styles.column}>
                        <Text variant="axis" color={textColor}>
                            {Math.round(dayLengthMin / HOUR_MIN)}
                        </Text>
                        <View
                            style={[
                                styles.bar,
                                {
                                    height,
                                    backgroundColor: isSelected
                                        ? selectedColor
                                        : PHASE_COLORS.golden
                                }
                            ]}
                        />
                        <Text variant="axis" color={textColor}>
                            {formatDate(`${month}-01`, "MMMMM")}
                        </Text>
                    </View>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flex: 1, flexDirection: "row", alignItems: "flex-end" },
    column: { flex: 1, alignItems: "center", gap: 2 },
    bar: { width: "72%", minHeight: MIN_BAR_HEIGHT, borderRadius: 6 }
});

export default MonthBars;
