import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { SKY_COLORS, SKY_GRADIENTS, SKY_STOP_LOCATIONS } from "@/theme/colors";

import Icon from "./Icon";
import Stars from "./sky/Stars";

const SIZE = 132;
const SKY_HEIGHT = 96;
const GRADIENTS = {
    night: SKY_GRADIENTS[1],
    dusk: SKY_GRADIENTS[2],
    dawn: SKY_GRADIENTS[3],
    day: SKY_GRADIENTS[5]
};

/** A round sky with an icon above its horizon; sky is "night", "dusk", "dawn" or "day". */
const StateIllustration = ({ icon, sky = "dawn" }) => {
    const gradient = GRADIENTS[sky];

    return (
        <View aria-hidden style={styles.frame}>
            <LinearGradient
                colors={gradient.sky}
                locations={SKY_STOP_LOCATIONS}
                style={styles.sky}
            >
                {gradient.altitudeDeg < 0 && (
                    <Stars width={SIZE} height={SKY_HEIGHT} count={14} />
                )}
                <Icon name={icon} size={44} color={SKY_COLORS.sun} />
            </LinearGradient>
            <LinearGradient colors={gradient.ground} style={styles.ground} />
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { width: SIZE, height: SIZE, borderRadius: SIZE / 2, overflow: "hidden" },
    sky: {
        height: SKY_HEIGHT,
        alignItems: "center",
        justifyContent: "center",
        paddingTop: 16
    },
    ground: { flex: 1 }
});

export default StateIllustration;
