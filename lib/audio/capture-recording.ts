import { type AudioRecorder, type RecordingOptions, RecordingPresets } from "expo-audio";
import { Platform } from "react-native";
import { logError } from "@/lib/log";
import { scheduleSessionRelease, setAudioMode } from "./audio-mode";

export type Recording = { uri: string; hasSpeech: boolean };
/** `level` is from 0 to 1. */
export type RecordingProgress = { level: number; elapsedMs: number };

type CaptureOptions = {
  maxDurationMs: number;
  shouldStop: () => boolean;
  onProgress: (progress: RecordingProgress) => void;
  deleteRecording: (uri: string) => void;
};

/** HIGH_QUALITY is AAC on both systems. LOW_QUALITY would be AMR on Android. */
export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

const METERING_INTERVAL_MS = 50;
const METER_FLOOR_DB = -60;
const METER_CEILING_DB = -10;
const SPEECH_THRESHOLD_DB = -42;
const MIN_SPEECH_MS = 150;
/** Android meters peak amplitude and iOS average power, which for speech is this much lower. */
const PEAK_TO_AVERAGE_DB = 10;

function toAveragePower(metering = -Infinity): number {
  return Platform.OS === "android" ? metering - PEAK_TO_AVERAGE_DB : metering;
}

function toLevel(powerDb: number): number {
  const level = (powerDb - METER_FLOOR_DB) / (METER_CEILING_DB - METER_FLOOR_DB);
  return Math.min(1, Math.max(0, level));
}

/** Reports progress until the recording must end, and returns whether it holds speech. */
async function meterRecording(recorder: AudioRecorder, options: CaptureOptions): Promise<boolean> {
  let speechMs = 0;
  options.onProgress({ level: 0, elapsedMs: 0 });
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, METERING_INTERVAL_MS));
    if (options.shouldStop()) break;
    const { isRecording, durationMillis, metering } = recorder.getStatus();
    // The system pauses the recorder for a call. What was said until then is kept.
    if (!isRecording || durationMillis >= options.maxDurationMs) break;
    const powerDb = toAveragePower(metering);
    if (powerDb > SPEECH_THRESHOLD_DB) speechMs += METERING_INTERVAL_MS;
    options.onProgress({ level: toLevel(powerDb), elapsedMs: durationMillis });
  }
  return speechMs >= MIN_SPEECH_MS;
}

async function recordUntilStopped(
  recorder: AudioRecorder,
  options: CaptureOptions,
): Promise<boolean> {
  try {
    recorder.record();
    return await meterRecording(recorder, options);
  } finally {
    // Also after a failure: Android refuses to prepare a recorder that was not stopped.
    await recorder.stop();
  }
}

/** Records one file. On failure it deletes the file. It always restores the playback mode. */
export async function captureRecording(
  recorder: AudioRecorder,
  options: CaptureOptions,
): Promise<Recording> {
  const previousUri = recorder.uri;
  let preparedUri: string | null = null;
  try {
    await setAudioMode("recording");
    // Without options, iOS would overwrite the previous recording's file.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    preparedUri = recorder.uri;
    const hasSpeech = await recordUntilStopped(recorder, options);
    if (!recorder.uri) throw new Error("The recorder has no uri after stop()");
    return { uri: recorder.uri, hasSpeech };
  } catch (error) {
    if (preparedUri && preparedUri !== previousUri) options.deleteRecording(preparedUri);
    throw error;
  } finally {
    await setAudioMode("playback").catch((error: unknown) =>
      logError("Failed to restore the audio mode", error),
    );
    scheduleSessionRelease();
  }
}
