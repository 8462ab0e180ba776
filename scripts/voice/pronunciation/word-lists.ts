export function parseWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Parses whitespace-separated `word=ipa` pairs. */
export function parseIpaMap(pairs: string): Map<string, string> {
  return new Map(Array.from(parseWordSet(pairs), (pair) => pair.split("=") as [string, string]));
}
