import { findFrenchWords } from "@/lib/language/french";
import { openNodeDictionary } from "@/server/open-dictionary";
import { getLesson, listLessons } from "./course";
import type { DictionaryDatabase } from "./database";
import { getEntries } from "./entries";
import { findWordMatches } from "./gloss";
import { findAllReadings, findWordReadings } from "./readings";
import { findSentence } from "./sentences";

let database: DictionaryDatabase;
beforeAll(async () => (database = await openNodeDictionary()));

describe("findWordMatches", () => {
  async function findHeadwords(text: string) {
    return (await findWordMatches(database, text)).map(({ headword }) => headword);
  }

  test("splits Khmer without Intl.Segmenter", async () => {
    const segmenter = jest.spyOn(Intl, "Segmenter").mockImplementation(() => {
      throw new Error("Intl.Segmenter is not implemented");
    });
    expect(await findHeadwords("ទិញថ្នាំ")).toEqual(expect.arrayContaining(["acheter", "médicament"]));
    segmenter.mockRestore();
  });

  test("prefers the whole input to its parts", async () => {
    expect((await findHeadwords("pomme de terre"))[0]).toBe("pomme de terre");
  });

  test("finds nothing for more than three words", async () => {
    expect(await findHeadwords("je mange une pomme")).toEqual([]);
  });
});

describe("findWordReadings", () => {
  async function listReadings(text: string, wordIndex: number) {
    const readings = await findWordReadings(database, text, findFrenchWords(text), wordIndex);
    return readings.map(({ entry }) => `${entry.headword} ${entry.pos}`);
  }

  test.each([
    ["Ferme la porte.", 2, "porte n"],
    ["Elle porte un sac.", 1, "porter v"],
    ["Je la vois.", 1, "la pron"],
    ["Il va à l'école.", 3, "école n"],
    ["Deux pommes de terre.", 3, "pomme de terre n"],
    ["Il a un chat.", 1, "avoir v"],
    ["Il vit à la ferme.", 4, "ferme n"],
    ["Nous écrivons.", 1, "écrire v"],
    ["Il est six heures.", 3, "heure n"],
  ])("in %s word %i is first read as %s", async (text, wordIndex, expected) => {
    expect((await listReadings(text, wordIndex))[0]).toBe(expected);
  });

  test("lists every reading of an ambiguous form", async () => {
    expect(await listReadings("Je suis ici.", 1)).toEqual(
      expect.arrayContaining(["être v", "suivre v"]),
    );
  });

  test("does not join an expression across punctuation", async () => {
    expect(await listReadings("Une pomme, de terre", 1)).not.toContain("pomme de terre n");
  });

  test("reads at least 99% of the lowercase words in course phrases", async () => {
    const results: boolean[] = [];
    for (const { fr } of listLessons().flatMap(({ id }) => getLesson(id)!.phrases)) {
      const words = findFrenchWords(fr);
      const readings = await findAllReadings(database, fr, words);
      results.push(
        ...readings
          .filter((_, index) => !/\p{Lu}/u.test(words[index].text))
          .map((list) => list.length > 0),
      );
    }
    expect(results.filter(Boolean).length / results.length).toBeGreaterThanOrEqual(0.99);
  });
});

test("getEntries returns complete entries in the requested order, without unknown ids", async () => {
  expect(await getEntries(database, [408, 99_999_999, 285])).toMatchObject([
    { headword: "école", article: "une", plural: "écoles", examples: [{ id: 4080 }, { id: 4081 }] },
    { headword: "manger" },
  ]);
});

test.each([
  ["œil", { plural: "yeux" }],
  ["euro", { plural: "euros" }],
  ["cheval", { plural: "chevaux" }],
  ["riz", { plural: null }],
  ["petit", { feminine: "petite" }],
  ["vieux", { feminine: "vieille" }],
  ["rapide", { feminine: null }],
])("the entry of %s shows %j", async (headword, expected) => {
  const [{ id }] = await findWordMatches(database, headword);
  expect(await getEntries(database, [id])).toMatchObject([expected]);
});

describe("findSentence", () => {
  test("ignores case, hyphens and spacing", async () => {
    expect(await findSentence(database, "comment allez vous?", "fr")).toMatchObject({
      sourceId: "c01-3",
    });
  });

  test("does not answer a statement with a question", async () => {
    expect(await findSentence(database, "Vous avez de l'eau.", "fr")).toBeNull();
  });
});
