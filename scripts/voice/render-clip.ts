import { readFileSync } from "node:fs";
import type { Clip } from "@/lib/audio/clip";
import { encodeClip } from "@/lib/audio/pack-format";
import { alignWords } from "./aligner";
import { VOICE } from "./config";
import { encodeOpusPackets } from "./opus-encoder";
import type { ClipJob } from "./plan";
import { findTimingProblem } from "./timing-rules";
import { decodeWav } from "./wav";
import { addSilence, cutToWholePackets, findSpeechRange, normalizeLoudness } from "./waveform";

/** Returns the pack record of one clip. Runs in a worker process. */
export async function renderClip({
  script,
  encoding,
  recordingPath,
}: ClipJob): Promise<Uint8Array> {
  const { packetDurationMs, marginMs } = encoding;
  const audio = recordingPath
    ? decodeWav(readFileSync(recordingPath))
    : await VOICE.synthesizeSpeech(script);
  const trimmed = normalizeLoudness(audio.subarray(...findSpeechRange(audio)));
  const speech = script.isContinued ? cutToWholePackets(trimmed, packetDurationMs) : trimmed;
  const timings = await alignWords(speech, script);
  const clip: Clip = {
    packets: encodeOpusPackets(addSilence(speech, marginMs), encoding),
    packetDurationMs,
    wordTimings: timings.map(({ startMs, endMs }) => ({
      startMs: startMs + marginMs,
      endMs: endMs + marginMs,
    })),
  };
  const problem = findTimingProblem(clip, script.words.length);
  if (problem !== null) throw new Error(`Invalid alignment: ${problem}`);
  return encodeClip(clip);
}
