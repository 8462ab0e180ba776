import { buildLessonSeed } from "../support/builders";
import { getButton, openApp } from "./app-driver";
import { expect, type Page, test } from "./fixtures";
import { expectAudioAfter } from "./playback-probe";

// Chromium's fake microphone emits beeps.
test.use({ permissions: ["microphone"] });

async function recordThreeSeconds(page: Page) {
  await page.getByText(/^[3-9] \/ 30 s/).waitFor();
  await getButton(page, "Stop recording").click();
}

test("voice input fills the text box with the backend's transcript", async ({ page }) => {
  await openApp(page, "/translate");
  await getButton(page, "Speak").click();
  await recordThreeSeconds(page);
  await expect(page.getByRole("textbox")).toHaveValue("នេះជាប្រយោគសាកល្បង");
});

test("Say it plays back the learner's recording", async ({ page }) => {
  await openApp(page, "/lesson/c01", buildLessonSeed("c01", 1));
  await getButton(page, "Say it").click();
  await getButton(page, "Tap to record").click();
  await recordThreeSeconds(page);
  await expectAudioAfter(page, () => getButton(page, "My voice").click());
});
