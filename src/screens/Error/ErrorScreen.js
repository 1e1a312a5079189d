import { StatusBar } from "expo-status-bar";
import { ScrollView, StyleSheet } from "react-native";

import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import Text from "@/components/Text";
import { useTheme } from "@/hooks/useTheme";
import { SPACING } from "@/theme/metrics";

/** Renders outside the router and the store, so it cannot use <Screen>. */
const ErrorScreen = ({ title, error, onRetry }) => {
    const theme = useTheme();

    return (
        <ScrollView
            style={{ backgroundColor: theme.background }}
            contentContainerStyle={styles.content}
        >
            <StatusBar style={theme.isDark ? "light" : "dark"} />
            <EmptyState
                icon="cloudy-night"
                sky="night"
                title={title}
                message="Nothing was deleted. Try again, or restart your phone if this keeps happening."
            >
                <Button label="Retry" onPress={onRetry} />
                <Text selectable variant="caption" color="textSecondary" align="center">
                    {error.message}
                </Text>
            </EmptyState>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    content: { flexGrow: 1, padding: SPACING.xl }
});

export default ErrorScreen;
