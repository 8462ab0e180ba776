import { fakeAudio, listCachedFiles, resetFakeAudio } from "@/test/support/fake-audio";
import { act, renderHook } from "@testing-library/react-native";
import type { PropsWithChildren } from "react";
import { type Services, ServicesContext } from "@/lib/contexts/services";
import { createPhoneAudioServices } from "./phone-audio";
import { type Recording, useRecorder } from "./use-recorder";

const MAX_DURATION_MS = 30_000;
const SPEECH_METERING_DB = -20;
const LOUDSPEAKER_MODE = {
  playsInSilentMode: true,
  allowsRecording: false,
  shouldRouteThroughEarpiece: false,
};

async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function renderRecorder() {
  const services = createPhoneAudioServices();
  const recordings: Recording[] = [];
  const { result, unmount } = renderHook(
    () => useRecorder(MAX_DURATION_MS, (recording) => recordings.push(recording)),
    {
      wrapper: ({ children }: PropsWithChildren) => (
        <ServicesContext value={services as Services}>{children}</ServicesContext>
      ),
    },
  );

  async function runAction(action: () => void) {
    act(action);
    await advanceTime();
  }

  return {
    result,
    recordings,
    player: services.player,
    nativeRecorder: fakeAudio.recorders[0],
    startRecording: () => runAction(result.current.startRecording),
    stopRecording: () => runAction(result.current.stopRecording),
    unmountHook: () => runAction(unmount),
  };
}

async function renderActiveRecorder() {
  const context = renderRecorder();
  await context.startRecording();
  return context;
}

beforeEach(() => {
  jest.useFakeTimers();
  resetFakeAudio();
});

test("records mono AAC", async () => {
  const { nativeRecorder } = await renderActiveRecorder();
  expect(nativeRecorder.options).toMatchObject({
    numberOfChannels: 1,
    android: { audioEncoder: "aac" },
    ios: { outputFormat: "aac " },
  });
});

test("reports the level and the elapsed time", async () => {
  const { result, nativeRecorder } = await renderActiveRecorder();
  nativeRecorder.metering = 0;
  await advanceTime(900);
  expect(result.current).toMatchObject({ status: "recording", level: 1, elapsedMs: 1000 });
});

test.each([
  ["a word", 400, true],
  ["a click", 50, false],
  ["silence", 0, false],
])("judges three seconds with %s", async (_name, soundMs, hasSpeech) => {
  const { nativeRecorder, recordings, stopRecording } = await renderActiveRecorder();
  nativeRecorder.metering = SPEECH_METERING_DB;
  await advanceTime(soundMs);
  nativeRecorder.metering = -55;
  await advanceTime(3000 - soundMs);
  await stopRecording();
  expect(recordings).toEqual([{ uri: nativeRecorder.uri, hasSpeech }]);
});

test("stops by itself at the limit", async () => {
  const { result, recordings } = await renderActiveRecorder();
  await advanceTime(MAX_DURATION_MS);
  expect(result.current.status).toBe("idle");
  expect(recordings).toHaveLength(1);
});

test("keeps what was recorded before a call", async () => {
  const { nativeRecorder, recordings } = await renderActiveRecorder();
  nativeRecorder.isRecording = false;
  await advanceTime();
  expect(recordings).toHaveLength(1);
});

test("gives each recording its own file", async () => {
  const { recordings, startRecording, stopRecording } = await renderActiveRecorder();
  await stopRecording();
  await startRecording();
  await stopRecording();
  expect(new Set(recordings.map(({ uri }) => uri)).size).toBe(2);
});

test("ignores a second start", async () => {
  await (await renderActiveRecorder()).startRecording();
  expect(listCachedFiles()).toHaveLength(1);
});

test("stops playback first", async () => {
  const { player, startRecording } = renderRecorder();
  const playback = player.playRecording("file:///earlier.m4a");
  await advanceTime();
  await startRecording();
  expect(await playback).toBe("stopped");
});

test("reports a refused permission", async () => {
  fakeAudio.hasMicrophonePermission = false;
  const { result } = await renderActiveRecorder();
  expect(result.current.status).toBe("denied");
});

test("reports a busy microphone and leaves no file", async () => {
  fakeAudio.isMicrophoneBusy = true;
  const { result } = await renderActiveRecorder();
  expect(result.current.status).toBe("failed");
  expect(listCachedFiles()).toEqual([]);
});

test("discards a recording whose encoder fails", async () => {
  const { result, nativeRecorder, recordings } = await renderActiveRecorder();
  nativeRecorder.emitStatus({ hasError: true });
  await advanceTime();
  expect(result.current.status).toBe("failed");
  expect([...recordings, ...listCachedFiles()]).toEqual([]);
});

test("unmounting discards and deletes a recording in progress", async () => {
  const { recordings, unmountHook } = await renderActiveRecorder();
  await unmountHook();
  expect([...recordings, ...listCachedFiles()]).toEqual([]);
});

describe("sound returns to the loudspeaker, even with the silent switch on,", () => {
  test("after a finished recording", async () => {
    await (await renderActiveRecorder()).stopRecording();
    expect(fakeAudio.mode).toMatchObject(LOUDSPEAKER_MODE);
  });

  test("after a cancelled recording", async () => {
    await (await renderActiveRecorder()).unmountHook();
    expect(fakeAudio.mode).toMatchObject(LOUDSPEAKER_MODE);
  });

  test("after a failed recording", async () => {
    fakeAudio.isMicrophoneBusy = true;
    await renderActiveRecorder();
    expect(fakeAudio.mode).toMatchObject(LOUDSPEAKER_MODE);
  });

  test("before the first playback", async () => {
    void renderRecorder().player.playRecording("file:///earlier.m4a");
    await advanceTime();
    expect(fakeAudio.mode).toMatchObject(LOUDSPEAKER_MODE);
  });
});
