export { default } from "@/screens/Places/PlacesScreen";
