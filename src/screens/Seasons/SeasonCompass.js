import { StyleSheet, View } from "react-native";

import Card from "@/components/Card";
import Text from "@/components/Text";
import SeasonRing from "@/components/seasons/SeasonRing";
import { useElementSize } from "@/hooks/useElementSize";
import { useLayout } from "@/hooks/useLayout";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";
import { SEASON_LABELS, formatSeasonProgress } from "@/utils/formatEvent";
import { formatCount } from "@/utils/formatNumber";

import CompassDial from "./CompassDial";

const MAX_SIZE = 272;
const WIDE_MAX_SIZE = 340;
const STROKE_WIDTH = 16;
// Fits "23 September" twice in the value variant.
const MIN_FULL_DATE_WIDTH = 300;
// The text inside the ring cannot grow past the dial.
const MAX_FONT_SCALE = 1.2;

const SeasonCompass = ({ season }) => {
    const [{ width }, handleLayout] = useElementSize();
    const { isWide, isLargeText } = useLayout();
    const maxSize = isWide ? WIDE_MAX_SIZE : MAX_SIZE;
    const size = Math.min(width || maxSize, maxSize);
    const isCompact = isLargeText || (width > 0 && width < MIN_FULL_DATE_WIDTH);
    const label = SEASON_LABELS[season.name];
    const progress = formatSeasonProgress(season);
    const countdown = `${formatCount(season.remainingDayCount, "day")} to go`;

    const renderDate = (dateLabel, date, align) => (
        <View accessible style={styles.date}>
            <Text variant="caption" color="textSecondary" align={align}>
                {dateLabel}
            </Text>
            <Text variant="value" align={align}>
                {formatDate(date, isCompact ? "d MMM" : "d MMMM")}
            </Text>
        </View>
    );

    return (
        <Card>
            <View
                accessible
                role="img"
                aria-label={`${label} is ${progress} complete, ${countdown}`}
                onLayout={handleLayout}
                style={styles.drawing}
            >
                <SeasonRing
                    season={season}
                    size={size}
                    strokeWidth={STROKE_WIDTH}
                    gap={10}
                />
                <View style={styles.overlay}>
                    <CompassDial
                        seasonName={season.name}
                        size={size - 2 * STROKE_WIDTH}
                    />
                </View>
                <View style={styles.overlay}>
                    <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                        {label}
                    </Text>
                    <Text variant="display">{progress}</Text>
                    <Text
                        variant="caption"
                        color="textSecondary"
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                    >
                        {countdown}
                    </Text>
                </View>
            </View>
            <View style={styles.dates}>
                {renderDate("Began", season.startDate, "left")}
                {renderDate("Ends", season.endDate, "right")}
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    drawing: { alignItems: "center", marginTop: SPACING.sm },
    overlay: {
        ...StyleSheet.absoluteFill,
        alignItems: "center",
        justifyContent: "center"
    },
    dates: { flexDirection: "row", gap: SPACING.sm },
    date: { flex: 1 }
});

export default SeasonCompass;
