export { PrivacyScreen as default } from "@/lib/features/about/privacy-screen";
