import { computeScore, gradeResponse, gradeText } from "./grading";

describe("gradeText", () => {
  test.each([
    ["j\u2019ai", "j'ai"],
    ["rendez\u2011vous", "rendez-vous"],
    ["ça va", "Ça va\u202F?"],
    ["cafe\u0301", "café"],
    ["  SOMMES\u200B ", "sommes"],
    ["soeur", "sœur"],
    ["connaitre", "connaître"],
    ["vingt-et-un", "vingt et un"],
    ["préfèrerai", "préférerai"],
    ["évènement", "événement"],
  ])("accepts %j for %j with no warning", (response, answer) => {
    expect(gradeText(response, [answer])).toBe("correct");
  });

  test.each([
    ["cafe", "café"],
    ["cafè", "café"],
    ["du", "dû"],
  ])("warns about the accent in %j for %j", (response, answer) => {
    expect(gradeText(response, [answer])).toBe("accentWarning");
  });

  test.each([
    ["mangé", "mange"],
    ["manges", "mange"],
    ["", "mange"],
  ])("rejects %j for %j", (response, answer) => {
    expect(gradeText(response, [answer])).toBe("wrong");
  });
});

test.each([
  ["៧៥", "75", "correct"],
  ["80,000", "80\u00A0000", "correct"],
  ["12.50", "12,50\u00A0€", "correct"],
  ["8h05", "08:05", "correct"],
  ["21h", "21:00", "correct"],
  ["0", "0", "correct"],
  ["65", "75", "wrong"],
  ["1250", "12,50\u00A0€", "wrong"],
  ["8", "80", "wrong"],
])("the digits %j for %j are %s", (response, answer, expected) => {
  expect(
    gradeResponse({ kind: "digits", id: "1", prompt: "", answer, acceptedAnswers: [] }, response),
  ).toBe(expected);
});

describe("computeScore", () => {
  test("leaves skipped questions out of the total", () => {
    expect(computeScore({ a: "correct", b: "wrong", c: "skipped" })).toBe(50);
  });

  test("is 0 when every question was skipped", () => {
    expect(computeScore({ a: "skipped" })).toBe(0);
  });
});
