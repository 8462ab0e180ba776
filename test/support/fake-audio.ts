// Stand-ins for expo-audio, expo-speech and the bundled packs, written from their native source.
// Import this module before the code under test. expo-file-system keeps Expo's in-memory mock.
import type { AudioMode, AudioStatus, RecordingOptions, RecordingStatus } from "expo-audio";
import { Directory, File, Paths } from "expo-file-system";
import type { SpeechOptions, Voice } from "expo-speech";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

export class FakePlayer {
  uri: string | null = null;
  playing = false;
  muted = false;
  currentTime = 0;
  duration = 2;
  playbackRate = 1;
  pitchCorrection: string | null = null;
  private listener: (status: Partial<AudioStatus>) => void = () => {};

  get currentStatus() {
    const { playing, currentTime, duration } = this;
    return {
      playing,
      currentTime,
      duration,
      isBuffering: false,
      didJustFinish: false,
      error: null,
    };
  }

  addListener(_event: string, listener: FakePlayer["listener"]) {
    this.listener = listener;
  }

  replace({ uri }: { uri: string }) {
    Object.assign(this, { uri, currentTime: 0, playbackRate: 1, pitchCorrection: null });
  }

  setPlaybackRate(playbackRate: number, pitchCorrection: string) {
    Object.assign(this, { playbackRate, pitchCorrection });
  }

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  emitStatus(overrides: Partial<AudioStatus> = {}) {
    this.listener({ ...this.currentStatus, ...overrides });
  }

  advanceTo(positionMs: number) {
    this.currentTime = positionMs / 1000;
    this.emitStatus();
  }

  finishFile() {
    Object.assign(this, { currentTime: this.duration, playing: false });
    this.emitStatus({ didJustFinish: true });
  }

  /** The native module pauses for a call, and resumes by itself after it. */
  setCallActive(isActive: boolean) {
    this.playing = !isActive;
    this.emitStatus();
  }
}

export class FakeRecorder {
  options: RecordingOptions | null = null;
  isRecording = false;
  isReleased = false;
  metering = -160;
  private fileUri = "";
  private startTime = 0;

  constructor(readonly emitStatus: (status: Partial<RecordingStatus>) => void) {}

  get uri() {
    this.assertNotReleased();
    return this.fileUri;
  }

  /** Like iOS, creates a new file only when it is given options. */
  prepareToRecordAsync(options?: RecordingOptions) {
    if (options) {
      const file = new File(Paths.cache, `recording-${++fakeAudio.recordingCount}.m4a`);
      file.create();
      Object.assign(this, { options, fileUri: file.uri });
    }
    return Promise.resolve();
  }

  record() {
    if (!fakeAudio.mode.allowsRecording || fakeAudio.isMicrophoneBusy)
      throw new Error("Cannot record");
    Object.assign(this, { isRecording: true, startTime: Date.now() });
  }

  getStatus() {
    this.assertNotReleased();
    return {
      isRecording: this.isRecording,
      metering: this.metering,
      durationMillis: Date.now() - this.startTime,
    };
  }

  stop() {
    this.assertNotReleased();
    this.isRecording = false;
    return Promise.resolve();
  }

  release() {
    Object.assign(this, { isRecording: false, isReleased: true });
  }

  private assertNotReleased() {
    if (this.isReleased) throw new Error("The shared object was released");
  }
}

function createState() {
  return {
    players: [] as FakePlayer[],
    recorders: [] as FakeRecorder[],
    recordingCount: 0,
    mode: {} as Partial<AudioMode>,
    hasMicrophonePermission: true,
    isSessionReleased: false,
    isMicrophoneBusy: false,
    voices: [] as Voice[],
    speechRequests: [] as (SpeechOptions & { text: string })[],
    speechStopCount: 0,
    packs: new Map<string, Uint8Array>(),
    openedPackNames: [] as string[],
  };
}

export const fakeAudio = createState();

export function resetFakeAudio() {
  Object.assign(fakeAudio, createState());
  for (const item of Paths.cache.list()) item.delete();
}

export function listCachedFiles(directory = Paths.cache): File[] {
  return directory
    .list()
    .flatMap((item) => (item instanceof Directory ? listCachedFiles(item) : item));
}

export function buildVoice(language: string, identifier = language): Voice {
  return { identifier, language, name: identifier, quality: "Default" } as Voice;
}

function useFakeRecorder(_options: RecordingOptions, listener: FakeRecorder["emitStatus"]) {
  const [recorder] = useState(() => new FakeRecorder(listener));
  useEffect(() => {
    fakeAudio.recorders.push(recorder);
    return () => recorder.release();
  }, [recorder]);
  return recorder;
}

/** iOS resolves an asset inside the app bundle. Android copies it to the cache. */
function createFakeAsset(packName: string) {
  const hash = packName.replace("/", "-");
  const file = new File(
    Platform.OS === "ios" ? Paths.bundle : Paths.cache,
    `ExponentAsset-${hash}.pack`,
  );
  return {
    hash,
    localUri: file.uri,
    downloadAsync: () => {
      fakeAudio.openedPackNames.push(packName);
      file.write(fakeAudio.packs.get(packName)!);
      return Promise.resolve();
    },
  };
}

const mockAudioModule = {
  createAudioPlayer: () => fakeAudio.players[fakeAudio.players.push(new FakePlayer()) - 1],
  setAudioModeAsync: (mode: AudioMode) => Promise.resolve(void (fakeAudio.mode = mode)),
  setIsAudioActiveAsync: (isActive: boolean) =>
    Promise.resolve(void (fakeAudio.isSessionReleased = !isActive)),
  requestRecordingPermissionsAsync: () =>
    Promise.resolve({ granted: fakeAudio.hasMicrophonePermission }),
  useAudioRecorder: useFakeRecorder,
};

const mockSpeechModule = {
  VoiceQuality: { Default: "Default", Enhanced: "Enhanced" },
  maxSpeechInputLength: 4000,
  getAvailableVoicesAsync: () => Promise.resolve(fakeAudio.voices),
  speak: (text: string, options: SpeechOptions) =>
    fakeAudio.speechRequests.push({ ...options, text }),
  stop: () => Promise.resolve(void fakeAudio.speechStopCount++),
};

const mockPackAssets = {
  listPackNames: () => [...fakeAudio.packs.keys()],
  getPackAsset: createFakeAsset,
};

jest.mock("expo-audio", () => ({
  ...jest.requireActual<object>("expo-audio/build/RecordingConstants"),
  ...mockAudioModule,
}));
jest.mock("expo-speech", () => mockSpeechModule);
jest.mock("@/lib/audio/pack-assets", () => mockPackAssets);
