import { readdirSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import {
  ENTRY_TAGS,
  type LexiconEntry,
  MAX_EXAMPLES_PER_ENTRY,
  PARTS_OF_SPEECH,
  toExampleId,
} from "@/lib/catalog/entry";
import { LEXICON_DIRECTORY } from "../paths";
import { parseWithSchema } from "./schema-errors";
import { readTsv } from "./tsv";

export type SourceEntry = LexiconEntry & {
  relatedHeadwords: string[];
  /** `file:line` */ location: string;
};

const list = z.string().transform((value) => (value === "" ? [] : value.split(/ ?\| ?/)));
const requiredList = list.pipe(z.array(z.string().min(1)).min(1));

const columnsSchema = z.object({
  id: z.coerce.number().int().positive(),
  headword: z.string().min(1),
  pos: z.enum(PARTS_OF_SPEECH),
  gender: z.enum(["m", "f", "mf", ""]),
  ipa: z.string().min(1),
  rank: z.coerce.number().int().positive(),
  en: requiredList,
  km: requiredList,
  example_fr: requiredList.pipe(z.array(z.string()).max(MAX_EXAMPLES_PER_ENTRY)),
  example_km: requiredList,
  related: requiredList.pipe(z.array(z.string()).max(5)),
  article: z.enum(["", "le", "la", "l'", "les", "-"]),
  tags: list.pipe(z.array(z.enum(ENTRY_TAGS))),
});

const rowSchema = columnsSchema
  .refine((row) => row.en.length === row.km.length, {
    path: ["km"],
    error: "expected as many senses as en",
  })
  .refine((row) => row.example_fr.length === row.example_km.length, {
    path: ["example_km"],
    error: "expected as many examples as example_fr",
  })
  .refine((row) => row.pos !== "n" || row.gender !== "", {
    path: ["gender"],
    error: "expected m, f or mf for a noun",
  });

type Row = z.output<typeof rowSchema>;

function resolveArticle(row: Row): string {
  if (row.article === "-") return "";
  if (row.article !== "" || row.pos !== "n") return row.article;
  return row.gender === "f" ? "une" : "un";
}

export function readLexiconFile(filePath: string): SourceEntry[] {
  return readTsv(filePath, Object.keys(columnsSchema.shape)).map(({ fields, location }) => {
    const row = parseWithSchema(rowSchema, fields, location);
    return {
      id: row.id,
      headword: row.headword,
      pos: row.pos,
      gender: row.gender,
      article: resolveArticle(row),
      ipa: row.ipa,
      rank: row.rank,
      sensesEn: row.en,
      sensesKm: row.km,
      tags: row.tags,
      examples: row.example_fr.map((fr, index) => ({
        id: toExampleId(row.id, index),
        entryId: row.id,
        fr,
        km: row.example_km[index],
      })),
      relatedHeadwords: row.related,
      location,
    };
  });
}

/** Reads and validates every lexicon file. Entries are sorted by rank. */
export function readLexicon(): SourceEntry[] {
  return readdirSync(LEXICON_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".tsv"))
    .flatMap((fileName) => readLexiconFile(path.join(LEXICON_DIRECTORY, fileName)))
    .sort((a, b) => a.rank - b.rank || a.id - b.id);
}
