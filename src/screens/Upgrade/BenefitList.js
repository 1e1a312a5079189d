import { StyleSheet, View } from "react-native";

import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { SPACING } from "@/theme/metrics";

import { listBenefits } from "./benefits";

/** Lists what Plus unlocks, leading with feature. A wide window adds the descriptions. */
const BenefitList = ({ feature }) => {
    const { isWide } = useLayout();

    return (
        <View role="list" style={[styles.list, isWide && styles.wideList]}>
            {listBenefits(feature).map((benefit) => (
                <View key={benefit.feature} accessible role="listitem" style={styles.row}>
                    <Icon name={benefit.icon} size={isWide ? 22 : 18} color="accent" />
                    <View style={styles.texts}>
                        <Text
                            variant={
                                isWide || benefit.feature === feature
                                    ? "bodyStrong"
                                    : "body"
                            }
                        >
                            {benefit.title}
                        </Text>
                        {isWide && (
                            <Text variant="caption" color="textSecondary">
                                {benefit.description}
                            </Text>
                        )}
                    </View>
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    list: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
    wideList: { gap: SPACING.lg, paddingTop: SPACING.sm },
    row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
    texts: { flex: 1 }
});

export default BenefitList;
