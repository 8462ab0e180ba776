import { splitKhmerClusters, toKhmerKey } from "@/lib/language/khmer";

const MAX_WORD_CLUSTERS = 12;

function splitsIntoWords(run: string, wordKeys: Set<string>): boolean {
  const clusters = splitKhmerClusters(toKhmerKey(run));
  const boundaries = new Set([0]);
  // A Set iterator also visits the items added during the iteration.
  for (const start of boundaries) {
    for (let end = start + 1; end <= Math.min(clusters.length, start + MAX_WORD_CLUSTERS); end++) {
      if (wordKeys.has(clusters.slice(start, end).join(""))) boundaries.add(end);
    }
  }
  return boundaries.has(clusters.length);
}

/** Lists the runs of Khmer letters in `text` that are not a sequence of listed words. */
export function findUnlistedRuns(text: string, wordKeys: Set<string>): string[] {
  return (text.match(/[\u1780-\u17D3]+/g) ?? []).filter((run) => !splitsIntoWords(run, wordKeys));
}
