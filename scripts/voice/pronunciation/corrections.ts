import path from "node:path";
import { readTsv } from "../../content/tsv";

/** Reads the IPA of the common words, inflected forms and names that the voice misreads. */
export function readCorrections(): Map<string, string> {
  const rows = readTsv(path.join(__dirname, "corrections.tsv"), ["word", "ipa"]);
  return new Map(rows.map(({ fields }) => [fields.word, fields.ipa]));
}
