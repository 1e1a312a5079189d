import { Text as NativeText } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import { FONTS, TYPOGRAPHY } from "@/theme/typography";
import { attachUnits } from "@/utils/attachUnits";

import Text from "./Text";

// A unit is a run of letters with the spaces around it: " h ", " min", " PM".
const UNIT_PATTERN = /(\s[A-Za-z]+\s?)/;
const UNIT_SCALE = 0.58;

/** Renders a measurement such as "7 h 30 min" with units smaller than its digits. */
const Figure = ({ children, variant = "value", color = "text", ...textProps }) => {
    const theme = useTheme();
    const unitStyle = {
        fontFamily: variant === "display" ? FONTS.light : FONTS.regular,
        fontSize: Math.round(TYPOGRAPHY[variant].fontSize * UNIT_SCALE),
        letterSpacing: 0,
        color: color === "text" ? theme.textSecondary : (theme[color] ?? color)
    };

    return (
        <Text variant={variant} color={color} {...textProps}>
            {attachUnits(children)
                .split(UNIT_PATTERN)
                .map((part, index) =>
                    index % 2 === 0 ? (
                        part
                    ) : (
                        <NativeText key={index} style={unitStyle}>
                            {part}
                        </NativeText>
                    )
                )}
        </Text>
    );
};

export default Figure;
