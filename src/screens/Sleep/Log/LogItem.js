import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Divider from "@/components/Divider";
import NightAxisLabels from "@/components/NightAxisLabels";
import { useDeleteNight } from "@/hooks/useDeleteNight";
import { useTheme } from "@/hooks/useTheme";
import { RADIUS, SPACING } from "@/theme/metrics";

import MonthHeading from "./MonthHeading";
import NightRow from "./NightRow";
import SwipeToDelete from "./SwipeToDelete";
import { BAR_INSET } from "./logMetrics";

/** One night with its slice of the month's card. The props are a result of readLogRow. */
const LogItem = ({ isFirstOfMonth, isLastOfMonth, ...rowProps }) => {
    const { night, monthAxis, monthPlace, isFirstOfDate } = rowProps;
    const theme = useTheme();
    const deleteNight = useDeleteNight();
    const handleDelete = () => deleteNight(night);

    return (
        <>
            {isFirstOfMonth && (
                <MonthHeading
                    date={night.date}
                    place={monthPlace}
                    hasBars={monthAxis !== null}
                />
            )}
            <View
                style={[
                    styles.slice,
                    { backgroundColor: theme.surface },
                    isFirstOfMonth && styles.firstSlice,
                    isLastOfMonth && styles.lastSlice
                ]}
            >
                {isFirstOfMonth && monthAxis && (
                    <NightAxisLabels axis={monthAxis} style={styles.axis} />
                )}
                {isFirstOfDate && !isFirstOfMonth && <Divider style={styles.divider} />}
                <SwipeToDelete testId={`swipe-${night.id}`} onDelete={handleDelete}>
                    <NightRow {...rowProps} onDelete={handleDelete} />
                </SwipeToDelete>
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    slice: { overflow: "hidden" },
    firstSlice: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
    lastSlice: {
        marginBottom: SPACING.md,
        borderBottomLeftRadius: RADIUS.lg,
        borderBottomRightRadius: RADIUS.lg
    },
    axis: { marginTop: SPACING.md, marginLeft: BAR_INSET, marginRight: SPACING.lg },
    divider: { marginHorizontal: SPACING.lg }
});

export default memo(LogItem);
