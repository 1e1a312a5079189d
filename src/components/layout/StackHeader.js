import { StyleSheet, View } from "react-native";

import { useGoBack } from "@/hooks/useGoBack";
import { SPACING } from "@/theme/metrics";

import IconButton from "../IconButton";
import Text from "../Text";

/** The header of a pushed screen: Back, the title, then a short `detail` or an action. */
const StackHeader = ({ title, detail, action }) => {
    const goBack = useGoBack();

    return (
        <View style={styles.header}>
            <IconButton icon="chevron-back" size={26} label="Back" onPress={goBack} />
            <Text role="heading" variant="value" style={styles.title}>
                {title}
            </Text>
            <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.detail}
            >
                {detail}
            </Text>
            {action}
        </View>
    );
};

const styles = StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center", marginLeft: -SPACING.sm },
    title: { flexShrink: 1 },
    detail: { flex: 1, paddingLeft: SPACING.md, textAlign: "right" }
});

export default StackHeader;
