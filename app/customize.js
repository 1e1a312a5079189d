export { default } from "@/screens/Customize/CustomizeScreen";
