export { default } from "@/screens/Import/ImportScreen";
