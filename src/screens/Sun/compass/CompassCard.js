import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Card from "@/components/Card";
import LabeledFigure from "@/components/LabeledFigure";
import { calculateSunCourse } from "@/domain/sun/sunCourse";
import { useLayout } from "@/hooks/useLayout";
import { SPACING } from "@/theme/metrics";
import { formatAzimuth, formatMissingSunEvent } from "@/utils/formatSun";

import CompassDial from "./CompassDial";
import CompassSun from "./CompassSun";
import ShadowFigure from "./ShadowFigure";

const MAX_DIAL_SIZE = 176;

const CompassCard = ({ place, sunDay }) => {
    const { isLargeText } = useLayout();
    const course = calculateSunCourse(place, sunDay);

    const formatBearing = (azimuth) =>
        azimuth === null ? formatMissingSunEvent(sunDay) : formatAzimuth(azimuth);
    const sunriseText = formatBearing(course.sunriseAzimuth);
    const sunsetText = formatBearing(course.sunsetAzimuth);

    return (
        <Card style={!isLargeText && styles.row}>
            <View
                accessible
                role="img"
                aria-label={`Compass. Sunrise: ${sunriseText}. Sunset: ${sunsetText}.`}
                style={[styles.dial, isLargeText && styles.largeDial]}
            >
                <CompassDial course={course} />
                <CompassSun />
            </View>
            <View style={[styles.figures, !isLargeText && styles.figuresColumn]}>
                <LabeledFigure label="Sunrise bearing" value={sunriseText} />
                <LabeledFigure label="Sunset bearing" value={sunsetText} />
                <ShadowFigure timeZone={place.timeZone} />
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", justifyContent: "space-around" },
    dial: { width: "50%", maxWidth: MAX_DIAL_SIZE, aspectRatio: 1, alignSelf: "center" },
    largeDial: { width: MAX_DIAL_SIZE },
    figures: { gap: SPACING.sm },
    // A fixed width keeps the dial still while the shadow's text changes.
    figuresColumn: { width: "45%" }
});

export default memo(CompassCard);
