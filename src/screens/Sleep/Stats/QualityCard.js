import { StyleSheet } from "react-native";

import Card from "@/components/Card";
import LabeledFigure from "@/components/LabeledFigure";
import { MAX_QUALITY } from "@/domain/schemas/nightSchema";
import { useLayout } from "@/hooks/useLayout";
import { formatDecimal } from "@/utils/formatNumber";

const QualityCard = ({ report: { averageQuality, averageAwakenings } }) => {
    const { isLargeText } = useLayout();
    const figureStyle = !isLargeText && styles.figure;

    if (averageQuality === null && averageAwakenings === null) return null;

    return (
        <Card style={!isLargeText && styles.row}>
            {averageQuality !== null && (
                <LabeledFigure
                    label="Average quality"
                    value={formatDecimal(averageQuality, 1)}
                    note={`out of ${MAX_QUALITY}`}
                    style={figureStyle}
                />
            )}
            {averageAwakenings !== null && (
                <LabeledFigure
                    label="Times awake"
                    value={formatDecimal(averageAwakenings, 1)}
                    note="a night"
                    style={figureStyle}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row" },
    figure: { flex: 1 }
});

export default QualityCard;
