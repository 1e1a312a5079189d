import { StyleSheet } from "react-native";

import Icon from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { BUTTON_HEIGHT, SPACING } from "@/theme/metrics";
import { FONTS } from "@/theme/typography";

/** An item of the tab bar or the side bar; isInline puts the label beside the icon. */
const TabButton = ({ tab, isSelected, isInline = false, onPress, style }) => {
    const color = isSelected ? "accent" : "textSecondary";

    return (
        <Touchable
            role="tab"
            aria-label={tab.label}
            aria-selected={isSelected}
            onPress={onPress}
            style={[styles.button, isInline && styles.inline, style]}
        >
            <Icon
                name={isSelected ? tab.icon : `${tab.icon}-outline`}
                size={24}
                color={color}
            />
            <Text
                variant={isInline ? "bodyStrong" : "axis"}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={styles.label}
            >
                {tab.label}
            </Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        minHeight: BUTTON_HEIGHT,
        alignItems: "center",
        justifyContent: "center",
        gap: 2
    },
    inline: {
        flexDirection: "row",
        justifyContent: "flex-start",
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg
    },
    label: { fontFamily: FONTS.medium }
});

export default TabButton;
