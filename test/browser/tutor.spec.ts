import { disconnectNetwork, getButton, openApp, readLearnerData } from "./app-driver";
import { expect, type Page, test } from "./fixtures";

async function askTutor(page: Page, question: string) {
  await openApp(page, "/tutor");
  await page.getByRole("textbox").fill(question);
  await getButton(page, "Send").click();
}

async function readAnswerStatus(page: Page) {
  return (await readLearnerData(page)).chat[1].status;
}

test("acceptance 7: the answer streams in Khmer script", async ({ page }) => {
  await askTutor(page, "Why 'du' and not 'de'?");
  await expect.poll(() => readAnswerStatus(page), { intervals: [20] }).toBe("streaming");
  await expect(page.getByTestId("tutor-answer")).toContainText(/[\u1780-\u17FF]{10}/);
  await expect.poll(() => readAnswerStatus(page)).toBe("done");
});

test("a stream that stops half-way is marked failed", async ({ page }) => {
  await askTutor(page, "Why 'du' and not 'de'? #truncate");
  await expect(page.getByText("This answer is incomplete.")).toBeVisible();
  expect(await readAnswerStatus(page)).toBe("failed");
});

test("a request with no answer for 30 s fails with a retry button", async ({ page }) => {
  await page.clock.install();
  await askTutor(page, "#timeout");
  await page.clock.fastForward(30_000);
  await expect(getButton(page, "Retry")).toBeVisible();
});

test("offline, the input is disabled under a banner", async ({ page }) => {
  await openApp(page, "/tutor");
  await disconnectNetwork(page);
  await expect(page.getByText("The tutor needs internet")).toBeVisible();
  await expect(page.getByRole("textbox")).not.toBeEditable();
});

test("a French word in an answer opens its popover", async ({ page }) => {
  await askTutor(page, "«rizière» ?");
  await getButton(page, "Copy").waitFor();
  await page.getByRole("link", { name: "rizière", exact: true }).first().click();
  await expect(page.getByTestId("reading").first()).toContainText("une rizière");
});
