import type { AudioPlayer } from "expo-audio";
import type { Voice } from "expo-speech";
import type { Clip } from "./clip";

export type { AudioPlayer };

export type PackSource = {
  listPackNames: () => string[];
  readPackBytes: (packName: string, offset: number, length: number) => Promise<Uint8Array>;
};

/** The parts of playback that differ between a phone and the browser preview. */
export type AudioPlatform = PackSource & {
  onPlayerCreated?: (player: AudioPlayer) => void;
  /** Returns a playable URI, which is valid until the next call. */
  createClipUri: (clip: Clip) => string;
  listVoices: () => Promise<Voice[]>;
};
