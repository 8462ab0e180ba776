import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { COURSE_DIRECTORY } from "../paths";
import { readCourse, readLessonFile } from "./course-source";
import { readLexiconFile } from "./lexicon-source";
import { readVerbs } from "./verb-source";

const directory = mkdtempSync(path.join(tmpdir(), "spean-content-"));
afterAll(() => rmSync(directory, { recursive: true }));

function writeTemporaryFile(name: string, content: string | Buffer) {
  writeFileSync(path.join(directory, name), content);
  return path.join(directory, name);
}

describe("readLexiconFile", () => {
  const CLEAN_FILE = [
    "id\theadword\tpos\tgender\tipa\trank\ten\tkm\texample_fr\texample_km\trelated\tarticle\ttags",
    "408\técole\tn\tf\tekɔl\t408\tschool\tសាលារៀន\tElle va à l'école.\tនាងទៅសាលា។\télève|classe\t\t",
  ].join("\n");

  function readContent(content: string | Buffer) {
    return readLexiconFile(writeTemporaryFile("words.tsv", content));
  }

  test.each([
    ["a byte order mark and CRLF", `\uFEFF${CLEAN_FILE.replace("\n", "\r\n")}\r\n\r\n`],
    ["UTF-16", Buffer.from(`\uFEFF${CLEAN_FILE}`, "utf16le")],
    ["trailing tabs removed", CLEAN_FILE.trimEnd()],
    ["decomposed accents", CLEAN_FILE.normalize("NFD")],
    ["curly apostrophes", CLEAN_FILE.replace("'", "’")],
    ["zero-width spaces", CLEAN_FILE.replace("សាលារៀន", "សាលា\u200Bរៀន")],
    ["a field quoted by a spreadsheet", CLEAN_FILE.replace("school", '"school"')],
  ])("reads a file with %s like the clean one", (_description, content) => {
    expect(readContent(content)).toEqual(readContent(CLEAN_FILE));
  });

  test("names the file, line and field of an invalid value", () => {
    expect(() => readContent(CLEAN_FILE.replace("school", "school|college"))).toThrow(
      "words.tsv:2: km: expected as many senses as en",
    );
  });
});

describe("readLessonFile", () => {
  test("rejects listening options that sound the same, naming the file and field", () => {
    const lesson = readFileSync(path.join(COURSE_DIRECTORY, "g14-partitives.yaml"), "utf8");
    const filePath = writeTemporaryFile(
      "lesson.yaml",
      lesson.replace(/ipa: \[.*?\]/, 'ipa: ["a", "a", "i", "o"]'),
    );
    expect(() => readLessonFile(filePath)).toThrow(
      /lesson\.yaml: questions\.\d+\.ipa: expected four different/,
    );
  });
});

test("the course has its full extent", () => {
  const lessons = readCourse();
  expect(lessons).toHaveLength(90);
  expect(lessons.flatMap(({ phrases }) => phrases).length).toBeGreaterThanOrEqual(1000);
  expect(lessons.flatMap(({ quizItems }) => quizItems).length).toBeGreaterThanOrEqual(580);
  expect(readVerbs()).toHaveLength(64);
});
