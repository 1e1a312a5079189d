import { StyleSheet, View } from "react-native";

import Text from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { SPACING } from "@/theme/metrics";
import { TYPOGRAPHY } from "@/theme/typography";

const MONTH_INITIALS = [..."JFMAMJJASOND"];
const AXIS_WIDTH = 38;
const LARGE_TEXT_AXIS_WIDTH = 48;

/** Puts ticks, an array of { label, y }, left of the plot in children, and months below. */
const ChartFrame = ({ ticks, children }) => {
    const { isLargeText } = useLayout();

    return (
        <View style={styles.frame}>
            <View
                aria-hidden
                style={{ width: isLargeText ? LARGE_TEXT_AXIS_WIDTH : AXIS_WIDTH }}
            >
                {ticks.map(({ label, y }) => (
                    <Text
                        key={y}
                        variant="axis"
                        color="textSecondary"
                        style={[styles.tick, { top: y }]}
                    >
                        {label}
                    </Text>
                ))}
            </View>
            <View style={styles.plot}>
                {children}
                <View aria-hidden style={styles.months}>
                    {MONTH_INITIALS.map((initial, index) => (
                        <Text
                            key={index}
                            variant="axis"
                            color="textSecondary"
                            style={styles.month}
                        >
                            {initial}
                        </Text>
                    ))}
                </View>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { flexDirection: "row" },
    tick: { position: "absolute", marginTop: -TYPOGRAPHY.axis.lineHeight / 2 },
    plot: { flex: 1, gap: SPACING.xs },
    months: { flexDirection: "row" },
    month: { flex: 1, textAlign: "center" }
});

export default ChartFrame;
