export { AboutScreen as default } from "@/lib/features/about/about-screen";
