export { default } from "@/components/Profiles/ProfilesScreen";
