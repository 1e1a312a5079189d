import Ionicons from "@expo/vector-icons/Ionicons";

import { useTheme } from "@/hooks/useTheme";

/** A decorative Ionicons glyph; color is a palette key or a literal color. */
const Icon = ({ name, size = 20, color = "text", style }) => {
    const theme = useTheme();

    return (
        <Ionicons
            aria-hidden
            name={name}
            size={size}
            color={theme[color] ?? color}
            style={style}
        />
    );
};

export default Icon;
