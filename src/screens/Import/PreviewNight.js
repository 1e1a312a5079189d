import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import NightBar from "@/components/NightBar";
import Text from "@/components/Text";
import { listSleepSpans } from "@/domain/sleep/nightAxis";
import { useLightPlace } from "@/hooks/useLightPlace";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";
import { formatNightTimes } from "@/utils/formatNight";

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
                    {formatNightTimes(night, hour24) ?? "No times"}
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
