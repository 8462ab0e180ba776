import { groupBy } from "@/lib/collections";
import { findFrenchWords, toSpellingKey } from "@/lib/language/french";
import { listEntryForms } from "../content/entry-forms";
import type { SourceEntry } from "../content/lexicon-source";
import { inflectRegularWord } from "../content/regular-inflections";
import type { SpellChecker } from "../content/spell-checker";
import type { WordInflector } from "../content/word-inflector";

const MAX_FRAME_USES = 20;
const WORD_CLASSES = ["n", "adj", "v"] as const;
/** The words of an expression that change or drop out in a sentence. */
const VARIABLE_WORDS = new Set(
  "se s son sa ses soi de d à le la l les un une du des au aux ne n quelqu quelque chose".split(
    " ",
  ),
);

function tokenizeText(text: string): string[] {
  return toSpellingKey(text).split(" ");
}

/** For each required word of the headword, lists the tokens that count as that word. */
function listAcceptedTokens(entry: SourceEntry, inflectWord: WordInflector): Set<string>[] {
  const tokens = tokenizeText(entry.headword);
  const fixedTokens = tokens.filter((token) => !VARIABLE_WORDS.has(token));
  const entryForms = tokens.length === 1 ? listEntryForms(entry, inflectWord) : [];
  return (fixedTokens.length > 0 ? fixedTokens : tokens).map((token) => {
    const forms = WORD_CLASSES.flatMap((wordClass) => [
      ...inflectWord(token, wordClass),
      ...inflectRegularWord(token, wordClass),
    ]);
    const spellings = [...forms, ...entryForms].map(({ text }) =>
      text.replace("'", "").replace("œ", "oe"),
    );
    return new Set([token, token.replace(/(?<=qu)e$|(?<=^s)i$/, ""), ...spellings]);
  });
}

/** Checks that each example uses its headword, and that no sentence frame is overused. */
export function checkExampleUsage(entries: SourceEntry[], inflectWord: WordInflector): string[] {
  const problems: string[] = [];
  const frames: { frame: string; location: string }[] = [];
  for (const entry of entries) {
    const acceptedTokens = listAcceptedTokens(entry, inflectWord);
    for (const { fr } of entry.examples) {
      const tokens = tokenizeText(fr);
      if (!acceptedTokens.every((accepted) => tokens.some((token) => accepted.has(token)))) {
        problems.push(`${entry.location}: example_fr: no form of "${entry.headword}" in "${fr}"`);
      }
      const frame = tokens.map((token) =>
        acceptedTokens.some((accepted) => accepted.has(token)) ? "_" : token,
      );
      frames.push({ frame: frame.join(" "), location: entry.location });
    }
  }
  for (const [frame, uses] of groupBy(frames, (use) => use.frame)) {
    if (uses.length > MAX_FRAME_USES)
      problems.push(
        `${uses[0].location}: example_fr: the frame "${frame}" is used ${uses.length} times`,
      );
  }
  return problems;
}

/** Headwords and their forms count as correct. Capitalized words after the first are names. */
export function checkExampleSpelling(
  entries: SourceEntry[],
  inflectWord: WordInflector,
  checkSpelling: SpellChecker,
  names: Set<string>,
): string[] {
  const lexiconTokens = new Set(
    entries
      .flatMap((entry) => [
        entry.headword,
        ...listEntryForms(entry, inflectWord).map(({ text }) => text),
      ])
      .flatMap((text) => text.toLowerCase().replaceAll("œ", "oe").split(/[ '-]/)),
  );

  function isCorrect(word: string, wordIndex: number): boolean {
    const isName = /\p{Lu}/u.test(word) && (wordIndex > 0 || names.has(word.replace(/^\w'/, "")));
    return (
      isName || tokenizeText(word).every((token) => lexiconTokens.has(token)) || checkSpelling(word)
    );
  }

  return entries.flatMap(({ examples, location }) =>
    examples
      .flatMap(({ fr }) => findFrenchWords(fr).filter(({ text }, index) => !isCorrect(text, index)))
      .map(({ text }) => `${location}: example_fr: unknown spelling "${text}"`),
  );
}
