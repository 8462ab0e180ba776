import { createRange, groupBy, sumValues } from "@/lib/collections";
import { normalizeKhmerClusters } from "@/lib/language/khmer";

export type ScoredPair = { hypothesis: string; reference: string };

const MAX_NGRAM_LENGTH = 6;
const BETA_SQUARED = 4;

function listNgrams(text: string, length: number): string[] {
  const characters = [
    ...normalizeKhmerClusters(text).normalize("NFC").replaceAll("’", "'").replace(/\s/g, ""),
  ];
  return characters
    .slice(length - 1)
    .map((_, start) => characters.slice(start, start + length).join(""));
}

function computePrecisionAndRecall(pairs: ScoredPair[], length: number): [number, number] | null {
  let matchCount = 0;
  let hypothesisCount = 0;
  let referenceCount = 0;
  for (const pair of pairs) {
    const hypothesisNgrams = listNgrams(pair.hypothesis, length);
    const referenceNgrams = listNgrams(pair.reference, length);
    const referenceGroups = groupBy(referenceNgrams, String);
    for (const [ngram, occurrences] of groupBy(hypothesisNgrams, String)) {
      matchCount += Math.min(occurrences.length, referenceGroups.get(ngram)?.length ?? 0);
    }
    if (referenceNgrams.length > 0) hypothesisCount += hypothesisNgrams.length;
    referenceCount += referenceNgrams.length;
  }
  return hypothesisCount > 0 ? [matchCount / hypothesisCount, matchCount / referenceCount] : null;
}

/** Corpus-level chrF from 0 to 100: character n-grams of length 1 to 6, β = 2, no whitespace. */
export function computeChrf(pairs: ScoredPair[]): number {
  const orders = createRange(MAX_NGRAM_LENGTH)
    .map((index) => computePrecisionAndRecall(pairs, index + 1))
    .filter((order) => order !== null);
  const precision = sumValues(orders.map(([value]) => value)) / orders.length;
  const recall = sumValues(orders.map(([, value]) => value)) / orders.length;
  return precision > 0
    ? (100 * (1 + BETA_SQUARED) * precision * recall) / (BETA_SQUARED * precision + recall)
    : 0;
}
