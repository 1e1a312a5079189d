export { default } from "@/navigation/TabNavigator";
