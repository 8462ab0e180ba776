import fc from "fast-check";
import { PROPERTY_OPTIONS } from "@/test/support/property-options";
import { findFrenchWords, toLatinKey } from "./french";

const frenchText = fc.string({ unit: fc.constantFrom(..."abcéèêàçœÉŒ '’-?") });

describe("toLatinKey", () => {
  test.each([
    ["Sœur", "soeur"],
    ["peut\u2011être", "peut etre"],
    ["aujourd’hui", "aujourd hui"],
    ["Ça va\u202F?", "ca va"],
    ["cafe\u0301", "cafe"],
  ])("converts %s to %s", (text, expected) => {
    expect(toLatinKey(text)).toBe(expected);
  });

  test.each<[string, (text: string) => string]>([
    ["a second application", toLatinKey],
    ["case", (text) => text.toUpperCase()],
    ["decomposed accents", (text) => text.normalize("NFD")],
    ["zero-width spaces", (text) => [...text].join("\u200B")],
  ])("is unaffected by %s", (_description, transformText) => {
    fc.assert(
      fc.property(frenchText, (text) => {
        expect(toLatinKey(transformText(text))).toBe(toLatinKey(text));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test("findFrenchWords keeps elisions and hyphenated words whole", () => {
  expect(findFrenchWords("Allez-vous à l’école ?").map(({ text }) => text)).toEqual([
    "Allez-vous",
    "à",
    "l’école",
  ]);
});
