import { Tabs } from "expo-router/js-tabs";

import { useLayout } from "@/hooks/useLayout";

import InsetOverride from "./InsetOverride";
import TabBar from "./TabBar";
import { TABS } from "./tabs";

const TabNavigator = () => {
    const { isWide } = useLayout();

    return (
        <Tabs
            screenOptions={{ headerShown: false }}
            tabBar={(tabBarProps) => !isWide && <TabBar {...tabBarProps} />}
            screenLayout={({ children }) => (
                <InsetOverride edge="bottom" isCovered={!isWide}>
                    {children}
                </InsetOverride>
            )}
        >
            {TABS.map((tab) => (
                <Tabs.Screen key={tab.routeName} name={tab.routeName} />
            ))}
        </Tabs>
    );
};

export default TabNavigator;
