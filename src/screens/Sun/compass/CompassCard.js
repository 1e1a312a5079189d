import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Card from "@/components/Card";
import LabeledFigure from "@/components/LabeledFigure";
import { calculateSunCourse } from "@/domain/sun/sunCourse";
import { SPACING } from "@/theme/metrics";
import { formatAzimuth, formatMissingSunEvent } from "@/utils/formatSun";

import CompassDial from "./CompassDial";
import CompassSun from "./CompassSun";
import ShadowFigure from "./ShadowFigure";

const FIGURES_WIDTH = 112;

const CompassCard = ({ place, sunDay }) => {
    const course = calculateSunCourse(place, sunDay);

    const formatBearing = (azimuth) =>
        azimuth === null ? formatMissingSunEvent(sunDay) : formatAzimuth(azimuth);
    const sunriseText = formatBearing(course.sunriseAzimuth);
    const sunsetText = formatBearing(course.sunsetAzimuth);

    return (
        <Card style={styles.card}>
            <View
                accessible
                role="img"
                aria-label={`Compass. Sunrise: ${sunriseText}. Sunset: ${sunsetText}.`}
            >
                <CompassDial course={course} />
                <CompassSun />
            </View>
            <View style={styles.figures}>
                <LabeledFigure label="Sunrise bearing" value={sunriseText} />
                <LabeledFigure label="Sunset bearing" value={sunsetText} />
                <ShadowFigure timeZone={place.timeZone} />
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "center",
        columnGap: SPACING.xl
    },
    figures: { flexGrow: 1, flexBasis: FIGURES_WIDTH, gap: SPACING.sm }
});

export default memo(CompassCard);
