import type { EntryTag, LexiconEntry } from "@/lib/catalog/entry";
import {
  createHeadwordUtterance,
  createNumberUtterance,
  createPhraseUtterance,
} from "./utterances";

const PHRASE = { id: "c01-1", fr: "J'en veux plus.", km: "" };

function buildEntry(overrides: Partial<LexiconEntry>) {
  return {
    article: "",
    headword: "mot",
    ipa: "mo",
    tags: [],
    rank: 1,
    ...overrides,
  } as LexiconEntry;
}

test("equal phrases have equal ids", () => {
  expect(createPhraseUtterance({ ...PHRASE }).id).toBe(createPhraseUtterance(PHRASE).id);
});

test.each([{ fr: "Je n'en veux plus." }, { pronunciations: { plus: "plys" } }])(
  "the correction %j changes the id",
  (correction) => {
    expect(createPhraseUtterance({ ...PHRASE, ...correction }).id).not.toBe(
      createPhraseUtterance(PHRASE).id,
    );
  },
);

test.each<[string, string, string, EntryTag[], string]>([
  ["un", "livre", "livʁ", [], "œ̃ livʁ"],
  ["un", "arbre", "aʁbʁ", [], "œ̃n‿aʁbʁ"],
  ["un", "homme", "ɔm", [], "œ̃n‿ɔm"],
  ["un", "oiseau", "wazo", [], "œ̃n‿wazo"],
  ["un", "héros", "eʁo", ["aspirated-h"], "œ̃ eʁo"],
  ["un", "yaourt", "jauʁt", [], "œ̃ jauʁt"],
  ["les", "yeux", "jø", [], "lez‿jø"],
  ["l'", "eau", "o", [], "lo"],
])("%s %s is spoken with its article", (article, headword, ipa, tags, expectedIpa) => {
  expect(createHeadwordUtterance(buildEntry({ article, headword, ipa, tags })).lines[0].ipa).toBe(
    expectedIpa,
  );
});

test.each([
  [5000, "core/entries-05000"],
  [5001, "extended/entries-05500"],
])("rank %i is in pack %s", (rank, packName) => {
  expect(createHeadwordUtterance(buildEntry({ rank })).packName).toBe(packName);
});

test.each([
  "six cents",
  "dix euros",
  "quatre-vingts euros",
  "cent euros",
  "cent|un",
  "neuf heures|vingt et une",
  "deux heures et quart",
  "minuit|moins le quart",
  "huit cent|dix mille|six cent|vingt-deux euros|dix",
])("a number is split where no liaison occurs: %s", (pieces) => {
  const { lines } = createNumberUtterance(pieces.replaceAll("|", " "));
  expect(lines.map(({ text }) => text)).toEqual(pieces.split("|"));
});
