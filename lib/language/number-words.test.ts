import { toCardinal } from "n2words/fr-FR";
import { createRange } from "@/lib/collections";
import {
  MAX_NUMBER,
  spellConversationalTime,
  spellNumber,
  spellOfficialTime,
  spellPrice,
} from "./number-words";

describe("spellNumber", () => {
  test.each([
    [71, "soixante et onze"],
    [80, "quatre-vingts"],
    [81, "quatre-vingt-un"],
    [200, "deux cents"],
    [201, "deux cent un"],
    [1000, "mille"],
    [80_000, "quatre-vingt mille"],
    [200_000, "deux cent mille"],
  ])("spells %i as %s", (value, expected) => {
    expect(spellNumber(value)).toBe(expected);
  });

  test("agrees with n2words from 0 to 1,000,000", () => {
    const mismatches = createRange(MAX_NUMBER + 1).filter(
      (value) => spellNumber(value) !== toCardinal(value),
    );
    expect(mismatches.slice(0, 10)).toEqual([]);
  });

  test.each([-1, 1.5, MAX_NUMBER + 1])("rejects %d", (value) => {
    expect(() => spellNumber(value)).toThrow(RangeError);
  });
});

test.each([
  [100, "un euro"],
  [1, "un centime"],
  [250, "deux euros cinquante"],
  [100_000_000, "un million d'euros"],
])("spellPrice spells %i cents as %s", (cents, expected) => {
  expect(spellPrice(cents)[0]).toBe(expected);
});

test.each([
  [1, 0, "une heure"],
  [21, 0, "vingt et une heures"],
  [0, 31, "zéro heure trente et une"],
])("spellOfficialTime spells %i:%i as %s", (hours, minutes, expected) => {
  expect(spellOfficialTime(hours, minutes)[0]).toBe(expected);
});

test.each([
  [12, 30, "midi et demi"],
  [23, 45, "minuit moins le quart"],
  [14, 30, "deux heures et demie"],
  [12, 50, "une heure moins dix"],
])("spellConversationalTime spells %i:%i as %s", (hours, minutes, expected) => {
  expect(spellConversationalTime(hours, minutes)[0]).toBe(expected);
});
