import { StyleSheet, Switch, View } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import { SKY_COLORS } from "@/theme/colors";

import ListRow from "./ListRow";

/** A ListRow that toggles as a whole, so that its touch target is the full row. */
const SwitchRow = ({ isOn, onChange, disabled, ...rowProps }) => {
    const theme = useTheme();

    return (
        <ListRow
            role="switch"
            aria-checked={isOn}
            disabled={disabled}
            onPress={() => onChange(!isOn)}
            control={
                <View aria-hidden style={styles.control}>
                    <Switch
                        value={isOn}
                        disabled={disabled}
                        onValueChange={onChange}
                        trackColor={{ false: theme.textSecondary, true: theme.accent }}
                        thumbColor={SKY_COLORS.text}
                    />
                </View>
            }
            {...rowProps}
        />
    );
};

const styles = StyleSheet.create({
    control: { justifyContent: "center" }
});

export default SwitchRow;
