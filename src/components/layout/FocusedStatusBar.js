import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";

/** Screens stay mounted behind the focused one, so only that one may set the style. */
const FocusedStatusBar = ({ isOnDark }) =>
    useIsFocused() ? <StatusBar style={isOnDark ? "light" : "dark"} /> : null;

export default FocusedStatusBar;
