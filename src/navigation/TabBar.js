import { StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/useTheme";

import TabButton from "./TabButton";
import { TABS } from "./tabs";

const TabBar = ({ state, navigation, insets }) => {
    const theme = useTheme();

    const openTab = (tab) => {
        const route = state.routes.find(({ name }) => name === tab.routeName);

        // useScrollToTop listens to tabPress. The params hold the tab's date or view.
        navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
        navigation.navigate(route.name, route.params);
    };

    return (
        <View
            role="tablist"
            style={[
                styles.bar,
                {
                    backgroundColor: theme.surface,
                    borderTopColor: theme.border,
                    paddingBottom: insets.bottom,
                    paddingLeft: insets.left,
                    paddingRight: insets.right
                }
            ]}
        >
            {TABS.map((tab) => (
                <TabButton
                    key={tab.routeName}
                    tab={tab}
                    isSelected={tab.routeName === state.routes[state.index].name}
                    onPress={() => openTab(tab)}
                    style={styles.tab}
                />
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { flexDirection: "row", borderTopWidth: 1 },
    tab: { flex: 1, paddingTop: 4 }
});

export default TabBar;
