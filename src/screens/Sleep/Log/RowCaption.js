import { StyleSheet, View, useWindowDimensions } from "react-native";

import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { DEFAULT_MAX_FONT_SCALE, TYPOGRAPHY } from "@/theme/typography";

const RowCaption = ({ icon, text }) => {
    const fontScale = Math.min(useWindowDimensions().fontScale, DEFAULT_MAX_FONT_SCALE);

    if (!text) return null;

    return (
        <View style={styles.row}>
            <View
                style={[
                    styles.icon,
                    { height: TYPOGRAPHY.caption.lineHeight * fontScale }
                ]}
            >
                <Icon name={icon} size={13} color="textSecondary" />
            </View>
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
    icon: { justifyContent: "center" },
    text: { flex: 1 }
});

export default RowCaption;
