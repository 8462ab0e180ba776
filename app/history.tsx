export { HistoryScreen as default } from "@/lib/features/translate/history-screen";
