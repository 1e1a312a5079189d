import { StyleSheet, View } from "react-native";

import Card from "@/components/Card";
import Figure from "@/components/Figure";
import NightLightNote from "@/components/NightLightNote";
import Text from "@/components/Text";
import { MAX_LIKELY_DURATION_MIN } from "@/domain/schemas/nightSchema";
import { calculateNightDurationMin, hasClockChange } from "@/domain/sleep/nightTimes";
import { useLightPlace } from "@/hooks/useLightPlace";
import { SPACING } from "@/theme/metrics";
import { TYPOGRAPHY } from "@/theme/typography";
import { formatDuration } from "@/utils/formatDuration";

import DraggableNightBar from "./DraggableNightBar";
import DurationMessage from "./DurationMessage";

// Messages are below the bar, so that one that appears during a drag does not move it.
const DurationCard = ({ night, error, onChange }) => {
    const place = useLightPlace(night);
    const durationMin = calculateNightDurationMin(night);

    return (
        <Card style={styles.card}>
            <View style={styles.duration}>
                {durationMin === null ? (
                    <Text color="textSecondary" align="center">
                        Set both times to see how long you slept. Everything here is
                        optional.
                    </Text>
                ) : (
                    <Figure variant="display" align="center">
                        {formatDuration(Math.max(0, durationMin))}
                    </Figure>
                )}
            </View>
            <DraggableNightBar night={night} place={place} onChange={onChange} />
            <NightLightNote night={night} place={place} />
            {hasClockChange(night) && (
                <Text variant="caption" color="textSecondary" align="center">
                    The clocks changed that night. This is the time that really passed.
                </Text>
            )}
            {error && (
                <DurationMessage
                    tone="danger"
                    title={error}
                    message="Change or clear a time to save this night."
                />
            )}
            {!error && durationMin > MAX_LIKELY_DURATION_MIN && (
                <DurationMessage
                    tone="sleep"
                    title="Is that right?"
                    message="Morning and evening are easy to mix up."
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: SPACING.sm },
    duration: { minHeight: TYPOGRAPHY.display.lineHeight, justifyContent: "center" }
});

export default DurationCard;
