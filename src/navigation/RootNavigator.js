import { Stack } from "expo-router";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useTheme } from "@/hooks/useTheme";

import BackgroundTasks from "./BackgroundTasks";
import InsetOverride from "./InsetOverride";
import SideBar from "./SideBar";

const MODAL_OPTIONS = { presentation: "fullScreenModal" };

const RootNavigator = () => {
    const theme = useTheme();
    const { isWide } = useLayout();
    const isReducedMotion = useReducedMotion();

    return (
        <View style={[styles.root, { backgroundColor: theme.background }]}>
            {isWide && <SideBar />}
            <View style={styles.stack}>
                <InsetOverride edge="left" isCovered={isWide}>
                    <Stack
                        screenOptions={{
                            headerShown: false,
                            animation: isReducedMotion ? "none" : "default",
                            contentStyle: { backgroundColor: theme.background }
                        }}
                    >
                        <Stack.Screen name="(tabs)" />
                        <Stack.Screen name="night" options={MODAL_OPTIONS} />
                        <Stack.Screen name="upgrade" options={MODAL_OPTIONS} />
                    </Stack>
                </InsetOverride>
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
