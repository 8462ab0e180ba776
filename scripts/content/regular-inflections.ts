import type { InflectedForm, Inflection } from "@/lib/catalog/entry";

export type WordClass = "n" | "adj" | "v";

type Endings = Partial<Record<Inflection, string>>;

const ER_ENDINGS: Endings = {
  present: "e es ons ez ent",
  pastParticiple: "é ée és ées",
  imperfect: "ais ait ions iez aient",
  future: "erai eras era erons erez eront",
  conditional: "erais erait erions eriez eraient",
  presentParticiple: "ant",
  simplePast: "a èrent",
};

const IR_ENDINGS: Endings = {
  present: "is it issons issez issent",
  pastParticiple: "i ie ies",
  imperfect: "issais issait issions issiez issaient",
  future: "irai iras ira irons irez iront",
  conditional: "irais irait irions iriez iraient",
  subjunctive: "isse",
  presentParticiple: "issant",
  simplePast: "irent",
};

/** The first matching suffix applies. */
const FEMININE_SUFFIXES: [RegExp, string][] = [
  [/e$/, "e"],
  [/(?<=[aciu]t)eur$/, "rice"],
  [/eu[rx]$/, "euse"],
  [/if$/, "ive"],
  [/er$/, "ère"],
  [/(el|eau)$/, "elle"],
  [/(?<=[eo])n$/, "nne"],
  [/et$/, "ette"],
  [/$/, "e"],
];

function toRegularPlural(word: string): string {
  if (/[sxz]$/.test(word)) return word;
  if (/(au|eu)$/.test(word)) return `${word}x`;
  return word.endsWith("al") ? word.replace(/al$/, "aux") : `${word}s`;
}

function toRegularFeminine(word: string): string {
  const [suffix, replacement] = FEMININE_SUFFIXES.filter(([pattern]) => pattern.test(word))[0];
  return word.replace(suffix, replacement);
}

function conjugateRegularVerb(infinitive: string): InflectedForm[] {
  if (!/[ei]r$/.test(infinitive)) return [];
  const stem = infinitive.slice(0, -2);
  const stemBeforeBackVowel = stem.replace(/g$/, "ge").replace(/c$/, "ç");
  const endings = infinitive.endsWith("er") ? ER_ENDINGS : IR_ENDINGS;
  return Object.entries(endings).flatMap(([inflection, list]) =>
    list.split(" ").map((ending) => ({
      text: (/^[ao]/.test(ending) ? stemBeforeBackVowel : stem) + ending,
      inflection: inflection as Inflection,
    })),
  );
}

/** Inflects by the regular rules, for the rare or recent words that Lefff lacks. */
export function inflectRegularWord(word: string, wordClass: WordClass): InflectedForm[] {
  if (wordClass === "v") return conjugateRegularVerb(word);
  const plural: InflectedForm = { text: toRegularPlural(word), inflection: "plural" };
  if (wordClass === "n") return [plural];
  const feminine = toRegularFeminine(word);
  return [
    plural,
    { text: feminine, inflection: "feminine" },
    { text: `${feminine}s`, inflection: "femininePlural" },
  ];
}
