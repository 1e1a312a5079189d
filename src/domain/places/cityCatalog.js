/**
 * Returns the catalog that scripts/cityCatalog generates. Each of `names`, `searchNames`,
 * `lats`, `lngs`, `populations` and `areaIndexes` has one element per city, in descending
 * order of population. An element of `searchNames` is "|name|other name|...|", normalized.
 * `areaIndexes` points into `areas`, an array of { region, country, timeZone, searchNames,
 * searchText }, where searchText has every word and code that can restrict a query to the area.
 *
 * The require is inline so that the file is evaluated on the first search, not at launch.
 */
export const loadCityCatalog = () => require("../../../assets/cities/catalog.json");

export const getCity = (catalog, cityIndex) => {
    const { region, country, timeZone } = catalog.areas[catalog.areaIndexes[cityIndex]];

    return {
        name: catalog.names[cityIndex],
        region,
        country,
        lat: catalog.lats[cityIndex],
        lng: catalog.lngs[cityIndex],
        timeZone
    };
};
