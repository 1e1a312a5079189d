import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Card from "@/components/Card";
import Divider from "@/components/Divider";
import ListRow from "@/components/ListRow";
import { usePlusGate } from "@/hooks/usePlusGate";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";

import ChartReadout from "./ChartReadout";
import ChartScrubber from "./ChartScrubber";
import MonthBars, { MONTH_BARS_HEIGHT } from "./MonthBars";
import { describeMonthSunTimes } from "./describeYear";
import { useChartSelection } from "./useChartSelection";

const MonthAveragesCard = ({ monthAverages, initialIndex }) => {
    const hour24 = useSelector(selectHour24);
    const { isPlus, requirePlus } = usePlusGate();
    const selection = useChartSelection(initialIndex);
    const monthAverage = monthAverages[selection.index];
    const { month, dayLengthMin } = monthAverage;
    const monthName = formatDate(`${month}-01`, "MMMM");
    const sunTimes = describeMonthSunTimes(monthAverage, hour24);

    const openMonthTable = () =>
        router.navigate({ pathname: "/month", params: { month } });

    return (
        <Card style={styles.card}>
            <ChartReadout
                title={`Monthly averages · ${monthName}`}
                dayLengthMin={dayLengthMin}
                sunTimes={sunTimes}
            />
            <ChartScrubber
                label="Average day length by month"
                valueText={`${monthName}, ${formatDuration(dayLengthMin)}, ${sunTimes}`}
                itemCount={monthAverages.length}
                selection={selection}
                height={MONTH_BARS_HEIGHT}
            >
                {() => (
                    <MonthBars
                        monthAverages={monthAverages}
                        selectedIndex={selection.index}
                    />
                )}
            </ChartScrubber>
            <View>
                <Divider />
                <ListRow
                    icon="list"
                    title={`${monthName}, day by day`}
                    isLocked={!isPlus}
                    onPress={() => requirePlus("dates", openMonthTable)}
                />
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { paddingBottom: SPACING.xs }
});

export default MonthAveragesCard;
