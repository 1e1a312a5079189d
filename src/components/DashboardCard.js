import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";

import Card from "./Card";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * A card that opens href; a screen reader reads its title and content as one button.
 * `leading` is a drawing beside the content, and `footer` holds separate controls.
 */
const DashboardCard = ({
    title,
    icon,
    iconColor = "accent",
    href,
    leading,
    footer,
    children
}) => (
    <Card style={styles.card}>
        <Touchable onPress={() => router.navigate(href)} style={styles.link}>
            {leading}
            <View style={styles.content}>
                <View style={styles.header}>
                    <Icon name={icon} size={16} color={iconColor} />
                    <Text variant="label" color="textSecondary" style={styles.title}>
                        {title}
                    </Text>
                    <Icon name="chevron-forward" size={14} color="textSecondary" />
                </View>
                {children}
            </View>
        </Touchable>
        {footer && <View style={styles.footer}>{footer}</View>}
    </Card>
);

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: 0, padding: 0 },
    link: { flexGrow: 1, flexDirection: "row", gap: SPACING.lg, padding: SPACING.lg },
    content: { flex: 1 },
    header: {
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        marginBottom: SPACING.sm
    },
    title: { flex: 1 },
    footer: {
        marginTop: -SPACING.xs,
        paddingHorizontal: SPACING.lg,
        paddingBottom: SPACING.lg
    }
});

export default DashboardCard;
