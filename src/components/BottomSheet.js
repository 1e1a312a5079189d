import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useTheme } from "@/hooks/useTheme";
import { SCRIM_COLOR } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";

import Text from "./Text";

const MAX_WIDTH = 480;

/** A modal panel that is open for as long as it is rendered. */
const BottomSheet = ({ title, onClose, children }) => {
    const theme = useTheme();
    const insets = useSafeAreaInsets();
    const isReducedMotion = useReducedMotion();

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={["portrait", "landscape"]}
            animationType={isReducedMotion ? "none" : "fade"}
            onRequestClose={onClose}
        >
            <View
                style={[
                    styles.overlay,
                    {
                        paddingTop: insets.top,
                        paddingBottom: Math.max(insets.bottom, SPACING.xl)
                    }
                ]}
            >
                <Pressable
                    role="button"
                    aria-label="Close"
                    onPress={onClose}
                    style={StyleSheet.absoluteFill}
                />
                <ScrollView
                    bounces={false}
                    style={[styles.sheet, { backgroundColor: theme.background }]}
                    contentContainerStyle={styles.content}
                >
                    <Text role="heading" variant="heading" align="center">
                        {title}
                    </Text>
                    {children}
                </ScrollView>
            </View>
        </Modal>
    );
};

const styles = StyleSheet.create({
    overlay: {
        flex: 1,
        alignItems: "center",
        justifyContent: "flex-end",
        paddingHorizontal: SPACING.sm,
        backgroundColor: SCRIM_COLOR
    },
    sheet: {
        flexGrow: 0,
        width: "100%",
        maxWidth: MAX_WIDTH,
        borderRadius: RADIUS.sheet
    },
    content: { gap: SPACING.md, padding: SPACING.lg }
});

export default BottomSheet;
