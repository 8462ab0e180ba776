import path from "node:path";
import { PROJECT_ROOT } from "../paths";
import { picoVoice } from "./pico-voice";
import type { Voice } from "./voice";

export const VOICE: Voice = picoVoice;

export const AUDIO_DIRECTORY = path.join(PROJECT_ROOT, "assets/audio");
export const RECORDINGS_DIRECTORY = path.join(PROJECT_ROOT, "content/recordings");

export type Encoding = {
  bitsPerSecond: number;
  packetDurationMs: number;
  /** The silence kept before and after the speech. */
  marginMs: number;
};

/** The course is played slowly, which exposes coding noise. */
export const COURSE_ENCODING: Encoding = {
  bitsPerSecond: 20_000,
  packetDurationMs: 60,
  marginMs: 30,
};
export const DICTIONARY_ENCODING: Encoding = { ...COURSE_ENCODING, bitsPerSecond: 12_000 };
/** Number pieces are joined at packet boundaries, so they have short packets and no margin. */
export const NUMBER_ENCODING: Encoding = { ...COURSE_ENCODING, packetDurationMs: 20, marginMs: 0 };
