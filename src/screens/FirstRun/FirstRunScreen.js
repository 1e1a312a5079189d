import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Text from "@/components/Text";
import FocusedStatusBar from "@/components/layout/FocusedStatusBar";
import Toast from "@/components/layout/Toast";
import DecorativeSky from "@/components/sky/DecorativeSky";
import { useElementSize } from "@/hooks/useElementSize";
import { useLayout } from "@/hooks/useLayout";
import { ThemeContext } from "@/hooks/useTheme";
import { SPACING } from "@/theme/metrics";
import { ON_SKY_PALETTE } from "@/theme/palettes";

import FirstRunActions from "./FirstRunActions";

const MIN_PATH_AREA_HEIGHT = 110;

// Fractions of the path area, which is the free height between the title and the actions.
const PATH_HEIGHT_FRACTION = 0.46;
const GROUND_FRACTION = 0.36;
const PATH_DEPTH_FRACTION = 0.36;

const FirstRunScreen = () => {
    const insets = useSafeAreaInsets();
    const { isWide } = useLayout();
    const [pathArea, handlePathAreaLayout] = useElementSize();
    const [actionsSize, handleActionsLayout] = useElementSize();
    const pathAreaHeight = Math.max(MIN_PATH_AREA_HEIGHT, pathArea.height);
    const margin = isWide ? 2 * SPACING.xxl : SPACING.xl;
    const marginStyle = {
        paddingLeft: insets.left + margin,
        paddingRight: insets.right + margin
    };

    return (
        <View style={styles.screen}>
            <FocusedStatusBar isOnDark />
            <ThemeContext value={ON_SKY_PALETTE}>
                <ScrollView bounces={false} contentContainerStyle={styles.content}>
                    <DecorativeSky
                        groundHeight={
                            actionsSize.height + GROUND_FRACTION * pathAreaHeight
                        }
                        pathHeight={PATH_HEIGHT_FRACTION * pathAreaHeight}
                        pathDepth={PATH_DEPTH_FRACTION * pathAreaHeight}
                    />
                    <View style={[styles.topSpace, { marginTop: insets.top }]} />
                    <View style={[styles.titles, marginStyle]}>
                        <Text role="heading" variant="display">
                            Sunwake
                        </Text>
                        <Text maxFontSizeMultiplier={1.5} style={styles.tagline}>
                            {"See your daylight.\nFind your rhythm."}
                        </Text>
                    </View>
                    <View onLayout={handlePathAreaLayout} style={styles.pathArea} />
                    <View
                        onLayout={handleActionsLayout}
                        style={[
                            marginStyle,
                            { paddingBottom: insets.bottom + SPACING.sm }
                        ]}
                    >
                        <FirstRunActions />
                    </View>
                </ScrollView>
            </ThemeContext>
            <Toast bottomInset={insets.bottom} />
        </View>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1 },
    topSpace: { flexGrow: 1, minHeight: SPACING.lg },
    titles: { gap: SPACING.xs },
    tagline: { fontSize: 19, lineHeight: 25 },
    pathArea: { flexGrow: 3, minHeight: MIN_PATH_AREA_HEIGHT }
});

export default FirstRunScreen;
