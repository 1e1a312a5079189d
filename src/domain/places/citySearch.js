import { getCity, loadCityCatalog } from "./cityCatalog";
import {
    MATCH_WEIGHTS,
    createApproximateMatcher,
    createLiteralMatcher
} from "./nameMatching";
import {
    NAME_DELIMITER,
    createWordMatcher,
    normalizeName,
    normalizeSearchText
} from "./searchText";

const MAX_RESULT_COUNT = 20;

// The longest region or country that a query without a comma can end in.
const MAX_AREA_WORD_COUNT = 3;

/**
 * Returns per area the least weight of its cities, which is above 0 when name is that of its
 * region or country, or null when areaText excludes it.
 */
const listAreaWeights = (areas, name, areaText) => {
    const matchesArea = createWordMatcher(areaText);
    const wholeName = NAME_DELIMITER + name + NAME_DELIMITER;

    return areas.map(({ searchText, searchNames }) => {
        if (!matchesArea(searchText)) return null;
        return searchNames.includes(wholeName) ? MATCH_WEIGHTS.areaName : 0;
    });
};

/** Returns the cities with the highest scores under one interpretation of a query. */
const findCities = (catalog, { name, areaText, createMatcher }) => {
    const { areas, areaIndexes, searchNames, populations } = catalog;
    const areaWeights = listAreaWeights(areas, name, areaText);
    const { requiredText, getWeight } = createMatcher(name);
    const matches = [];
    // A city needs more than minScore once the list is full.
    let minScore = -1;

    for (let index = 0; index < searchNames.length; index++) {
        const areaWeight = areaWeights[areaIndexes[index]];
        if (areaWeight === null) continue;
        if (areaWeight === 0 && !searchNames[index].includes(requiredText)) continue;
        // Populations descend, so no later city can qualify either.
        if (MATCH_WEIGHTS.name * populations[index] <= minScore) break;

        const weight = Math.max(areaWeight, getWeight(searchNames[index]));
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
 * Returns the { name, areaText, createMatcher } interpretations of query in order of
 * preference: the text before a comma as a name, its last words as more of the area, and the
 * text as a mistyped name.
 */
const listInterpretations = (query) => {
    const [nameText, ...areaTexts] = query.split(",");
    const normalizedText = normalizeSearchText(nameText);
    if (normalizedText === "") return [];

    const words = normalizedText.split(" ");
    const literalCount = Math.min(words.length, MAX_AREA_WORD_COUNT + 1);
    const literals = Array.from({ length: literalCount }, (_, areaWordCount) => {
        const nameWordCount = words.length - areaWordCount;

        return {
            name: normalizeName(words.slice(0, nameWordCount).join(" ")),
            areaText: [...words.slice(nameWordCount), ...areaTexts].join(" "),
            createMatcher: createLiteralMatcher
        };
    });

    return [...literals, { ...literals[0], createMatcher: createApproximateMatcher }];
};

/** Returns up to 20 { name, region, country, lat, lng, timeZone }, best match first. */
export const searchCities = (query) => {
    for (const interpretation of listInterpretations(query)) {
        const cities = findCities(loadCityCatalog(), interpretation);
        if (cities.length > 0) return cities;
    }
    return [];
};
