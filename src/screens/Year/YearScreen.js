import { router, useLocalSearchParams } from "expo-router";
import { useSelector } from "react-redux";

import Button from "@/components/Button";
import LockedState from "@/components/LockedState";
import NoPlaceState from "@/components/NoPlaceState";
import UnsupportedPeriodState from "@/components/UnsupportedPeriodState";
import Screen from "@/components/layout/Screen";
import StackHeader from "@/components/layout/StackHeader";
import { getYear } from "@/domain/time/calendarDate";
import { yearParamSchema } from "@/domain/time/supportedDates";
import { selectIsPlus } from "@/state/reducers/entitlementReducer";
import { selectPlaceDate, selectSelectedPlace } from "@/state/reducers/placesReducer";

import YearContent from "./YearContent";

const showYear = (year) => router.setParams({ year: String(year) });

const YearScreen = () => {
    const params = useLocalSearchParams();
    const place = useSelector(selectSelectedPlace);
    const today = useSelector(selectPlaceDate);
    const isPlus = useSelector(selectIsPlus);

    const renderContent = () => {
        if (!place) return <NoPlaceState />;

        const currentYear = getYear(today);
        const { data: year } = yearParamSchema.safeParse(
            params.year ?? String(currentYear)
        );
        const showCurrentYear = () => showYear(currentYear);

        if (!year)
            return <UnsupportedPeriodState unit="year" onReset={showCurrentYear} />;
        if (year !== currentYear && !isPlus) {
            return (
                <>
                    <LockedState
                        feature="dates"
                        title={`See ${year} with Plus`}
                        message="The light map, day lengths and monthly averages of any year, past or future."
                    />
                    <Button
                        variant="plain"
                        label="Show this year"
                        onPress={showCurrentYear}
                    />
                </>
            );
        }
        return (
            <YearContent
                place={place}
                year={year}
                today={today}
                onYearChange={showYear}
            />
        );
    };

    return (
        <Screen
            hasColumns
            header={<StackHeader title="The year in light" detail={place?.name} />}
        >
            {renderContent()}
        </Screen>
    );
};

export default YearScreen;
