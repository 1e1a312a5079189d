import { StyleSheet } from "react-native";

import { SKY_COLORS } from "@/theme/colors";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";

import Icon from "../Icon";
import Text from "../Text";
import Touchable from "../Touchable";

/** A translucent button on the sky: round with only an icon, a pill with `text`. */
const SkyButton = ({ label, icon, text, trailingIcon, style, ...touchableProps }) => (
    <Touchable
        aria-label={label}
        style={[styles.button, text && styles.pill, style]}
        {...touchableProps}
    >
        {icon && <Icon name={icon} size={text ? 16 : 20} color={SKY_COLORS.text} />}
        {text && (
            <Text
                variant="bodyStrong"
                color={SKY_COLORS.text}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={styles.text}
            >
                {text}
            </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} color={SKY_COLORS.text} />}
    </Touchable>
);

const styles = StyleSheet.create({
    button: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: SPACING.sm,
        minWidth: TOUCH_TARGET_SIZE,
        height: TOUCH_TARGET_SIZE,
        borderRadius: RADIUS.pill,
        backgroundColor: SKY_COLORS.control
    },
    pill: { flexShrink: 1, paddingHorizontal: SPACING.lg },
    text: { flexShrink: 1 }
});

export default SkyButton;
