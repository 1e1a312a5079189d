import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";

import Card from "./Card";
import Icon from "./Icon";
import Text from "./Text";

/** A card with an icon, a title or message or both, and optional actions as children. */
const Notice = ({
    icon = "information-circle-outline",
    tone = "accent",
    title,
    message,
    children,
    ...cardProps
}) => (
    <Card {...cardProps}>
        <View style={styles.row}>
            <Icon name={icon} size={22} color={tone} />
            <View style={styles.texts}>
                {title && <Text variant="bodyStrong">{title}</Text>}
                {message && (
                    <Text
                        variant={title ? "caption" : "body"}
                        color={title ? "textSecondary" : "text"}
                    >
                        {message}
                    </Text>
                )}
            </View>
        </View>
        {children}
    </Card>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: SPACING.md },
    texts: { flex: 1, gap: 2 }
});

export default Notice;
