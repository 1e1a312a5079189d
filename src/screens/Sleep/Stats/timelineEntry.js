import { router } from "expo-router";

import { formatNightTimes } from "@/utils/formatNight";

/** night is undefined for a date without an entry. */
export const describeEntry = (night, hour24) =>
    night ? (formatNightTimes(night, hour24) ?? "No times logged") : "Not logged";

/** Opens night in the editor, or a new night on date when night is undefined. */
export const openEntry = (night, date) =>
    router.navigate({ pathname: "/night", params: night ? { id: night.id } : { date } });
