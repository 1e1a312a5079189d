import { useCallback, useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { MINUTE_MS } from "@/domain/time/units";
import { syncClock } from "@/state/reducers/clockReducer";

import { useForegroundEffect } from "./useForegroundEffect";

/** Keeps the store's time and device zone current, on the minute and on foreground. */
export const useClockSync = () => {
    const dispatch = useDispatch();
    // Every sync stores a new object, which schedules the next one.
    const clock = useSelector((state) => state.clock);
    const handleSync = useCallback(() => dispatch(syncClock()), [dispatch]);

    useForegroundEffect(handleSync);

    useEffect(() => {
        const timeoutId = setTimeout(handleSync, MINUTE_MS - (Date.now() % MINUTE_MS));

        return () => clearTimeout(timeoutId);
    }, [clock, handleSync]);
};
