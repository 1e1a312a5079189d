import { useEffect, useState } from "react";

import { useServices } from "@/hooks/useServices";

const DEBOUNCE_MS = 200;
const SEARCH_TIMEOUT_MS = 8000;

// A quicker search replaces the previous results directly, so that the list does not flicker.
const SLOW_SEARCH_MS = 500;

const IDLE_OUTCOME = { status: "idle" };
const SLOW_OUTCOME = { status: "slow" };
const UNAVAILABLE_OUTCOME = { status: "unavailable" };

const fetchOutcome = async ({ geocode, networkStatus }, searchText) => {
    try {
        if (await networkStatus.isOffline()) return UNAVAILABLE_OUTCOME;

        const cities = await geocode(searchText);
        return { status: cities.length > 0 ? "found" : "noMatch", cities };
    } catch {
        return UNAVAILABLE_OUTCOME;
    }
};

/**
 * Searches as the query changes. Returns { query, outcome, isSearching, startSearch }, where
 * outcome.status is "idle", "slow", "unavailable", "noMatch", or "found" with outcome.cities.
 * startSearch(query) drops the answer to any earlier search; an empty query cancels.
 */
export const usePlaceSearch = () => {
    const services = useServices();
    const [query, setQuery] = useState("");
    const [request, setRequest] = useState(null);
    const [outcome, setOutcome] = useState(IDLE_OUTCOME);

    useEffect(() => {
        if (!request) return;

        let isCurrent = true;
        const finishSearch = (finalOutcome) => {
            if (!isCurrent) return;
            cancelSearch();
            setRequest(null);
            setOutcome(finalOutcome);
        };
        const timers = [
            setTimeout(
                () => fetchOutcome(services, request.searchText).then(finishSearch),
                DEBOUNCE_MS
            ),
            setTimeout(() => setOutcome(SLOW_OUTCOME), SLOW_SEARCH_MS),
            setTimeout(
                () => finishSearch(UNAVAILABLE_OUTCOME),
                DEBOUNCE_MS + SEARCH_TIMEOUT_MS
            )
        ];
        const cancelSearch = () => {
            isCurrent = false;
            timers.forEach((timer) => clearTimeout(timer));
        };

        return cancelSearch;
    }, [request, services]);

    const startSearch = (nextQuery) => {
        const searchText = nextQuery.trim();

        setQuery(nextQuery);
        setRequest(searchText === "" ? null : { searchText });
        if (searchText === "") setOutcome(IDLE_OUTCOME);
    };

    return { query, outcome, isSearching: request !== null, startSearch };
};
