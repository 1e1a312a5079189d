import { StyleSheet, View } from "react-native";

import { useGoBack } from "@/hooks/useGoBack";
import { useLayout } from "@/hooks/useLayout";
import { SPACING } from "@/theme/metrics";

import IconButton from "../IconButton";
import Text from "../Text";

/** The header of a pushed screen: Back, the title, and a short `detail` beside or below it. */
const StackHeader = ({ title, detail }) => {
    const goBack = useGoBack();
    const { isLargeText } = useLayout();

    return (
        <View style={styles.header}>
            <IconButton icon="chevron-back" size={26} label="Back" onPress={goBack} />
            <View style={[styles.texts, !isLargeText && styles.row]}>
                <Text role="heading" variant="value" style={styles.title}>
                    {title}
                </Text>
                {detail && (
                    <Text
                        variant="caption"
                        color="textSecondary"
                        numberOfLines={1}
                        style={!isLargeText && styles.trailingDetail}
                    >
                        {detail}
                    </Text>
                )}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center", marginLeft: -SPACING.sm },
    texts: { flex: 1 },
    row: { flexDirection: "row", alignItems: "center" },
    title: { flexShrink: 1 },
    trailingDetail: { flex: 1, paddingLeft: SPACING.md, textAlign: "right" }
});

export default StackHeader;
