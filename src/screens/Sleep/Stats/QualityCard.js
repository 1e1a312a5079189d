import { StyleSheet } from "react-native";

import Card from "@/components/Card";
import LabeledFigure from "@/components/LabeledFigure";
import { MAX_QUALITY } from "@/domain/schemas/nightSchema";
import { formatDecimal } from "@/utils/formatNumber";

const QualityCard = ({ report: { averageQuality, averageAwakenings } }) => {
    if (averageQuality === null && averageAwakenings === null) return null;

    return (
        <Card style={styles.card}>
            {averageQuality !== null && (
                <LabeledFigure
                    label="Average quality"
                    value={formatDecimal(averageQuality, 1)}
                    note={`out of ${MAX_QUALITY}`}
                    style={styles.figure}
                />
            )}
            {averageAwakenings !== null && (
                <LabeledFigure
                    label="Times awake"
                    value={formatDecimal(averageAwakenings, 1)}
                    note="a night"
                    style={styles.figure}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: "row" },
    figure: { flex: 1 }
});

export default QualityCard;
