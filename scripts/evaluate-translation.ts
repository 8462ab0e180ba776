import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import {
  DIRECTIONS,
  getSourceLanguage,
  getTargetLanguage,
  MAX_TRANSLATION_LENGTH,
  type TranslateRequest,
} from "@/lib/backend/protocol";
import { countCodePoints } from "@/lib/language/text";
import { parseServerConfig } from "@/server/config";
import { readTsv } from "./content/tsv";
import { computeChrf, type ScoredPair } from "./evaluation/chrf";
import { runScript } from "./run-script";

const USAGE = "Usage: npm run eval:translate -- FILE [--url URL] [--limit N]";

/** A rejected translation is returned as "", which scores zero. Rate limits are waited out. */
async function requestTranslation(url: string, request: TranslateRequest): Promise<string> {
  const response = await fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(request),
  }).catch(() => {
    throw new Error(`No backend answers at ${url}; start one, or pass --url`);
  });
  const { output = "" } = (await response.json()) as { output?: string };
  const retryAfterSeconds = response.headers.get("retry-after");
  if (retryAfterSeconds === null) return output;
  await sleep(Number(retryAfterSeconds) * 1000);
  return requestTranslation(url, request);
}

runScript(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      url: { type: "string", default: `http://127.0.0.1:${parseServerConfig(process.env).PORT}` },
      limit: { type: "string", default: "Infinity" },
    },
  });
  if (positionals.length !== 1 || !(Number(values.limit) > 0)) throw new Error(USAGE);

  const rows = readTsv(positionals[0], ["fr", "km"]).map(({ fields }) => fields);
  const pairs = rows
    .filter(({ fr, km }) =>
      [fr, km].every((text) => text !== "" && countCodePoints(text) <= MAX_TRANSLATION_LENGTH),
    )
    .slice(0, Number(values.limit));
  if (pairs.length === 0)
    throw new Error(
      `${positionals[0]} has no row with fr and km of 1 to ${MAX_TRANSLATION_LENGTH} characters`,
    );
  console.error(`Scoring ${pairs.length} of ${rows.length} pairs`);

  console.log("direction\tgrounding\tchrF\tfailed");
  for (const direction of DIRECTIONS) {
    for (const grounding of ["on", "off"]) {
      const url = `${values.url.replace(/\/$/, "")}/translate?grounding=${grounding}`;
      const results: ScoredPair[] = [];
      for (const pair of pairs) {
        const hypothesis = await requestTranslation(url, {
          direction,
          text: pair[getSourceLanguage(direction)],
        });
        results.push({ hypothesis, reference: pair[getTargetLanguage(direction)] });
        if (process.stderr.isTTY) process.stderr.write(`${results.length}\r`);
      }
      const failedCount = results.filter(({ hypothesis }) => hypothesis === "").length;
      console.log([direction, grounding, computeChrf(results).toFixed(1), failedCount].join("\t"));
    }
  }
});
