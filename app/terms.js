export { default } from "@/screens/Legal/TermsScreen";
