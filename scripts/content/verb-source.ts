import path from "node:path";
import { z } from "zod";
import { type Verb, VERB_GROUPS } from "@/lib/catalog/verb";
import { groupBy } from "@/lib/collections";
import { toLatinKey } from "@/lib/language/french";
import type { PrincipalParts } from "@/lib/language/verb-forms";
import { COURSE_DIRECTORY } from "../paths";
import { parseWithSchema } from "./schema-errors";
import { readTsv } from "./tsv";

function createFormsSchema(formCount: number): z.ZodType<string[], string> {
  return z
    .string()
    .transform((value) => (value === "" ? [] : value.split(" ")))
    .refine(
      (forms) => [0, formCount].includes(forms.length),
      `expected ${formCount} forms or none`,
    );
}

const rowSchema = z.object({
  infinitive: z.string().min(1),
  km: z.string().min(1),
  en: z.string().min(1),
  group: z.enum(VERB_GROUPS),
  auxiliary: z.enum(["avoir", "être", "both"]),
  present: createFormsSchema(6),
  future_stem: z.string(),
  past_participle: z.string(),
  subjunctive: createFormsSchema(6),
  imperative: createFormsSchema(3),
  present_participle: z.string(),
  imperfect_stem: z.string(),
});

function toPrincipalParts(row: z.output<typeof rowSchema>): PrincipalParts {
  return {
    infinitive: row.infinitive,
    auxiliary: row.auxiliary,
    present: row.present,
    futureStem: row.future_stem,
    pastParticiple: row.past_participle,
    subjunctive: row.subjunctive,
    imperative: row.imperative,
    presentParticiple: row.present_participle,
    imperfectStem: row.imperfect_stem,
  };
}

/** Further rows with the same infinitive are accepted variants. */
export function readVerbs(): Verb[] {
  const rows = readTsv(path.join(COURSE_DIRECTORY, "verbs.tsv"), Object.keys(rowSchema.shape)).map(
    ({ fields, location }) => parseWithSchema(rowSchema, fields, location),
  );
  return Array.from(groupBy(rows, (row) => row.infinitive).values(), ([row, ...variants]) => ({
    ...toPrincipalParts(row),
    id: toLatinKey(row.infinitive).replaceAll(" ", "-"),
    km: row.km,
    en: row.en,
    group: row.group,
    variants: variants.map(toPrincipalParts),
  }));
}
