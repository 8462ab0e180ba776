import AxeBuilder from "@axe-core/playwright";
import km from "@/locales/km.json";
import { openApp } from "./app-driver";
import { expect, type Page, test } from "./fixtures";
import { SCREEN_STATES } from "./screen-states";

const MIN_TARGET_SIZE = 44;

test.use({ viewport: { width: 320, height: 568 } });

async function listSeriousViolations(page: Page, colorScheme: "light" | "dark") {
  await page.emulateMedia({ colorScheme });
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${colorScheme} ${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Words inside a sentence are spans, and exempt from the minimum size. */
function listSmallTargets(page: Page) {
  return page
    .locator(
      ":is(button, [role=link], [role=radio], [role=switch], [role=tab], input, textarea):not(span):visible",
    )
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            (control) =>
              Math.min(
                (control as HTMLElement).offsetWidth,
                (control as HTMLElement).offsetHeight,
              ) < minSize,
          )
          .map((control) => `small target: ${control.ariaLabel ?? control.textContent}`),
      MIN_TARGET_SIZE,
    );
}

for (const { name, path, seed, prepareState } of SCREEN_STATES) {
  test(`${name} has no accessibility or console problems`, async ({ page }) => {
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(error.message));
    page.on("console", (message) => {
      const isRequestedFailure =
        name.endsWith("-failed") && message.text().startsWith("Failed to load resource");
      if (["error", "warning"].includes(message.type()) && !isRequestedFailure)
        problems.push(message.text());
    });

    await openApp(page, path, { ...seed, settings: { ...seed?.settings, interfaceLang: "km" } });
    await prepareState?.(page, km);
    problems.push(...(await listSmallTargets(page)));
    problems.push(...(await listSeriousViolations(page, "light")));
    problems.push(...(await listSeriousViolations(page, "dark")));
    expect(problems).toEqual([]);
  });
}
