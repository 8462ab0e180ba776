import { parseWordSet } from "./word-lists";

/** A word and its neighbours between two punctuation marks, all in lowercase. */
export type WordContext = {
  /** Without its elided prefix, which is the last of `previousWords`. */
  word: string;
  previousWords: string[];
  /** "" before punctuation. */
  nextWord: string;
  /** The next word begins with a vowel sound, and not with an aspirated h. */
  canLink: boolean;
};

export const PREPOSITIONS = parseWordSet(`
  à après au aux avant avec chez comme contre dans de depuis derrière devant entre envers par parmi
  pour sans selon sous sur vers`);

const OTHER_FUNCTION_WORDS = parseWordSet(`
  en du des et ou où mais que qui si le la les un une il elle on ils elles y ne se est sont était
  étaient a ont avait avaient font ici hier aussi encore environ ensemble plus moins égale égalent`);

/** Whether a determiner or a numeral can apply to `word`. */
export function canBeNoun(word: string): boolean {
  return (
    word !== "" && !word.includes("'") && !PREPOSITIONS.has(word) && !OTHER_FUNCTION_WORDS.has(word)
  );
}
