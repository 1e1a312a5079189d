const displayNames = new Intl.DisplayNames("en", { type: "region" });

// The everyday names of the countries whose standard names in CLDR are unusual.
const COMMON_NAMES = {
    CD: "DR Congo",
    CG: "Republic of the Congo",
    HK: "Hong Kong",
    MO: "Macao"
};

const ALIASES = {
    AE: ["UAE"],
    CZ: ["Czech Republic"],
    GB: ["UK", "Great Britain"],
    KR: ["Korea"],
    NL: ["Holland"],
    TR: ["Turkey"],
    US: ["USA", "United States of America"]
};

/** Returns the English name of an ISO 3166-1 country code. */
const getCountryName = (countryCode) =>
    COMMON_NAMES[countryCode] ?? displayNames.of(countryCode).replace(/&/g, "and");

/** Returns the country's English name, its name in its main language, and its aliases. */
const listCountryNames = (countryCode) => {
    const { language } = new Intl.Locale(`und-${countryCode}`).maximize();
    const localNames = new Intl.DisplayNames([language, "en"], { type: "region" });

    return [
        getCountryName(countryCode),
        localNames.of(countryCode),
        ...(ALIASES[countryCode] ?? [])
    ];
};

module.exports = { getCountryName, listCountryNames };
