export { NotFoundScreen as default } from "@/lib/components/not-found-screen";
