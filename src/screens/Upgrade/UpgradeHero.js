import { StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Text from "@/components/Text";
import DecorativeSky from "@/components/sky/DecorativeSky";
import SkyButton from "@/components/sky/SkyButton";
import { useContentStyle } from "@/hooks/useContentStyle";
import { useGoBack } from "@/hooks/useGoBack";
import { useLayout } from "@/hooks/useLayout";
import { SKY_COLORS } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";

const PHONE_SKY = { pathHeight: 36, pathDepth: 20, groundHeight: 28 + RADIUS.sheet };
const TALL_SKY = { pathHeight: 64, pathDepth: 32, groundHeight: 40 + RADIUS.sheet };
const PORTRAIT_TABLET_SKY = {
    pathHeight: 200,
    pathDepth: 80,
    groundHeight: 100 + RADIUS.sheet
};

const getSkySize = ({ isWide, isPortrait, isPlus }) => {
    if (isWide && isPortrait) return PORTRAIT_TABLET_SKY;
    return isWide || isPlus ? TALL_SKY : PHONE_SKY;
};

/** The sun sets on the offer and rises, in a taller sky, once Plus is unlocked. */
const UpgradeHero = ({ tagline, isPlus }) => {
    const insets = useSafeAreaInsets();
    const contentStyle = useContentStyle(true);
    const goBack = useGoBack();
    const { isWide } = useLayout();
    const { width, height } = useWindowDimensions();
    const scene = isPlus ? "sunrise" : "afterglow";
    const sky = getSkySize({ isWide, isPortrait: height > width, isPlus });

    return (
        <>
            <DecorativeSky key={scene} scene={scene} {...sky} />
            <View style={[contentStyle, { paddingTop: insets.top + SPACING.sm }]}>
                <View style={styles.titleRow}>
                    <Text
                        role="heading"
                        variant="title"
                        color={SKY_COLORS.text}
                        style={styles.title}
                    >
                        Sunwake Plus
                    </Text>
                    <SkyButton icon="close" label="Close" onPress={goBack} />
                </View>
                <Text color={SKY_COLORS.text} style={styles.tagline}>
                    {tagline}
                </Text>
            </View>
            <View style={{ height: SPACING.xl + sky.pathHeight + sky.groundHeight }} />
        </>
    );
};

const styles = StyleSheet.create({
    titleRow: { flexDirection: "row", alignItems: "center" },
    title: { flex: 1, paddingLeft: SPACING.xs },
    tagline: { paddingHorizontal: SPACING.xs }
});

export default UpgradeHero;
