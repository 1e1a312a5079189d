import { StyleSheet } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/theme/metrics";

import Icon from "./Icon";
import Touchable from "./Touchable";

/** A round 44-point button; color and background are palette keys. */
const IconButton = ({
    icon,
    label,
    size = 22,
    color = "accent",
    background,
    style,
    ...touchableProps
}) => {
    const theme = useTheme();

    return (
        <Touchable
            aria-label={label}
            style={[styles.button, { backgroundColor: theme[background] }, style]}
            {...touchableProps}
        >
            <Icon name={icon} size={size} color={color} />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET_SIZE,
        height: TOUCH_TARGET_SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.pill
    }
});

export default IconButton;
