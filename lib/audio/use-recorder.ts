import { requestRecordingPermissionsAsync, useAudioRecorder } from "expo-audio";
import { useEffect, useRef, useState } from "react";
import { useServices } from "@/lib/contexts/services";
import { logError } from "@/lib/log";
import {
  captureRecording,
  type Recording,
  RECORDING_OPTIONS,
  type RecordingProgress,
} from "./capture-recording";

export type { Recording };

export type Recorder = RecordingProgress & {
  status: "idle" | "recording" | "denied" | "failed";
  startRecording: () => void;
  stopRecording: () => void;
};

type RecorderState = Pick<Recorder, "status" | "level" | "elapsedMs">;
type Attempt = { endReason?: "stopped" | "unmounted" | "error" };

const NO_PROGRESS: RecordingProgress = { level: 0, elapsedMs: 0 };

/** The caller deletes each recording that it receives. Unmounting discards one in progress. */
export function useRecorder(
  maxDurationMs: number,
  onRecorded: (recording: Recording) => void,
): Recorder {
  const { player, deleteRecording } = useServices();
  const [state, setState] = useState<RecorderState>({ status: "idle", ...NO_PROGRESS });
  const attemptRef = useRef<Attempt | null>(null);
  const onRecordedRef = useRef(onRecorded);
  const recorder = useAudioRecorder(RECORDING_OPTIONS, ({ hasError, mediaServicesDidReset }) => {
    if (attemptRef.current && (hasError || mediaServicesDidReset))
      attemptRef.current.endReason = "error";
  });

  useEffect(() => {
    onRecordedRef.current = onRecorded;
  });
  useEffect(
    () => () => {
      if (attemptRef.current) attemptRef.current.endReason = "unmounted";
      attemptRef.current = null;
    },
    [],
  );

  async function runAttempt(attempt: Attempt): Promise<Recorder["status"]> {
    const shouldStop = (): boolean => attempt.endReason !== undefined;
    player.stopPlayback();
    if (!(await requestRecordingPermissionsAsync()).granted) return "denied";
    if (shouldStop()) return "idle";
    const recording = await captureRecording(recorder, {
      maxDurationMs,
      shouldStop,
      onProgress: (progress) => setState({ status: "recording", ...progress }),
      deleteRecording,
    });
    if (attempt.endReason === "unmounted" || attempt.endReason === "error") {
      deleteRecording(recording.uri);
      throw new Error(`Recording discarded, endReason: ${attempt.endReason}`);
    }
    onRecordedRef.current(recording);
    return "idle";
  }

  async function startRecording(): Promise<void> {
    if (attemptRef.current) return;
    const attempt: Attempt = {};
    attemptRef.current = attempt;
    const status = await runAttempt(attempt).catch((error: unknown) => {
      // Unmounting releases the native recorder, after which every call to it throws.
      if (attempt.endReason !== "unmounted") logError("Recording failed", error);
      return "failed" as const;
    });
    if (attempt.endReason === "unmounted") return;
    attemptRef.current = null;
    setState({ status, ...NO_PROGRESS });
  }

  function stopRecording(): void {
    if (attemptRef.current) attemptRef.current.endReason ??= "stopped";
  }

  return { ...state, startRecording: () => void startRecording(), stopRecording };
}
