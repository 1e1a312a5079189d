import { View } from "react-native";

import Text from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";

import { MAX_TABLE_FONT_SCALE } from "./tableLayout";

/** A value with an optional note below it. */
const MonthCell = ({ text, note, variant, color, align = "right", style }) => {
    const { isNarrow, isLargeText } = useLayout();
    const defaultVariant = isNarrow || isLargeText ? "caption" : "body";

    return (
        <View style={style}>
            <Text
                variant={variant ?? defaultVariant}
                color={color}
                align={align}
                maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
            >
                {text}
            </Text>
            {note && (
                <Text variant="axis" color={color ?? "textSecondary"} align={align}>
                    {note}
                </Text>
            )}
        </View>
    );
};

export default MonthCell;
