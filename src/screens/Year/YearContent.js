import { useMemo } from "react";
import { useSelector } from "react-redux";

import Card from "@/components/Card";
import PeriodStepper from "@/components/PeriodStepper";
import PhaseLegend from "@/components/PhaseLegend";
import Columns from "@/components/layout/Columns";
import { countDaysBetween, getMonth, getYear } from "@/domain/time/calendarDate";
import { calculateYearOverview } from "@/domain/year/yearOverview";
import { selectHour24 } from "@/state/reducers/settingsReducer";

import DayLengthCard from "./DayLengthCard";
import ExtremesCard from "./ExtremesCard";
import MonthAveragesCard from "./MonthAveragesCard";
import SolsticeDaysCard from "./SolsticeDaysCard";
import YearMap from "./YearMap";
import { describeYearMap } from "./describeYear";

const YearContent = ({ place, year, today, onYearChange }) => {
    const hour24 = useSelector(selectHour24);
    const overview = useMemo(() => calculateYearOverview(place, year), [place, year]);
    const firstDate = `${year}-01-01`;
    const isCurrentYear = getYear(today) === year;
    const todayIndex = isCurrentYear ? countDaysBetween(firstDate, today) : null;

    // A new key resets a chart's selection, whose index may not exist in another year.
    const selectionKey = `${year}-${todayIndex}`;

    return (
        <Columns
            left={
                <>
                    <Card>
                        <PeriodStepper
                            unit="year"
                            text={String(year)}
                            firstDate={firstDate}
                            lastDate={`${year}-12-31`}
                            onStep={(yearCount) => onYearChange(year + yearCount)}
                            onPick={(date) => onYearChange(getYear(date))}
                        />
                        <YearMap
                            place={place}
                            year={year}
                            todayIndex={todayIndex}
                            label={describeYearMap(
                                overview,
                                year,
                                place.timeZone,
                                hour24
                            )}
                        />
                        <PhaseLegend />
                    </Card>
                    <DayLengthCard
                        key={selectionKey}
                        overview={overview}
                        firstDate={firstDate}
                        todayIndex={todayIndex}
                        timeZone={place.timeZone}
                    />
                </>
            }
            right={
                <>
                    <MonthAveragesCard
                        key={selectionKey}
                        monthAverages={overview.monthAverages}
                        initialIndex={isCurrentYear ? getMonth(today) - 1 : 0}
                    />
                    <SolsticeDaysCard
                        place={place}
                        year={year}
                        today={isCurrentYear ? today : null}
                    />
                    <ExtremesCard
                        extremes={overview.extremes}
                        timeZone={place.timeZone}
                    />
                </>
            }
        />
    );
};

export default YearContent;
