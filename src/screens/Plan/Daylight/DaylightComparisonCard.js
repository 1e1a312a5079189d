import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import Card from "@/components/Card";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import HourAxis from "@/components/sky/HourAxis";
import { calculateSunDay } from "@/domain/sun/sunDay";
import { useSunPath } from "@/hooks/useSunPath";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";

import DaylightComparisonRow from "./DaylightComparisonRow";

/** Compares wakeTimes on one date, from the earliest to the latest. */
const DaylightComparisonCard = ({ title, icon, place, date, wakeTimes }) => {
    const sunPath = useSunPath(place, date);
    const sunDay = useMemo(() => calculateSunDay(place, date), [place, date]);
    const sortedWakeTimes = [...new Set(wakeTimes)].sort();

    return (
        <Card>
            <View style={styles.header}>
                <Icon name={icon} size={16} color="accent" />
                <Text role="heading" variant="bodyStrong" style={styles.title}>
                    {title}
                </Text>
                <Text variant="caption" color="textSecondary">
                    {formatDate(date)}
                </Text>
            </View>
            {sortedWakeTimes.map((wakeTime) => (
                <DaylightComparisonRow
                    key={wakeTime}
                    title={title}
                    place={place}
                    date={date}
                    sunDay={sunDay}
                    sunPath={sunPath}
                    wakeTime={wakeTime}
                />
            ))}
            <View style={styles.axis}>
                <HourAxis date={date} timeZone={place.timeZone} />
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
    title: { flexGrow: 1 },
    axis: { marginTop: -SPACING.sm }
});

export default DaylightComparisonCard;
