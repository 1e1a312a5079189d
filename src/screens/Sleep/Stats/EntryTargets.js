import { Pressable, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { listSleepSpans } from "@/domain/sleep/nightAxis";
import { useTheme } from "@/hooks/useTheme";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { applyOpacity } from "@/theme/colors";
import { TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";

import { getSpanInsets } from "./spanInsets";
import { describeEntry, openEntry } from "./timelineEntry";

/**
 * The touch targets over one row of a timeline. The row opens its main entry, or a new night
 * on a date without one, and each further sleep opens from its own span.
 */
const EntryTargets = ({ row: { date, sleepDay }, axis }) => {
    const theme = useTheme();
    const hour24 = useSelector(selectHour24);
    const dateText = formatDate(date, "EEEE d MMMM");
    const pressedStyle = { backgroundColor: applyOpacity(theme.surface, 0.4) };

    const renderTarget = (night, style) => (
        <Pressable
            key={night?.id}
            role="button"
            aria-label={`${dateText}, ${describeEntry(night, hour24)}`}
            onPress={() => openEntry(night, date)}
            style={({ pressed }) => [
                StyleSheet.absoluteFill,
                style,
                pressed && pressedStyle
            ]}
        />
    );

    return (
        <View style={StyleSheet.absoluteFill}>
            {renderTarget(sleepDay?.mainEntry)}
            {sleepDay?.entries.map((night) => {
                const [span] = listSleepSpans([night]);

                return (
                    span &&
                    night !== sleepDay.mainEntry &&
                    renderTarget(night, [getSpanInsets(span, axis), styles.extraEntry])
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    // The margins make even an empty span as wide as a touch target.
    extraEntry: { marginHorizontal: -TOUCH_TARGET_SIZE / 2 }
});

export default EntryTargets;
