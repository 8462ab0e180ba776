import fc from "fast-check";
import * as v from "valibot";
import { learnerDataSchema, MAX_INTERVAL_DAYS } from "@/lib/storage/schema";
import { buildCard, buildCardTable } from "@/test/support/builders";
import { PROPERTY_OPTIONS } from "@/test/support/property-options";
import { computeNextInterval, type Grade, gradeCard, GRADES, selectDueCards } from "./scheduler";

const NOW = Date.UTC(2027, 0, 4, 21);
const gradeSequence = fc.array(fc.constantFrom(...GRADES), { maxLength: 80, size: "max" });

function applyGrades(grades: Grade[]) {
  return grades.reduce((card, grade) => gradeCard(card, grade, NOW), buildCard());
}

test.each<[Grade, number, number, object]>([
  ["good", 0, 2.5, { intervalDays: 1, ease: 2.5 }],
  ["good", 1, 2.5, { intervalDays: 3, dueAt: Date.UTC(2027, 0, 7, 21) }],
  ["good", 25, 2.3, { intervalDays: 58 }],
  ["easy", 10, 2.5, { intervalDays: 34, ease: 2.65 }],
  ["again", 40, 2.5, { intervalDays: 1, ease: 2.3, lapses: 1 }],
  ["again", 1, 1.4, { ease: 1.3 }],
])("%s at interval %i and ease %d gives %j", (grade, intervalDays, ease, expected) => {
  expect(gradeCard(buildCard({ intervalDays, ease }), grade, NOW)).toMatchObject(expected);
});

test("fourteen Easy grades reach the interval cap", () => {
  expect(applyGrades(Array<Grade>(14).fill("easy")).intervalDays).toBe(MAX_INTERVAL_DAYS);
});

test("five Again grades and a Good give an exact ease", () => {
  expect(applyGrades([...Array<Grade>(5).fill("again"), "good"])).toMatchObject({
    ease: 1.5,
    intervalDays: 2,
  });
});

test("a card due this evening is offered this morning", () => {
  const card = applyGrades(["good"]);
  expect(selectDueCards([card], Date.UTC(2027, 0, 5, 8))).toEqual([card]);
});

test("any sequence of grades gives a card that can be stored", () => {
  fc.assert(
    fc.property(gradeSequence, (grades) =>
      v.is(learnerDataSchema.entries.cards, buildCardTable(applyGrades(grades))),
    ),
    PROPERTY_OPTIONS,
  );
});

test("a better grade never gives a shorter interval", () => {
  fc.assert(
    fc.property(gradeSequence, (grades) => {
      const intervals = GRADES.map((grade) => computeNextInterval(applyGrades(grades), grade));
      expect(intervals).toEqual(intervals.toSorted((a, b) => a - b));
    }),
    PROPERTY_OPTIONS,
  );
});
