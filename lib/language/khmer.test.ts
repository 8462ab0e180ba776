import fc from "fast-check";
import { PROPERTY_OPTIONS } from "@/test/support/property-options";
import { isMostlyKhmer, splitKhmerClusters, toAsciiDigits, toKhmerKey } from "./khmer";

describe("toKhmerKey", () => {
  test.each([
    ["a zero-width space", "សាលា\u200Bរៀន", "សាលារៀន"],
    ["a vowel before the subscript", "\u1786\u17C2\u17D2\u1780", "ឆ្កែ"],
    ["subscript ro first", "\u179F\u17D2\u179A\u17D2\u178F\u17B8", "ស្ត្រី"],
    ["subscript da for ta", "សួស\u17D2\u178A\u17B8", "សួស\u17D2\u178F\u17B8"],
    ["U+17C4 in two halves", "\u1780\u17C1\u17B6\u17C7", "កោះ"],
    ["U+17BE in two halves", "\u178A\u17C1\u17B8\u179A", "ដើរ"],
    ["U+17BB for triisap", "\u179F\u17BB\u17B8", "ស៊ី"],
    ["U+17BB for muusikatoan", "\u1789\u17BB\u17B6\u17C6", "ញ៉ាំ"],
    ["a doubled mark", "\u1791\u17B9\u17B9\u1780", "ទឹក"],
    ["nikahit for mo with a subscript", "តំលៃ", "តម្លៃ"],
    ["the spelling ទូរស័ព្ទ", "ទូរស័ព្ទ", "ទូរសព្ទ"],
    ["the spelling ឲ្យ", "ឲ្យ", "ឱ្យ"],
    ["the spelling អោយ", "អោយ", "ឱ្យ"],
  ])("ignores %s", (_description, typed, standard) => {
    expect(toKhmerKey(typed)).toBe(toKhmerKey(standard));
  });

  test("keeps words that differ by one mark distinct", () => {
    expect(new Set(["ទឹក", "ទូក", "ទុក", "ចាប់", "ចាប"].map(toKhmerKey)).size).toBe(5);
  });

  test("keeps the full letters ta and da distinct", () => {
    expect(toKhmerKey("ត")).not.toBe(toKhmerKey("ដ"));
  });

  test("is the same for every order of a cluster's marks", () => {
    const marks = fc.tuple(
      fc.constantFrom("", "\u17D2ម", "\u17D2ត"),
      fc.constantFrom("", "\u17D2រ"),
      fc.constantFrom("", "\u17C9", "\u17CA"),
      fc.constantFrom("", "\u17B6", "\u17B8", "\u17BB", "\u17C2"),
      fc.constantFrom("", "\u17C6", "\u17C7", "\u17CB"),
    );
    const orders = marks.chain((list) =>
      fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: 5 })),
    );
    fc.assert(
      fc.property(orders, ([standard, shuffled]) => {
        expect(toKhmerKey(`ស${shuffled.join("")}`)).toBe(toKhmerKey(`ស${standard.join("")}`));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test("splitKhmerClusters keeps subscripts and vowels with their base", () => {
  expect(splitKhmerClusters("ខ្ញុំទៅ")).toEqual(["ខ្ញុំ", "ទៅ"]);
});

test.each([
  ["ខ្ញុំទៅ CAF", true],
  ["Je mange du បាយ", false],
  ["123", false],
])("isMostlyKhmer(%s) is %s", (text, expected) => {
  expect(isMostlyKhmer(text)).toBe(expected);
});

test("toAsciiDigits converts Khmer digits", () => {
  expect(toAsciiDigits("៧៥ €")).toBe("75 €");
});
