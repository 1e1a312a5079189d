import { StyleSheet, View } from "react-native";

import NightBar from "@/components/NightBar";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/theme/metrics";

import DurationLabel from "./DurationLabel";
import EntryTargets from "./EntryTargets";

const BAR_HEIGHT = 38;

/** One row of a timeline at the height of a touch target, which opens its entries. */
const TimelineBar = ({ row, axis }) => (
    <View style={styles.track}>
        <NightBar
            date={row.date}
            spans={row.spans}
            axis={axis}
            place={row.place}
            height={BAR_HEIGHT}
            radius={RADIUS.sm}
        />
        {row.sleepDay && (
            <DurationLabel night={row.sleepDay.mainEntry} axis={axis} place={row.place} />
        )}
        <EntryTargets row={row} axis={axis} />
    </View>
);

const styles = StyleSheet.create({
    track: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: "center" }
});

export default TimelineBar;
