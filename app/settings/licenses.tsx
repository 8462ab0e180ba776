export { LicensesScreen as default } from "@/lib/features/about/licenses-screen";
