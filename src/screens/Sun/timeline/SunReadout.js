import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Figure from "@/components/Figure";
import PlaceTimeNote from "@/components/PlaceTimeNote";
import Text from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";
import { PHASE_LABELS, formatAltitude, formatAzimuth } from "@/utils/formatSun";
import { formatTime } from "@/utils/formatTime";

import { useSunSample } from "./useSunSample";

// No row wraps, since a change of height would move the path under the finger.
const SunReadout = ({ place }) => {
    const hour24 = useSelector(selectHour24);
    const { isNarrow, isLargeText } = useLayout();
    const { timestamp, phase, altitude, azimuth } = useSunSample();
    const rowStyle = !isLargeText && styles.row;
    const angleProps = {
        variant: isNarrow && !hour24 ? "heading" : "value",
        align: isLargeText ? "left" : "right"
    };

    return (
        <View accessible style={styles.readout}>
            <View style={rowStyle}>
                <Text variant="bodyStrong" maxFontSizeMultiplier={1.6}>
                    {PHASE_LABELS[phase]}
                </Text>
                <PlaceTimeNote place={place} />
            </View>
            <View style={rowStyle}>
                <Figure variant="display">
                    {formatTime(timestamp, place.timeZone, hour24)}
                </Figure>
                <View>
                    <Figure {...angleProps}>{formatAltitude(altitude)}</Figure>
                    <Figure {...angleProps}>{formatAzimuth(azimuth)}</Figure>
                </View>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    readout: { paddingHorizontal: SPACING.xs },
    row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" }
});

export default SunReadout;
