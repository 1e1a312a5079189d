import { StyleSheet, View } from "react-native";

import Text from "@/components/Text";
import { useTheme } from "@/hooks/useTheme";
import { RADIUS, SPACING } from "@/theme/metrics";

/** tone is the palette key of the title's color. */
const DurationMessage = ({ tone, title, message }) => {
    const theme = useTheme();

    return (
        <View
            accessible
            role="alert"
            style={[styles.box, { backgroundColor: theme.background }]}
        >
            <Text variant="bodyStrong" color={tone} align="center">
                {title}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
                {message}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    box: { marginTop: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.md }
});

export default DurationMessage;
