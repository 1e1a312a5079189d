import { StyleSheet, View } from "react-native";

import Icon from "@/components/Icon";
import Text from "@/components/Text";

const RowCaption = ({ icon, text }) => {
    if (!text) return null;

    return (
        <View style={styles.row}>
            <Icon name={icon} size={13} color="textSecondary" style={styles.icon} />
            <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={2}
                style={styles.text}
            >
                {text}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: 6 },
    icon: { marginTop: 2 },
    text: { flex: 1 }
});

export default RowCaption;
