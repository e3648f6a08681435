export { RenderErrorScreen as ErrorBoundary } from "@/features/navigation/components/RenderErrorScreen";
export { RootLayout as default } from "@/features/navigation/components/RootLayout";

// A link to any screen opens it above Projects, so that Back has a target.
export const unstable_settings = { anchor: "(drawer)" };
