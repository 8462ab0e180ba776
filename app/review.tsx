export { ReviewScreen as default } from "@/lib/features/review/review-screen";
