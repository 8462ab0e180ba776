import { observable } from "@legendapp/state";
import { router } from "expo-router";

type TutorDraft = { text: string; context?: string };

/** Outlives the tutor screen, so that leaving it does not lose a typed question. */
export const tutorDraft$ = observable<TutorDraft>({ text: "" });

/** Opens the tutor with the question filled in, without sending it. */
export function openTutor(text: string, context?: string): void {
  tutorDraft$.set({ text, context });
  router.push("/tutor");
}
