export { default } from "@/components/Permissions/PermissionsScreen";
