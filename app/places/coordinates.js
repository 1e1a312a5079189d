export { default } from "@/screens/Coordinates/CoordinatesScreen";
