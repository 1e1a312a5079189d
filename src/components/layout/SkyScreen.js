import { useScrollToTop } from "expo-router";
import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useContentStyle } from "@/hooks/useContentStyle";
import { useElementSize } from "@/hooks/useElementSize";
import { useLayout } from "@/hooks/useLayout";
import { useTheme } from "@/hooks/useTheme";
import { RADIUS, SPACING } from "@/theme/metrics";

import FocusedStatusBar from "./FocusedStatusBar";
import Toast from "./Toast";

/** The frame of a screen whose `hero` (a SkyHero) lies under a rounded sheet of children. */
const SkyScreen = ({ hero, hasColumns = false, children }) => {
    const theme = useTheme();
    const insets = useSafeAreaInsets();
    const { margin } = useLayout();
    const contentStyle = useContentStyle(hasColumns);
    const [heroSize, handleHeroLayout] = useElementSize();
    const [isSheetAtTop, setIsSheetAtTop] = useState(false);
    const scrollViewRef = useRef(null);

    useScrollToTop(scrollViewRef);

    const handleScroll = ({ nativeEvent }) =>
        setIsSheetAtTop(nativeEvent.contentOffset.y > heroSize.height - insets.top);

    return (
        <View style={[styles.fill, { backgroundColor: theme.background }]}>
            <FocusedStatusBar isOnDark={theme.isDark || !isSheetAtTop} />
            <ScrollView
                ref={scrollViewRef}
                bounces={false}
                scrollEventThrottle={32}
                onScroll={handleScroll}
            >
                <View onLayout={handleHeroLayout}>{hero}</View>
                <View
                    style={[
                        styles.sheet,
                        {
                            backgroundColor: theme.background,
                            paddingTop: margin,
                            paddingBottom: insets.bottom + margin
                        }
                    ]}
                >
                    <View style={[contentStyle, styles.content]}>{children}</View>
                </View>
            </ScrollView>
            {isSheetAtTop && (
                <View
                    style={[
                        styles.statusBarBackdrop,
                        { height: insets.top, backgroundColor: theme.background }
                    ]}
                />
            )}
            <Toast bottomInset={insets.bottom} />
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    sheet: {
        marginTop: -RADIUS.sheet,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet
    },
    content: { gap: SPACING.md },
    statusBarBackdrop: { position: "absolute", top: 0, left: 0, right: 0 }
});

export default SkyScreen;
