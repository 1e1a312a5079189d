import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Button from "@/components/Button";
import Card from "@/components/Card";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { useGoBack } from "@/hooks/useGoBack";
import { selectEntitlement } from "@/state/reducers/entitlementReducer";
import { selectPlusSummary } from "@/state/selectors/entitlementSelectors";
import { SPACING } from "@/theme/metrics";

const TITLES = {
    idle: "You have Plus",
    restoring: "Purchase restored",
    restored: "Purchase restored"
};

/** status comes from usePurchases; "idle" means that Plus was already unlocked. */
const PlusConfirmation = ({ status }) => {
    const { kind } = useSelector(selectEntitlement);
    const summary = useSelector(selectPlusSummary);
    const goBack = useGoBack();
    const title = TITLES[status] ?? "Welcome to Plus";

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(title);
    }, [title]);

    return (
        <>
            <Card style={styles.card}>
                <Icon name="checkmark-circle" size={44} color="accent" />
                <Text role="heading" variant="value" align="center">
                    {title}
                </Text>
                <Text color="textSecondary" align="center">
                    {summary}
                </Text>
            </Card>
            <Button label="Continue" onPress={goBack} />
            {kind !== "lifetime" && (
                <Text variant="caption" color="textSecondary" align="center">
                    Change or cancel your plan in your store account.
                </Text>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    card: { alignItems: "center", gap: SPACING.xs, padding: SPACING.xl }
});

export default PlusConfirmation;
