export { ProgressScreen as default } from "@/lib/features/progress/progress-screen";
