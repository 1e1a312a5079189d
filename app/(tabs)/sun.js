export { default } from "@/screens/Sun/SunScreen";
