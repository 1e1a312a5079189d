import { useMemo } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";

import GradientCard from "@/components/GradientCard";
import NoPlaceState from "@/components/NoPlaceState";
import PlaceTimeNote from "@/components/PlaceTimeNote";
import RemainingDaylightSummary from "@/components/RemainingDaylightSummary";
import Text from "@/components/Text";
import Columns from "@/components/layout/Columns";
import { calculateSolsticeDates } from "@/domain/seasons/seasonEvents";
import { getYear } from "@/domain/time/calendarDate";
import { selectPlaceDate, selectSelectedPlace } from "@/state/reducers/placesReducer";
import { selectSettings } from "@/state/reducers/settingsReducer";

import DaylightComparisonCard from "./DaylightComparisonCard";
import WakeTimeList from "./WakeTimeList";

const listComparedDays = (place, today) => {
    const solsticeDates = calculateSolsticeDates(place, getYear(today));

    return [
        { title: "Today", icon: "today", date: today },
        { title: "Winter solstice", icon: "snow", date: solsticeDates.winterSolstice },
        { title: "Summer solstice", icon: "sunny", date: solsticeDates.summerSolstice }
    ];
};

const DaylightPlanner = () => {
    const place = useSelector(selectSelectedPlace);
    const today = useSelector(selectPlaceDate);
    const { wakeTimes } = useSelector(selectSettings);
    const comparedDays = useMemo(
        () => place && listComparedDays(place, today),
        [place, today]
    );

    if (!place) return <NoPlaceState />;

    return (
        <Columns
            left={
                <>
                    <GradientCard variant="dawn">
                        <View accessible>
                            <Text
                                variant="label"
                                numberOfLines={2}
                            >{`Daylight left today in ${place.name}`}</Text>
                            <RemainingDaylightSummary
                                place={place}
                                date={today}
                                variant="display"
                            />
                            <PlaceTimeNote place={place} />
                        </View>
                    </GradientCard>
                    <WakeTimeList wakeTimes={wakeTimes} />
                </>
            }
            right={comparedDays.map((day) => (
                <DaylightComparisonCard
                    key={day.title}
                    place={place}
                    wakeTimes={wakeTimes}
                    {...day}
                />
            ))}
        />
    );
};

export default DaylightPlanner;
