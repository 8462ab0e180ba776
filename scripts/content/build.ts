import { createHash } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import type { Lesson, LessonContent, LessonSummary } from "@/lib/catalog/lesson";
import { groupBy } from "@/lib/collections";
import { GENERATED_DIRECTORY, PROJECT_ROOT } from "../paths";
import { readCourse } from "./course-source";
import { buildDictionaryDatabase } from "./dictionary-database";
import { readLexicon, type SourceEntry } from "./lexicon-source";
import { readVerbs } from "./verb-source";

const INPUT_DIRECTORIES = [
  "content/lexicon",
  "content/course",
  "scripts/content",
  "lib/catalog",
  "lib/language",
];
const INPUT_HASH_FILE = "content-input-hash.txt";

function hashInputs(): string {
  const hash = createHash("sha1");
  for (const directory of INPUT_DIRECTORIES.map((name) => path.join(PROJECT_ROOT, name))) {
    for (const file of readdirSync(directory, { withFileTypes: true })) {
      const isInput = file.isFile() && !file.name.includes(".test.");
      if (isInput) hash.update(file.name).update(readFileSync(path.join(directory, file.name)));
    }
  }
  return hash.digest("hex");
}

/** The rename is atomic, so that a running bundler or backend never reads a partial file. */
function writeGeneratedFile(fileName: string, data: string | Uint8Array): void {
  mkdirSync(GENERATED_DIRECTORY, { recursive: true });
  const filePath = path.join(GENERATED_DIRECTORY, fileName);
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, data);
  renameSync(temporaryPath, filePath);
}

function writeLessons(lessons: Lesson[]): void {
  const summaries: LessonSummary[] = [];
  const contents: string[] = [];
  for (const { bodyKm, speakers, phrases, keywords, quizItems, ...summary } of lessons) {
    const content: LessonContent = { bodyKm, speakers, phrases, keywords, quizItems };
    summaries.push(summary);
    contents.push(JSON.stringify(content));
  }
  writeGeneratedFile("lesson-summaries.json", JSON.stringify(summaries));
  writeGeneratedFile("lesson-contents.json", JSON.stringify(contents));
}

function assertUniqueIds(entries: SourceEntry[]): void {
  for (const [id, rows] of groupBy(entries, (entry) => entry.id)) {
    if (rows.length > 1)
      throw new Error(`${rows[1].location}: id: ${id} is also used at ${rows[0].location}`);
  }
}

/** Builds `generated/` from `content/` if any input changed. Progress goes to stderr. */
export async function buildContentIfStale(): Promise<void> {
  const inputHash = hashInputs();
  const hashPath = path.join(GENERATED_DIRECTORY, INPUT_HASH_FILE);
  if (existsSync(hashPath) && readFileSync(hashPath, "utf8") === inputHash) return;

  const startTime = performance.now();
  function reportStep(step: string): void {
    console.error(
      `Building content [${((performance.now() - startTime) / 1000).toFixed(0)} s]: ${step}`,
    );
  }

  reportStep("reading sources");
  const entries = readLexicon();
  assertUniqueIds(entries);
  const lessons = readCourse();
  const bytes = await buildDictionaryDatabase(entries, lessons, reportStep);
  const manifest = {
    contentHash: createHash("sha1").update(bytes).digest("hex").slice(0, 12),
    byteLength: bytes.length,
    headwordCount: new Set(entries.map((entry) => entry.headword)).size,
  };
  writeLessons(lessons);
  writeGeneratedFile("verbs.json", JSON.stringify(readVerbs()));
  writeGeneratedFile("dictionary.db", bytes);
  writeGeneratedFile("dictionary-manifest.json", JSON.stringify(manifest));
  writeGeneratedFile(INPUT_HASH_FILE, inputHash);
  const megabytes = (bytes.length / 1e6).toFixed(1);
  reportStep(`${manifest.headwordCount} headwords, ${lessons.length} lessons, ${megabytes} MB`);
}
