export { PracticeScreen as default } from "@/lib/features/practice/practice-screen";
