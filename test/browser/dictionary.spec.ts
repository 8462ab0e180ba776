import { getButton, openApp } from "./app-driver";
import { expect, test } from "./fixtures";

test("acceptance 6: 'ecole' finds 'école' first, with its senses and IPA", async ({ page }) => {
  await openApp(page, "/dictionary");
  await page.getByRole("textbox").fill("ecole");
  await page.getByTestId("entry-row").first().click();
  await expect(page.getByRole("heading", { name: "une école" })).toBeVisible();
  await expect(page.getByRole("main")).toContainText(/\/ekɔl\/.*សាលារៀន.*school/);
});

test("the empty state gives the word count in thousands", async ({ page }) => {
  await openApp(page, "/dictionary");
  await expect(page.getByText(/^Search (59|6\d),000 words$/)).toBeVisible();
});

test("a related word links to its entry", async ({ page }) => {
  await openApp(page, "/entry/3341");
  await page.getByRole("link", { name: "rizière" }).click();
  await expect(page.getByRole("heading", { name: "une rizière" })).toBeVisible();
});

test("an opened entry is listed in recent lookups", async ({ page }) => {
  await openApp(page, "/entry/408");
  await getButton(page, "Ask tutor").waitFor();
  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Dictionary" }).click();
  await expect(page.getByTestId("entry-row")).toContainText("une école");
});

test("Report a mistake shares the entry", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openApp(page, "/entry/408");
  await getButton(page, "Report a mistake").click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('"école" (entry 408)');
});
