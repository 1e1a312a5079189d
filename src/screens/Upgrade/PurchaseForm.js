import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "@/components/Button";
import PurchaseNotice from "@/components/PurchaseNotice";
import Text from "@/components/Text";
import { SPACING } from "@/theme/metrics";

import ProductOption from "./ProductOption";
import { describeProduct } from "./describeProduct";

const PurchaseForm = ({ products, status, isBusy, onPurchase }) => {
    const [selectedProduct, setSelectedProduct] = useState(products[0]);
    const { actionLabel, terms } = describeProduct(selectedProduct);
    const isPurchasing = status === "purchasing";

    return (
        <>
            <View role="radiogroup" aria-label="Plan" style={styles.options}>
                {products.map((product) => (
                    <ProductOption
                        key={product.id}
                        product={product}
                        isSelected={product === selectedProduct}
                        disabled={isBusy}
                        onPress={() => setSelectedProduct(product)}
                    />
                ))}
            </View>
            <PurchaseNotice status={status} />
            <Button
                label={isPurchasing ? "Waiting for the store" : actionLabel}
                isBusy={isPurchasing}
                disabled={status === "restoring"}
                onPress={() => onPurchase(selectedProduct.id)}
            />
            <Text variant="caption" color="textSecondary" align="center">
                {`${terms}\nThe core features stay free.`}
            </Text>
        </>
    );
};

const styles = StyleSheet.create({
    options: { gap: SPACING.sm }
});

export default PurchaseForm;
