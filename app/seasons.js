export { default } from "@/screens/Seasons/SeasonsScreen";
