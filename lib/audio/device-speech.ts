import * as Speech from "expo-speech";
import { AppState } from "react-native";

const START_TIMEOUT_MS = 5000;

type SpeechRequest = {
  text: string;
  voice: Speech.Voice;
  rate: number;
  signal: AbortSignal;
  onWordStart: (characterIndex: number) => void;
};

/** Speaks with the system's synthesizer. Rejects if it fails or does not start. */
export function speakText({
  text,
  voice,
  rate,
  signal,
  onWordStart,
}: SpeechRequest): Promise<"finished" | "stopped"> {
  // Android refuses a longer text without calling any callback.
  if (text.length > Speech.maxSpeechInputLength) {
    return Promise.reject(
      new RangeError(`text length ${text.length} exceeds ${Speech.maxSpeechInputLength}`),
    );
  }
  return new Promise((resolve, reject) => {
    let isActive = true;
    const startTimer = setTimeout(
      () => cancelSpeech(new Error(`Speech did not start within ${START_TIMEOUT_MS} ms`)),
      START_TIMEOUT_MS,
    );
    // Android would speak on in the background, and iOS pauses for a call without an event.
    const appStateSubscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") cancelSpeech("stopped");
    });

    function endSpeech(outcome: "finished" | "stopped" | Error): void {
      isActive = false;
      clearTimeout(startTimer);
      appStateSubscription.remove();
      if (outcome instanceof Error) reject(outcome);
      else resolve(outcome);
    }

    function cancelSpeech(outcome: "stopped" | Error): void {
      if (isActive) void Speech.stop();
      endSpeech(outcome);
    }

    signal.addEventListener("abort", () => cancelSpeech("stopped"));
    Speech.speak(text, {
      // Android passes this to `Locale(language)`, which does not parse a region.
      language: "fr",
      voice: voice.identifier,
      rate,
      onStart: () => clearTimeout(startTimer),
      onBoundary: ({ charIndex }: { charIndex: number }) => {
        if (isActive) onWordStart(charIndex);
      },
      onDone: () => endSpeech("finished"),
      onStopped: () => endSpeech("stopped"),
      onError: endSpeech,
    });
  });
}
