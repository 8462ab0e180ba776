import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { parseDocument } from "yaml";
import type { Lesson, Phrase, QuizItem } from "@/lib/catalog/lesson";
import { COURSE_DIRECTORY } from "../paths";
import { type LessonFile, lessonFileSchema } from "./lesson-schema";
import { parseWithSchema } from "./schema-errors";

export function readLessonFile(filePath: string): LessonFile {
  const fileName = path.basename(filePath);
  const document = parseDocument(readFileSync(filePath, "utf8"));
  if (document.errors.length > 0) throw new Error(`${fileName}: ${document.errors[0].message}`);
  return parseWithSchema(lessonFileSchema, document.toJS(), fileName);
}

function toPhrase(lessonId: string, source: LessonFile["phrases"][number]): Phrase {
  const { id, fr, km, speaker, say } = source;
  return { id: `${lessonId}-${id}`, fr, km, speaker, pronunciations: say };
}

function toQuizItem(lessonId: string, source: LessonFile["questions"][number]): QuizItem {
  return {
    id: `${lessonId}-q${source.id}`,
    type: source.type,
    promptKm: source.prompt,
    text: source.text,
    answer: source.answer,
    acceptedAnswers: source.type === "typed" ? source.accepted : [],
    options: source.type === "typed" ? [] : [source.answer, ...source.wrong],
    explanationKm: source.why,
    pronunciations: source.type === "listen" ? source.say : undefined,
  };
}

function toLesson(file: LessonFile, order: number): Lesson {
  return {
    id: file.id,
    kind: file.kind,
    level: file.level,
    order,
    titleKm: file.title.km,
    titleEn: file.title.en,
    topic: file.title.fr,
    phraseCount: file.phrases.length,
    bodyKm: file.body,
    speakers: file.speakers,
    phrases: file.phrases.map((phrase) => toPhrase(file.id, phrase)),
    keywords: file.keywords.map((keyword) => toPhrase(file.id, keyword)),
    quizItems: file.questions.map((question) => toQuizItem(file.id, question)),
  };
}

/** Reads and validates every lesson. Lessons are sorted in the order of `order.txt`. */
export function readCourse(): Lesson[] {
  const orderedIds = readFileSync(path.join(COURSE_DIRECTORY, "order.txt"), "utf8")
    .trim()
    .split(/\s+/);
  const files = readdirSync(COURSE_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".yaml"))
    .map((fileName) => readLessonFile(path.join(COURSE_DIRECTORY, fileName)));

  const unlisted = files.find((file) => !orderedIds.includes(file.id));
  if (unlisted) throw new Error(`order.txt: lesson id "${unlisted.id}" is missing`);
  return files.sort((a, b) => orderedIds.indexOf(a.id) - orderedIds.indexOf(b.id)).map(toLesson);
}
