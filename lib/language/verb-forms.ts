/** The irregular parts of a verb. An empty field is derived by rule; "-" marks an absent form. */
export type PrincipalParts = {
  infinitive: string;
  /** "both": être, or avoir with a direct object. */
  auxiliary: "avoir" | "être" | "both";
  present: string[];
  futureStem: string;
  pastParticiple: string;
  subjunctive: string[];
  /** tu, nous, vous */
  imperative: string[];
  presentParticiple: string;
  imperfectStem: string;
};

export type SimpleTense =
  "present" | "imperfect" | "future" | "conditional" | "subjunctive" | "imperative";

const ABSENT_FORM = "-";
export const REFLEXIVE_PREFIX = /^(?:se |s')/;

const ER_ENDINGS = ["e", "es", "e", "ons", "ez", "ent"];
const IR_ENDINGS = ["is", "is", "it", "issons", "issez", "issent"];
const IMPERFECT_ENDINGS = ["ais", "ais", "ait", "ions", "iez", "aient"];
const FUTURE_ENDINGS = ["ai", "as", "a", "ons", "ez", "ont"];
const SUBJUNCTIVE_ENDINGS = ["e", "es", "e", "ions", "iez", "ent"];
const [TU, NOUS, VOUS, ILS] = [1, 3, 4, 5];

export function getBareInfinitive(verb: PrincipalParts): string {
  return verb.infinitive.replace(REFLEXIVE_PREFIX, "");
}

function listPresentForms(verb: PrincipalParts): string[] {
  if (verb.present.length > 0) return verb.present;
  const endings = verb.infinitive.endsWith("er") ? ER_ENDINGS : IR_ENDINGS;
  return endings.map((ending) => getBareInfinitive(verb).slice(0, -2) + ending);
}

function getImperfectStem(verb: PrincipalParts): string {
  return verb.imperfectStem || listPresentForms(verb)[NOUS].replace(/ons$/, "");
}

function listImperfectForms(verb: PrincipalParts): string[] {
  const stem = getImperfectStem(verb);
  const stemBeforeI = stem.replace(/ge$/, "g").replace(/ç$/, "c");
  return IMPERFECT_ENDINGS.map((ending) => (ending.startsWith("i") ? stemBeforeI : stem) + ending);
}

function addToFutureStem(verb: PrincipalParts, endings: string[]): string[] {
  const stem = verb.futureStem || getBareInfinitive(verb).replace(/e$/, "");
  return endings.map((ending) => stem + ending);
}

function listSubjunctiveForms(verb: PrincipalParts): string[] {
  if (verb.subjunctive.length > 0) return verb.subjunctive;
  const stem = listPresentForms(verb)[ILS].replace(/ent$/, "");
  return SUBJUNCTIVE_ENDINGS.map((ending, person) =>
    person === NOUS || person === VOUS ? listImperfectForms(verb)[person] : stem + ending,
  );
}

function listImperativeForms(verb: PrincipalParts): string[] {
  const present = listPresentForms(verb);
  const regularForms = [present[TU].replace(/es$/, "e"), present[NOUS], present[VOUS]];
  const [tu, nous, vous] = verb.imperative.length > 0 ? verb.imperative : regularForms;
  return [ABSENT_FORM, tu, ABSENT_FORM, nous, vous, ABSENT_FORM];
}

const FORM_BUILDERS: Record<SimpleTense, (verb: PrincipalParts) => string[]> = {
  present: listPresentForms,
  imperfect: listImperfectForms,
  future: (verb) => addToFutureStem(verb, FUTURE_ENDINGS),
  conditional: (verb) => addToFutureStem(verb, IMPERFECT_ENDINGS),
  subjunctive: listSubjunctiveForms,
  imperative: listImperativeForms,
};

/** Returns the six persons of a simple tense, without pronouns; null for an absent person. */
export function listSimpleForms(verb: PrincipalParts, tense: SimpleTense): (string | null)[] {
  const present = listPresentForms(verb);
  return FORM_BUILDERS[tense](verb).map((form, person) =>
    form === ABSENT_FORM || present[person] === ABSENT_FORM ? null : form,
  );
}

export function getPastParticiple(verb: PrincipalParts): string {
  return verb.pastParticiple || getBareInfinitive(verb).replace(/er$/, "é").replace(/ir$/, "i");
}

export function getPresentParticiple(verb: PrincipalParts): string | null {
  if (verb.presentParticiple === ABSENT_FORM) return null;
  return verb.presentParticiple || `${getImperfectStem(verb)}ant`;
}
