import { removeInvisibleCharacters } from "./text";

const COENG = "\u17D2";
const SUBSCRIPT_RO = "\u17D2\u179A";
const SUBSCRIPT_DA = "\u17D2\u178A";
const SUBSCRIPT_TA = "\u17D2\u178F";
const ROBAT = "\u17CC";
const MUUSIKATOAN = "\u17C9";
const TRIISAP = "\u17CA";
const VOWEL_E = "\u17C1";
const VOWEL_U = "\u17BB";

const CLUSTER = /[\u1780-\u17B3](?:\u17D2+[\u1780-\u17B3]|[\u17B6-\u17D3]|\u17DD)*/g;
const MARK = /\u17D2[\u1780-\u17B3]|./g;
// U+17BB beside an upper vowel renders like a consonant shifter, so people type it for one.
const VOWEL_U_AS_SHIFTER = /\u17BB(?=[\u17B7-\u17BA]|\u17BE|\u17B6\u17C6|\u17D0)/;
// First-series consonants take triisap. BA is the exception: it takes muusikatoan.
const TRIISAP_CONSONANT = /[កខចឆដឋណតថផឝឞសហឡអ]/;

/** Sequences that render like an independent vowel, and widespread alternative spellings. */
const EQUIVALENT_SPELLINGS: [RegExp, string][] = [
  [/ប\u17D2ញ\u17BB/g, "ឬ"],
  [/ប\u17D2ញ/g, "ឫ"],
  [/អោយ|[ឱឲ]\u17D2?យ/g, "ឱ្យ"],
  [/ឲ/g, "ឱ"],
  [/([កគចជដតទបស])\u17C6(?=[ងរល])/g, "$1ម\u17D2"],
  [/សម្លេង/g, "សំឡេង"],
  [/ស្រលាញ/g, "ស្រឡាញ"],
  [/ស័ព្ទ/g, "សព្ទ"],
];

function getMarkOrder(mark: string): number {
  if (mark === ROBAT) return 0;
  if (mark === SUBSCRIPT_RO) return 2;
  if (mark.startsWith(COENG)) return 1;
  if (mark === MUUSIKATOAN || mark === TRIISAP) return 3;
  if (mark === VOWEL_U) return 4;
  if (mark === VOWEL_E) return 5;
  if (mark <= "\u17C5") return 6;
  return mark === "\u17C7" || mark === "\u17C8" ? 8 : 7;
}

function normalizeCluster(cluster: string): string {
  const typedMarks = cluster.slice(1).replace(/\u17D2+/g, COENG);
  const marks = [...new Set(typedMarks.match(MARK))];
  const shifter = TRIISAP_CONSONANT.test(cluster) && !cluster.includes("ប") ? TRIISAP : MUUSIKATOAN;
  const hasShifter = marks.includes(TRIISAP) || marks.includes(MUUSIKATOAN);
  const joinedMarks = marks
    .sort((a, b) => getMarkOrder(a) - getMarkOrder(b))
    .join("")
    .replace("\u17C1\u17B8", "\u17BE")
    .replace("\u17C1\u17B6", "\u17C4")
    .replace(VOWEL_U_AS_SHIFTER, hasShifter ? "" : shifter);
  return cluster[0] + joinedMarks;
}

/** Puts the marks of each cluster in canonical order, which Unicode normalization does not do. */
export function normalizeKhmerClusters(text: string): string {
  return removeInvisibleCharacters(text).replace(CLUSTER, normalizeCluster);
}

/** Returns a key that is equal for all ways of typing one text. Not for display. */
export function toKhmerKey(text: string): string {
  const normalized = normalizeKhmerClusters(text).replaceAll(SUBSCRIPT_DA, SUBSCRIPT_TA);
  return EQUIVALENT_SPELLINGS.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    normalized.toLowerCase().replace(/[\s។៕៖.,;:?!…«»"“”'’()/-]/g, ""),
  );
}

/** Splits into orthographic clusters (a base letter and its marks); other characters are dropped. */
export function splitKhmerClusters(text: string): string[] {
  return text.match(CLUSTER) ?? [];
}

export function countKhmerLetters(text: string): number {
  return text.match(/[\u1780-\u17C5]/g)?.length ?? 0;
}

export function countLatinLetters(text: string): number {
  return text.match(/[A-Za-zÀ-ÖØ-öø-ÿŒœ]/g)?.length ?? 0;
}

export function isMostlyKhmer(text: string): boolean {
  return countKhmerLetters(text) > countLatinLetters(text);
}

export function toAsciiDigits(text: string): string {
  return text.replace(/[០-៩]/g, (digit) => String(digit.charCodeAt(0) - "០".charCodeAt(0)));
}
