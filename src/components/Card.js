import { StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import { RADIUS, SPACING } from "@/theme/metrics";

import Text from "./Text";
import Touchable from "./Touchable";

/** A rounded surface with an optional title. With onPress it is a button. */
const Card = ({ title, children, style, ...containerProps }) => {
    const theme = useTheme();
    const Container = containerProps.onPress ? Touchable : View;

    return (
        <Container
            style={[styles.card, { backgroundColor: theme.surface }, style]}
            {...containerProps}
        >
            {title && (
                <Text role="heading" variant="label" color="textSecondary">
                    {title}
                </Text>
            )}
            {children}
        </Container>
    );
};

const styles = StyleSheet.create({
    card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.lg }
});

export default Card;
