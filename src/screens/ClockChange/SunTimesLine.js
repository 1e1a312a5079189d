import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Text from "@/components/Text";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";
import { formatMissingSunEvent } from "@/utils/formatSun";
import { formatTime } from "@/utils/formatTime";

/** The text summary of one phase bar: its date, sunrise and sunset. */
const SunTimesLine = ({ day: { date, sunDay }, timeZone }) => {
    const hour24 = useSelector(selectHour24);
    const [sunrise, sunset] = [sunDay.sunrise, sunDay.sunset].map((timestamp) =>
        timestamp === null
            ? formatMissingSunEvent(sunDay)
            : formatTime(timestamp, timeZone, hour24)
    );

    return (
        <View
            accessible
            aria-label={`${formatDate(date, "EEEE d MMMM")}, sunrise ${sunrise}, sunset ${sunset}`}
            style={styles.line}
        >
            <Text variant="caption" color="textSecondary">
                {formatDate(date, "EEE d MMMM")}
            </Text>
            <Text variant="bodyStrong">
                {sunDay.polar === "none" ? `${sunrise} – ${sunset}` : sunrise}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        justifyContent: "space-between",
        columnGap: SPACING.sm,
        paddingVertical: 2
    }
});

export default SunTimesLine;
