import { createContext, useContext } from "react";

export const SunSampleContext = createContext(null);

/** Returns the calculateSunSample result at the timeline's position, on every step. */
export const useSunSample = () => useContext(SunSampleContext);
