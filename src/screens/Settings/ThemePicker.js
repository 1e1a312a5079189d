import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import ListGroup from "@/components/ListGroup";
import { THEME_NAMES } from "@/domain/schemas/settingsSchema";
import { useGuardedDispatch } from "@/hooks/useGuardedDispatch";
import { usePlusGate } from "@/hooks/usePlusGate";
import { selectSettings, updateSettings } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";
import { PALETTES, isPaidTheme } from "@/theme/palettes";

import ThemeOption from "./ThemeOption";

const THEME_LABELS = {
    auto: "Auto by daylight",
    light: "Light",
    dark: "Dark",
    dawn: "Dawn",
    dusk: "Dusk",
    ocean: "Ocean",
    forest: "Forest"
};

const AUTO_PALETTES = [PALETTES.light, PALETTES.dark];

const ThemePicker = () => {
    const { theme: selectedTheme } = useSelector(selectSettings);
    const { isPlus, requirePlus } = usePlusGate();
    const guardedDispatch = useGuardedDispatch();
    const isLocked = (theme) => isPaidTheme(theme) && !isPlus;

    const chooseTheme = (theme) => {
        const saveTheme = () => guardedDispatch(updateSettings({ theme }));

        if (isPaidTheme(theme)) requirePlus("themes", saveTheme);
        else saveTheme();
    };

    return (
        <ListGroup
            title="Theme"
            footer={
                isLocked(selectedTheme)
                    ? `${THEME_LABELS[selectedTheme]} is kept as your choice and returns with Plus.`
                    : "Auto is light from sunrise to sunset at your place."
            }
        >
            <View role="radiogroup" aria-label="Theme" style={styles.grid}>
                {THEME_NAMES.map((theme) => (
                    <ThemeOption
                        key={theme}
                        label={THEME_LABELS[theme]}
                        palettes={theme === "auto" ? AUTO_PALETTES : [PALETTES[theme]]}
                        isSelected={theme === selectedTheme}
                        isLocked={isLocked(theme)}
                        onPress={() => chooseTheme(theme)}
                        style={theme === "auto" ? styles.fullRow : styles.thirdOfRow}
                    />
                ))}
            </View>
        </ListGroup>
    );
};

const styles = StyleSheet.create({
    grid: {
        flexDirection: "row",
        flexWrap: "wrap",
        marginHorizontal: -SPACING.sm,
        paddingTop: SPACING.xs
    },
    fullRow: { width: "100%" },
    thirdOfRow: { width: "33.33%" }
});

export default ThemePicker;
