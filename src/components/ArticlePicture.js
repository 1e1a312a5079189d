import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { useElementSize } from "@/hooks/useElementSize";
import { SKY_COLORS, SKY_GRADIENTS, SKY_STOP_LOCATIONS } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";

import Icon from "./Icon";
import Stars from "./sky/Stars";

const THUMBNAIL_SIZE = 48;

/** An article's icon on its sky: a thumbnail, or with isCover a full-width landscape. */
const ArticlePicture = ({ article, isCover = false }) => {
    const [skySize, handleSkyLayout] = useElementSize();
    const { sky, ground } = SKY_GRADIENTS.find(
        ({ altitudeDeg }) => altitudeDeg === article.skyAltitudeDeg
    );
    const hasStars = isCover && article.skyAltitudeDeg < 0;

    return (
        <View
            aria-hidden
            style={[styles.frame, isCover ? styles.cover : styles.thumbnail]}
        >
            <LinearGradient
                colors={sky}
                locations={SKY_STOP_LOCATIONS}
                onLayout={hasStars ? handleSkyLayout : undefined}
                style={styles.sky}
            >
                {hasStars && <Stars {...skySize} count={40} />}
                <Icon
                    name={article.icon}
                    size={isCover ? 56 : 22}
                    color={SKY_COLORS.sun}
                />
            </LinearGradient>
            {isCover && <LinearGradient colors={ground} style={styles.ground} />}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { overflow: "hidden" },
    thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.md },
    cover: { height: 156, borderRadius: RADIUS.lg },
    sky: { flex: 1, alignItems: "center", justifyContent: "center" },
    ground: { height: 32 }
});

export default ArticlePicture;
