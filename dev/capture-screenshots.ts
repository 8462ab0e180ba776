import en from "@/locales/en.json";
import km from "@/locales/km.json";
import { runScript } from "@/scripts/run-script";
import { openApp } from "@/test/browser/app-driver";
import { SCREEN_STATES } from "@/test/browser/screen-states";
import { runWithBrowser, runWithPage, runWithServer } from "./bench/processes";

const STATE_NAMES = ["home", "translate", "entry", "conversations", "phrase", "quiz-choice"];
const LISTINGS = [
  { directory: "km-KH", interfaceLang: "km", strings: km },
  { directory: "en-US", interfaceLang: "en", strings: en },
] as const;
const PIXEL_RATIO = 3;
const ANIMATION_WAIT_MS = 800;

runScript(() =>
  runWithServer(["dev/backend/main.ts", "--serve", "dev/dist"], {}, async (appUrl) => {
    const states = SCREEN_STATES.filter(({ name }) => STATE_NAMES.includes(name));
    for (const { directory, interfaceLang, strings } of LISTINGS) {
      await runWithBrowser(
        appUrl,
        async (context) => {
          for (const [index, { path, seed, prepareState }] of states.entries()) {
            await runWithPage(context, 1, async (page) => {
              await openApp(page, path, { ...seed, settings: { interfaceLang } });
              await page.addStyleTag({ content: '[data-testid="ad-banner"] { display: none }' });
              await prepareState?.(page, strings);
              await page.waitForTimeout(ANIMATION_WAIT_MS);
              await page.screenshot({
                path: `fastlane/metadata/android/${directory}/images/phoneScreenshots/${index + 1}.png`,
              });
            });
          }
        },
        PIXEL_RATIO,
      );
    }
  }),
);
