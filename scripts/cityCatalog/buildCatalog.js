const path = require("node:path");

const { bundleModule } = require("../bundleModule");
const { getCountryName } = require("./countryNames");

const { NAME_DELIMITER, normalizeSearchText } = require(
    bundleModule(path.resolve(__dirname, "../../src/domain/places/searchText.js"))
);

const ALTERNATE_NAMES_MIN_POPULATION = 50_000;
const ALL_SCRIPTS_MIN_POPULATION = 500_000;

// 0.001° of longitude moves a sun time by 0.24 s.
const COORDINATE_FRACTION_DIGITS = 3;

const COUNTRY_ALIASES = {
    AE: "UAE",
    CZ: "Czech Republic",
    GB: "UK Great Britain",
    NL: "Holland",
    TR: "Turkey",
    US: "USA of America"
};

// GeoNames writes machine transliterations in lower case, and airport codes in upper case.
const isTransliteration = (name) => /^[a-z]/.test(name);
const isAirportCode = (name) => /^[A-Z]{3}$/.test(name);
const isLatinScript = (name) => /^[a-z0-9 ]+$/.test(normalizeSearchText(name));

const selectAlternateNames = ({ alternateNames, population, isCountryCapital }) => {
    const names = alternateNames.filter((name) => !isTransliteration(name));

    if (isCountryCapital || population >= ALL_SCRIPTS_MIN_POPULATION) return names;
    if (population < ALTERNATE_NAMES_MIN_POPULATION) return [];
    return names.filter((name) => isLatinScript(name) && !isAirportCode(name));
};

/** Returns "|name|other name|...|", normalized. */
const buildSearchNames = (city) => {
    const name = normalizeSearchText(city.name);
    const otherNames = [...city.formerNames, ...selectAlternateNames(city)]
        .map(normalizeSearchText)
        .filter((otherName) => otherName !== "");
    // An incomplete query such as "sain" is not abbreviated, so it needs the long spelling.
    const unabbreviatedName = name.replace(/\bst /, "saint ");
    const names = new Set([name, unabbreviatedName, ...otherNames]);

    return ["", ...names, ""].join(NAME_DELIMITER);
};

const buildArea = ({ region, regionCode, countryCode, timeZone }) => {
    const country = getCountryName(countryCode);
    // Alphabetic region codes are in common use ("IL"); numeric ones are GeoNames' own.
    const regionAbbreviation = /^[A-Z]+$/.test(regionCode) ? regionCode : "";
    const searchTerms = [
        region,
        regionAbbreviation,
        country,
        countryCode,
        COUNTRY_ALIASES[countryCode]
    ];

    return {
        region,
        country,
        timeZone,
        searchText: normalizeSearchText(searchTerms.join(" "))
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
