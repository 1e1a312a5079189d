import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { toProgress } from "@/domain/sun/sunTimeline";
import { toClockTime } from "@/domain/time/clockTime";
import { getDayBounds, resolveLocalTime } from "@/domain/time/localTime";
import { HOUR_MIN } from "@/domain/time/units";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { TYPOGRAPHY } from "@/theme/typography";
import { formatHour } from "@/utils/formatTime";

import Text from "../Text";

const HOURS = [6, 12, 18];
const LABEL_WIDTH = 60;

/** Labels the hours of date across its parent, allowing for a clock change. */
const HourAxis = ({ date, timeZone }) => {
    const hour24 = useSelector(selectHour24);
    const dayBounds = getDayBounds(date, timeZone);

    return (
        <View aria-hidden style={styles.axis}>
            {HOURS.map((hour) => {
                const timestamp = resolveLocalTime(
                    date,
                    toClockTime(hour * HOUR_MIN),
                    timeZone
                );
                const left = `${100 * toProgress(dayBounds, timestamp)}%`;

                return (
                    <Text
                        key={hour}
                        variant="axis"
                        color="textSecondary"
                        style={[styles.label, { left }]}
                    >
                        {formatHour(hour, hour24)}
                    </Text>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    axis: { height: TYPOGRAPHY.axis.lineHeight },
    label: {
        position: "absolute",
        width: LABEL_WIDTH,
        marginLeft: -LABEL_WIDTH / 2,
        textAlign: "center"
    }
});

export default HourAxis;
