import { formatPicoMarkup } from "./pico-markup";
import type { WordPart } from "./voice";

function formatWord(part: WordPart, separator = "") {
  return formatPicoMarkup({ words: [{ parts: [part], separator }], isContinued: false });
}

test.each([
  ["plys", String.raw`\"plys`],
  ["ɑ̃plwa", String.raw`A~.\"plwa`],
  ["ɛkstʁaɔʁdinɛʁ", String.raw`Eks.tRa.OR.di.\"nER`],
])("%s becomes X-SAMPA syllables with a final stress", (ipa, expected) => {
  expect(formatWord({ text: "mot", ipa })).toBe(`\u200B<phoneme ph="${expected}"/>`);
});

test("a symbol that is not a French phoneme is an error", () => {
  expect(() => formatWord({ text: "think", ipa: "θiŋk" })).toThrow('Unsupported IPA symbol "θ"');
});

test("punctuation cannot open a tag", () => {
  expect(formatWord({ text: "petit" }, " < ")).toBe("petit");
});

test("a full stop cannot turn a word into an abbreviation", () => {
  expect(formatWord({ text: "vol" }, ".")).toBe("vol .");
});
