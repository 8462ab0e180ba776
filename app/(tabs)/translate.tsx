export { TranslateScreen as default } from "@/lib/features/translate/translate-screen";
