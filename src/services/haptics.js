import { selectionAsync } from "expo-haptics";

export const haptics = { playTick: () => selectionAsync() };
