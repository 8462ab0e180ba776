import { readFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import type { Lesson } from "@/lib/catalog/lesson";
import { checkExampleSpelling, checkExampleUsage } from "./checks/example-checks";
import { findKhmerTextDefect } from "./checks/khmer-text";
import { checkEntries } from "./checks/lexicon-checks";
import { checkIdStability, readReleasedHeadwords, recordNewIds } from "./checks/released-ids";
import { readCourse } from "./content/course-source";
import { readLexicon } from "./content/lexicon-source";
import { loadFrenchSpellChecker } from "./content/spell-checker";
import { loadWordInflector } from "./content/word-inflector";
import { PROJECT_ROOT } from "./paths";
import { runScript } from "./run-script";

const MIN_HEADWORD_COUNT = 59_000;

function checkLessonText(lesson: Lesson): string[] {
  const defect = findKhmerTextDefect(JSON.stringify(lesson, null, 1), { allowsLatin: true });
  return defect ? [`lesson ${lesson.id}: ${defect}`] : [];
}

runScript(async () => {
  const { values } = parseArgs({ options: { "record-ids": { type: "boolean" } } });
  const entries = readLexicon();
  const lessons = readCourse();
  const names = new Set(
    readFileSync(path.join(PROJECT_ROOT, "content/names.txt"), "utf8").trim().split(/\s+/),
  );
  const [inflectWord, checkSpelling] = await Promise.all([
    loadWordInflector(),
    loadFrenchSpellChecker(),
  ]);
  if (values["record-ids"]) recordNewIds(entries);

  const problems = [
    ...checkEntries(entries),
    ...checkIdStability(entries, readReleasedHeadwords()),
    ...checkExampleUsage(entries, inflectWord),
    ...checkExampleSpelling(entries, inflectWord, checkSpelling, names),
    ...lessons.flatMap(checkLessonText),
  ];
  const headwordCount = new Set(entries.map(({ headword }) => headword)).size;
  if (headwordCount < MIN_HEADWORD_COUNT)
    problems.push(`expected ${MIN_HEADWORD_COUNT} headwords or more, found ${headwordCount}`);
  if (problems.length > 0)
    throw new Error(`${problems.join("\n")}\n${problems.length} content problems`);
  console.log(
    `Content is valid: ${headwordCount} headwords in ${entries.length} entries, ${lessons.length} lessons`,
  );
});
