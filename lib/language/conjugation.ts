import {
  getBareInfinitive,
  getPastParticiple,
  listSimpleForms,
  type PrincipalParts,
  REFLEXIVE_PREFIX,
  type SimpleTense,
} from "./verb-forms";

export const TENSES = [
  "present",
  "nearFuture",
  "compoundPast",
  "imperfect",
  "future",
  "conditional",
  "subjunctive",
  "pluperfect",
  "imperative",
] as const;
export type Tense = (typeof TENSES)[number];

export const FRENCH_TENSE_NAMES: Record<Tense, string> = {
  present: "Présent",
  nearFuture: "Futur proche",
  compoundPast: "Passé composé",
  imperfect: "Imparfait",
  future: "Futur simple",
  conditional: "Conditionnel présent",
  subjunctive: "Subjonctif présent",
  pluperfect: "Plus-que-parfait",
  imperative: "Impératif",
};

/** Displayed as `subject + stem + ending + suffix`: `il/elle ` + `est all` + `é(e)`. */
export type ConjugationRow = {
  subject: string;
  stem: string;
  ending: string;
  suffix: string;
  /** The masculine reading, without brackets or alternatives: `il est allé`. */
  spokenText: string;
  /** Every correct way to complete the subject: `est allé`, `est allée`. */
  answers: string[];
};

type VerbPhrase = Omit<ConjugationRow, "subject" | "spokenText">;

const SUBJECTS = ["je", "tu", "il/elle", "nous", "vous", "ils/elles"];
const REFLEXIVE_PRONOUNS = ["me", "te", "se", "nous", "vous", "se"];
const IMPERATIVE_PRONOUNS = ["", "-toi", "", "-nous", "-vous", ""];
const ALLER_FORMS = ["vais", "vas", "va", "allons", "allez", "vont"];
const AUXILIARY_FORMS = {
  compoundPast: {
    avoir: ["ai", "as", "a", "avons", "avez", "ont"],
    être: ["suis", "es", "est", "sommes", "êtes", "sont"],
  },
  pluperfect: {
    avoir: ["avais", "avais", "avait", "avions", "aviez", "avaient"],
    être: ["étais", "étais", "était", "étions", "étiez", "étaient"],
  },
};
const SINGULAR = { notation: "(e)", endings: ["", "e"] };
const PLURAL = { notation: "(e)s", endings: ["s", "es"] };
const ETRE_AGREEMENTS = [
  SINGULAR,
  SINGULAR,
  SINGULAR,
  PLURAL,
  { notation: "(e)(s)", endings: ["s", "es", "", "e"] },
  PLURAL,
];

const PRESENT_ENDING = /(?:ons|ez|ent|ont|es|e|s|x|t)$/;
const IMPERFECT_ENDING = /(?:ais|ait|ions|iez|aient)$/;
const ENDING_PATTERNS: Record<SimpleTense, RegExp> = {
  present: PRESENT_ENDING,
  imperative: PRESENT_ENDING,
  imperfect: IMPERFECT_ENDING,
  conditional: IMPERFECT_ENDING,
  future: /(?:ai|as|a|ons|ez|ont)$/,
  subjunctive: /(?:i?ons|i?ez|ent|es|e|s|t)$/,
};
const THIRD_PERSON_SINGULAR = 2;

/** Returns `word` and a space, or its elided form. No verb in the course has an aspirated h. */
function elideBefore(word: string, nextText: string): string {
  const elides = /^(?:[jmts]e|que)$/.test(word) && /^[aeéêiouh]/.test(nextText);
  return elides ? `${word.slice(0, -1)}'` : `${word} `;
}

function addReflexivePronoun(verb: PrincipalParts, person: number, text: string): string {
  return REFLEXIVE_PREFIX.test(verb.infinitive)
    ? elideBefore(REFLEXIVE_PRONOUNS[person], text) + text
    : text;
}

function buildSimplePhrase(
  verb: PrincipalParts,
  tense: SimpleTense,
  person: number,
  form: string,
): VerbPhrase {
  // "il vient" ends in -t, not in the plural -ent.
  const pattern =
    tense === "present" && person === THIRD_PERSON_SINGULAR ? /[et]$/ : ENDING_PATTERNS[tense];
  const ending = pattern.exec(form)?.[0] ?? "";
  const isImperative = tense === "imperative";
  const text = isImperative ? form : addReflexivePronoun(verb, person, form);
  const suffix =
    isImperative && REFLEXIVE_PREFIX.test(verb.infinitive) ? IMPERATIVE_PRONOUNS[person] : "";
  return {
    stem: text.slice(0, text.length - ending.length),
    ending,
    suffix,
    answers: [text + suffix],
  };
}

function buildCompoundPhrase(
  verb: PrincipalParts,
  tense: keyof typeof AUXILIARY_FORMS,
  person: number,
): VerbPhrase {
  const auxiliary = verb.auxiliary === "avoir" ? "avoir" : "être";
  const participle = getPastParticiple(verb);
  const text = addReflexivePronoun(
    verb,
    person,
    `${AUXILIARY_FORMS[tense][auxiliary][person]} ${participle}`,
  );
  const stem = text.replace(/(?:é|i[st]?|[uû]|ert|ort)$/, "");
  const ending = text.slice(stem.length);
  if (auxiliary === "avoir") return { stem, ending, suffix: "", answers: [text] };

  const agreement = ETRE_AGREEMENTS[person];
  // A participle that ends in -s (assis) takes no second one in the masculine plural.
  const notation = participle.endsWith("s")
    ? agreement.notation.replace("(e)s", "(es)")
    : agreement.notation;
  const answers = agreement.endings.map((suffix) => (text + suffix).replace(/ss$/, "s"));
  return { stem, ending: ending + notation, suffix: "", answers };
}

function buildVerbPhrase(verb: PrincipalParts, tense: Tense, person: number): VerbPhrase | null {
  const isPeriphrastic =
    tense === "nearFuture" || tense === "compoundPast" || tense === "pluperfect";
  const form = listSimpleForms(verb, isPeriphrastic ? "present" : tense)[person];
  if (form === null) return null;
  if (!isPeriphrastic) return buildSimplePhrase(verb, tense, person, form);
  if (tense !== "nearFuture") return buildCompoundPhrase(verb, tense, person);
  const suffix = ` ${addReflexivePronoun(verb, person, getBareInfinitive(verb))}`;
  return { stem: "", ending: ALLER_FORMS[person], suffix, answers: [ALLER_FORMS[person] + suffix] };
}

function formatSubject(
  verb: PrincipalParts,
  tense: Tense,
  person: number,
  verbText: string,
): string {
  if (tense === "imperative") return "";
  const isImpersonal = listSimpleForms(verb, "present")[0] === null;
  const subject = elideBefore(isImpersonal ? "il" : SUBJECTS[person], verbText);
  return tense === "subjunctive" ? elideBefore("que", subject) + subject : subject;
}

/** Returns the six persons of a tense; null for a person that the verb or the tense lacks. */
export function conjugateVerb(verb: PrincipalParts, tense: Tense): (ConjugationRow | null)[] {
  return SUBJECTS.map((_, person) => {
    const phrase = buildVerbPhrase(verb, tense, person);
    if (!phrase) return null;
    const subject = formatSubject(verb, tense, person, phrase.answers[0]);
    return { ...phrase, subject, spokenText: subject.replace(/\/elles?/, "") + phrase.answers[0] };
  });
}
