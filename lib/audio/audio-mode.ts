import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import { Platform } from "react-native";
import { logError } from "@/lib/log";

// Longer than the pause between the phrases of a conversation.
const SESSION_RELEASE_DELAY_MS = 1500;

let releaseTimer: ReturnType<typeof setTimeout> | undefined;

/** Lets other apps' audio resume on iOS. Android releases its audio focus by itself. */
export function scheduleSessionRelease(): void {
  if (Platform.OS !== "ios") return;
  clearTimeout(releaseTimer);
  releaseTimer = setTimeout(() => {
    setIsAudioActiveAsync(false).catch((error: unknown) =>
      logError("Failed to release the audio session", error),
    );
  }, SESSION_RELEASE_DELAY_MS);
}

/** Every field is given, because the native modules reset omitted ones to their defaults. */
export function setAudioMode(purpose: "playback" | "recording"): Promise<void> {
  clearTimeout(releaseTimer);
  return setAudioModeAsync({
    allowsRecording: purpose === "recording",
    playsInSilentMode: true,
    shouldRouteThroughEarpiece: false,
    shouldPlayInBackground: false,
    allowsBackgroundRecording: false,
    // The only mode in which both systems pause the player for a call.
    interruptionMode: "doNotMix",
  });
}
