export { default } from "@/components/Navigation/RootLayout";

// Puts the tabs beneath a deep-linked screen, so that Back leads to Home.
export const unstable_settings = { anchor: "(tabs)" };
