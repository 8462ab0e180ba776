import type { TutorRequest } from "@/lib/backend/protocol";
import { getLesson, listLessons } from "@/lib/catalog/course";
import type { DictionaryDatabase } from "@/lib/catalog/database";
import { getEntries } from "@/lib/catalog/entries";
import { glossText, listGlossEntries } from "@/lib/catalog/gloss";
import type { Lesson, LessonSummary } from "@/lib/catalog/lesson";
import { sumValues } from "@/lib/collections";
import { findFrenchWords } from "@/lib/language/french";
import { toSearchKey } from "@/lib/language/search-key";
import type { TutorTask } from "./models/types";

const MAX_ENTRIES = 8;
const MIN_LESSON_SCORE = 0.5;
// An opening quote follows no letter, which excludes the apostrophe of an elision.
const QUOTED_TERM = /(?<![A-Za-zÀ-ÿ])['"‘“«]([^"“”«»\n]{1,500}?)['"’”»](?![A-Za-zÀ-ÿ])/g;
const TITLE_STOP_WORDS = new Set(
  "and or the a to in of with not et ou និង ឬ ការ ជា ទេ ពាក្យ ដែល នៅ ថា ជាមួយ".split(" "),
);
const WORD_SEGMENTER = new Intl.Segmenter("km", { granularity: "word" });

function listTermKeys(text: string): Set<string> {
  const words = [...WORD_SEGMENTER.segment(text)].filter((segment) => segment.isWordLike);
  const keys = words.map(({ segment }) => toSearchKey(segment));
  return new Set(keys.filter((key) => !TITLE_STOP_WORDS.has(key)));
}

const LESSON_INDEX: { summary: LessonSummary; titleKeys: Set<string> }[] = listLessons()
  .filter((summary) => summary.kind === "grammar")
  .map((summary) => ({
    summary,
    titleKeys: listTermKeys(`${summary.titleKm} ${summary.titleEn}`),
  }));

/** Scores each grammar lesson by the title words in the question, weighted by their rarity. */
function findMatchingLesson(question: string): Lesson | null {
  const matchesByKey = [...listTermKeys(question)].map((key) =>
    LESSON_INDEX.filter(({ titleKeys }) => titleKeys.has(key)),
  );
  const [best] = LESSON_INDEX.map((item) => ({
    id: item.summary.id,
    score: sumValues(
      matchesByKey.map((matches) => (matches.includes(item) ? 1 / matches.length : 0)),
    ),
  })).sort((a, b) => b.score - a.score);
  return best.score >= MIN_LESSON_SCORE ? getLesson(best.id) : null;
}

/** The quoted terms if there are any, else the Latin-script words, else the whole question. */
function listAskedTerms(question: string): string[] {
  const quotedTerms = Array.from(question.matchAll(QUOTED_TERM), (match) => match[1]);
  if (quotedTerms.length > 0) return quotedTerms.slice(0, MAX_ENTRIES);
  const latinWords = findFrenchWords(question).map((word) => word.text);
  return [latinWords.length > 0 ? latinWords.join(" ") : question];
}

/** Adds the dictionary entries and the grammar lesson that the last question is about. */
export async function buildTutorTask(
  dictionary: DictionaryDatabase,
  request: TutorRequest,
): Promise<TutorTask> {
  const question = request.messages[request.messages.length - 1].text;
  const terms = [question, request.context ?? ""].flatMap(listAskedTerms);
  const words = await Promise.all(terms.map((term) => glossText(dictionary, term)));
  const ids = listGlossEntries(words.flat())
    .slice(0, MAX_ENTRIES)
    .map((entry) => entry.id);
  return {
    ...request,
    entries: await getEntries(dictionary, ids),
    lesson: findMatchingLesson(question),
  };
}
