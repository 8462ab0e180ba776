export { VerbListScreen as default } from "@/lib/features/verbs/verb-list-screen";
