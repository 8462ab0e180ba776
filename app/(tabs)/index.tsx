export { HomeScreen as default } from "@/lib/features/home/home-screen";
