import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import NightBar from "@/components/NightBar";
import Text from "@/components/Text";
import { listSleepSpans } from "@/domain/sleep/nightAxis";
import { getNightClockTimes } from "@/domain/sleep/nightTimes";
import { useLightPlace } from "@/hooks/useLightPlace";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";
import { formatClockTime } from "@/utils/formatTime";

const formatTimes = (night, hour24) => {
    const clockTimes = getNightClockTimes(night);
    const [bedtime, wakeTime] = [clockTimes.bedtime, clockTimes.wakeTime].map(
        (clockTime) => clockTime && formatClockTime(clockTime, hour24)
    );

    if (bedtime && wakeTime) return `${bedtime} – ${wakeTime}`;
    if (bedtime) return `Bed ${bedtime}`;
    return wakeTime ? `Woke ${wakeTime}` : "No times";
};

const PreviewNight = ({ night, axis }) => {
    const hour24 = useSelector(selectHour24);
    const place = useLightPlace(night);

    return (
        <View accessible style={styles.night}>
            <View style={styles.texts}>
                <Text variant="bodyStrong">
                    {formatDate(night.date, "EEE d MMM yyyy")}
                </Text>
                <Text variant="caption" color="textSecondary">
                    {formatTimes(night, hour24)}
                </Text>
            </View>
            <NightBar
                date={night.date}
                spans={listSleepSpans([night])}
                axis={axis}
                place={place}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    night: { gap: SPACING.xs },
    texts: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        justifyContent: "space-between",
        columnGap: SPACING.sm
    }
});

export default PreviewNight;
