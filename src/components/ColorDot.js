import { View } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import { applyOpacity } from "@/theme/colors";

/** A legend swatch. The outline keeps a dark color visible on a dark surface. */
const ColorDot = ({ color, size = 10 }) => {
    const theme = useTheme();

    return (
        <View
            style={{
                width: size,
                height: size,
                borderRadius: size / 2,
                borderWidth: 1,
                borderColor: applyOpacity(theme.text, 0.16),
                backgroundColor: color
            }}
        />
    );
};

export default ColorDot;
