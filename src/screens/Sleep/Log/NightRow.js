import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import NightBar from "@/components/NightBar";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { listSleepSpans } from "@/domain/sleep/nightAxis";
import { useLightPlace } from "@/hooks/useLightPlace";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";

import DateColumn from "./DateColumn";
import QualityDots from "./QualityDots";
import RowCaption from "./RowCaption";
import { describeNight } from "./describeNight";

const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];

const NightRow = ({
    night,
    monthAxis,
    monthPlace,
    isFirstOfDate,
    totalDurationMin,
    onDelete
}) => {
    const hour24 = useSelector(selectHour24);
    const place = useLightPlace(night);
    const { duration, times, remarks, label } = describeNight({
        night,
        place,
        monthPlace,
        totalDurationMin,
        hour24
    });

    return (
        <Touchable
            aria-label={label}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
                nativeEvent.actionName === "delete" && onDelete()
            }
            onPress={() =>
                router.navigate({ pathname: "/night", params: { id: night.id } })
            }
            style={[styles.row, !isFirstOfDate && styles.continuedRow]}
        >
            <DateColumn date={isFirstOfDate ? night.date : null} />
            <View style={styles.content}>
                <View style={styles.summary}>
                    <View style={styles.texts}>
                        {duration && <Text variant="bodyStrong">{duration}</Text>}
                        <Text
                            variant={duration ? "caption" : "body"}
                            color={times && !duration ? "text" : "textSecondary"}
                        >
                            {times ?? "No times logged"}
                        </Text>
                    </View>
                    {night.quality !== null && <QualityDots quality={night.quality} />}
                </View>
                {times && (
                    <NightBar
                        date={night.date}
                        spans={listSleepSpans([night])}
                        axis={monthAxis}
                        place={place}
                        height={20}
                        radius={7}
                    />
                )}
                <RowCaption icon="information-circle-outline" text={remarks} />
                <RowCaption icon="document-text-outline" text={night.note} />
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.md,
        paddingBottom: SPACING.lg
    },
    continuedRow: { paddingTop: 0 },
    content: { flex: 1, justifyContent: "center", gap: 6 },
    summary: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
    texts: {
        flex: 1,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        columnGap: SPACING.sm
    }
});

export default NightRow;
