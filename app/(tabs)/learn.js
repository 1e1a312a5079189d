export { default } from "@/screens/Learn/LearnScreen";
