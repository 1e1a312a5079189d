import { BERLIN, LONGYEARBYEN } from "../samplePlaces";
import { simulateLatency } from "./simulateLatency";

const RESULTS = [
    { ...BERLIN, region: "Berlin", country: "Germany" },
    { ...LONGYEARBYEN, region: "Svalbard", country: "Svalbard and Jan Mayen" }
];

/** Returns a geocode(query) over two fixed places that can be slow or fail. */
export const createFakeGeocoder =
    ({ delayMs = 0, shouldFail = false } = {}) =>
    async (query) => {
        await simulateLatency(delayMs);
        if (shouldFail) throw new Error("The fake geocoder is configured to fail.");

        return RESULTS.filter(({ name }) =>
            name.toLowerCase().startsWith(query.trim().toLowerCase())
        );
    };
