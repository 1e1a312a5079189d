import { StyleSheet, View } from "react-native";

import GradientCard from "@/components/GradientCard";
import Stars from "@/components/sky/Stars";
import { useElementSize } from "@/hooks/useElementSize";
import { SPACING } from "@/theme/metrics";

import ClockFace from "./ClockFace";

const CLOCK_SIZE = 184;

/** A clock under a night sky, above centered children. label summarizes the drawing. */
const ClockHero = ({ label, clockTime, shiftMin, children }) => {
    const [{ width }, handleLayout] = useElementSize();

    return (
        <GradientCard style={styles.card}>
            <View
                accessible
                role="img"
                aria-label={label}
                onLayout={handleLayout}
                style={styles.centered}
            >
                <Stars width={width} height={CLOCK_SIZE} count={36} />
                <ClockFace clockTime={clockTime} shiftMin={shiftMin} size={CLOCK_SIZE} />
            </View>
            <View accessible style={styles.centered}>
                {children}
            </View>
        </GradientCard>
    );
};

const styles = StyleSheet.create({
    card: { gap: SPACING.xs, paddingBottom: SPACING.xl },
    centered: { alignItems: "center" }
});

export default ClockHero;
