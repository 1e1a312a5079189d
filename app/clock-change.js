export { default } from "@/screens/ClockChange/ClockChangeScreen";
