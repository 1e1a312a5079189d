import { createContext, useContext } from "react";

export const ReducedMotionContext = createContext(false);

/** Returns true when the app's setting or the system's asks for reduced motion. */
export const useReducedMotion = () => useContext(ReducedMotionContext);
