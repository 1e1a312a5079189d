import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Card from "@/components/Card";
import LabeledFigure from "@/components/LabeledFigure";
import { calculateSolarPosition } from "@/domain/sun/solarPosition";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";
import { formatDuration } from "@/utils/formatDuration";
import { formatDecimal } from "@/utils/formatNumber";
import { formatTime } from "@/utils/formatTime";

const DayFiguresCard = ({ place, sunDay }) => {
    const hour24 = useSelector(selectHour24);
    const { altitude } = calculateSolarPosition(place, sunDay.solarNoon);

    return (
        <Card style={styles.card}>
            <LabeledFigure
                label="Day length"
                value={formatDuration(sunDay.dayLengthMin)}
            />
            <LabeledFigure
                label="Solar noon"
                value={formatTime(sunDay.solarNoon, place.timeZone, hour24)}
            />
            <LabeledFigure
                label="Noon altitude"
                value={`${formatDecimal(altitude, 1)}°`}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: SPACING.xs
    }
});

export default DayFiguresCard;
