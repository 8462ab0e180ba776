import { createRange } from "@/lib/collections";
import { createSeededRandom } from "@/test/support/seeded-random";
import { translateKey } from "@/test/support/translate-key";
import { gradeResponse, gradeText } from "../round/grading";
import { createNumberItem, createTimeItem, drawDrillItem } from "./drill-items";
import { createDrillQuestion, createDrillQuestions } from "./drill-questions";

const random = createSeededRandom(1);

test("a round has ten different items", () => {
  const questions = createDrillQuestions({ topic: "mixed", mode: "mixed" }, random, translateKey);
  expect(new Set(questions.map(({ id }) => id)).size).toBe(10);
});

test.each(["number", "price", "time"] as const)(
  "a %s question has one valid option among four",
  (topic) => {
    for (const item of createRange(2000).map(() => drawDrillItem(topic, random))) {
      const question = createDrillQuestion(item, "choice", random, translateKey);
      const options = question.kind === "choice" ? question.options : [];
      expect(options.map((option) => gradeText(option, item.readings)).sort()).toEqual([
        "correct",
        "wrong",
        "wrong",
        "wrong",
      ]);
    }
  },
);

test("the wrong options of 75 are the numbers that start like it", () => {
  expect(createNumberItem(75).mistakes.slice(0, 3)).toEqual([
    "soixante-cinq",
    "quatre-vingt-cinq",
    "quatre-vingt-quinze",
  ]);
});

test("numbers from 70 to 99 are drawn about a third of the time", () => {
  const values = createRange(3000).map(() => Number(drawDrillItem("number", random).digitForms[0]));
  expect(values.filter((value) => value >= 70 && value <= 99).length / values.length).toBeCloseTo(
    1 / 3,
    1,
  );
});

test.each(["3:15", "15.15", "1515"])(
  "a heard 'trois heures et quart' may be typed as %s",
  (response) => {
    const question = createDrillQuestion(
      createTimeItem(15, 15, true),
      "digits",
      random,
      translateKey,
    );
    expect(gradeResponse(question, response)).toBe("correct");
  },
);

test.each(["quinze heures quinze", "trois heures et quart"])(
  "15:15 may be written as %s",
  (response) => {
    const question = createDrillQuestion(
      createTimeItem(15, 15, false),
      "typed",
      random,
      translateKey,
    );
    expect(gradeResponse(question, response)).toBe("correct");
  },
);
