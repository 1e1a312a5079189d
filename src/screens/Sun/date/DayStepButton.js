import { StyleSheet, View } from "react-native";

import Icon from "@/components/Icon";
import SkyButton from "@/components/sky/SkyButton";
import { SKY_COLORS } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";

const BADGE_SIZE = 16;

const DayStepButton = ({ label, isLocked, ...buttonProps }) => (
    <View>
        <SkyButton label={isLocked ? `${label}, needs Plus` : label} {...buttonProps} />
        {isLocked && (
            <View style={styles.badge}>
                <Icon name="lock-closed" size={9} color="surface" />
            </View>
        )}
    </View>
);

const styles = StyleSheet.create({
    badge: {
        position: "absolute",
        right: -1,
        bottom: -1,
        width: BADGE_SIZE,
        height: BADGE_SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.pill,
        backgroundColor: SKY_COLORS.text,
        pointerEvents: "none"
    }
});

export default DayStepButton;
