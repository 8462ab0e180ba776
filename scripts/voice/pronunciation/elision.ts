const PREFIX_IPA: Record<string, string> = {
  c: "s",
  d: "d",
  j: "ʒ",
  l: "l",
  m: "m",
  n: "n",
  s: "s",
  t: "t",
  qu: "k",
  jusqu: "ʒysk",
  lorsqu: "lɔʁsk",
  puisqu: "pɥisk",
};

const PREFIX = new RegExp(`^(${Object.keys(PREFIX_IPA).join("|")})'`, "i");

/** Splits `l'école` into the sound of `l'` and `école`. `prefixIpa` is "" without an elision. */
export function splitElision(word: string): { prefixIpa: string; base: string } {
  const match = PREFIX.exec(word);
  if (!match) return { prefixIpa: "", base: word };
  return { prefixIpa: PREFIX_IPA[match[1].toLowerCase()], base: word.slice(match[0].length) };
}
