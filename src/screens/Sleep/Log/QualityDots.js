import { StyleSheet, View } from "react-native";

import { QUALITY_VALUES } from "@/domain/schemas/nightSchema";
import { useTheme } from "@/hooks/useTheme";

const DOT_SIZE = 6;

const QualityDots = ({ quality }) => {
    const theme = useTheme();

    return (
        <View style={styles.row}>
            {QUALITY_VALUES.map((value) => (
                <View
                    key={value}
                    style={[
                        styles.dot,
                        { backgroundColor: value <= quality ? theme.sleep : theme.border }
                    ]}
                />
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: 3 },
    dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 }
});

export default QualityDots;
