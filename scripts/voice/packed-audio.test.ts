import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { wrapInCaf } from "@/lib/audio/caf-container";
import {
  type Clip,
  getClipDurationMs,
  OPUS_PRE_SKIP_SAMPLES,
  OPUS_SAMPLE_RATE,
} from "@/lib/audio/clip";
import { wrapInOgg } from "@/lib/audio/ogg-container";
import {
  createNumberUtterance,
  createPhraseUtterance,
  type Utterance,
} from "@/lib/audio/utterances";
import { readCourse } from "../content/course-source";
import { PROJECT_ROOT } from "../paths";
import { loadStoredClip } from "./stored-clip-loader";

const SAMPLES_PER_MS = OPUS_SAMPLE_RATE / 1000;
const SILENCE_AMPLITUDE = 0.003;
const PHRASE = createPhraseUtterance(readCourse()[0].phrases[0]);

const hasFfmpeg = spawnSync("ffmpeg", ["-version"]).status === 0;
const describeWithFfmpeg = hasFfmpeg || process.env.CI ? describe : describe.skip;
const directory = mkdtempSync(path.join(tmpdir(), "packed-audio-"));

afterAll(() => rmSync(directory, { recursive: true }));

async function loadClip(utterance: Utterance) {
  return (await loadStoredClip(utterance)) as Clip;
}

function decodeWithFfmpeg(bytes: Uint8Array, extension: string) {
  const filePath = path.join(directory, `clip.${extension}`);
  writeFileSync(filePath, bytes);
  const options = [
    "-v",
    "error",
    "-xerror",
    "-err_detect",
    "crccheck+explode",
    "-i",
    filePath,
    "-f",
    "f32le",
    "-",
  ];
  return new Float32Array(
    new Uint8Array(execFileSync("ffmpeg", options, { maxBuffer: Infinity })).buffer,
  );
}

function runNpmScript(...args: string[]) {
  return spawnSync("npm", ["run", "-s", ...args], { cwd: PROJECT_ROOT, encoding: "utf8" });
}

test("every line of the committed set has a current clip with one timing a word", () => {
  expect(runNpmScript("check:audio")).toMatchObject({ stderr: "", status: 0 });
});

test("the clip command saves the packed clip of a sentence", async () => {
  const outputPath = path.join(directory, "exported.ogg");
  runNpmScript("clip", "--", PHRASE.text, outputPath);
  expect(new Uint8Array(readFileSync(outputPath))).toEqual(wrapInOgg(await loadClip(PHRASE)));
});

describeWithFfmpeg("decoded by ffmpeg", () => {
  const utterances = [PHRASE, createNumberUtterance("six cent dix mille cent un euros vingt")];

  test.each(utterances)("Android's file holds all of $text", async (utterance) => {
    const clip = await loadClip(utterance);
    const samples = decodeWithFfmpeg(wrapInOgg(clip), "ogg");
    expect(samples).toHaveLength(getClipDurationMs(clip) * SAMPLES_PER_MS - OPUS_PRE_SKIP_SAMPLES);
    expect(samples.some((sample) => sample > 0.1)).toBe(true);
  });

  test.each(utterances)("the iPhone's file of $text has the same samples", async (utterance) => {
    const clip = await loadClip(utterance);
    const oggSamples = decodeWithFfmpeg(wrapInOgg(clip), "ogg");
    const cafSamples = decodeWithFfmpeg(wrapInCaf(clip), "caf");
    // Some versions of ffmpeg keep CAF's priming frames.
    expect([0, OPUS_PRE_SKIP_SAMPLES]).toContain(cafSamples.length - oggSamples.length);
    expect(
      cafSamples
        .subarray(-oggSamples.length)
        .findIndex((sample, index) => sample !== oggSamples[index]),
    ).toBe(-1);
  });

  // The silence inside an ordinary p, t or k lasts 40 to 100 ms.
  test.each(["cent un", "deux cent vingt", "mille neuf", "trois euros onze", "neuf heures vingt"])(
    "the join in %s is silent for less than 40 ms",
    async (words) => {
      const utterance = createNumberUtterance(words);
      const firstPiece = await loadClip({ ...utterance, lines: utterance.lines.slice(0, 1) });
      const samples = decodeWithFfmpeg(wrapInOgg(await loadClip(utterance)), "ogg");
      const isAudible = Array.from(samples, (sample) => Math.abs(sample) > SILENCE_AMPLITUDE);
      const joinIndex = getClipDurationMs(firstPiece) * SAMPLES_PER_MS;
      const gapLength = isAudible.indexOf(true, joinIndex) - isAudible.lastIndexOf(true, joinIndex);
      expect(gapLength / SAMPLES_PER_MS).toBeLessThan(40);
    },
  );
});
