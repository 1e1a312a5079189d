import { useLocalSearchParams, useNavigation } from "expo-router";
import { useSelector } from "react-redux";

import { dateSchema } from "@/domain/schemas/fieldSchemas";
import { getDayBounds, getLocalDate } from "@/domain/time/localTime";
import { usePlusGate } from "@/hooks/usePlusGate";
import { selectPlaceDate } from "@/state/reducers/placesReducer";

/** Returns { date, rejectedRequest }; rejectedRequest is { reason, date? } or null. */
const resolveDate = (requestedDate, { today, isPlus, timeZone }) => {
    if (!requestedDate || requestedDate === today) {
        return { date: today, rejectedRequest: null };
    }
    if (!dateSchema.safeParse(requestedDate).success) {
        return { date: today, rejectedRequest: { reason: "invalid" } };
    }
    if (!isPlus) {
        return {
            date: today,
            rejectedRequest: { reason: "locked", date: requestedDate }
        };
    }
    // A date that timeZone skipped (Pacific/Apia, 2011-12-30) resolves to the next one.
    const { start } = getDayBounds(requestedDate, timeZone);
    return { date: getLocalDate(start, timeZone), rejectedRequest: null };
};

/**
 * Returns the date to show, from the route's `date` parameter. Today is stored as no
 * parameter, so that it follows midnight. requireDates(action?) is the Plus gate.
 */
export const useSunDate = (timeZone) => {
    const navigation = useNavigation();
    const { date: requestedDate } = useLocalSearchParams();
    const today = useSelector(selectPlaceDate);
    const { isPlus, requirePlus } = usePlusGate();

    return {
        ...resolveDate(requestedDate, { today, isPlus, timeZone }),
        today,
        isPlus,
        selectDate: (date) =>
            navigation.setParams({ date: date === today ? undefined : date }),
        requireDates: (action) => requirePlus("dates", action)
    };
};
