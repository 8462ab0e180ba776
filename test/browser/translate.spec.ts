import { disconnectNetwork, getButton, openApp } from "./app-driver";
import { expect, test } from "./fixtures";

test.beforeEach(({ page }) => openApp(page, "/translate"));

test("acceptance 3: a Khmer word gives its French and dictionary matches", async ({ page }) => {
  await page.getByRole("textbox").fill("សាលារៀន");
  await expect(page.getByTestId("translation-output")).toHaveText("école");
  await expect(page.getByTestId("entry-row").first()).toContainText("une école");
});

test("acceptance 4: offline, the message and the entry are shown", async ({ page }) => {
  await disconnectNetwork(page);
  await page.getByRole("textbox").fill("pain");
  await expect(page.getByText("Translation needs internet")).toBeVisible();
  await expect(page.getByTestId("entry-row").first()).toContainText(/pain.*bread/);
});

test("acceptance 5: a denied microphone shows an explanation and a settings link", async ({
  page,
}) => {
  await getButton(page, "Speak").click();
  await expect(page.getByText(/Spean needs the microphone/)).toBeVisible();
  await page.getByRole("link", { name: "Open phone settings" }).click();
  await expect(page.getByRole("status")).toContainText("its settings open");
});

test("offline, a bundled phrase is offered", async ({ page }) => {
  await disconnectNetwork(page);
  await page.getByRole("textbox").fill("Je mange du riz");
  await expect(page.getByText("ខ្ញុំញ៉ាំបាយ។")).toBeVisible();
});

test("offline, other text gets a labelled word-by-word reading", async ({ page }) => {
  await disconnectNetwork(page);
  await page.getByRole("textbox").fill("ដំរីចង់ទិញសៀវភៅ");
  await expect(page.getByText("Word by word, not a translation")).toBeVisible();
  await expect(getButton(page, /acheter/)).toBeVisible();
});

test("a starred translation survives Clear history", async ({ page }) => {
  await page.getByRole("textbox").fill("ទឹក");
  await getButton(page, "Star").click();
  await page.goto("/settings");
  await getButton(page, "Clear history").click();
  await getButton(page, "Delete").click();
  await page.goto("/history");
  await expect(page.getByText("No translations yet")).toBeVisible();
  await page.getByRole("radio", { name: "Starred" }).click();
  await expect(page.getByTestId("translation-output")).toHaveText("eau");
});
