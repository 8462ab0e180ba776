import { countCodePoints, isBlank } from "./text";

test.each(["", " \n", "\u200B", "\uFEFF\u00A0"])("isBlank(%j) is true", (text) => {
  expect(isBlank(text)).toBe(true);
});

test.each([
  ["ខ្ញុំ", 5],
  ["😀a", 2],
])("countCodePoints(%s) is %i", (text, expected) => {
  expect(countCodePoints(text)).toBe(expected);
});
