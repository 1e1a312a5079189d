import { searchCities } from "@/domain/places/citySearch";

/** Searches the bundled catalog, so query never leaves the device. */
export const geocode = async (query) => searchCities(query);
