import type { DictionaryDatabase } from "@/lib/catalog/database";
import type { ModelCallRunner } from "./model-call-limiter";
import type { Models } from "./models/types";

export type Dependencies = Models & {
  dictionary: DictionaryDatabase;
  runModelCall: ModelCallRunner;
};
