import { View } from "react-native";

import Text from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";

import { MAX_TABLE_FONT_SCALE, getEventColumns, tableStyles } from "./tableLayout";

/** Hidden from screen readers, because each row's label names its values. */
const ColumnHeadings = () => {
    const { isWide } = useLayout();

    const renderHeading = (label, style, align = "right") => (
        <Text
            key={label}
            variant="label"
            color="textSecondary"
            align={align}
            maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
            style={style}
        >
            {label}
        </Text>
    );

    return (
        <View aria-hidden style={tableStyles.cells}>
            {renderHeading("Day", tableStyles.dateCell, "left")}
            {getEventColumns(isWide).map(({ label }) =>
                renderHeading(label, tableStyles.eventCell)
            )}
            {renderHeading("Daylight", tableStyles.lengthCell)}
        </View>
    );
};

export default ColumnHeadings;
