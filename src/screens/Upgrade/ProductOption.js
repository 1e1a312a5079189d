import { StyleSheet, View } from "react-native";

import Card from "@/components/Card";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { useTheme } from "@/hooks/useTheme";
import { SPACING } from "@/theme/metrics";

import { describeProduct } from "./describeProduct";

const BORDER_WIDTH = 2;

const ProductOption = ({ product, isSelected, ...cardProps }) => {
    const theme = useTheme();
    const { isLargeText } = useLayout();
    const { name, billing } = describeProduct(product);

    return (
        <Card
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}, ${product.price}, ${billing}`}
            style={[
                styles.card,
                { borderColor: isSelected ? theme.accent : theme.surface }
            ]}
            {...cardProps}
        >
            <Icon
                name={isSelected ? "radio-button-on" : "radio-button-off"}
                size={22}
                color={isSelected ? "accent" : "textSecondary"}
            />
            <View style={[styles.content, !isLargeText && styles.inlineContent]}>
                <View style={styles.titles}>
                    <Text variant="heading">{name}</Text>
                    <Text variant="caption" color="textSecondary">
                        {billing}
                    </Text>
                </View>
                <Text variant="value">{product.price}</Text>
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        alignItems: "center",
        paddingVertical: SPACING.md - BORDER_WIDTH,
        paddingHorizontal: SPACING.lg - BORDER_WIDTH,
        borderWidth: BORDER_WIDTH
    },
    content: { flex: 1, gap: SPACING.sm },
    inlineContent: { flexDirection: "row", alignItems: "center" },
    titles: { flexGrow: 1, flexShrink: 1 }
});

export default ProductOption;
