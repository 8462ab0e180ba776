export { OnboardingScreen as default } from "@/lib/features/onboarding/onboarding-screen";
