import { StyleSheet, View } from "react-native";

import LabeledFigure from "@/components/LabeledFigure";
import { useLayout } from "@/hooks/useLayout";
import { SPACING } from "@/theme/metrics";

/** Lays out figures, an array of LabeledFigure props, in two columns; one at large text. */
const FigureGrid = ({ figures }) => {
    const { isLargeText } = useLayout();

    return (
        <View style={styles.grid}>
            {figures.map((figure) => (
                <LabeledFigure
                    key={figure.label}
                    style={{ width: isLargeText ? "100%" : "50%" }}
                    {...figure}
                />
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.md }
});

export default FigureGrid;
