export { default } from "@/screens/Year/YearScreen";
