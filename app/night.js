export { default } from "@/screens/NightEditor/NightEditorScreen";
