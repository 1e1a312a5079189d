export { default } from "@/navigation/RootNavigator";

// A deep link opens its screen above the tabs, so that Back has a destination.
export const unstable_settings = { anchor: "(tabs)" };
