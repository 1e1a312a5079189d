import { useMemo } from "react";
import { useStore } from "react-redux";

import Notice from "@/components/Notice";
import { sliceNightsByDate } from "@/domain/sleep/nightOrder";
import { selectNights } from "@/state/reducers/nightsReducer";
import { formatCount } from "@/utils/formatNumber";

/** Says that date has entries besides the night `id`, which is undefined for a new one. */
const OtherEntriesNotice = ({ date, id }) => {
    const store = useStore();
    // Read without subscribing, so that a new night does not count itself once saved.
    const entryCount = useMemo(
        () =>
            sliceNightsByDate(selectNights(store.getState()), date, date).filter(
                (night) => night.id !== id
            ).length,
        [store, date, id]
    );

    if (entryCount === 0) return null;
    return (
        <Notice
            tone="sleep"
            title={`This date has ${formatCount(entryCount, "other entry", "other entries")}`}
            message="Sleep on the same date adds up, as with a nap."
        />
    );
};

export default OtherEntriesNotice;
