import { View } from "react-native";

import Figure from "./Figure";
import Text from "./Text";

/** A caption above a Figure, with an optional note below. */
const LabeledFigure = ({ label, value, note, variant = "value", align, style }) => (
    <View accessible style={style}>
        <Text variant="caption" color="textSecondary" align={align}>
            {label}
        </Text>
        {/\d/.test(value) ? (
            <Figure variant={variant} align={align}>
                {value}
            </Figure>
        ) : (
            <Text variant="bodyStrong" align={align} style={{ paddingVertical: 4 }}>
                {value}
            </Text>
        )}
        {note && (
            <Text variant="caption" color="textSecondary" align={align}>
                {note}
            </Text>
        )}
    </View>
);

export default LabeledFigure;
