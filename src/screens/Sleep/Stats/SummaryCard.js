import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Card from "@/components/Card";
import LabeledFigure from "@/components/LabeledFigure";
import Text from "@/components/Text";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";
import { formatDuration } from "@/utils/formatDuration";

import RegularityGauge from "./RegularityGauge";
import { formatAverages } from "./formatAverages";

const describeRegularity = (wakeDeviationMin) => {
    if (wakeDeviationMin === null) return "Regularity needs 3 nights with a wake time.";
    if (Math.round(wakeDeviationMin) === 0) return "You woke at the same time every day.";

    return `Your wake time varies by about ${formatDuration(wakeDeviationMin)}. The same time every day would be 100.`;
};

const SummaryCard = ({ report }) => {
    const hour24 = useSelector(selectHour24);
    const { duration, bedtime, wakeTime } = formatAverages(report, hour24);

    return (
        <Card>
            <View style={styles.row}>
                <View style={styles.figures}>
                    <LabeledFigure
                        label="Average sleep"
                        value={duration}
                        variant="title"
                    />
                    <View style={styles.times}>
                        <LabeledFigure label="Bedtime" value={bedtime} />
                        <LabeledFigure label="Wake" value={wakeTime} />
                    </View>
                </View>
                <RegularityGauge score={report.regularityScore} />
            </View>
            <Text variant="caption" color="textSecondary">
                {describeRegularity(report.wakeDeviationMin)}
            </Text>
        </Card>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
    figures: { flex: 1, gap: SPACING.sm },
    times: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.lg }
});

export default SummaryCard;
