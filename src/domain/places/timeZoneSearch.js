import TIME_ZONES from "../../../assets/cities/timeZones.json";
import { getTimeZoneAlias } from "../time/timeZoneAliases";
import { searchCities } from "./citySearch";
import { createWordMatcher, normalizeSearchText } from "./searchText";

const findZonesByName = (query) => {
    const matchesQuery = createWordMatcher(query);

    return TIME_ZONES.filter(({ name, description }) =>
        matchesQuery(
            normalizeSearchText([name, description, getTimeZoneAlias(name)].join(" "))
        )
    );
};

const findZonesByCity = (query) => {
    const zoneNames = new Set(searchCities(query).map(({ timeZone }) => timeZone));

    return [...zoneNames].map((zoneName) =>
        TIME_ZONES.find(({ name }) => name === zoneName)
    );
};

/**
 * Returns the { name, description } of the zones whose name, former name or country matches
 * query. When none does, returns the zones of the cities that match it.
 */
export const searchTimeZones = (query) => {
    const zones = findZonesByName(query);

    return zones.length > 0 ? zones : findZonesByCity(query);
};
