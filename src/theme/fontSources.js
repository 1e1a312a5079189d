import { Roboto_300Light } from "@expo-google-fonts/roboto/300Light";
import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import Ionicons from "@expo/vector-icons/Ionicons";

import { FONTS } from "./typography";

export const FONT_SOURCES = {
    [FONTS.light]: Roboto_300Light,
    [FONTS.regular]: Roboto_400Regular,
    [FONTS.medium]: Roboto_500Medium,
    ...Ionicons.font
};
