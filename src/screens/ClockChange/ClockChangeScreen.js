import { useSelector } from "react-redux";

import NoPlaceState from "@/components/NoPlaceState";
import Columns from "@/components/layout/Columns";
import Screen from "@/components/layout/Screen";
import StackHeader from "@/components/layout/StackHeader";
import { selectSelectedPlace } from "@/state/reducers/placesReducer";
import { selectNextClockChange } from "@/state/selectors/eventSelectors";

import ClockChangeHero from "./ClockChangeHero";
import ClockChangeList from "./ClockChangeList";
import ConstantOffsetHero from "./ConstantOffsetHero";
import DaylightShiftCard from "./DaylightShiftCard";
import TimeZoneDetails from "./TimeZoneDetails";

const ClockChangeScreen = () => {
    const place = useSelector(selectSelectedPlace);
    const clockChange = useSelector(selectNextClockChange);
    const header = <StackHeader title="Clock change" detail={place?.name} />;

    if (!place) {
        return (
            <Screen header={header}>
                <NoPlaceState />
            </Screen>
        );
    }
    if (!clockChange) {
        return (
            <Screen header={header}>
                <ConstantOffsetHero timeZone={place.timeZone} />
                <TimeZoneDetails timeZone={place.timeZone} />
            </Screen>
        );
    }

    return (
        <Screen hasColumns header={header}>
            <Columns
                left={
                    <>
                        <ClockChangeHero
                            clockChange={clockChange}
                            timeZone={place.timeZone}
                        />
                        <DaylightShiftCard clockChange={clockChange} place={place} />
                    </>
                }
                right={
                    <>
                        <TimeZoneDetails
                            timeZone={place.timeZone}
                            clockChange={clockChange}
                        />
                        <ClockChangeList />
                    </>
                }
            />
        </Screen>
    );
};

export default ClockChangeScreen;
