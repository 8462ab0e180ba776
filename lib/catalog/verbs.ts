import verbs from "@/generated/verbs.json";
import type { Verb } from "./verb";

export function listVerbs(): Verb[] {
  return verbs as Verb[];
}
