export { default } from "@/screens/Upgrade/UpgradeScreen";
