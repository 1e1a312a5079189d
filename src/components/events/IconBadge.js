import { StyleSheet, View } from "react-native";

import { applyOpacity } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";

import Icon from "../Icon";

const SIZE = 36;

/** An icon on a disc tinted with color, a "#RRGGBB" literal. */
const IconBadge = ({ icon, color }) => (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.18) }]}>
        <Icon name={icon} size={18} color={color} />
    </View>
);

const styles = StyleSheet.create({
    badge: {
        width: SIZE,
        height: SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.pill
    }
});

export default IconBadge;
