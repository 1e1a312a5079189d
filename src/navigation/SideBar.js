import { useNavigationContainerRef, usePathname } from "expo-router";
import { useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Text from "@/components/Text";
import { useTheme } from "@/hooks/useTheme";
import { FULL_SIDE_BAR_MIN_WIDTH, RADIUS, SPACING } from "@/theme/metrics";

import TabButton from "./TabButton";
import { TABS } from "./tabs";

const FULL_WIDTH = 220;
const RAIL_WIDTH = 92;

/** Replaces the tab bar in a wide window; a narrow rail leaves room for two columns. */
const SideBar = () => {
    const theme = useTheme();
    const insets = useSafeAreaInsets();
    const isFull = useWindowDimensions().width >= FULL_SIDE_BAR_MIN_WIDTH;
    const navigationRef = useNavigationContainerRef();
    const pathname = usePathname();
    const [selectedTab, setSelectedTab] = useState(TABS[0]);

    // A pushed screen keeps the tab below it selected.
    const visibleTab = TABS.find((tab) => tab.href === pathname);
    if (visibleTab && visibleTab !== selectedTab) setSelectedTab(visibleTab);

    // `pop` closes the pushed screens, and `merge` keeps the tab's date or view.
    const openTab = (tab) =>
        navigationRef.navigate(
            "(tabs)",
            { screen: tab.routeName, merge: true },
            { pop: true }
        );

    return (
        <View
            role="tablist"
            style={[
                styles.bar,
                {
                    width: (isFull ? FULL_WIDTH : RAIL_WIDTH) + insets.left,
                    paddingTop: insets.top + SPACING.sm,
                    paddingLeft: insets.left + SPACING.sm,
                    backgroundColor: theme.surface,
                    borderRightColor: theme.border
                }
            ]}
        >
            {isFull && (
                <Text variant="value" style={styles.name}>
                    Sunwake
                </Text>
            )}
            {TABS.map((tab) => (
                <TabButton
                    key={tab.routeName}
                    tab={tab}
                    isInline={isFull}
                    isSelected={tab === selectedTab}
                    onPress={() => openTab(tab)}
                    style={[
                        styles.tab,
                        tab === selectedTab && { backgroundColor: theme.background }
                    ]}
                />
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { gap: SPACING.xs, paddingRight: SPACING.sm, borderRightWidth: 1 },
    name: {
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.sm,
        paddingBottom: SPACING.lg
    },
    tab: { paddingVertical: SPACING.sm, borderRadius: RADIUS.md }
});

export default SideBar;
