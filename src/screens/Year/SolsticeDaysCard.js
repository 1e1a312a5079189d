import Card from "@/components/Card";
import Divider from "@/components/Divider";
import Text from "@/components/Text";
import {
    calculateSolsticeProgress,
    countDaysToSolstice,
    isNearEquator,
    listSolsticeDays
} from "@/domain/year/solsticeDays";
import { formatDate, formatDayCountdown } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";
import { SOLSTICE_DAY_LABELS, formatSolsticeChange } from "@/utils/formatSolstice";

import FigureGrid from "./FigureGrid";

/** `today` is null in another year, which has no countdown. */
const SolsticeDaysCard = ({ place, year, today }) => {
    const describeDate = ({ kind, date }) => {
        if (!today) return formatDate(date);

        const countdown = formatDayCountdown(countDaysToSolstice(place, today, kind));
        return `${formatDate(date)}\n${date < today ? "again " : ""}${countdown}`;
    };

    const figures = listSolsticeDays(place, year).map((solsticeDay) => ({
        label: SOLSTICE_DAY_LABELS[solsticeDay.kind],
        value: formatDuration(solsticeDay.dayLengthMin),
        note: describeDate(solsticeDay)
    }));

    return (
        <Card title="Solstices">
            <FigureGrid figures={figures} />
            {isNearEquator(place) && (
                <Text variant="caption" color="textSecondary">
                    This close to the equator, all days are within minutes of each other,
                    and the very shortest may not be a solstice.
                </Text>
            )}
            {today && (
                <>
                    <Divider />
                    <Text variant="bodyStrong">
                        {formatSolsticeChange(calculateSolsticeProgress(place, today))}
                    </Text>
                </>
            )}
        </Card>
    );
};

export default SolsticeDaysCard;
