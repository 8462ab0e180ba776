import { mkdtempSync, readFileSync, rmSync, truncateSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { setImmediate as flushPromises } from "node:timers/promises";
import { encodeClip } from "@/lib/audio/pack-format";
import { createRange } from "@/lib/collections";
import { checkPacks } from "./check-packs";
import { COURSE_ENCODING } from "./config";
import { getPackPath, listStoredPacks } from "./pack-store";
import { type ClipJob, createClipJob, type PackPlan } from "./plan";
import { createVocabulary } from "./pronunciation/vocabulary";
import { CLIPS_PER_CHECKPOINT, type RenderOptions, renderPacks } from "./render-packs";

const PACK_NAME = "core/lessons-c";
const TEXTS = ["lundi", "mardi", "mercredi", "jeudi", "vendredi"];
const CORRECTED_TEXTS = [...TEXTS.slice(1), "samedi"];

let directory: string;

function buildPlans(texts: string[], voiceId = "first"): PackPlan[] {
  const context = { vocabulary: createVocabulary([], new Map()), recordings: new Map(), voiceId };
  return [
    {
      packName: PACK_NAME,
      jobs: texts.map((text) => createClipJob({ text }, COURSE_ENCODING, context)),
    },
  ];
}

function buildRecord(wordTimings = [{ startMs: 0, endMs: 60 }]) {
  return Promise.resolve(
    encodeClip({ packets: [Uint8Array.of(1)], packetDurationMs: 60, wordTimings }),
  );
}

function runRender(plans: PackPlan[], overrides: Partial<RenderOptions> = {}) {
  return renderPacks(plans, {
    directory,
    shouldRepack: false,
    renderClip: () => buildRecord(),
    onProgress: () => {},
    ...overrides,
  });
}

function readPack() {
  return readFileSync(getPackPath(directory, PACK_NAME));
}

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), "render-packs-"));
  await runRender(buildPlans(TEXTS));
});

afterEach(() => rmSync(directory, { recursive: true }));

describe("renderPacks", () => {
  test("renders nothing the second time", async () => {
    expect((await runRender(buildPlans(TEXTS))).renderedCount).toBe(0);
  });

  test("renders only a corrected line", async () => {
    expect((await runRender(buildPlans(CORRECTED_TEXTS))).renderedCount).toBe(1);
  });

  test("renders every line for another voice", async () => {
    expect((await runRender(buildPlans(TEXTS, "second"))).renderedCount).toBe(TEXTS.length);
  });

  test("puts a correction in a patch, leaving the committed pack as it is", async () => {
    const committedPack = readPack();
    await runRender(buildPlans(CORRECTED_TEXTS));
    expect(readPack()).toEqual(committedPack);
    expect(await checkPacks(directory, buildPlans(CORRECTED_TEXTS))).toEqual([]);
  });

  test("merges the patch on a repack, without rendering", async () => {
    await runRender(buildPlans(CORRECTED_TEXTS));
    const { renderedCount } = await runRender(buildPlans(CORRECTED_TEXTS), { shouldRepack: true });
    expect([renderedCount, listStoredPacks(directory)]).toEqual([0, [PACK_NAME]]);
  });

  test("renders a damaged clip again", async () => {
    truncateSync(getPackPath(directory, PACK_NAME), readPack().length - 1);
    expect((await runRender(buildPlans(TEXTS))).renderedCount).toBe(1);
  });

  test("resumes from the checkpoint of a run that never ended", async () => {
    const plans = buildPlans(createRange(CLIPS_PER_CHECKPOINT + 7).map(String));
    await new Promise<void>((resolve) => {
      void runRender(plans, {
        renderClip: ({ key }) =>
          Number(key) < CLIPS_PER_CHECKPOINT ? buildRecord() : new Promise(() => {}),
        onProgress: () => resolve(),
      });
    });
    await flushPromises();
    expect((await runRender(plans)).renderedCount).toBe(7);
  });

  test("reports a failed clip and renders the others", async () => {
    const renderClip = ({ key }: ClipJob) =>
      key === "mardi" ? Promise.reject(new Error("No path")) : buildRecord();
    expect(await runRender(buildPlans(TEXTS, "second"), { renderClip })).toEqual({
      renderedCount: TEXTS.length - 1,
      failures: [`${PACK_NAME}: "mardi": No path`],
    });
  });
});

describe("checkPacks", () => {
  test("reports a line without a clip", async () => {
    expect(await checkPacks(directory, buildPlans(["samedi"]))).toEqual([
      `${PACK_NAME}: "samedi": missing or damaged`,
    ]);
  });

  test("reports a clip of another voice", async () => {
    expect(await checkPacks(directory, buildPlans(["lundi"], "second"))).toEqual([
      `${PACK_NAME}: "lundi": stale`,
    ]);
  });

  test.each([
    ["1 timings for 2 words", [{ startMs: 0, endMs: 60 }]],
    [
      "timing 1 is out of order",
      [
        { startMs: 0, endMs: 40 },
        { startMs: 30, endMs: 60 },
      ],
    ],
    [
      "the last timing ends after the clip",
      [
        { startMs: 0, endMs: 40 },
        { startMs: 40, endMs: 61 },
      ],
    ],
  ])("reports %s", async (problem, timings) => {
    const plans = buildPlans(["à demain"]);
    await runRender(plans, { renderClip: () => buildRecord(timings) });
    expect(await checkPacks(directory, plans)).toEqual([`${PACK_NAME}: "à demain": ${problem}`]);
  });
});
