import type { PrincipalParts } from "@/lib/language/verb-forms";

export const VERB_GROUPS = [
  "core",
  "impersonal",
  "regularEr",
  "erWithEtre",
  "spellingChange",
  "pronominal",
  "regularIr",
  "otherIr",
  "re",
  "oir",
] as const;

export type Verb = PrincipalParts & {
  /** The infinitive's search key, with hyphens for spaces. */
  id: string;
  km: string;
  en: string;
  group: (typeof VERB_GROUPS)[number];
  /** Other accepted conjugations, such as `je paye`. */
  variants: PrincipalParts[];
};
