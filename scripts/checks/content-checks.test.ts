import type { SourceEntry } from "../content/lexicon-source";
import { inflectRegularWord } from "../content/regular-inflections";
import { checkExampleSpelling, checkExampleUsage } from "./example-checks";
import { findUnlistedRuns } from "./khmer-spelling";
import { findKhmerTextDefect } from "./khmer-text";
import { checkEntries } from "./lexicon-checks";
import { checkIdStability } from "./released-ids";

function buildEntry(headword: string, example: string): SourceEntry {
  return {
    id: 9000,
    headword,
    pos: "n",
    gender: "m",
    article: "un",
    ipa: "ʃa",
    rank: 9000,
    sensesKm: ["ឆ្មា"],
    sensesEn: ["cat"],
    tags: [],
    examples: [{ id: 90_000, entryId: 9000, fr: example, km: "ឆ្មាដេក។" }],
    relatedHeadwords: ["chien"],
    location: "words.tsv:2",
  };
}

test.each([
  ["Thai", "ទឹកน้ำ"],
  ["Latin", "ទឹក water"],
  ["a vowel before a subscript", "\u1786\u17C2\u17D2\u1780"],
  ["a dangling subscript", "ខ\u17D2"],
])("Khmer text with %s is a defect", (_description, text) => {
  expect(findKhmerTextDefect(text, { allowsLatin: false })).not.toBeNull();
});

test("an unresolved related word is reported with its location", () => {
  expect(checkEntries([buildEntry("chat", "Le chat dort.")])).toEqual([
    'words.tsv:2: related: "chien" is not another headword',
  ]);
});

test("an example without its headword is reported", () => {
  expect(checkExampleUsage([buildEntry("chat", "Le chaton dort.")], inflectRegularWord)).toEqual([
    expect.stringContaining('no form of "chat"'),
  ]);
});

test("a sentence frame used 21 times is reported", () => {
  const entries = Array.from({ length: 21 }, (_, index) =>
    buildEntry(`mot${index}`, `Voici un mot${index}.`),
  );
  expect(checkExampleUsage(entries, inflectRegularWord)).toEqual([
    expect.stringContaining('"voici un _" is used 21 times'),
  ]);
});

test("a misspelled word in an example is reported", () => {
  const problems = checkExampleSpelling(
    [buildEntry("chat", "Le chat dorr.")],
    inflectRegularWord,
    (word) => word === "Le",
    new Set(),
  );
  expect(problems).toEqual([expect.stringContaining('"dorr"')]);
});

test("an id reassigned to another headword is reported", () => {
  expect(checkIdStability([buildEntry("chat", "")], new Map([[9000, "chien"]]))).toEqual([
    'words.tsv:2: id: 9000 belongs to "chien"',
  ]);
});

test("a Khmer compound is listed only if it does not split into known words", () => {
  expect(findUnlistedRuns("សាលារៀន, សាឡារៀន", new Set(["សាលា", "រៀន"]))).toEqual(["សាឡារៀន"]);
});
