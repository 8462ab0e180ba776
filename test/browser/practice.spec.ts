import { getLesson, getPhrase } from "@/lib/catalog/course";
import { listVerbs } from "@/lib/catalog/verbs";
import { conjugateVerb, FRENCH_TENSE_NAMES, TENSES } from "@/lib/language/conjugation";
import { buildCard, buildCardTable, buildLessonSeed, buildMetDays } from "../support/builders";
import { getButton, openApp, pressGuardedButton, submitAnswer } from "./app-driver";
import { expect, type Page, test } from "./fixtures";

const SCHOOL_CARD = { cards: buildCardTable(buildCard({ sourceId: "408" })) };

function buildPhraseCards(...phraseIds: string[]) {
  return {
    cards: buildCardTable(
      ...phraseIds.map((sourceId) => buildCard({ sourceType: "phrase", sourceId })),
    ),
  };
}

async function openReader(page: Page, text: string) {
  await openApp(page, "/translate");
  await getButton(page, /^Reader/).click();
  await page.getByRole("textbox", { name: "French text" }).fill(text);
}

test("a word in a lesson opens a popover that leads to its entry", async ({ page }) => {
  await openApp(page, "/lesson/g14", buildLessonSeed("g14", 2));
  await page.getByRole("link", { name: "achète" }).click();
  await getButton(page, "Open entry").first().click();
  await expect(page.getByRole("heading", { name: "acheter" })).toBeVisible();
});

test("the reader marks every word of a saved expression", async ({ page }) => {
  await openReader(page, "Achetez des pommes de terre.");
  await getButton(page, "Read").click();
  await page.getByRole("link", { name: "terre" }).click();
  await getButton(page, "Save to review").first().click();
  await getButton(page, "Close").click();
  await expect(page.getByRole("link", { name: "pommes" })).toHaveCSS(
    "text-decoration-line",
    "underline",
  );
});

test("the reader refuses more than 20,000 characters", async ({ page }) => {
  await openReader(page, "mot ".repeat(5001));
  await expect(page.getByText("The limit is 20,000 characters. Remove 4 to go on.")).toBeVisible();
  await expect(getButton(page, "Read")).toBeDisabled();
});

test("match pairs uses the learner's cards", async ({ page }) => {
  const phrases = getLesson("c01")!.phrases.filter((_, index) => [0, 1, 2, 10].includes(index));
  await openApp(page, "/practice/pairs", buildPhraseCards(...phrases.map(({ id }) => id)));
  for (const { fr, km } of phrases) {
    await getButton(page, fr).click();
    await getButton(page, km).click();
  }
  await expect(page.getByText("Correct!")).toBeVisible();
});

test("word order accepts the sentence's own order", async ({ page }) => {
  await openApp(page, "/practice/wordOrder", buildPhraseCards("g14-1"));
  for (const word of getPhrase("g14-1")!.fr.split(" ")) await getButton(page, word).click();
  await pressGuardedButton(page, "Check");
  await expect(page.getByText("Correct!")).toBeVisible();
});

test("dictation flags a missing accent", async ({ page }) => {
  await openApp(page, "/practice/dictation", SCHOOL_CARD);
  await submitAnswer(page, "une ecole");
  await expect(page.getByText(/watch the accent/)).toBeVisible();
});

test("un or une marks the wrong article", async ({ page }) => {
  await openApp(page, "/practice/gender", SCHOOL_CARD);
  await getButton(page, "un").click();
  await expect(page.getByText("Not quite")).toBeVisible();
});

test("conjugation accepts the form of the learner's verb", async ({ page }) => {
  await openApp(page, "/practice/conjugation", {
    cards: buildCardTable(buildCard({ sourceId: "285" })),
  });
  const question = await page.getByTestId("question-manger").innerText();
  const tense = TENSES.find((name) => question.startsWith(FRENCH_TENSE_NAMES[name]))!;
  const row = conjugateVerb(
    listVerbs().find(({ id }) => id === "manger")!,
    tense,
  ).find((candidate) => question.includes(`\n${candidate?.subject}___`));
  await submitAnswer(page, row!.answers[0]);
  await expect(page.getByText("Correct!")).toBeVisible();
});

test("Progress charts the study days", async ({ page }) => {
  await page.clock.install({ time: new Date("2027-01-08T12:00+07:00") });
  await openApp(page, "/", { days: buildMetDays("2027-01-05", "2027-01-06") });
  await getButton(page, /See progress/).click();
  await expect(page.getByTestId("total")).toHaveText([
    "0Day streak",
    "2Best streak",
    "10Minutes in all",
  ]);
  await expect(page.getByLabel(/^Minutes a week/).last()).toHaveAccessibleName(/: 10$/);
});
