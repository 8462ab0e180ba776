import "@/lib/i18n";
import { observable } from "@legendapp/state";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import type { PropsWithChildren } from "react";
import type { PlaybackState } from "@/lib/audio/types";
import { type Recording, useRecorder } from "@/lib/audio/use-recorder";
import { type Services, ServicesContext } from "@/lib/contexts/services";
import { replaceLearnerData } from "@/lib/storage/learner-data";
import { openNodeDictionary } from "@/server/open-dictionary";
import { buildLearnerData, type SeedData } from "../support/builders";
import { createStandInClients } from "../support/stand-in-clients";

jest.mock("@/lib/audio/use-recorder", () => ({
  useRecorder: jest.fn(() => ({
    status: "idle",
    level: 0,
    elapsedMs: 0,
    startRecording: jest.fn(),
    stopRecording: jest.fn(),
  })),
}));

const dictionaryPromise = openNodeDictionary();

export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime();
}

export function finishRecording(recording: Recording) {
  const [, onRecorded] = jest.mocked(useRecorder).mock.lastCall!;
  act(() => onRecorded(recording));
}

/** Renders the real routes at `path`, with fake timers, the real dictionary and stand-in services. */
export async function renderScreen(
  path: string,
  seed: SeedData = {},
  overrides: Partial<Services> = {},
) {
  replaceLearnerData(buildLearnerData(seed));
  const { clients, ...calls } = createStandInClients();
  const services: Services = {
    ...clients,
    dictionary: await dictionaryPromise,
    isOnline$: observable(true),
    player: {
      state$: observable<PlaybackState>({ activeId: null, wordIndex: null }),
      playUtterance: jest.fn().mockResolvedValue("finished"),
      playRecording: jest.fn().mockResolvedValue("finished"),
      stopPlayback: jest.fn(),
      checkPlayable: jest.fn().mockResolvedValue(true),
      hasDeviceVoice: jest.fn().mockResolvedValue(true),
    },
    deleteRecording: jest.fn(),
    sharing: { shareText: jest.fn(), shareJsonFile: jest.fn(), pickFile: jest.fn() },
    reminders: {
      hasPermission: jest.fn().mockResolvedValue(true),
      requestPermission: jest.fn().mockResolvedValue(true),
      replaceReminders: jest.fn(),
    },
    openSystemSettings: jest.fn(),
    setSystemTheme: jest.fn(),
    TimePicker: () => null,
    ...overrides,
  };

  function ServicesWrapper({ children }: PropsWithChildren) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  renderRouter("./app", { initialUrl: path, wrapper: ServicesWrapper });
  await advanceTime();
  return { services, ...calls };
}
