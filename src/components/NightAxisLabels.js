import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { listAxisTicks } from "@/domain/sleep/nightAxis";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { formatHour } from "@/utils/formatTime";

import Text from "./Text";

const LABEL_WIDTH = 56;

const getLabelStyle = (fraction) => {
    if (fraction === 0) return null;
    if (fraction === 1) return styles.last;
    return [styles.inner, { left: `${100 * fraction}%` }];
};

/** The hour labels of a NightBar of the same width and axis. */
const NightAxisLabels = ({ axis, style }) => {
    const hour24 = useSelector(selectHour24);

    return (
        <View aria-hidden style={style}>
            {listAxisTicks(axis).map(({ hour, fraction }) => (
                <Text
                    key={fraction}
                    variant="axis"
                    color="textSecondary"
                    style={getLabelStyle(fraction)}
                >
                    {formatHour(hour, hour24)}
                </Text>
            ))}
        </View>
    );
};

// The first label stays in the flow and gives the row its height.
const styles = StyleSheet.create({
    inner: {
        position: "absolute",
        width: LABEL_WIDTH,
        marginLeft: -LABEL_WIDTH / 2,
        textAlign: "center"
    },
    last: { position: "absolute", right: 0 }
});

export default NightAxisLabels;
