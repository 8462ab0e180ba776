import km from "@/locales/km.json";
import {
  buildCard,
  buildCardTable,
  buildLessonSeed,
  buildMetDays,
  type SeedData,
} from "../support/builders";
import { getButton, openApp, pressGuardedButton, readLearnerData } from "./app-driver";
import { expect, type Page, test } from "./fixtures";

const NOW = new Date("2027-01-08T19:00+07:00");
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

async function studyFiveMinutes(page: Page, seed: SeedData) {
  await openApp(page, "/", {
    ...buildLessonSeed("c01", 1),
    ...seed,
    settings: { goalMinutes: 5, ...seed.settings },
  });
  await getButton(page, /^Continue/).click();
  for (let card = 0; card < 5; card++) {
    await page.getByText(`${card + 1} / 16`).waitFor();
    await page.clock.fastForward(MINUTE_MS);
    await getButton(page, "Next").click();
  }
  await getButton(page, "Back").click();
}

async function advanceToReminderTime(page: Page, date = "2027-01-08") {
  await page.clock.pauseAt(new Date(`${date}T19:59:50+07:00`));
  await page.clock.runFor(12_000);
}

test("onboarding stores the learner's choices and leads to Home", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByText(km.onboarding.welcome.title)).toBeVisible();
  for (const choice of ["English", "English", "Simple sentences (A2)", "20 min"]) {
    await page.getByRole("radio", { name: choice }).click();
    await getButton(page, "Next").click();
  }
  await getButton(page, /Reminder time/).click();
  await page.getByRole("textbox").fill("07:30");
  await getButton(page, "Save").click();
  await getButton(page, "Remind me").click();
  await expect(page.getByLabel("Today: 0 of 20 minutes")).toBeVisible();
  expect((await readLearnerData(page)).settings).toMatchObject({
    tutorLang: "en",
    startLevel: "A2",
    reminderOn: true,
    reminderTime: "07:30",
  });
});

test("acceptance 8: meeting today's goal extends a streak of 2 to 3", async ({ page }) => {
  await studyFiveMinutes(page, { days: buildMetDays("2027-01-06", "2027-01-07") });
  await expect(page.getByTestId("streak")).toHaveText("3");
  expect((await readLearnerData(page)).days["2027-01-08"].goalMet).toBe(true);
});

test("acceptance 9: two days without study reset the streak while the app stays open", async ({
  page,
}) => {
  await openApp(page, "/", { days: buildMetDays("2027-01-06", "2027-01-07", "2027-01-08") });
  await expect(page.getByTestId("streak")).toHaveText("3");
  await page.clock.fastForward(2 * DAY_MS);
  await expect(page.getByTestId("streak")).toHaveText("0");
});

test("acceptance 10: Good at interval 1 and ease 2.5 is due three days later", async ({ page }) => {
  await openApp(page, "/", { cards: buildCardTable(buildCard({ intervalDays: 1 })) });
  await getButton(page, /Cards due: 1/).click();
  await getButton(page, "Show answer").click();
  await pressGuardedButton(page, /^Good\s*3 days/);
  await page.reload();
  await expect(page.getByText("More cards are due in 3 days.")).toBeVisible();
});

test("the reminder fires at 20:00 if the goal is not met", async ({ page }) => {
  await openApp(page, "/", { settings: { reminderOn: true } });
  await advanceToReminderTime(page);
  await expect(page.getByText("Time for French")).toBeVisible();
});

test("acceptance 12: the reminder skips a day whose goal is met", async ({ page }) => {
  await studyFiveMinutes(page, { settings: { reminderOn: true } });
  await advanceToReminderTime(page);
  await expect(page.getByText("Time for French")).toBeHidden();
  await advanceToReminderTime(page, "2027-01-09");
  await expect(page.getByText("Time for French")).toBeVisible();
});

test("a refused notification permission leaves the toggle off with an explanation", async ({
  page,
}) => {
  await openApp(page, "/settings");
  await page.evaluate(() => localStorage.setItem("notificationPermission", "denied"));
  await page.getByRole("switch", { name: "Daily reminder" }).click();
  await expect(page.getByText(/not allowed to send notifications/)).toBeVisible();
  await getButton(page, "Cancel").click();
  await expect(page.getByRole("switch", { name: "Daily reminder" })).not.toBeChecked();
});
