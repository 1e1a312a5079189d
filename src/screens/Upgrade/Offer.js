import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import Button from "@/components/Button";
import PurchaseNotice from "@/components/PurchaseNotice";
import { SPACING } from "@/theme/metrics";

import PurchaseForm from "./PurchaseForm";
import StoreStatus from "./StoreStatus";
import { useProducts } from "./useProducts";

const LEGAL_LINKS = [
    { label: "Terms", href: "/terms" },
    { label: "Privacy", href: "/privacy" }
];

/** `purchases` is the result of usePurchases. */
const Offer = ({ purchases }) => {
    const { status, isBusy, startPurchase, startRestore } = purchases;
    const { products, reloadProducts } = useProducts();

    return (
        <>
            {products?.length > 0 ? (
                <PurchaseForm
                    products={products}
                    status={status}
                    isBusy={isBusy}
                    onPurchase={startPurchase}
                />
            ) : (
                <>
                    <StoreStatus isLoading={products === null} onRetry={reloadProducts} />
                    <PurchaseNotice status={status} />
                </>
            )}
            <View style={styles.links}>
                <Button
                    variant="plain"
                    label="Restore purchases"
                    isBusy={status === "restoring"}
                    disabled={status === "purchasing"}
                    onPress={startRestore}
                    style={styles.link}
                />
                {LEGAL_LINKS.map(({ label, href }) => (
                    <Button
                        key={href}
                        role="link"
                        variant="plain"
                        tone="textSecondary"
                        label={label}
                        onPress={() => router.push(href)}
                        style={styles.link}
                    />
                ))}
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    links: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "center",
        marginTop: -SPACING.sm
    },
    link: { paddingHorizontal: SPACING.md }
});

export default Offer;
