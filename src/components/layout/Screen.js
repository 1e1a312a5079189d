import { useScrollToTop } from "expo-router";
import { useRef } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useContentStyle } from "@/hooks/useContentStyle";
import { useTheme } from "@/hooks/useTheme";
import { SPACING } from "@/theme/metrics";

import FocusedStatusBar from "./FocusedStatusBar";
import Toast from "./Toast";

/**
 * The frame of a screen: a fixed header, scrolling children with 12-point gaps, and a fixed
 * footer above the keyboard. hasColumns widens it for <Columns>. With isScrollable false,
 * the child is a virtualized list, which takes its margins from useContentStyle.
 */
const Screen = ({
    header,
    footer,
    hasColumns = false,
    isScrollable = true,
    scrollRef,
    children
}) => {
    const theme = useTheme();
    const insets = useSafeAreaInsets();
    const contentStyle = useContentStyle(hasColumns);
    const contentBottomInset = footer ? 0 : insets.bottom;
    const defaultScrollRef = useRef(null);
    const scrollViewRef = scrollRef ?? defaultScrollRef;

    useScrollToTop(scrollViewRef);

    return (
        // Android draws edge to edge and does not resize the window, so it needs padding too.
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.fill, { backgroundColor: theme.background }]}
        >
            <FocusedStatusBar isOnDark={theme.isDark} />
            <View
                style={[
                    contentStyle,
                    styles.header,
                    { paddingTop: insets.top + SPACING.sm }
                ]}
            >
                {header}
            </View>
            <View style={styles.fill}>
                {isScrollable ? (
                    <ScrollView
                        ref={scrollViewRef}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[
                            contentStyle,
                            styles.content,
                            { paddingBottom: contentBottomInset + SPACING.lg }
                        ]}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    children
                )}
                <Toast bottomInset={contentBottomInset} />
            </View>
            {footer && (
                <View
                    style={[
                        contentStyle,
                        styles.footer,
                        { paddingBottom: Math.max(insets.bottom, SPACING.lg) }
                    ]}
                >
                    {footer}
                </View>
            )}
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: { gap: SPACING.md, paddingBottom: SPACING.md },
    content: { flexGrow: 1, gap: SPACING.md },
    footer: { gap: SPACING.xs, paddingTop: SPACING.md }
});

export default Screen;
