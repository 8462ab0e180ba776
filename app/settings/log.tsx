export { LogScreen as default } from "@/lib/features/about/log-screen";
