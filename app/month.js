export { default } from "@/screens/Month/MonthScreen";
