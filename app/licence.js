export { default } from "@/components/Settings/LicenceScreen";
