import type { TFunction } from "i18next";

/** A translation function that returns its key. */
export const translateKey = ((key: string) => key) as TFunction;
