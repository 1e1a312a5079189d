const path = require("node:path");

const { bundleModule } = require("../bundleModule");
const { getCountryName, listCountryNames } = require("./countryNames");

const { NAME_DELIMITER, normalizeName, normalizeSearchText } = require(
    bundleModule(path.resolve(__dirname, "../../src/domain/places/searchText.js"))
);

const ALTERNATE_NAMES_MIN_POPULATION = 50_000;
const ALL_SCRIPTS_MIN_POPULATION = 100_000;
const AIRPORT_CODES_MIN_POPULATION = 500_000;

// 0.001° of longitude moves a sun time by 0.24 s.
const COORDINATE_FRACTION_DIGITS = 3;

// Postal abbreviations, for the regions of Australia and Canada whose GeoNames code is a
// number and whose name does not start with the abbreviation.
const REGION_ABBREVIATIONS = {
    Alberta: "AB",
    "Australian Capital Territory": "ACT",
    "British Columbia": "BC",
    Manitoba: "MB",
    "New Brunswick": "NB",
    "New South Wales": "NSW",
    "Newfoundland and Labrador": "NL",
    "Northern Territory": "NT",
    "Northwest Territories": "NT",
    "Nova Scotia": "NS",
    "Prince Edward Island": "PEI",
    Quebec: "QC",
    Queensland: "QLD",
    Saskatchewan: "SK",
    "South Australia": "SA",
    "Western Australia": "WA",
    Yukon: "YT"
};

// GeoNames writes machine transliterations in lower case, and airport codes in upper case.
const isTransliteration = (name) => /^[a-z]/.test(name);
const isAirportCode = (name) => /^[A-Z]{3}$/.test(name);
const isLatinScript = (name) => /^[a-z0-9 ]+$/.test(normalizeSearchText(name));

const getMinPopulation = (alternateName) => {
    if (isAirportCode(alternateName)) return AIRPORT_CODES_MIN_POPULATION;
    return isLatinScript(alternateName)
        ? ALTERNATE_NAMES_MIN_POPULATION
        : ALL_SCRIPTS_MIN_POPULATION;
};

const selectAlternateNames = ({ alternateNames, population, isCountryCapital }) =>
    alternateNames
        .filter((name) => !isTransliteration(name))
        .filter((name) => isCountryCapital || population >= getMinPopulation(name));

/** Returns "|name|other name|...|" for normalized names, without empty or repeated ones. */
const joinNames = (names) =>
    ["", ...new Set(names.filter((name) => name !== "")), ""].join(NAME_DELIMITER);

const buildSearchNames = (city) =>
    joinNames([
        ...[city.name, ...city.formerNames, ...selectAlternateNames(city)].map(
            normalizeName
        ),
        // An incomplete query such as "sank" is not expanded, so it needs the literal spelling.
        normalizeSearchText(city.name)
    ]);

const buildArea = ({ region, regionCode, countryCode, timeZone }) => {
    const names = [region, ...listCountryNames(countryCode)];
    // Alphabetic region codes are in common use ("IL"); numeric ones are GeoNames' own.
    const regionAbbreviation = /^[A-Z]+$/.test(regionCode)
        ? regionCode
        : REGION_ABBREVIATIONS[region];

    return {
        region,
        country: getCountryName(countryCode),
        timeZone,
        searchNames: joinNames(names.map(normalizeName)),
        searchText: normalizeSearchText(
            [...new Set(names), regionAbbreviation, countryCode].join(" ")
        )
    };
};

const roundCoordinate = (degrees) => Number(degrees.toFixed(COORDINATE_FRACTION_DIGITS));

/** Returns the catalog in the format that src/domain/places/cityCatalog.js describes. */
const buildCatalog = (cities) => {
    const areaKeys = cities.map((city) => JSON.stringify(buildArea(city)));
    const uniqueAreaKeys = [...new Set(areaKeys)];
    const areaIndexByKey = new Map(uniqueAreaKeys.map((key, index) => [key, index]));

    return {
        areas: uniqueAreaKeys.map((key) => JSON.parse(key)),
        names: cities.map(({ name }) => name),
        searchNames: cities.map(buildSearchNames),
        lats: cities.map(({ lat }) => roundCoordinate(lat)),
        lngs: cities.map(({ lng }) => roundCoordinate(lng)),
        populations: cities.map(({ population }) => population),
        areaIndexes: areaKeys.map((key) => areaIndexByKey.get(key))
    };
};

module.exports = { buildCatalog };
