export { TutorScreen as default } from "@/lib/features/tutor/tutor-screen";
