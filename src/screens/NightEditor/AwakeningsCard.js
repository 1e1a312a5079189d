import { StyleSheet } from "react-native";

import Card from "@/components/Card";
import Stepper from "@/components/Stepper";
import Text from "@/components/Text";
import { MAX_AWAKENINGS } from "@/domain/schemas/nightSchema";
import { SPACING } from "@/theme/metrics";

import ClearButton from "./ClearButton";

/** From no answer (null), minus gives 0 and plus gives 1. */
const AwakeningsCard = ({ awakenings, onChange }) => {
    const isSet = awakenings !== null;

    return (
        <Card style={styles.card}>
            <Text style={styles.label}>Times awake</Text>
            {isSet && (
                <ClearButton fieldName="times awake" onPress={() => onChange(null)} />
            )}
            <Stepper
                label="times awake"
                tone="sleep"
                valueText={isSet ? String(awakenings) : "–"}
                valueWidth={28}
                canDecrease={awakenings !== 0}
                canIncrease={awakenings !== MAX_AWAKENINGS}
                onDecrease={() => onChange(isSet ? awakenings - 1 : 0)}
                onIncrease={() => onChange(isSet ? awakenings + 1 : 1)}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        alignItems: "center",
        gap: 0,
        paddingVertical: SPACING.sm
    },
    label: { flex: 1 }
});

export default AwakeningsCard;
