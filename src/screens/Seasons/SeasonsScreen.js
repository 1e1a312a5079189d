import { useSelector } from "react-redux";

import ListGroup from "@/components/ListGroup";
import NoPlaceState from "@/components/NoPlaceState";
import SegmentedControl from "@/components/SegmentedControl";
import EventRow from "@/components/events/EventRow";
import Columns from "@/components/layout/Columns";
import Screen from "@/components/layout/Screen";
import StackHeader from "@/components/layout/StackHeader";
import { SEASON_MODE_OPTIONS } from "@/components/seasons/seasonModeOptions";
import { isSeasonStart } from "@/domain/events/upcomingEvents";
import { SEASON_NAMES } from "@/domain/seasons/seasons";
import { useGuardedDispatch } from "@/hooks/useGuardedDispatch";
import { selectSelectedPlace } from "@/state/reducers/placesReducer";
import { updateSettings } from "@/state/reducers/settingsReducer";
import {
    selectSeason,
    selectSeasonMode,
    selectUpcomingEvents
} from "@/state/selectors/eventSelectors";

import SeasonCompass from "./SeasonCompass";

const MODE_EXPLANATIONS = {
    astronomical: "Astronomical seasons begin at the solstices and equinoxes.",
    meteorological:
        "Meteorological seasons begin on the first of March, June, September and December."
};

const SeasonsScreen = () => {
    const guardedDispatch = useGuardedDispatch();
    const place = useSelector(selectSelectedPlace);
    const season = useSelector(selectSeason);
    const seasonMode = useSelector(selectSeasonMode);
    const events = useSelector(selectUpcomingEvents);
    const header = <StackHeader title="Season compass" detail={place?.name} />;

    if (!place) {
        return (
            <Screen header={header}>
                <NoPlaceState />
            </Screen>
        );
    }

    const seasonStarts = events
        .filter(
            (event) => isSeasonStart(event, seasonMode) && event.date > season.startDate
        )
        .slice(0, SEASON_NAMES.length);

    return (
        <Screen hasColumns header={header}>
            <SegmentedControl
                label="Kind of seasons"
                options={SEASON_MODE_OPTIONS}
                value={seasonMode}
                onChange={(mode) => guardedDispatch(updateSettings({ seasonMode: mode }))}
            />
            <Columns
                left={<SeasonCompass season={season} />}
                right={
                    <ListGroup title="Coming up" footer={MODE_EXPLANATIONS[seasonMode]}>
                        {seasonStarts.map((event) => (
                            <EventRow key={event.key} event={event} />
                        ))}
                    </ListGroup>
                }
            />
        </Screen>
    );
};

export default SeasonsScreen;
