import { useMemo } from "react";
import { useSelector } from "react-redux";

import Card from "@/components/Card";
import { addDays } from "@/domain/time/calendarDate";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { formatDate } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";

import ChartFrame from "./ChartFrame";
import ChartReadout from "./ChartReadout";
import ChartScrubber from "./ChartScrubber";
import DayLengthCurve from "./DayLengthCurve";
import DayShortcuts from "./DayShortcuts";
import { CURVE_HEIGHT, projectDayLengths } from "./dayLengthScale";
import { describeSunTimes } from "./describeYear";
import { useChartSelection } from "./useChartSelection";

const JUMP_ACTIONS = [
    { name: "jumpForward", label: "Forward 30 days", step: 30 },
    { name: "jumpBack", label: "Back 30 days", step: -30 }
];

/** todayIndex is null in another year, where the June solstice is selected at first. */
const DayLengthCard = ({ overview, firstDate, todayIndex, timeZone }) => {
    const { sunDays, seasonMarkers } = overview;
    const hour24 = useSelector(selectHour24);
    const juneSolstice = seasonMarkers.find(({ name }) => name === "juneSolstice");
    const selection = useChartSelection(todayIndex ?? juneSolstice.dayIndex);
    const { yCoordinates, ticks } = useMemo(
        () => projectDayLengths(sunDays.map(({ dayLengthMin }) => dayLengthMin)),
        [sunDays]
    );
    const date = addDays(firstDate, selection.index);
    const sunDay = sunDays[selection.index];
    const sunTimes = describeSunTimes(sunDay, date, timeZone, hour24);

    return (
        <Card>
            <ChartReadout
                title={`Day length · ${formatDate(date)}`}
                dayLengthMin={sunDay.dayLengthMin}
                sunTimes={sunTimes}
            />
            <ChartFrame ticks={ticks}>
                <ChartScrubber
                    label="Day length through the year"
                    valueText={`${formatDate(date)}, ${formatDuration(sunDay.dayLengthMin)}, ${sunTimes}`}
                    itemCount={sunDays.length}
                    selection={selection}
                    height={CURVE_HEIGHT}
                    extraActions={JUMP_ACTIONS}
                >
                    {(width) => (
                        <DayLengthCurve
                            yCoordinates={yCoordinates}
                            ticks={ticks}
                            seasonMarkers={seasonMarkers}
                            sharedIndex={selection.sharedIndex}
                            width={width}
                        />
                    )}
                </ChartScrubber>
            </ChartFrame>
            <DayShortcuts
                seasonMarkers={seasonMarkers}
                selectedIndex={selection.index}
                onSelect={selection.selectIndex}
            />
        </Card>
    );
};

export default DayLengthCard;
