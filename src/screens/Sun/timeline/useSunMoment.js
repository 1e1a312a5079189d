import { createContext, useContext } from "react";

export const SunMomentContext = createContext(null);

/** Returns the calculateSunMoment result at the timeline's position, on every step. */
export const useSunMoment = () => useContext(SunMomentContext);
