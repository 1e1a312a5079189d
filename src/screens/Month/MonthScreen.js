import { router, useLocalSearchParams } from "expo-router";
import { useSelector } from "react-redux";

import NoPlaceState from "@/components/NoPlaceState";
import UnsupportedPeriodState from "@/components/UnsupportedPeriodState";
import Screen from "@/components/layout/Screen";
import StackHeader from "@/components/layout/StackHeader";
import { monthParamSchema } from "@/domain/time/supportedDates";
import { toMonth } from "@/domain/year/calendarMonth";
import { selectIsPlus } from "@/state/reducers/entitlementReducer";
import { selectPlaceDate, selectSelectedPlace } from "@/state/reducers/placesReducer";

import MonthPreview from "./MonthPreview";
import MonthTable from "./MonthTable";
import MonthTableHeader from "./MonthTableHeader";

const showMonth = (month) => router.setParams({ month });

const MonthScreen = () => {
    const params = useLocalSearchParams();
    const place = useSelector(selectSelectedPlace);
    const today = useSelector(selectPlaceDate);
    const isPlus = useSelector(selectIsPlus);

    const renderScreen = (content, tableHeader) => (
        <Screen
            header={
                <>
                    <StackHeader title="Month table" detail={place?.name} />
                    {tableHeader}
                </>
            }
        >
            {content}
        </Screen>
    );

    if (!place) return renderScreen(<NoPlaceState />);
    if (!isPlus) return renderScreen(<MonthPreview place={place} today={today} />);

    const { data: month } = monthParamSchema.safeParse(params.month ?? toMonth(today));
    if (!month) {
        return renderScreen(
            <UnsupportedPeriodState
                unit="month"
                onReset={() => showMonth(toMonth(today))}
            />
        );
    }
    return renderScreen(
        <MonthTable place={place} month={month} today={today} />,
        <MonthTableHeader month={month} onMonthChange={showMonth} />
    );
};

export default MonthScreen;
