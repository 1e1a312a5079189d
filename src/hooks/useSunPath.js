import { useMemo } from "react";

import { calculatePhaseSegments } from "@/domain/sun/phaseSegments";
import { sampleSunPath } from "@/domain/sun/sunPath";
import { getDayBounds } from "@/domain/time/localTime";

/** Returns { start, end, altitudes, segments } from local midnight to midnight of date. */
export const useSunPath = (place, date) =>
    useMemo(() => {
        const { start, end } = getDayBounds(date, place.timeZone);

        return {
            start,
            end,
            altitudes: sampleSunPath(place, start, end),
            segments: calculatePhaseSegments(place, start, end)
        };
    }, [place, date]);
