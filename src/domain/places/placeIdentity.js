import { normalizeName } from "./searchText";

// About 1 km, which covers a city whose coordinates were typed with two decimals.
const MAX_COORDINATE_DIFFERENCE_DEG = 0.01;

export const isSamePlace = (first, second) =>
    normalizeName(first.name) === normalizeName(second.name) &&
    first.timeZone === second.timeZone &&
    Math.abs(first.lat - second.lat) <= MAX_COORDINATE_DIFFERENCE_DEG &&
    Math.abs(first.lng - second.lng) <= MAX_COORDINATE_DIFFERENCE_DEG;
