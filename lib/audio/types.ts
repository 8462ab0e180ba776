import type { Observable } from "@legendapp/state";
import type { Settings } from "@/lib/storage/schema";
import type { Utterance } from "./utterances";

/** "noVoice": the utterance has no clip and the device has no French voice. */
export type PlaybackResult = "finished" | "stopped" | "noVoice" | "failed";

export type PlaybackState = {
  /** The id of the utterance, or the URI of the recording, that is playing. */
  activeId: string | null;
  /** The word being spoken, as an index into `findFrenchWords(utterance.text)`. */
  wordIndex: number | null;
};

/** The app's only player. It follows the `voice` and `playbackRate` settings, also mid-phrase. */
export type SpeechPlayer = {
  state$: Observable<PlaybackState>;
  /** Stops any other playback. Resolves when this one ends, and never rejects. */
  playUtterance: (utterance: Utterance, voice?: Settings["voice"]) => Promise<PlaybackResult>;
  /** Plays a learner's recording at normal speed. */
  playRecording: (uri: string) => Promise<PlaybackResult>;
  stopPlayback: () => void;
  /** False when a clip that should be bundled is missing or damaged. */
  checkPlayable: (utterance: Utterance) => Promise<boolean>;
  hasDeviceVoice: () => Promise<boolean>;
};

export type AudioServices = {
  player: SpeechPlayer;
  deleteRecording: (uri: string) => void;
};
