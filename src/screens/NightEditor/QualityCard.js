import { StyleSheet, View } from "react-native";

import Card from "@/components/Card";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { MAX_QUALITY, QUALITY_VALUES } from "@/domain/schemas/nightSchema";
import { useTheme } from "@/hooks/useTheme";
import { RADIUS, SPACING } from "@/theme/metrics";

import ClearButton from "./ClearButton";

const TITLE = "How did you sleep?";

const QualityCard = ({ quality, onChange }) => {
    const theme = useTheme();

    return (
        <Card title={TITLE} style={styles.card}>
            <View role="radiogroup" aria-label={TITLE} style={styles.options}>
                {QUALITY_VALUES.map((value) => {
                    const isSelected = value === quality;

                    return (
                        <Touchable
                            key={value}
                            role="radio"
                            aria-checked={isSelected}
                            aria-label={`Quality ${value} of ${MAX_QUALITY}`}
                            onPress={() => onChange(value)}
                            style={[
                                styles.option,
                                {
                                    backgroundColor: isSelected
                                        ? theme.sleep
                                        : theme.background
                                }
                            ]}
                        >
                            <Text
                                variant="heading"
                                color={isSelected ? "onSleep" : "text"}
                            >
                                {value}
                            </Text>
                        </Touchable>
                    );
                })}
            </View>
            <View style={styles.scale}>
                <Text variant="caption" color="textSecondary">
                    Restless
                </Text>
                <Text variant="caption" color="textSecondary">
                    Restful
                </Text>
            </View>
            {quality !== null && (
                <ClearButton
                    fieldName="quality"
                    onPress={() => onChange(null)}
                    style={styles.clear}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: SPACING.sm },
    options: { flexDirection: "row", gap: SPACING.sm, marginTop: SPACING.xs },
    option: {
        flex: 1,
        minHeight: 48,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.md
    },
    scale: { flexDirection: "row", justifyContent: "space-between" },
    clear: { position: "absolute", top: 2, right: 0 }
});

export default QualityCard;
