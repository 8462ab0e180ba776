import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { WaveFile } from "wavefile";
import { decodeClip } from "@/lib/audio/pack-format";
import type { SpokenLine } from "@/lib/audio/spoken-line";
import { createRange } from "@/lib/collections";
import { COURSE_ENCODING } from "./config";
import { createClipJob } from "./plan";
import { createVocabulary } from "./pronunciation/vocabulary";
import { readRecordings } from "./recordings";
import { renderClip } from "./render-clip";

const STUDIO_SAMPLE_RATE = 48_000;

let directory: string;

/** Writes a stereo 24-bit file of one second, with a tone from 200 ms on. */
function writeRecording(fileName: string, toneMs = 400) {
  const channel = createRange(STUDIO_SAMPLE_RATE).map((index) => {
    const timeMs = (index * 1000) / STUDIO_SAMPLE_RATE;
    return timeMs >= 200 && timeMs < 200 + toneMs ? Math.round(1e6 * Math.sin(timeMs * 2)) : 0;
  });
  const wav = new WaveFile();
  wav.fromScratch(2, STUDIO_SAMPLE_RATE, "24", [channel, channel]);
  writeFileSync(path.join(directory, fileName), wav.toBuffer());
}

function planLine(line: SpokenLine) {
  const context = {
    vocabulary: createVocabulary([], new Map()),
    recordings: readRecordings(directory),
    voiceId: "voice",
  };
  return createClipJob(line, COURSE_ENCODING, context);
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "recordings-"));
});

afterEach(() => rmSync(directory, { recursive: true }));

test.each([
  ["ça va.wav", { text: "Ça va." }, true],
  ["ça va.wav", { text: "Ça va ?" }, false],
  ["Ça va (question).WAV", { text: "Ça va ?" }, true],
  ["un cafe\u0301.wav", { text: "un café" }, true],
  ["fier [fjɛʁ].wav", { text: "fier", ipa: "fjɛʁ" }, true],
  ["fier [fjɛʁ].wav", { text: "fier", ipa: "fje" }, false],
])("%s is the recording of %j: %s", (fileName, line, isMatch) => {
  writeRecording(fileName);
  expect(planLine(line).recordingPath !== undefined).toBe(isMatch);
});

test("a new take makes the clip stale", () => {
  writeRecording("bonjour.wav");
  const { sourceHash } = planLine({ text: "Bonjour" });
  writeRecording("bonjour.wav", 500);
  expect(planLine({ text: "Bonjour" }).sourceHash).not.toBe(sourceHash);
});

test("the clip is the recording without its silence", async () => {
  writeRecording("bonjour.wav", 400);
  const [{ startMs, endMs }] = decodeClip(
    await renderClip(planLine({ text: "Bonjour" })),
  ).wordTimings;
  expect(Math.abs(endMs - startMs - 400)).toBeLessThanOrEqual(20);
});
