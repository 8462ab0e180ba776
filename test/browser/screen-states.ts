import type { Page } from "@playwright/test";
import { createRange } from "@/lib/collections";
import type { LearnerData } from "@/lib/storage/schema";
import type en from "@/locales/en.json";
import learnerData from "../fixtures/learner-data.json";
import { buildLessonSeed, buildMetDays, type SeedData } from "../support/builders";
import { disconnectNetwork, getButton } from "./app-driver";

export type ScreenState = {
  name: string;
  path: string;
  seed?: SeedData;
  prepareState?: (page: Page, strings: typeof en) => Promise<unknown>;
};

const { lessons, cards, history, starred, recentEntryIds } = learnerData as LearnerData;
const recentDates = [1, 2, 3, 4, 6, 9, 10, 15].map((daysAgo) =>
  new Date(Date.now() - daysAgo * 86_400_000).toLocaleDateString("sv", {
    timeZone: "Asia/Phnom_Penh",
  }),
);
const ACTIVE_LEARNER: SeedData = {
  lessons,
  cards,
  history,
  starred,
  recentEntryIds,
  days: buildMetDays(...recentDates),
};

/** Seeds the quiz of lesson g14 with every question answered except one. */
function buildLastQuestionSeed(questionNumber: number): SeedData {
  const answered = createRange(10).filter((index) => index + 1 !== questionNumber);
  return buildLessonSeed(
    "g14",
    9,
    Object.fromEntries(
      answered.map((index) => [`g14-q${index + 1}`, index === 2 ? "wrong" : "correct"]),
    ),
  );
}

async function typeAndWait(page: Page, text: string, testId: string) {
  await page.getByRole("textbox").fill(text);
  await page.getByTestId(testId).first().waitFor();
}

async function submitText(page: Page, text: string, buttonName: string) {
  await page.getByRole("textbox").fill(text);
  await getButton(page, buttonName).click();
}

const LETTER =
  "Madame,\n\nVotre titre de séjour est prêt. Vous pouvez le retirer à la préfecture, du lundi au vendredi, avec votre passeport.";

