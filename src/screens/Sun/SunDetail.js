import { useMemo } from "react";

import Columns from "@/components/layout/Columns";
import SkyScreen from "@/components/layout/SkyScreen";
import HourAxis from "@/components/sky/HourAxis";
import SkyHero from "@/components/sky/SkyHero";
import { calculateSunDay } from "@/domain/sun/sunDay";
import { useSunPath } from "@/hooks/useSunPath";

import DayFiguresCard from "./DayFiguresCard";
import SunLinks from "./SunLinks";
import CompassCard from "./compass/CompassCard";
import DateNotice from "./date/DateNotice";
import DateToolbar from "./date/DateToolbar";
import { useSunDate } from "./date/useSunDate";
import EventTable from "./table/EventTable";
import PathScrubArea from "./timeline/PathScrubArea";
import PlaybackControls from "./timeline/PlaybackControls";
import SunReadout from "./timeline/SunReadout";
import SunSampleProvider from "./timeline/SunSampleProvider";
import { useTimeline } from "./timeline/useTimeline";

const SunDetail = ({ place }) => {
    const { date, today, isPlus, rejectedRequest, selectDate, requireDates } = useSunDate(
        place.timeZone
    );
    const sunDay = useMemo(() => calculateSunDay(place, date), [place, date]);
    const sunPath = useSunPath(place, date);
    const timeline = useTimeline(sunPath, date, place.timeZone);

    const handleNowPress = () => {
        selectDate(today);
        timeline.followClock();
    };

    const hero = (
        <SkyHero
            altitudes={sunPath.altitudes}
            progress={timeline.progress}
            axis={<HourAxis date={date} timeZone={place.timeZone} />}
            pathOverlay={<PathScrubArea timeline={timeline} />}
        >
            <DateToolbar
                date={date}
                today={today}
                timeZone={place.timeZone}
                isLocked={!isPlus}
                requireDates={requireDates}
                onSelect={selectDate}
            />
            <SunReadout place={place} />
        </SkyHero>
    );

    return (
        <SunSampleProvider place={place} timeline={timeline}>
            <SkyScreen hasColumns hero={hero}>
                <PlaybackControls
                    timeline={timeline}
                    timeZone={place.timeZone}
                    isAtNow={timeline.isFollowingClock && date === today}
                    onNowPress={handleNowPress}
                />
                {rejectedRequest && (
                    <DateNotice
                        request={rejectedRequest}
                        onUnlock={() => requireDates()}
                        onDismiss={() => selectDate(today)}
                    />
                )}
                <Columns
                    left={<EventTable place={place} date={date} sunDay={sunDay} />}
                    right={
                        <>
                            <DayFiguresCard place={place} sunDay={sunDay} />
                            <CompassCard place={place} sunDay={sunDay} />
                            <SunLinks />
                        </>
                    }
                />
            </SkyScreen>
        </SunSampleProvider>
    );
};

export default SunDetail;
