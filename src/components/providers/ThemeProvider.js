import * as SystemUI from "expo-system-ui";
import { useEffect, useState } from "react";
import { AccessibilityInfo, useColorScheme } from "react-native";
import { useSelector } from "react-redux";

import { ReducedMotionContext } from "@/hooks/useReducedMotion";
import { ThemeContext } from "@/hooks/useTheme";
import { selectPaletteName } from "@/state/selectors/themeSelectors";
import { PALETTES } from "@/theme/palettes";

const useSystemReducedMotion = () => {
    const [isEnabled, setIsEnabled] = useState(false);

    useEffect(() => {
        AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
        const subscription = AccessibilityInfo.addEventListener(
            "reduceMotionChanged",
            setIsEnabled
        );

        return () => subscription.remove();
    }, []);

    return isEnabled;
};

const ThemeProvider = ({ children }) => {
    const systemPaletteName = useColorScheme() === "dark" ? "dark" : "light";
    const palette = PALETTES[useSelector(selectPaletteName) ?? systemPaletteName];
    const isSettingEnabled = useSelector((state) => state.settings.reducedMotion);
    const isSystemEnabled = useSystemReducedMotion();

    // The window's color shows during rotation and screen transitions.
    useEffect(() => {
        SystemUI.setBackgroundColorAsync(palette.background);
    }, [palette]);

    return (
        <ThemeContext value={palette}>
            <ReducedMotionContext value={isSettingEnabled || isSystemEnabled}>
                {children}
            </ReducedMotionContext>
        </ThemeContext>
    );
};

export default ThemeProvider;
