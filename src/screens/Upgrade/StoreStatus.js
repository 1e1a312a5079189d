import { ActivityIndicator, StyleSheet } from "react-native";

import Button from "@/components/Button";
import Card from "@/components/Card";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { useTheme } from "@/hooks/useTheme";
import { SPACING } from "@/theme/metrics";

/** Stands in for the plans while they load, and when the store offers none. */
const StoreStatus = ({ isLoading, onRetry }) => {
    const theme = useTheme();

    if (isLoading) {
        return (
            <Card accessible aria-busy style={styles.card}>
                <ActivityIndicator size="large" color={theme.accent} />
                <Text color="textSecondary">Loading prices</Text>
            </Card>
        );
    }
    return (
        <Card style={styles.card}>
            <Icon name="cloud-offline-outline" size={36} color="accent" />
            <Text role="heading" variant="heading" align="center">
                The store is not available
            </Text>
            <Text color="textSecondary" align="center">
                Plus cannot be bought right now. The core features are free and keep
                working.
            </Text>
            <Button variant="tinted" isCompact label="Try again" onPress={onRetry} />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {
        minHeight: 240,
        alignItems: "center",
        justifyContent: "center",
        padding: SPACING.xl
    }
});

export default StoreStatus;
