import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Divider from "@/components/Divider";
import ListRow from "@/components/ListRow";
import { useTheme } from "@/hooks/useTheme";
import { RADIUS, SPACING } from "@/theme/metrics";

/** One slice of a card; the first and last rows carry its rounded corners. */
const SkippedRow = ({ lineNumber, reason, isFirst, isLast }) => {
    const theme = useTheme();

    return (
        <View
            style={[
                styles.row,
                { backgroundColor: theme.surface },
                isFirst && styles.first,
                isLast && styles.last
            ]}
        >
            {!isFirst && <Divider />}
            <ListRow title={`Line ${lineNumber}`} subtitle={reason} />
        </View>
    );
};

const styles = StyleSheet.create({
    row: { paddingHorizontal: SPACING.lg },
    first: {
        paddingTop: SPACING.xs,
        borderTopLeftRadius: RADIUS.lg,
        borderTopRightRadius: RADIUS.lg
    },
    last: {
        paddingBottom: SPACING.xs,
        borderBottomLeftRadius: RADIUS.lg,
        borderBottomRightRadius: RADIUS.lg
    }
});

export default memo(SkippedRow);
