import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import SectionTitle from "@/components/SectionTitle";
import Text from "@/components/Text";
import { selectDeviceDate } from "@/state/reducers/clockReducer";
import { SPACING } from "@/theme/metrics";
import { formatLogDate } from "@/utils/formatNight";

const MonthHeading = ({ date, place }) => {
    const today = useSelector(selectDeviceDate);

    return (
        <View style={styles.heading}>
            <SectionTitle>{formatLogDate(date, "MMMM", today)}</SectionTitle>
            {place && (
                <Text
                    variant="caption"
                    color="textSecondary"
                    align="right"
                    numberOfLines={1}
                    style={styles.place}
                >
                    {`Daylight in ${place.name}`}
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
