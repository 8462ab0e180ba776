import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { applyLowShelf } from "./low-shelf";
import { formatPicoMarkup } from "./pico-markup";
import type { Script, Voice } from "./voice";
import { decodeWav } from "./wav";
import { addSilence, findSpeechRange, FRAME_MS } from "./waveform";
import { boostWeakSounds } from "./weak-sound-boost";

// Pico's fricatives are 30 to 50 dB weaker than its vowels. Its own Android engine corrects that
// with this filter, which pico2wave lacks.
const SHELF_FREQUENCY_HZ = 1100;
const SHELF_GAIN_DB = -18;

export async function runPico(markup: string): Promise<Float32Array> {
  const wavPath = path.join(tmpdir(), `spean-${randomUUID()}.wav`);
  try {
    await promisify(execFile)("pico2wave", ["-l", "fr-FR", "-w", wavPath, "--", markup]);
    return applyLowShelf(decodeWav(readFileSync(wavPath)), SHELF_FREQUENCY_HZ, SHELF_GAIN_DB);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall !== "spawn pico2wave") throw error;
    throw new Error("Cannot run pico2wave. Install libttspico-utils: see docs/audio.md", {
      cause: error,
    });
  } finally {
    rmSync(wavPath, { force: true });
  }
}

async function synthesizeSpeech(script: Script): Promise<Float32Array> {
  const samples = await runPico(formatPicoMarkup(script));
  // A final t or f is still 40 dB below its vowel, too weak to tell "petite" from "petit".
  // The boost follows the trim, so that it does not raise the noise in Pico's trailing silence.
  const speech = boostWeakSounds(samples.subarray(...findSpeechRange(samples)));
  return addSilence(speech, FRAME_MS);
}

export const picoVoice: Voice = { id: "svox-pico-fr-1", synthesizeSpeech };
