import { getCity, loadCityCatalog } from "./cityCatalog";
import { NAME_DELIMITER, createWordMatcher, normalizeSearchText } from "./searchText";

const MAX_RESULT_COUNT = 20;

// The longest region or country that a query without a comma can end in.
const MAX_AREA_WORD_COUNT = 3;

// A city's score is its population times the weight of its best match. "York" therefore
// ranks York above New York, and "Ber" ranks Berlin above a small town called Ber.
const MATCH_WEIGHTS = {
    name: 100,
    otherName: 2,
    namePrefix: 1,
    laterWordPrefix: 0.2,
    otherNamePrefix: 0.002
};

/** Returns a function from an element of catalog.searchNames to its weight, or to 0. */
const createNameMatcher = (name) => {
    const namePrefix = NAME_DELIMITER + name;
    const wholeName = namePrefix + NAME_DELIMITER;
    const laterWordPrefix = ` ${name}`;

    return (searchNames) => {
        if (searchNames.startsWith(wholeName)) return MATCH_WEIGHTS.name;
        if (searchNames.includes(wholeName)) return MATCH_WEIGHTS.otherName;
        if (searchNames.startsWith(namePrefix)) return MATCH_WEIGHTS.namePrefix;

        const cityName = searchNames.slice(1, searchNames.indexOf(NAME_DELIMITER, 1));
        if (cityName.includes(laterWordPrefix)) return MATCH_WEIGHTS.laterWordPrefix;
        return searchNames.includes(namePrefix) ? MATCH_WEIGHTS.otherNamePrefix : 0;
    };
};

/** Returns the best cities that match the normalized name in an area that matches `area`. */
const findCities = (catalog, { name, area }) => {
    const { areas, areaIndexes, searchNames, populations } = catalog;
    const matchesArea = createWordMatcher(area);
    const areaMatches = areas.map(({ searchText }) => matchesArea(searchText));
    const getMatchWeight = createNameMatcher(name);
    const matches = [];
    // A city needs more than minScore once the list is full.
    let minScore = -1;

    for (let index = 0; index < searchNames.length; index++) {
        // Populations descend, so no later city can qualify either.
        if (MATCH_WEIGHTS.name * populations[index] <= minScore) break;
        if (!areaMatches[areaIndexes[index]]) continue;
        if (!searchNames[index].includes(name)) continue;

        const weight = getMatchWeight(searchNames[index]);
        const score = weight * populations[index];
        if (weight === 0 || score <= minScore) continue;

        matches.push({ index, score });
        matches.sort((first, second) => second.score - first.score);
        matches.splice(MAX_RESULT_COUNT);
        minScore = matches[MAX_RESULT_COUNT - 1]?.score ?? minScore;
    }
    return matches.map(({ index }) => getCity(catalog, index));
};

/**
 * Returns the { name, area } readings of query in order of preference. A comma separates
 * the two. Without one, the whole query is a name, or else its last words are the area.
 */
const listQueryReadings = (query) => {
    const [nameText, ...areaTexts] = query.split(",");
    const name = normalizeSearchText(nameText);
    if (name === "") return [];

    const words = name.split(" ");
    const readingCount = Math.min(words.length, MAX_AREA_WORD_COUNT + 1);

    return Array.from({ length: readingCount }, (_, areaWordCount) => {
        const nameWordCount = words.length - areaWordCount;

        return {
            name: words.slice(0, nameWordCount).join(" "),
            area: [...words.slice(nameWordCount), ...areaTexts].join(" ")
        };
    });
};

/** Returns up to 20 { name, region, country, lat, lng, timeZone }, best match first. */
export const searchCities = (query) => {
    for (const reading of listQueryReadings(query)) {
        const cities = findCities(loadCityCatalog(), reading);
        if (cities.length > 0) return cities;
    }
    return [];
};
