import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { BUTTON_HEIGHT, SPACING } from "@/theme/metrics";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * A row of a ListGroup. With onPress it is a button that ends in accessoryIcon, or in a
 * lock when isLocked. `leading` replaces the icon and `trailing` follows the text, both
 * inside the button; `control` is a separate control at the end of the row.
 */
const ListRow = ({
    title,
    subtitle,
    value,
    icon,
    iconColor = "accent",
    leading,
    trailing,
    control,
    onPress,
    isLocked = false,
    accessoryIcon = onPress && !control ? "chevron-forward" : null,
    ...contentProps
}) => {
    const { isLargeText } = useLayout();
    const Content = onPress ? Touchable : View;
    const trailingIcon = isLocked ? "lock-closed" : accessoryIcon;
    const label = [title, subtitle, value, isLocked && "needs Plus"]
        .filter(Boolean)
        .join(", ");

    return (
        <View style={styles.row}>
            <Content
                accessible
                aria-label={label}
                onPress={onPress}
                style={styles.content}
                {...contentProps}
            >
                {leading ?? (icon && <Icon name={icon} color={iconColor} />)}
                <View style={[styles.texts, !isLargeText && styles.inlineTexts]}>
                    <View style={!isLargeText && styles.inlineTitles}>
                        <Text variant={subtitle ? "bodyStrong" : "body"}>{title}</Text>
                        {subtitle && (
                            <Text variant="caption" color="textSecondary">
                                {subtitle}
                            </Text>
                        )}
                    </View>
                    {value && (
                        <Text
                            color="textSecondary"
                            style={!isLargeText && styles.inlineValue}
                        >
                            {value}
                        </Text>
                    )}
                </View>
                {trailing}
                {trailingIcon && (
                    <Icon name={trailingIcon} size={16} color="textSecondary" />
                )}
            </Content>
            {control}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
    content: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.md,
        minHeight: BUTTON_HEIGHT,
        paddingVertical: SPACING.md
    },
    texts: { flex: 1 },
    inlineTexts: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
    inlineTitles: { flex: 1 },
    inlineValue: { maxWidth: "60%", textAlign: "right" }
});

export default ListRow;
