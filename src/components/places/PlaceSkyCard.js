import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import { useSelector } from "react-redux";

import { calculateSunDay } from "@/domain/sun/sunDay";
import { toProgress } from "@/domain/sun/sunTimeline";
import { getLocalDate } from "@/domain/time/localTime";
import { useElementSize } from "@/hooks/useElementSize";
import { useSunPath } from "@/hooks/useSunPath";
import { ThemeContext, useTheme } from "@/hooks/useTheme";
import { selectCurrentTime } from "@/state/reducers/clockReducer";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { ON_SKY_PALETTE } from "@/theme/palettes";
import { formatLocation } from "@/utils/formatPlace";
import { formatMissingSunEvent } from "@/utils/formatSun";
import { formatDayOffset, formatTime } from "@/utils/formatTime";
import { joinPhrases } from "@/utils/joinPhrases";

import Figure from "../Figure";
import Icon from "../Icon";
import Text from "../Text";
import Touchable from "../Touchable";
import Sky from "../sky/Sky";

const PATH_HEIGHT = 38;
const PATH_DEPTH = 12;

// Two lines at the default text size, so that the horizon is right before the first layout.
const MIN_FOOTER_HEIGHT = 56;

const describeDaylight = (place, date, hour24) => {
    const sunDay = calculateSunDay(place, date);
    if (sunDay.sunrise === null && sunDay.sunset === null) {
        return formatMissingSunEvent(sunDay);
    }

    const describeEvent = (eventName, timestamp) => {
        if (timestamp === null) return `No ${eventName.toLowerCase()}`;

        const time = formatTime(timestamp, place.timeZone, hour24);
        const dayOffset = formatDayOffset(timestamp, date, place.timeZone);
        return [eventName, time, dayOffset].filter(Boolean).join(" ");
    };

    return joinPhrases([
        describeEvent("Sunrise", sunDay.sunrise),
        describeEvent("Sunset", sunDay.sunset)
    ]);
};

/**
 * The sky of place at this minute, with its local time and today's sunrise and sunset. With
 * onPress it is a radio button. `action` is a separate control in the bottom corner.
 */
const PlaceSkyCard = ({ place, name = place.name, isSelected, onPress, action }) => {
    const theme = useTheme();
    const now = useSelector(selectCurrentTime);
    const hour24 = useSelector(selectHour24);
    const date = getLocalDate(now, place.timeZone);
    const { start, end, altitudes } = useSunPath(place, date);
    const dayFraction = toProgress({ start, end }, now);
    const progress = useDerivedValue(() => dayFraction, [dayFraction]);
    const daylight = useMemo(
        () => describeDaylight(place, date, hour24),
        [place, date, hour24]
    );
    const localTime = formatTime(now, place.timeZone, hour24);
    const location = formatLocation(place);
    const [footerSize, handleFooterLayout] = useElementSize();
    const Content = onPress ? Touchable : View;

    return (
        <ThemeContext value={ON_SKY_PALETTE}>
            <View
                style={[
                    styles.card,
                    theme.isDark && [styles.outline, { borderColor: theme.border }]
                ]}
            >
                <Sky
                    altitudes={altitudes}
                    progress={progress}
                    groundHeight={
                        PATH_DEPTH + Math.max(MIN_FOOTER_HEIGHT, footerSize.height)
                    }
                    pathHeight={PATH_HEIGHT}
                    pathDepth={PATH_DEPTH}
                />
                <Content
                    accessible
                    role={onPress ? "radio" : "img"}
                    aria-checked={isSelected}
                    aria-label={`${name}, local time ${localTime}, ${daylight}, ${location}`}
                    onPress={onPress}
                    style={styles.content}
                >
                    <View style={styles.header}>
                        {isSelected && <Icon name="checkmark-circle" size={22} />}
                        <Text variant="value" numberOfLines={2} style={styles.name}>
                            {name}
                        </Text>
                        <Figure>{localTime}</Figure>
                    </View>
                    <View
                        onLayout={handleFooterLayout}
                        style={[styles.footer, action && styles.footerWithAction]}
                    >
                        <Text variant="label">{daylight}</Text>
                        <Text variant="caption" style={styles.location}>
                            {location}
                        </Text>
                    </View>
                </Content>
                {action && <View style={styles.action}>{action}</View>}
            </View>
        </ThemeContext>
    );
};

const styles = StyleSheet.create({
    card: { flexGrow: 1, borderRadius: RADIUS.lg, overflow: "hidden" },
    // A night sky has no visible edge on a dark background.
    outline: { borderWidth: 1 },
    content: {
        flexGrow: 1,
        justifyContent: "space-between",
        paddingTop: SPACING.md,
        paddingHorizontal: SPACING.lg
    },
    header: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.sm,
        paddingBottom: SPACING.lg + PATH_HEIGHT + PATH_DEPTH
    },
    name: { flex: 1, minWidth: 0 },
    footer: {
        minHeight: MIN_FOOTER_HEIGHT,
        paddingTop: SPACING.sm,
        paddingBottom: SPACING.md
    },
    location: { opacity: 0.85 },
    footerWithAction: { marginRight: TOUCH_TARGET_SIZE - SPACING.md },
    action: { position: "absolute", right: SPACING.xs, bottom: SPACING.sm }
});

export default PlaceSkyCard;
