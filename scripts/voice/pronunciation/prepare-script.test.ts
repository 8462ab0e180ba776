import type { SpokenLine } from "@/lib/audio/spoken-line";
import type { LexiconEntry } from "@/lib/catalog/entry";
import { prepareScript } from "./prepare-script";
import { createVocabulary } from "./vocabulary";

const ENTRIES: Partial<LexiconEntry>[] = [
  { headword: "maison", ipa: "mɛzɔ̃", rank: 100 },
  { headword: "sœur", ipa: "sœʁ", rank: 100 },
  { headword: "héros", ipa: "eʁo", rank: 100, tags: ["aspirated-h"] },
  { headword: "fort", ipa: "fɔʁ", rank: 100, pos: "adj" },
  { headword: "forte", ipa: "fɔʁte" },
  { headword: "orchidée", ipa: "ɔʁkide" },
  { headword: "sens", ipa: "sɑ̃s" },
  { headword: "couvent", ipa: "kuvɑ̃" },
  { headword: "couver", ipa: "kuve", pos: "v" },
  { headword: "dormir", ipa: "dɔʁmiʁ", pos: "v" },
];

const vocabulary = createVocabulary(
  ENTRIES.map((entry) => ({ pos: "n", rank: 9000, tags: [], ...entry }) as LexiconEntry),
  new Map([["sac", "sak"]]),
);

/** Shows each part that is read from IPA in brackets. */
function formatScript(line: SpokenLine) {
  return prepareScript(line, vocabulary)
    .words.map(
      ({ parts, separator }) =>
        parts.map(({ text, ipa }) => (ipa ? `[${ipa}]` : text)).join("-") + separator,
    )
    .join("");
}

function testReadings(name: string, cases: [text: string, expected: string][]) {
  test.each(cases)(`${name}: %s`, (text, expected) =>
    expect(formatScript({ text })).toBe(expected),
  );
}

testReadings("source of a word's sound", [
  ["la maison", "la maison"],
  ["Sac", "[sak]"],
  ["mes sœurs", "mes [sœʁ]"],
  ["l'orchidée", "[lɔʁkide]"],
  ["une voix forte", "une voix forte"],
  ["envoie-les", "envoie-[le]"],
]);

testReadings("liaison", [
  ["vous aimerez", "[vuz] aimerez"],
  ["les hommes", "[lez] hommes"],
  ["les héros", "[le] héros"],
  ["chez nous à midi", "chez nous à midi"],
  ["un à la fois", "un à la fois"],
  ["Nous, avec lui", "Nous, avec lui"],
]);

testReadings("numeral", [
  ["six", "[sis]"],
  ["six cents", "[si] cents"],
  ["dix euros", "[diz] euros"],
  ["huit mille", "[ɥi] mille"],
  ["neuf heures", "[nœv] heures"],
  ["neuf euros", "neuf euros"],
  ["cent euros", "[sɑ̃t] euros"],
  ["cent un", "[sɑ̃] un"],
  ["vingt-deux heures", "[vɛ̃tdøz] heures"],
  ["soixante-dix-huit", "[swasɑ̃tdizɥit]"],
  ["quatre-vingts euros", "[katʁəvɛ̃z] euros"],
  ["quatre-vingt-un", "[katʁəvɛ̃œ̃]"],
]);

testReadings("homograph", [
  ["Ils dorment.", "Ils dorme."],
  ["Les poules couvent au couvent.", "Les poules couve au [kuvɑ̃]."],
  ["Je sens le sens.", "Je sens le [sɑ̃s]."],
  ["Il ne pleut plus.", "Il ne pleut [ply]."],
  ["Il mange plus.", "Il mange [plys]."],
  ["tous les jours", "[tu] les jours"],
  ["Merci à tous.", "Merci à [tus]."],
  ["Il est à l'est.", "Il est à [lɛst]."],
]);

test("a phrase's override beats every rule", () => {
  expect(formatScript({ text: "Il mange plus.", pronunciations: { plus: "ply" } })).toBe(
    "Il mange [ply].",
  );
});

test("an override of a word that the phrase lacks is an error", () => {
  expect(() => formatScript({ text: "Bonjour", pronunciations: { plus: "ply" } })).toThrow(
    '"plus" is not a word of "Bonjour"',
  );
});

test.each([
  ["un arbre", "œ̃n‿aʁbʁ", "[œ̃n] [aʁbʁ]"],
  ["une carte mère", "yn kaʁtmɛʁ", "[yn] [kaʁt] [mɛʁ]"],
  ["les beaux-arts", "le boz‿aʁ", "[le] [boz aʁ]"],
])("the headword %s is read from its IPA", (text, ipa, expected) => {
  expect(formatScript({ text, ipa })).toBe(expected);
});
