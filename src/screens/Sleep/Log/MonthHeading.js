import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import SectionTitle from "@/components/SectionTitle";
import Text from "@/components/Text";
import { selectDeviceDate } from "@/state/reducers/clockReducer";
import { selectPlaces } from "@/state/reducers/placesReducer";
import { SPACING } from "@/theme/metrics";
import { formatLogDate } from "@/utils/formatNight";

const MonthHeading = ({ date, place, hasBars }) => {
    const today = useSelector(selectDeviceDate);
    const hasPlaces = useSelector(selectPlaces).length > 0;

    return (
        <View style={styles.heading}>
            <SectionTitle>{formatLogDate(date, "MMMM", today)}</SectionTitle>
            {hasBars && hasPlaces && (
                <Text
                    variant="caption"
                    color="textSecondary"
                    align="right"
                    numberOfLines={1}
                    style={styles.place}
                >
                    {place
                        ? `Daylight in ${place.name}`
                        : "No place saved in this time zone"}
                </Text>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    heading: { flexDirection: "row", alignItems: "baseline", marginBottom: SPACING.sm },
    place: { flex: 1, paddingHorizontal: SPACING.xs }
});

export default MonthHeading;
