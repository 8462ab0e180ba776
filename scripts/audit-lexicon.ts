import { findAllReadings } from "@/lib/catalog/readings";
import { groupBy } from "@/lib/collections";
import { findFrenchWords, toSpellingKey } from "@/lib/language/french";
import { toKhmerKey } from "@/lib/language/khmer";
import { openNodeDictionary } from "@/server/open-dictionary";
import { findUnlistedRuns } from "./checks/khmer-spelling";
import { buildContentIfStale } from "./content/build";
import { readLexicon } from "./content/lexicon-source";
import { readTsv } from "./content/tsv";
import { runScript } from "./run-script";

function reportShare(count: number, total: number, description: string): void {
  console.error(`${count} of ${total} (${((100 * count) / total).toFixed(1)}%) ${description}`);
}

/** Lists the Khmer text that does not split into the words of the file's `km` column. */
function auditKhmerSpelling(filePath: string): void {
  const wordKeys = new Set(readTsv(filePath, ["km"]).map(({ fields }) => toKhmerKey(fields.km)));
  const entries = readLexicon();
  let listedCount = 0;
  for (const { location, headword, sensesKm, examples } of entries) {
    const senseRuns = findUnlistedRuns(sensesKm.join(" "), wordKeys);
    const exampleRuns = examples.flatMap(({ km }) => findUnlistedRuns(km, wordKeys));
    if (senseRuns.length === 0) listedCount++;
    for (const run of senseRuns) console.log([location, headword, "km", run].join("\t"));
    for (const run of exampleRuns) console.log([location, headword, "example_km", run].join("\t"));
  }
  reportShare(
    listedCount,
    entries.length,
    "entries have Khmer senses that split into listed words",
  );
}

/** Lists the headwords whose senses hold none of the file's Khmer words for them. */
function auditSenses(filePath: string): void {
  const entriesByHeadword = groupBy(readLexicon(), ({ headword }) => headword);
  const pairs = readTsv(filePath, ["fr", "km"]).map(({ fields }) => fields);
  const sharedWords = [...groupBy(pairs, ({ fr }) => fr)].filter(([fr]) =>
    entriesByHeadword.has(fr),
  );
  let agreementCount = 0;
  for (const [fr, references] of sharedWords) {
    const senses = (entriesByHeadword.get(fr) ?? []).flatMap(({ sensesKm }) => sensesKm).join("|");
    if (references.some(({ km }) => toKhmerKey(senses).includes(toKhmerKey(km)))) agreementCount++;
    else console.log([fr, senses, references.map(({ km }) => km).join("|")].join("\t"));
  }
  reportShare(agreementCount, sharedWords.length, "shared headwords agree");
}

/** Lists the words of the file's `fr` column that reach no entry. Names and digits are skipped. */
async function auditCoverage(filePath: string): Promise<void> {
  await buildContentIfStale();
  const database = await openNodeDictionary();
  const results: boolean[] = [];
  for (const { fields, location } of readTsv(filePath, ["fr"])) {
    // Elisions are split, so that a known article does not cover the unknown word after it.
    const text = fields.fr.replaceAll("'", " ");
    const words = findFrenchWords(text);
    const readingsByWord = await findAllReadings(database, text, words);
    words.forEach((word, index) => {
      const isCovered = readingsByWord[index].length > 0;
      const isName = /\p{Lu}/u.test(word.text) && (index > 0 || !isCovered);
      if (isName || /\d/.test(word.text)) return;
      if (!isCovered) console.log(`${location}\t${toSpellingKey(word.text)}`);
      results.push(isCovered);
    });
  }
  reportShare(results.filter(Boolean).length, results.length, "running words reach an entry");
}

const AUDITS = new Map<string, (filePath: string) => Promise<void> | void>([
  ["khmer-spelling", auditKhmerSpelling],
  ["senses", auditSenses],
  ["coverage", auditCoverage],
]);

runScript(() => {
  const [name, filePath] = process.argv.slice(2);
  const runAudit = AUDITS.get(name);
  if (!runAudit || !filePath)
    throw new Error(`Usage: npm run -s audit:lexicon -- ${[...AUDITS.keys()].join("|")} FILE`);
  return runAudit(filePath);
});
