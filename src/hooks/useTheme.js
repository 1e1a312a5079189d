import { createContext, useContext } from "react";

import { PALETTES } from "@/theme/palettes";

// The default matches the splash screen and applies until the settings are loaded.
export const ThemeContext = createContext(PALETTES.dark);

/** Returns the current palette. */
export const useTheme = () => useContext(ThemeContext);