export const SCREEN_STATES: ScreenState[] = [
  { name: "onboarding", path: "/", seed: { settings: { onboarded: false } } },
  {
    name: "onboarding-reminder",
    path: "/",
    seed: { settings: { onboarded: false } },
    async prepareState(page, strings) {
      for (let step = 0; step < 4; step++) await getButton(page, strings.common.next).click();
    },
  },
  { name: "home", path: "/", seed: ACTIVE_LEARNER },
  { name: "translate-empty", path: "/translate" },
  {
    name: "translate",
    path: "/translate",
    async prepareState(page) {
      await typeAndWait(page, "សាលារៀន", "translation-output");
      await page.getByTestId("entry-row").first().waitFor();
    },
  },
  {
    name: "translate-offline",
    path: "/translate",
    async prepareState(page, strings) {
      await disconnectNetwork(page);
      await page.getByRole("textbox").fill("ស្ត្រី ខ្ញុំ ស៊ី ខ្ញុំចង់ទៅមន្ទីរពេទ្យ");
      await page.getByText(strings.translate.wordByWord).waitFor();
    },
  },
  {
    name: "translate-failed",
    path: "/translate",
    async prepareState(page, strings) {
      await typeAndWait(page, "ទឹក", "translation-output");
      await page.getByRole("textbox").fill("ទឹក #fail");
      await getButton(page, strings.translate.retry).waitFor();
    },
  },
  {
    name: "translate-large",
    path: "/translate",
    prepareState: (page, strings) => submitText(page, "តើលោកមានទឹកទេ?", strings.translate.showLarge),
  },
  {
    name: "microphone-denied",
    path: "/translate",
    async prepareState(page, strings) {
      await getButton(page, strings.voiceInput.open).click();
      await page.getByRole("link", { name: strings.common.openSettings }).click({ trial: true });
    },
  },
  { name: "history", path: "/history", seed: ACTIVE_LEARNER },
  { name: "dictionary-empty", path: "/dictionary" },
  {
    name: "dictionary",
    path: "/dictionary",
    prepareState: (page) => typeAndWait(page, "porte", "entry-row"),
  },
  {
    name: "dictionary-no-results",
    path: "/dictionary",
    async prepareState(page, strings) {
      await page.getByRole("textbox").fill("zzzqqq");
      await page.getByText(strings.dictionary.noResults).waitFor();
    },
  },
  {
    name: "entry",
    path: "/entry/3341",
    prepareState: (page) => page.getByRole("link", { name: "rizière" }).waitFor(),
  },
  { name: "tutor-empty", path: "/tutor" },
  { name: "tutor-offline", path: "/tutor", prepareState: disconnectNetwork },
  {
    name: "tutor",
    path: "/tutor",
    async prepareState(page, strings) {
      await submitText(page, "«école» ?", strings.tutor.send);
      await getButton(page, strings.common.copy).waitFor();
    },
  },
  {
    name: "tutor-failed",
    path: "/tutor",
    async prepareState(page, strings) {
      await submitText(page, "«école» #truncate", strings.tutor.send);
      await getButton(page, strings.common.retry).waitFor();
    },
  },
  { name: "reader-empty", path: "/reader" },
  {
    name: "word-popover",
    path: "/reader",
    async prepareState(page, strings) {
      await submitText(page, LETTER, strings.reader.read);
      await page.getByText("séjour", { exact: true }).click();
      await page.getByTestId("reading").first().waitFor();
    },
  },
  { name: "learn", path: "/learn", seed: ACTIVE_LEARNER },
  { name: "conversations", path: "/section/conversation", seed: ACTIVE_LEARNER },
  { name: "numbers", path: "/section/numbers" },
  { name: "conversation-introduction", path: "/lesson/c07" },
  { name: "grammar-introduction", path: "/lesson/g14" },
  { name: "phrase", path: "/lesson/c07", seed: buildLessonSeed("c07", 2) },
  {
    name: "pronunciation",
    path: "/lesson/c07",
    seed: buildLessonSeed("c07", 2),
    async prepareState(page, strings) {
      await getButton(page, strings.pronunciation.title).click();
      await getButton(page, strings.pronunciation.playModel).click({ trial: true });
    },
  },
  {
    name: "quiz-choice",
    path: "/lesson/g14",
    seed: buildLastQuestionSeed(1),
    prepareState: (page) => getButton(page, "des").click(),
  },
  { name: "quiz-typed", path: "/lesson/g14", seed: buildLastQuestionSeed(6) },
  {
    name: "quiz-typed-feedback",
    path: "/lesson/g14",
    seed: buildLastQuestionSeed(6),
    prepareState: (page, strings) => submitText(page, "de le", strings.round.check),
  },
  { name: "quiz-listen", path: "/lesson/g14", seed: buildLastQuestionSeed(9) },
  {
    name: "quiz-result",
    path: "/lesson/g14",
    seed: buildLastQuestionSeed(9),
    prepareState: (page, strings) => getButton(page, strings.round.skip).click(),
  },
  { name: "verbs", path: "/verbs" },
  { name: "verb", path: "/verbs/se-lever" },
  { name: "drill-options", path: "/drill" },
  {
    name: "drill",
    path: "/drill",
    prepareState: (page, strings) => getButton(page, strings.common.start).click(),
  },
  { name: "review-empty", path: "/review" },
  {
    name: "review",
    path: "/review",
    seed: ACTIVE_LEARNER,
    prepareState: (page, strings) => getButton(page, strings.review.showAnswer).click(),
  },
  { name: "practice", path: "/practice" },
  {
    name: "pairs",
    path: "/practice/pairs",
    prepareState: (page) => page.getByTestId("pair-km").first().click(),
  },
  {
    name: "word-order",
    path: "/practice/wordOrder",
    prepareState: (page) => page.getByTestId("option").first().click(),
  },
  { name: "progress", path: "/progress", seed: ACTIVE_LEARNER },
  { name: "settings", path: "/settings" },
  {
    name: "settings-voice",
    path: "/settings",
    prepareState: (page, strings) => page.getByText(strings.settings.voice).click(),
  },
  {
    name: "settings-reset",
    path: "/settings",
    prepareState: (page, strings) => getButton(page, strings.settings.resetProgress).click(),
  },
  { name: "privacy", path: "/settings/privacy" },
  { name: "about", path: "/settings/about" },
  { name: "licenses", path: "/settings/licenses" },
  { name: "log", path: "/settings/log" },
  { name: "not-found", path: "/lesson/x99" },
];
