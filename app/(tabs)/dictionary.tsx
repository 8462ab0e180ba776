export { DictionaryScreen as default } from "@/lib/features/dictionary/dictionary-screen";
