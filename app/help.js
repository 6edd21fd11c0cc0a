export { default } from "@/components/Settings/HelpScreen";
