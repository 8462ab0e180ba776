export { LearnScreen as default } from "@/lib/features/course/learn-screen";
