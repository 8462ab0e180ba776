export { ReaderScreen as default } from "@/lib/features/reader/reader-screen";
