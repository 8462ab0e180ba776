import type { Page } from "@playwright/test";
import { LearnerRepository } from "@/lib/storage/learner-repository";
import { buildLearnerData, createMemoryStore, type SeedData } from "../support/builders";

/** Longer than the interval within which the app ignores a second press. */
const PRESS_INTERVAL_MS = 400;

/** Stores learner data before the first load. */
async function seedLearnerData(page: Page, seed: SeedData = {}) {
  const values = new Map<string, string>();
  new LearnerRepository(createMemoryStore(values)).replaceData(buildLearnerData(seed));
  await page.addInitScript(
    (entries) => {
      if (sessionStorage.getItem("isSeeded")) return;
      sessionStorage.setItem("isSeeded", "true");

      for (const [key, value] of entries) localStorage.setItem(`learner\\${key}`, value);
    },
    [...values],
  );
}

export async function openApp(page: Page, path: string, seed?: SeedData) {
  await seedLearnerData(page, seed);
  await page.goto(path);
  await page.getByRole("main").first().waitFor();
}

export async function readLearnerData(page: Page) {
  const entries = await page.evaluate(() => Object.entries<string>(localStorage));
  const values = new Map(entries.map(([key, value]) => [key.replace("learner\\", ""), value]));
  return new LearnerRepository(createMemoryStore(values)).loadData(() => undefined);
}

/** Cuts off the backend but not the bundled assets, which a phone has on board. */
export async function disconnectNetwork(page: Page) {
  await page.route(/\/(translate|tutor|transcribe)$/, (route) => route.abort());
  await page.evaluate(() => window.dispatchEvent(new Event("offline")));
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

async function waitForPressGuard(page: Page) {
  await page.waitForTimeout(PRESS_INTERVAL_MS);
}

export async function pressGuardedButton(page: Page, name: string | RegExp) {
  await waitForPressGuard(page);
  await getButton(page, name).click();
}

export async function readQuestionId(page: Page) {
  const testId = await page.getByTestId(/^question-/).getAttribute("data-testid");
  return testId!.replace("question-", "");
}

export async function submitAnswer(page: Page, text: string) {
  await page.getByRole("textbox").fill(text);
  await pressGuardedButton(page, "Check");
}
