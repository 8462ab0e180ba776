import { openNodeDictionary } from "@/server/open-dictionary";
import type { DictionaryDatabase } from "./database";
import { searchDictionary } from "./search";

let database: DictionaryDatabase;
beforeAll(async () => (database = await openNodeDictionary()));

async function searchHeadwords(query: string) {
  return (await searchDictionary(database, query)).hits.map(({ entry }) => entry.headword);
}

test.each([
  ["ecole", "école"],
  ["soeur", "sœur"],
  ["OEUF", "œuf"],
  ["peut etre", "peut-être"],
  ["l'hôpital", "hôpital"],
  ["une maison", "maison"],
  ["yeux", "œil"],
  ["aujourd’hui", "aujourd'hui"],
  ["me lève", "se lever"],
  ["mangeon", "manger"],
  ["ou", "ou"],
  ["où", "où"],
  ["school", "école"],
  ["to eat", "manger"],
  ["សាលា\u200Bរៀន", "école"],
  ["\u1786\u17C2\u17D2\u1780", "chien"],
  ["\u179F\u17D2\u179A\u17D2\u178F\u17B8", "femme"],
])("%s finds %s first", async (query, expected) => {
  expect((await searchHeadwords(query))[0]).toBe(expected);
});

test.each([
  ["ទឹក", "eau"],
  ["ផ្ទះ", "maison"],
  ["ញ៉ាំ", "manger"],
  ["បាយ", "riz"],
  ["លុយ", "argent"],
  ["ទិញ", "acheter"],
  ["ឡាន", "voiture"],
  ["ផ្សារ", "marché"],
  ["សៀវភៅ", "livre"],
  ["ផឹក", "boire"],
  ["ត្រី", "poisson"],
  ["អរគុណ", "merci"],
])("the everyday word for %s, %s, is first", async (query, expected) => {
  expect((await searchHeadwords(query))[0]).toBe(expected);
});

test("an ambiguous form finds each of its verbs", async () => {
  expect((await searchHeadwords("suis")).slice(0, 2)).toEqual(["être", "suivre"]);
});

test("a hit on an inflected form names the form", async () => {
  const { hits } = await searchDictionary(database, "yeux");
  expect(hits[0].matchedForm).toEqual({ text: "yeux", inflection: "plural" });
});

test("a word inside a Khmer sense is found", async () => {
  expect(await searchHeadwords("ពេទ្យ")).toContain("dentiste");
});

test.each(["ឲ្យ", "អោយ"])("%s finds the same entries as ឱ្យ", async (query) => {
  expect(await searchHeadwords(query)).toEqual(await searchHeadwords("ឱ្យ"));
});

test("a one-letter prefix is ranked by frequency", async () => {
  expect((await searchHeadwords("p")).slice(0, 4)).toContain("pour");
});

test.each([
  ["boulangreie", "boulangerie"],
  ["មន្ទីពេទ្យ", "hôpital"],
])("the typo %s suggests %s", async (query, expected) => {
  const { hits, isNearMiss } = await searchDictionary(database, query);
  expect({ headword: hits[0].entry.headword, isNearMiss }).toEqual({
    headword: expected,
    isNearMiss: true,
  });
});

test.each(["%", "_", "'", '"', "😀", "\u200B", "'; DROP TABLE entry; --"])(
  "%s is ordinary text with no hits",
  async (query) => {
    expect(await searchHeadwords(query)).toEqual([]);
  },
);

test("a very long query has no hits", async () => {
  expect(await searchHeadwords("z".repeat(100_000))).toEqual([]);
});
