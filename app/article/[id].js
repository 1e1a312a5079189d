export { default } from "@/screens/Article/ArticleScreen";
