import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import Figure from "@/components/Figure";
import GradientCard from "@/components/GradientCard";
import Text from "@/components/Text";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";
import { formatCount } from "@/utils/formatNumber";

import FileName from "./FileName";

const formatDateRange = (firstDate, lastDate) =>
    [...new Set([firstDate, lastDate])]
        .map((date) => formatDate(date, "d\u00A0MMM\u00A0yyyy"))
        .join(" – ");

const describeResult = ({ newNights, duplicateRows }) => {
    if (newNights.length > 0) return `${formatCount(newNights.length, "night")} to add`;
    return duplicateRows.length > 0 ? "Nothing new to add" : "No row can be imported";
};

const PreviewSummary = ({ fileName, preview }) => {
    const { source, firstDate, lastDate, newNights } = preview;
    const result = describeResult(preview);

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(result);
    }, [result]);

    return (
        <GradientCard>
            <View accessible>
                <Text variant="label">From {source}</Text>
                {newNights.length > 0 ? (
                    <Figure variant="display">
                        {formatCount(newNights.length, "night")}
                    </Figure>
                ) : (
                    <Text variant="value" style={styles.result}>
                        {result}
                    </Text>
                )}
                {firstDate && <Text>{formatDateRange(firstDate, lastDate)}</Text>}
            </View>
            <FileName name={fileName} />
        </GradientCard>
    );
};

const styles = StyleSheet.create({
    result: { paddingVertical: SPACING.xs }
});

export default PreviewSummary;
