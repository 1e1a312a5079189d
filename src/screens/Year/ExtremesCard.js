import { useSelector } from "react-redux";

import Card from "@/components/Card";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { formatDate } from "@/utils/formatDate";
import { formatDayOffset, formatTime } from "@/utils/formatTime";

import FigureGrid from "./FigureGrid";
import { EXTREME_LABELS } from "./describeYear";

const ExtremesCard = ({ extremes, timeZone }) => {
    const hour24 = useSelector(selectHour24);

    const figures = Object.entries(extremes).map(([name, { timestamp, date }]) => ({
        label: EXTREME_LABELS[name],
        value: formatTime(timestamp, timeZone, hour24),
        note: [formatDate(date), formatDayOffset(timestamp, date, timeZone)]
            .filter(Boolean)
            .join(" · ")
    }));

    return (
        <Card title="Earliest and latest">
            <FigureGrid figures={figures} />
        </Card>
    );
};

export default ExtremesCard;
