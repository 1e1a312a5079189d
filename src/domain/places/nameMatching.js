// A matcher is { requiredText, getWeight }. getWeight maps an element of catalog.searchNames
// to its weight, or to 0. Every match contains requiredText, which is far cheaper to test.
import { NAME_DELIMITER } from "./searchText";

// A city's score is its population times the weight of its best match. "York" therefore
// ranks York above New York, and "Ber" ranks Berlin above a small town called Ber.
export const MATCH_WEIGHTS = {
    name: 100,
    otherName: 2,
    namePrefix: 1,
    misspelledName: 1,
    areaName: 1,
    laterWordPrefix: 0.2,
    otherNamePrefix: 0.002
};

// Almost any shorter text is one edit from the name of some city.
const MIN_MISSPELLED_LENGTH = 5;

const getPrimaryName = (searchNames) =>
    searchNames.slice(1, searchNames.indexOf(NAME_DELIMITER, 1));

const removeSpaces = (text) => text.replace(/ /g, "");

/** Returns true when one insertion, deletion, substitution or transposition equates the texts. */
const isOneEditApart = (first, second) => {
    if (Math.abs(first.length - second.length) > 1) return false;

    let index = 0;
    while (index < first.length && first[index] === second[index]) index++;

    const isTransposed =
        first[index] === second[index + 1] && first[index + 1] === second[index];
    const hasEqualSuffixes = (firstOffset, secondOffset) =>
        first.slice(index + firstOffset) === second.slice(index + secondOffset);

    return (
        hasEqualSuffixes(0, 1) ||
        hasEqualSuffixes(1, 0) ||
        hasEqualSuffixes(1, 1) ||
        (isTransposed && hasEqualSuffixes(2, 2))
    );
};

/** Matches any name of a city by the normalized name or its start. */
export const createLiteralMatcher = (name) => {
    const namePrefix = NAME_DELIMITER + name;
    const wholeName = namePrefix + NAME_DELIMITER;
    const laterWordPrefix = ` ${name}`;

    const getWeight = (searchNames) => {
        if (searchNames.startsWith(wholeName)) return MATCH_WEIGHTS.name;
        if (searchNames.includes(wholeName)) return MATCH_WEIGHTS.otherName;
        if (searchNames.startsWith(namePrefix)) return MATCH_WEIGHTS.namePrefix;
        if (getPrimaryName(searchNames).includes(laterWordPrefix)) {
            return MATCH_WEIGHTS.laterWordPrefix;
        }
        return searchNames.includes(namePrefix) ? MATCH_WEIGHTS.otherNamePrefix : 0;
    };

    return { requiredText: name, getWeight };
};

/** Matches a city's primary name despite misplaced spaces or one wrong letter after the first. */
export const createApproximateMatcher = (name) => {
    const compactName = removeSpaces(name);
    const canBeMisspelled = compactName.length >= MIN_MISSPELLED_LENGTH;

    const getWeight = (searchNames) => {
        const cityName = removeSpaces(getPrimaryName(searchNames));
        if (cityName === compactName) return MATCH_WEIGHTS.name;
        if (cityName.startsWith(compactName)) return MATCH_WEIGHTS.namePrefix;
        return canBeMisspelled && isOneEditApart(cityName, compactName)
            ? MATCH_WEIGHTS.misspelledName
            : 0;
    };

    return { requiredText: NAME_DELIMITER + name[0], getWeight };
};
