import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import IconButton from "@/components/IconButton";
import Text from "@/components/Text";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";

import TimelineBar from "./TimelineBar";
import { describeEntry, openEntry } from "./timelineEntry";

// A text that wrapped for some nights would move the map under the finger.
const SINGLE_LINE_PROPS = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: 1.3
};

/** Shows timeline.rows[index] at full size. Its bar starts at barInset, as the map does. */
const SelectedNight = ({ timeline: { axis, rows }, index, barInset, onSelect }) => {
    const hour24 = useSelector(selectHour24);
    const row = rows[index];
    const night = row.sleepDay?.mainEntry;

    return (
        <View style={styles.panel}>
            <View style={styles.header}>
                <View accessible aria-live="polite" style={styles.texts}>
                    <Text variant="heading" {...SINGLE_LINE_PROPS}>
                        {formatDate(row.date, "EEE d MMM")}
                    </Text>
                    <Text variant="caption" color="textSecondary" {...SINGLE_LINE_PROPS}>
                        {describeEntry(night, hour24)}
                    </Text>
                </View>
                <IconButton
                    icon="chevron-up"
                    label="Next night"
                    color="sleep"
                    background="background"
                    disabled={index === 0}
                    onPress={() => onSelect(index - 1)}
                />
                <IconButton
                    icon="chevron-down"
                    label="Previous night"
                    color="sleep"
                    background="background"
                    disabled={index === rows.length - 1}
                    onPress={() => onSelect(index + 1)}
                />
            </View>
            <View style={styles.row}>
                <View style={{ width: barInset }}>
                    <IconButton
                        icon={night ? "create-outline" : "add-circle-outline"}
                        label={night ? "Edit night" : "Log night"}
                        color="sleep"
                        onPress={() => openEntry(night, row.date)}
                        style={styles.edit}
                    />
                </View>
                <TimelineBar row={row} axis={axis} />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    panel: { gap: SPACING.sm },
    header: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
    texts: { flex: 1 },
    row: { flexDirection: "row" },
    edit: { alignItems: "flex-start" }
});

export default SelectedNight;
