import type { LearnerData } from "@/lib/storage/schema";
import learnerData from "../fixtures/learner-data.json";
import { buildLearnerData } from "../support/builders";
import { getButton, openApp, readLearnerData } from "./app-driver";
import { expect, type Page, test } from "./fixtures";

const DATA = buildLearnerData({ ...(learnerData as LearnerData), settings: {} });

test.beforeEach(({ page }) => openApp(page, "/settings", DATA));

async function resetProgress(page: Page) {
  await getButton(page, "Reset progress").click();
  await getButton(page, "Delete").click();
}

async function chooseBackupFile(page: Page, filePath: string) {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, "Import a backup").click();
  await (await chooser).setFiles(filePath);
}

test("Reset progress clears only lessons, cards and study days", async ({ page }) => {
  await resetProgress(page);
  expect(await readLearnerData(page)).toEqual({ ...DATA, lessons: {}, cards: {}, days: {} });
});

test("an exported backup restores all data", async ({ page }) => {
  const download = page.waitForEvent("download");
  await getButton(page, "Export a backup").click();
  await resetProgress(page);
  await chooseBackupFile(page, await (await download).path());
  await expect(page.getByText(/Review cards: 3/)).toBeVisible();
  await getButton(page, "Replace").click();
  expect(await readLearnerData(page)).toEqual(DATA);
});

test("a foreign file is refused and changes nothing", async ({ page }) => {
  await chooseBackupFile(page, "package.json");
  await expect(page.getByText("This file is not a Spean backup.")).toBeVisible();
  expect(await readLearnerData(page)).toEqual(DATA);
});

test("a corrupt stored value is reported, and the rest survives", async ({ page }) => {
  await page.evaluate(() => localStorage.setItem("learner\\1/chat", "{corrupt"));
  await page.reload();
  await expect(page.getByText(/Spean set it aside/)).toBeVisible();
  expect(await readLearnerData(page)).toEqual({ ...DATA, chat: [] });
});
