import TIME_ZONES from "../../../assets/cities/timeZones.json";
import { getTimeZoneAlias } from "../time/timeZoneAliases";
import { searchCities } from "./citySearch";
import { createWordMatcher, normalizeSearchText } from "./searchText";

/** A phone can report a zone under its former name, such as Asia/Calcutta. */
const findZone = (timeZone) =>
    TIME_ZONES.find(({ name }) => name === timeZone) ??
    TIME_ZONES.find(({ name }) => getTimeZoneAlias(name) === timeZone);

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

    return [...zoneNames].map(findZone);
};

/**
 * Returns { name, description, isSelected } of the zones whose name, former name or country
 * matches query, or else of the cities that match it. selectedTimeZone comes first.
 */
export const searchTimeZones = (query, selectedTimeZone) => {
    const namedZones = findZonesByName(query);
    const selectedZone = selectedTimeZone && findZone(selectedTimeZone);

    return (namedZones.length > 0 ? namedZones : findZonesByCity(query))
        .map((zone) => ({ ...zone, isSelected: zone === selectedZone }))
        .sort((first, second) => Number(second.isSelected) - Number(first.isSelected));
};
