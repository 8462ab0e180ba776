export { RootLayout as default } from "@/lib/root/root-layout";
export { ErrorScreen as ErrorBoundary } from "@/lib/root/error-screen";
