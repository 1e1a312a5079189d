import { calculateSolarPosition } from "./solarPosition";

const INTERVAL_COUNT = 96;

/** Returns evenly spaced altitudes in degrees from start to end, both included. */
export const sampleSunPath = (place, start, end) =>
    Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => {
        const timestamp = start + ((end - start) * index) / INTERVAL_COUNT;
        return calculateSolarPosition(place, timestamp).altitude;
    });
