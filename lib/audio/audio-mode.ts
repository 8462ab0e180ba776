import { setAudioModeAsync } from "expo-audio";

/** Every field is given, because the native modules reset omitted ones to their defaults. */
export function setAudioMode(purpose: "playback" | "recording"): Promise<void> {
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
