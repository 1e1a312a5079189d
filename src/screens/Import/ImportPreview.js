import { ScrollView, StyleSheet, View } from "react-native";

import { useContentStyle } from "@/hooks/useContentStyle";
import { useLayout } from "@/hooks/useLayout";
import { SPACING } from "@/theme/metrics";

import LatestNights from "./LatestNights";
import PreviewSummary from "./PreviewSummary";
import RowCounts from "./RowCounts";
import SkippedRowList from "./SkippedRowList";

/** The skipped rows scroll below the overview on a phone, and beside it on a tablet. */
const ImportPreview = ({ fileName, preview }) => {
    const { isWide } = useLayout();
    const contentStyle = useContentStyle(true);
    const summary = <PreviewSummary fileName={fileName} preview={preview} />;
    const rowCounts = <RowCounts preview={preview} />;
    const latestNights = preview.newNights.length > 0 && (
        <LatestNights nights={preview.newNights} />
    );

    if (!isWide) {
        return (
            <SkippedRowList
                preview={preview}
                contentStyle={contentStyle}
                header={
                    <View style={styles.stack}>
                        {summary}
                        {rowCounts}
                        {latestNights}
                    </View>
                }
            />
        );
    }
    return (
        <View style={[contentStyle, styles.columns]}>
            <ScrollView style={styles.column} contentContainerStyle={styles.stack}>
                {summary}
                {rowCounts}
            </ScrollView>
            <View style={styles.column}>
                <SkippedRowList preview={preview} header={latestNights || null} />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    stack: { gap: SPACING.md },
    columns: { flex: 1, flexDirection: "row", gap: SPACING.md },
    column: { flex: 1 }
});

export default ImportPreview;
