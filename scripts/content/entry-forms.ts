import {
  type InflectedForm,
  type Inflection,
  INFLECTIONS,
  type LexiconEntry,
} from "@/lib/catalog/entry";
import { dedupeBy } from "@/lib/collections";
import { REFLEXIVE_PREFIX } from "@/lib/language/verb-forms";
import type { SpellChecker } from "./spell-checker";
import type { WordInflector } from "./word-inflector";

const ELIDING_WORD = /^(?:[cdjlmnst]e|la|(?:jus|lors|puis|quoi)?que|.* (?:de|que))$/;
const CONTRACTIONS: [RegExp, string][] = [
  [/ de$/, " du"],
  [/ de$/, " des"],
  [/(?<=[ '])à$/, "au"],
  [/(?<=[ '])à$/, "aux"],
];
const REFLEXIVE_PRONOUNS_BY_ENDING: [RegExp, string[]][] = [
  [/ons$/, ["nous nous "]],
  [/ez$/, ["vous vous "]],
  [/[sx]$/, ["me ", "te "]],
  [/ai$/, ["me "]],
  [/e$/, ["me ", "se "]],
  [/[adt]$/, ["se "]],
];

/** Lefff files these under other lemmas, or under closed word classes. */
const FUNCTION_WORD_FORMS = new Map<string, Partial<Record<Inflection, string>>>([
  ["ce", { variant: "cet" }],
  ["si", { elided: "s'" }],
  ["cent", { plural: "cents" }],
  ["demi", { feminine: "demie" }],
  ["leur", { plural: "leurs" }],
  ["aucun", { feminine: "aucune" }],
  ["chacun", { feminine: "chacune" }],
  ["quelque", { plural: "quelques" }],
  ["tout", { plural: "tous", feminine: "toute", femininePlural: "toutes" }],
  ["quel", { plural: "quels", feminine: "quelle", femininePlural: "quelles" }],
  ["celui", { plural: "ceux", feminine: "celle", femininePlural: "celles" }],
  ["lequel", { plural: "lesquels", feminine: "laquelle", femininePlural: "lesquelles" }],
  ["auquel", { plural: "auxquels", femininePlural: "auxquelles" }],
  ["mien", { plural: "miens", feminine: "mienne", femininePlural: "miennes" }],
  ["tien", { plural: "tiens", feminine: "tienne", femininePlural: "tiennes" }],
  ["sien", { plural: "siens", feminine: "sienne", femininePlural: "siennes" }],
]);

function inflectFunctionWord(headword: string): InflectedForm[] {
  const forms = Object.entries(FUNCTION_WORD_FORMS.get(headword) ?? {}).map(
    ([inflection, text]): InflectedForm => ({ text, inflection: inflection as Inflection }),
  );
  for (const [preposition, text] of CONTRACTIONS) {
    if (preposition.test(headword))
      forms.push({ text: headword.replace(preposition, text), inflection: "variant" });
  }
  if (!ELIDING_WORD.test(headword)) return forms;
  return [...forms, { text: `${headword.slice(0, -1)}'`, inflection: "elided" }];
}

function addReflexivePronouns(form: InflectedForm, isElided: boolean): InflectedForm[] {
  const pronouns = REFLEXIVE_PRONOUNS_BY_ENDING.find(([ending]) => ending.test(form.text));
  if (!pronouns || form.inflection === "pastParticiple") return [];
  return pronouns[1].map((pronoun) => ({
    ...form,
    text: (isElided ? pronoun.replace("e ", "'") : pronoun) + form.text,
  }));
}

/** Conjugates the first word, so that `avoir faim` gives `ai faim` and `se lever` gives `me lève`. */
function inflectVerb(headword: string, inflectWord: WordInflector): InflectedForm[] {
  const pronoun = REFLEXIVE_PREFIX.exec(headword)?.[0] ?? "";
  const [infinitive, ...complement] = headword.slice(pronoun.length).split(" ");
  const forms = inflectWord(infinitive, "v");
  const reflexiveForms = pronoun
    ? forms.flatMap((form) => addReflexivePronouns(form, pronoun === "s'"))
    : [];
  return [...forms, ...reflexiveForms].map((form) => ({
    ...form,
    text: [form.text, ...complement].join(" "),
  }));
}

/** Pluralizes the words before the first preposition: `cartes grises`, `titres de séjour`. */
function pluralizeNounPhrase(headword: string, inflectWord: WordInflector): InflectedForm {
  const [head] = headword.split(/ (?:(?:de|du|des|à|au|aux|en|sans|sur|pour|par) |d')/);
  const pluralWords = head.split(" ").map((word) => {
    const forms = [...inflectWord(word, "n"), ...inflectWord(word, "adj")];
    const isFeminine = forms.some((form) => form.inflection === "feminine" && form.text === word);
    const plural = forms.find(
      (form) => form.inflection === (isFeminine ? "femininePlural" : "plural"),
    );
    return plural?.text ?? word;
  });
  return { text: pluralWords.join(" ") + headword.slice(head.length), inflection: "plural" };
}

function inflectNoun(entry: LexiconEntry, inflectWord: WordInflector): InflectedForm[] {
  if (entry.headword.includes(" ")) return [pluralizeNounPhrase(entry.headword, inflectWord)];
  const forms = inflectWord(entry.headword, "n");
  const hasFeminine = forms.some(
    (form) => form.inflection === "feminine" && form.text !== entry.headword,
  );
  if (!hasFeminine) return forms.map((form) => ({ ...form, inflection: "plural" }));
  // For a feminine noun, another feminine form is an abbreviation or belongs to a homograph.
  return entry.gender === "f" ? forms.filter((form) => form.inflection === "plural") : forms;
}

function inflectEntry(entry: LexiconEntry, inflectWord: WordInflector): InflectedForm[] {
  if (entry.pos === "n") return inflectNoun(entry, inflectWord);
  if (entry.pos === "adj") return inflectWord(entry.headword, "adj");
  return entry.pos === "v" || entry.pos === "phrase"
    ? inflectVerb(entry.headword, inflectWord)
    : [];
}

/** Lists the distinct inflected and elided spellings of an entry, without its headword. */
export function listEntryForms(entry: LexiconEntry, inflectWord: WordInflector): InflectedForm[] {
  const forms = [
    ...inflectEntry(entry, inflectWord),
    ...(entry.pos === "n" ? [] : inflectFunctionWord(entry.headword)),
  ]
    .filter((form) => form.text !== entry.headword)
    .sort((a, b) => INFLECTIONS.indexOf(a.inflection) - INFLECTIONS.indexOf(b.inflection));
  return dedupeBy(forms, (form) => form.text);
}

/** Selects the plural of a countable noun and the feminine of an adjective, if correctly spelled. */
export function selectDisplayedForms(
  entry: LexiconEntry,
  forms: InflectedForm[],
  checkSpelling: SpellChecker,
): { plural: string | null; feminine: string | null } {
  function findForm(inflection: Inflection): string | null {
    return (
      forms.find((form) => form.inflection === inflection && checkSpelling(form.text))?.text ?? null
    );
  }
  const isCountable = entry.article === "un" || entry.article === "une";
  return {
    plural: isCountable ? findForm("plural") : null,
    feminine: entry.pos === "adj" && !entry.headword.endsWith("e") ? findForm("feminine") : null,
  };
}
