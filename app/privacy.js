export { default } from "@/screens/Legal/PrivacyScreen";
