/** Read from `ipa` if it is given, and otherwise from `text`. */
export type WordPart = { text: string; ipa?: string };

export type ScriptWord = {
  /** More than one for a word such as `envoie-les`. */
  parts: WordPart[];
  /** The spaces and punctuation that follow the word. */
  separator: string;
};

/** A line prepared for reading, with one word for each word shown. */
export type Script = { words: ScriptWord[]; isContinued: boolean };

export type Voice = {
  /** Part of every clip's source hash. Change it whenever the same script would sound different. */
  id: string;
  /** Returns mono samples from -1 to 1 at `SAMPLE_RATE`, with any loudness and any silence. */
  synthesizeSpeech: (script: Script) => Promise<Float32Array>;
};

export const SAMPLE_RATE = 16_000;
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
