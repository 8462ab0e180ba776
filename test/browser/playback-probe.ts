import { expect, type Page } from "@playwright/test";

type HighlightEvent = { word: string; audioSeconds: number; rate: number; preservesPitch: boolean };
type ProbeWindow = Window & { probedAudio?: HTMLMediaElement; highlightEvents?: HighlightEvent[] };

/** Records the state of the real audio element each time another word is highlighted. */
export async function installPlaybackProbe(page: Page) {
  await page.evaluate(() => {
    const probe: ProbeWindow = window;
    const events: HighlightEvent[] = (probe.highlightEvents = []);
    let highlighted: Element | null = null;
    // eslint-disable-next-line @typescript-eslint/unbound-method -- The proxy forwards `this`.
    HTMLMediaElement.prototype.play = new Proxy(HTMLMediaElement.prototype.play, {
      apply: (play, element: HTMLMediaElement) => play.call((probe.probedAudio = element)),
    });
    new MutationObserver(() => {
      const element = document.querySelector('[data-testid="highlighted-word"]');
      if (probe.probedAudio && element && element !== highlighted) {
        const { currentTime, playbackRate, preservesPitch } = probe.probedAudio;
        events.push({
          word: element.textContent,
          audioSeconds: currentTime,
          rate: playbackRate,
          preservesPitch,
        });
      }
      highlighted = element;
    }).observe(document, { subtree: true, attributeFilter: ["data-testid"] });
  });
}

export function readHighlightEvents(page: Page) {
  return page.evaluate(() => (window as ProbeWindow).highlightEvents ?? []);
}

export async function expectAudioAfter(page: Page, startPlayback: () => Promise<void>) {
  await installPlaybackProbe(page);
  await startPlayback();
  await expect
    .poll(() => page.evaluate(() => (window as ProbeWindow).probedAudio?.currentTime ?? 0))
    .toBeGreaterThan(0.2);
}
