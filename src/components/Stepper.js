import { StyleSheet, View } from "react-native";

import IconButton from "./IconButton";
import Text from "./Text";

/** Shows valueText between "Decrease <label>" and "Increase <label>" buttons. */
const Stepper = ({
    label,
    valueText,
    onDecrease,
    onIncrease,
    canDecrease = true,
    canIncrease = true,
    tone = "accent",
    valueWidth = 40
}) => (
    <View style={styles.stepper}>
        <IconButton
            icon="remove-circle-outline"
            size={28}
            label={`Decrease ${label}`}
            color={tone}
            disabled={!canDecrease}
            onPress={onDecrease}
        />
        <Text
            variant="heading"
            align="center"
            aria-live="polite"
            style={{ minWidth: valueWidth }}
        >
            {valueText}
        </Text>
        <IconButton
            icon="add-circle-outline"
            size={28}
            label={`Increase ${label}`}
            color={tone}
            disabled={!canIncrease}
            onPress={onIncrease}
        />
    </View>
);

const styles = StyleSheet.create({
    // The margin aligns the icon, not its touch target, with the card's padding.
    stepper: { flexDirection: "row", alignItems: "center", marginRight: -8 }
});

export default Stepper;
