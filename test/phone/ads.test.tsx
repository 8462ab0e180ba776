import { screen } from "expo-router/testing-library";
import { useEffect } from "react";
import { Text } from "react-native";
import { getLesson } from "@/lib/catalog/course";
import type { AdSlot } from "@/lib/platform/types";
import { settings$ } from "@/lib/storage/learner-data";
import type { Settings } from "@/lib/storage/schema";
import { buildLessonSeed } from "../support/builders";
import { pressButton, renderScreen } from "./render-screen";

async function finishLesson(
  settings: Partial<Settings>,
  showAd = jest.fn().mockResolvedValue(undefined),
) {
  const adSlot = { Banner: () => null, loadInterstitial: jest.fn().mockResolvedValue({ showAd }) };
  await renderScreen(
    "/lesson/c01",
    { ...buildLessonSeed("c01", getLesson("c01")!.phraseCount), settings },
    { adSlot },
  );
  await pressButton("Finish");
  return { showAd, adSlot };
}

test("no interstitial is shown before the lesson is left", async () => {
  const { showAd } = await finishLesson({});
  expect(showAd).not.toHaveBeenCalled();
});

test.each([
  [9, 0],
  [11, 1],
])(
  "%i minutes after the last interstitial, leaving a lesson shows %i",
  async (minutes, expected) => {
    const { showAd } = await finishLesson({ lastInterstitialAt: Date.now() - minutes * 60_000 });
    await pressButton("Done");
    expect(showAd).toHaveBeenCalledTimes(expected);
  },
);

test("an interstitial that fails is not recorded as shown", async () => {
  await finishLesson({}, jest.fn().mockRejectedValue(new Error("No fill")));
  await pressButton("Done");
  expect(settings$.lastInterstitialAt.peek()).toBeNull();
});

test.each([true, false])("consent %s is passed to the provider", async (adConsent) => {
  const { adSlot } = await finishLesson({ adConsent });
  expect(adSlot.loadInterstitial).toHaveBeenCalledWith({ isPersonalized: adConsent });
});

test("a banner that fails is removed", async () => {
  const Banner: AdSlot["Banner"] = ({ onFailure }) => {
    useEffect(onFailure, [onFailure]);
    return <Text>Banner</Text>;
  };
  await renderScreen("/", {}, { adSlot: { Banner, loadInterstitial: jest.fn() } });
  expect(screen.queryByText("Banner")).toBeNull();
});
