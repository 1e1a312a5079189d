import { Stack } from "expo-router";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useTheme } from "@/hooks/useTheme";

import BackgroundTasks from "./BackgroundTasks";
import ScreenInsets from "./ScreenInsets";
import SideBar from "./SideBar";

// Terms and Privacy open above Upgrade. There, iOS would show an ordinary route as a page
// sheet, for which the window's safe area insets are wrong.
const MODAL_ROUTES = ["night", "upgrade", "terms", "privacy"];
const MODAL_OPTIONS = { presentation: "fullScreenModal" };

const renderScreenLayout = ({ route, children }) => (
    <ScreenInsets isModal={MODAL_ROUTES.includes(route.name)}>{children}</ScreenInsets>
);

const RootNavigator = () => {
    const theme = useTheme();
    const { isWide } = useLayout();
    const isReducedMotion = useReducedMotion();

    return (
        <View style={[styles.root, { backgroundColor: theme.background }]}>
            {isWide && <SideBar />}
            <View style={styles.stack}>
                <Stack
                    screenLayout={renderScreenLayout}
                    screenOptions={{
                        headerShown: false,
                        animation: isReducedMotion ? "none" : "default",
                        contentStyle: { backgroundColor: theme.background }
                    }}
                >
                    <Stack.Screen name="(tabs)" />
                    {MODAL_ROUTES.map((name) => (
                        <Stack.Screen key={name} name={name} options={MODAL_OPTIONS} />
                    ))}
                </Stack>
            </View>
            <BackgroundTasks />
        </View>
    );
};

const styles = StyleSheet.create({
    root: { flex: 1, flexDirection: "row" },
    stack: { flex: 1 }
});

export default RootNavigator;
