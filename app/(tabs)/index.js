export { default } from "@/screens/Dashboard/DashboardScreen";
