import { StyleSheet, View } from "react-native";

import GradientCard from "@/components/GradientCard";
import NightBar from "@/components/NightBar";
import Text from "@/components/Text";
import { calculateClockSpan, calculateNightAxis } from "@/domain/sleep/nightAxis";
import { useLayout } from "@/hooks/useLayout";
import { SPACING } from "@/theme/metrics";

// The drawing is the same for everyone: three nights of a spring at 50° north.
const DRAWING_PLACE = { lat: 50, lng: 0, timeZone: "UTC" };
const DRAWING_NIGHTS = [
    { date: "2027-05-01", bedtime: "22:40", wakeTime: "06:20" },
    { date: "2027-04-10", bedtime: "23:40", wakeTime: "07:30" },
    { date: "2027-03-20", bedtime: "23:00", wakeTime: "06:50" }
];
const DRAWING_AXIS = calculateNightAxis(DRAWING_NIGHTS.map(calculateClockSpan));

const IntroCard = () => {
    const { isWide } = useLayout();

    return (
        <GradientCard style={isWide && styles.wideCard}>
            <View style={[styles.stack, isWide && styles.column]}>
                <Text role="heading" variant="value">
                    Bring your history
                </Text>
                <Text>
                    Choose a CSV file from another sleep app. You see a preview first, and
                    the nights in your log stay as they are.
                </Text>
            </View>
            <View aria-hidden style={[styles.stack, isWide && styles.column]}>
                {DRAWING_NIGHTS.map((night) => (
                    <NightBar
                        key={night.date}
                        date={night.date}
                        spans={[calculateClockSpan(night)]}
                        axis={DRAWING_AXIS}
                        place={DRAWING_PLACE}
                    />
                ))}
            </View>
        </GradientCard>
    );
};

const styles = StyleSheet.create({
    wideCard: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.xxl,
        padding: SPACING.xl
    },
    stack: { gap: SPACING.xs },
    column: { flex: 1 }
});

export default IntroCard;
