import path from "node:path";
import { test as base } from "@playwright/test";

export { expect, type Page } from "@playwright/test";

/** Each worker keeps one profile, so that it imports the dictionary once. Other data is cleared. */
export const test = base.extend({
  async context({ playwright }, runTest, { project, parallelIndex }) {
    const context = await playwright.chromium.launchPersistentContext(
      path.join(project.outputDir, `profile-${parallelIndex}`),
    );
    const [page] = context.pages();
    await page.goto("/health");
    await page.evaluate(() => {
      for (const key of Object.keys(localStorage))
        if (key !== "importedDictionaryHash") localStorage.removeItem(key);
    });
    await runTest(context);
    await context.close();
  },
});
