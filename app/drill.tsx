export { DrillScreen as default } from "@/lib/features/numbers/drill-screen";
