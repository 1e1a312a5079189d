export { default } from "@/screens/Events/EventsScreen";
