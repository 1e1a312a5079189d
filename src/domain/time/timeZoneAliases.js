import ALIASES from "../../../assets/cities/timeZoneAliases.json";
import { isSupportedTimeZone } from "./timeZone";

const aliasesByName = new Map(Object.entries(ALIASES));

/** Returns the alias of a zone whose current name the engine does not know, else its name. */
export const resolveTimeZoneName = (timeZone) =>
    aliasesByName.has(timeZone) && !isSupportedTimeZone(timeZone)
        ? aliasesByName.get(timeZone)
        : timeZone;

/** Returns the alias of timeZone, or undefined when it has none. */
export const getTimeZoneAlias = (timeZone) => aliasesByName.get(timeZone);
