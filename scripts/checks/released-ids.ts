import { appendFileSync } from "node:fs";
import path from "node:path";
import type { SourceEntry } from "../content/lexicon-source";
import { readTsv } from "../content/tsv";
import { PROJECT_ROOT } from "../paths";

/** Learners' cards refer to entries by id. This append-only file pins each id to its headword. */
const RELEASED_IDS_PATH = path.join(PROJECT_ROOT, "content/released-ids.tsv");

export function readReleasedHeadwords(): Map<number, string> {
  const rows = readTsv(RELEASED_IDS_PATH, ["id", "headword"]);
  return new Map(rows.map(({ fields }) => [Number(fields.id), fields.headword]));
}

export function recordNewIds(entries: SourceEntry[]): void {
  const releasedHeadwords = readReleasedHeadwords();
  const newEntries = entries.filter(({ id }) => !releasedHeadwords.has(id));
  appendFileSync(
    RELEASED_IDS_PATH,
    newEntries.map(({ id, headword }) => `${id}\t${headword}\n`).join(""),
  );
}

export function checkIdStability(
  entries: SourceEntry[],
  releasedHeadwords: Map<number, string>,
): string[] {
  return entries.flatMap(({ id, headword, location }) => {
    const releasedHeadword = releasedHeadwords.get(id);
    if (releasedHeadword === headword) return [];
    return releasedHeadword === undefined
      ? `${location}: id: ${id} is not recorded; for a new entry, run "npm run check:content -- --record-ids"`
      : `${location}: id: ${id} belongs to "${releasedHeadword}"`;
  });
}
