import { StyleSheet, View } from "react-native";

import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { SPACING } from "@/theme/metrics";

const FileName = ({ name }) => (
    <View style={styles.row}>
        <Icon name="document-text-outline" size={15} color="textSecondary" />
        <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.name}
        >
            {name}
        </Text>
    </View>
);

const styles = StyleSheet.create({
    row: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: SPACING.xs },
    name: { flexShrink: 1 }
});

export default FileName;
