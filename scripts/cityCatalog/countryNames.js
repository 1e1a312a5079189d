const displayNames = new Intl.DisplayNames("en", { type: "region" });

// The everyday names of the countries whose standard names in CLDR are unusual.
const COMMON_NAMES = {
    CD: "DR Congo",
    CG: "Republic of the Congo",
    HK: "Hong Kong",
    MO: "Macao"
};

/** Returns the English name of an ISO 3166-1 country code. */
const getCountryName = (countryCode) =>
    COMMON_NAMES[countryCode] ?? displayNames.of(countryCode).replace(/&/g, "and");

module.exports = { getCountryName };
