import { StyleSheet, View } from "react-native";

import SegmentedControl from "@/components/SegmentedControl";
import TextField from "@/components/TextField";
import { applyCoordinateSign, isNegativeCoordinate } from "@/domain/places/coordinates";
import { SPACING } from "@/theme/metrics";

const AXES = {
    lat: { label: "Latitude", example: "52.52", hemispheres: ["North", "South"] },
    lng: { label: "Longitude", example: "13.40", hemispheres: ["East", "West"] }
};

/** Decimal keypads have no minus key, so a hemisphere control sets the sign of the text. */
const CoordinateField = ({ axis, value, onChangeText, ...fieldProps }) => {
    const { label, example, hemispheres } = AXES[axis];
    const [positiveLabel, negativeLabel] = hemispheres;

    return (
        <TextField
            label={label}
            placeholder={`e.g. ${example}`}
            value={value}
            onChangeText={onChangeText}
            inputMode="decimal"
            enterKeyHint="done"
            autoComplete="off"
            autoCorrect={false}
            trailing={
                <View style={styles.hemispheres}>
                    <SegmentedControl
                        label={`${label} direction`}
                        options={[
                            { value: false, label: positiveLabel },
                            { value: true, label: negativeLabel }
                        ]}
                        value={isNegativeCoordinate(value, axis)}
                        onChange={(isNegative) =>
                            onChangeText(applyCoordinateSign(value, isNegative))
                        }
                    />
                </View>
            }
            {...fieldProps}
        />
    );
};

const styles = StyleSheet.create({
    hemispheres: { width: 144, marginRight: SPACING.xs }
});

export default CoordinateField;
