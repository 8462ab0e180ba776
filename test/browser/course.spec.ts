import { getLesson, getPhrase } from "@/lib/catalog/course";
import { findFrenchWords } from "@/lib/language/french";
import { spellNumber } from "@/lib/language/number-words";
import { buildLessonSeed } from "../support/builders";
import {
  disconnectNetwork,
  getButton,
  openApp,
  pressGuardedButton,
  readLearnerData,
  readQuestionId,
  submitAnswer,
} from "./app-driver";
import { expect, type Page, test } from "./fixtures";
import { expectAudioAfter, installPlaybackProbe, readHighlightEvents } from "./playback-probe";

const PHRASE_WORDS = findFrenchWords(getPhrase("c01-9")!.fr).map(({ text }) => text);

async function openPhrase(page: Page) {
  await openApp(page, "/lesson/c01", buildLessonSeed("c01", 9));
  await installPlaybackProbe(page);
  await disconnectNetwork(page);
}

async function expectWordsHighlightedInOrder(page: Page) {
  await expect
    .poll(async () => (await readHighlightEvents(page)).map(({ word }) => word))
    .toEqual(PHRASE_WORDS);
  return readHighlightEvents(page);
}

async function answerQuestions(page: Page, correctCount: number, totalCount = 10) {
  for (let index = 0; index < totalCount; index++) {
    const questionId = await readQuestionId(page);
    const item = getLesson("g14")!.quizItems.find(({ id }) => id === questionId)!;
    const isCorrect = index < correctCount;
    if (item.type === "typed") await submitAnswer(page, isCorrect ? item.answer : "xyz");
    else await pressGuardedButton(page, item.options[isCorrect ? 0 : 1]);
    await pressGuardedButton(page, "Next");
  }
}

for (const [label, rate] of [
  ["1.0×", 1],
  ["0.75×", 0.75],
  ["0.5×", 0.5],
] as const) {
  test(`acceptance 1: offline, a phrase plays at ${label} with its words highlighted in order`, async ({
    page,
  }) => {
    await openPhrase(page);
    await page.getByRole("radio", { name: label }).click();
    await getButton(page, "Play").click();
    for (const event of await expectWordsHighlightedInOrder(page))
      expect(event).toMatchObject({ rate, preservesPitch: true });
  });
}

test("acceptance 2: switching to 0.5× mid-phrase slows the audio and keeps the highlight in sync", async ({
  page,
}) => {
  await openPhrase(page);
  await getButton(page, "Play").click();
  await page.getByTestId("highlighted-word").waitFor();
  await page.getByRole("radio", { name: "0.5×" }).click();
  const events = await expectWordsHighlightedInOrder(page);
  const positions = events.map(({ audioSeconds }) => audioSeconds);
  expect([events[0].rate, events.at(-1)?.rate]).toEqual([1, 0.5]);
  expect(positions).toEqual(positions.toSorted((a, b) => a - b));
});

test("acceptance 11: a score of 50 leaves a lesson in progress, and a retry with 80 completes it", async ({
  page,
}) => {
  await openApp(page, "/lesson/g14", buildLessonSeed("g14", 8));
  await getButton(page, "Start the quiz").click();
  await answerQuestions(page, 5);
  await expect(page.getByTestId("mistake")).toHaveCount(5);
  expect((await readLearnerData(page)).lessons.g14).toMatchObject({
    status: "in_progress",
    bestScore: 50,
  });

  await pressGuardedButton(page, "Retry");
  await answerQuestions(page, 8);
  await expect(page.getByTestId("score")).toHaveText("80 / 100");
  expect((await readLearnerData(page)).lessons.g14).toMatchObject({
    status: "done",
    bestScore: 80,
  });
});

test("a reload during a quiz keeps its grades", async ({ page }) => {
  await openApp(page, "/lesson/g14", buildLessonSeed("g14", 9));
  await answerQuestions(page, 3, 3);
  await page.reload();
  await expect(page.getByText("4 / 10")).toBeVisible();
});

test("Continue resumes a lesson at the same card", async ({ page }) => {
  await openApp(page, "/");
  await getButton(page, /^Continue/).click();
  await getButton(page, "Start the conversation").click();
  await getButton(page, "Next").click();
  await page.goto("/");
  await getButton(page, /^Continue/).click();
  await expect(page.getByTestId("phrase")).toHaveText(getPhrase("c01-2")!.fr);
});

test("a verb's entry links to its table, whose rows play", async ({ page }) => {
  await openApp(page, "/entry/285");
  await getButton(page, "Verb table").click();
  await expectAudioAfter(page, () => getButton(page, "nous mangeons").click());
});

test("a numbers drill of ten correct answers scores 100", async ({ page }) => {
  await openApp(page, "/drill");
  await page.getByRole("radio", { name: "Numbers" }).click();
  await page.getByRole("radio", { name: "Type the French" }).click();
  await getButton(page, "Start").click();
  for (let index = 0; index < 10; index++) {
    const digits = await page.getByTestId("stimulus").innerText();
    await submitAnswer(page, spellNumber(Number(digits.replace(/\D/g, ""))));
    await pressGuardedButton(page, "Next");
  }
  await expect(page.getByTestId("score")).toHaveText("100 / 100");
});

test("a drill price is heard offline", async ({ page }) => {
  await openApp(page, "/drill");
  await disconnectNetwork(page);
  await page.getByRole("radio", { name: "Prices" }).click();
  await page.getByRole("radio", { name: "Listen and type" }).click();
  await expectAudioAfter(page, () => getButton(page, "Start").click());
});

test("an accent key inserts at the caret", async ({ page }) => {
  await openApp(page, "/practice/conjugation");
  const input = page.getByRole("textbox");
  await input.pressSequentially("lve");
  await input.press("ArrowLeft");
  await input.press("ArrowLeft");
  await getButton(page, "è").click();
  await expect(input).toHaveValue("lève");
});
