import { StyleSheet, View } from "react-native";

import Figure from "@/components/Figure";
import Text from "@/components/Text";
import { SPACING } from "@/theme/metrics";
import { formatDuration } from "@/utils/formatDuration";

/** The heading of a chart, with the values of its selected item. */
const ChartReadout = ({ title, dayLengthMin, sunTimes }) => (
    <View>
        <Text role="heading" variant="label" color="textSecondary">
            {title}
        </Text>
        <View style={styles.values}>
            <Figure>{formatDuration(dayLengthMin)}</Figure>
            <Text variant="caption" color="textSecondary">
                {sunTimes}
            </Text>
        </View>
    </View>
);

const styles = StyleSheet.create({
    values: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        justifyContent: "space-between",
        columnGap: SPACING.sm
    }
});

export default ChartReadout;
