export { default } from "@/screens/Plan/PlanScreen";
