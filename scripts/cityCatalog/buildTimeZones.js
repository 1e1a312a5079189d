const { getCountryName } = require("./countryNames");

// Zones that were split off recently, each with an older zone that has the same rules today.
const EQUIVALENT_ZONES = {
    "America/Ciudad_Juarez": "America/Denver",
    "America/Coyhaique": "America/Punta_Arenas"
};

const GEOGRAPHIC_ZONE_PATTERN = /^(?!Etc\/)\w+\//;
const FIXED_ZONE_PATTERN = /^Etc\/GMT([+-])(\d+)$/;

/** The sign in an Etc/GMT name is the opposite of the offset's. */
const describeFixedZone = (name) => {
    const [, sign, hours] = name.match(FIXED_ZONE_PATTERN);

    return `Fixed offset UTC${sign === "+" ? "−" : "+"}${hours}`;
};

/**
 * Returns timeZones, the { name, description } entries of the zone list, and aliases, which
 * maps a zone's name to another name that an engine may know instead.
 */
const buildTimeZones = (requireSource) => {
    const { tz } = requireSource("cldr-bcp47/bcp47/timezone.json").keyword.u;
    // CLDR lists a zone's original name first, and has its current name in _iana.
    const zones = Object.entries(tz)
        .filter(([, zone]) => zone._alias && !zone._deprecated)
        .map(([key, zone]) => {
            const [originalName] = zone._alias.split(" ");
            const countryCode = zone._region ?? key.slice(0, 2).toUpperCase();

            return { name: zone._iana ?? originalName, originalName, countryCode };
        })
        .sort((first, second) =>
            first.name.localeCompare(second.name, "en", { numeric: true })
        );

    const geographicZones = zones
        .filter(({ name }) => GEOGRAPHIC_ZONE_PATTERN.test(name))
        .map(({ name, countryCode }) => ({
            name,
            description: getCountryName(countryCode)
        }));
    const fixedZones = zones
        .filter(({ name }) => FIXED_ZONE_PATTERN.test(name))
        .map(({ name }) => ({ name, description: describeFixedZone(name) }));
    const renamedZones = zones
        .filter(({ name, originalName }) => name !== originalName)
        .map(({ name, originalName }) => [name, originalName]);

    return {
        timeZones: [
            ...geographicZones,
            { name: "UTC", description: "Coordinated Universal Time (GMT)" },
            ...fixedZones
        ],
        aliases: { ...Object.fromEntries(renamedZones), ...EQUIVALENT_ZONES }
    };
};

module.exports = { buildTimeZones };
