export { default } from "@/screens/Sleep/SleepScreen";
