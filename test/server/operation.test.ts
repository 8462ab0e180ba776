import { parseModelConfig } from "@/server/config";
import { startBackend, waitUntil } from "./model-server";

const KNOWN_REQUEST = { direction: "fr_km", text: "école" };
const MODEL_REQUEST = { direction: "fr_km", text: "Mon mot de passe est xylophone." };
const STALLED_REPLY = { chunks: [], ending: "stall" as const };

test("startup without a model names the missing variables", () => {
  expect(() => parseModelConfig({})).toThrow(/LLM_BASE_URL: missing.*\n.*LLM_MODEL: missing/);
});

test("a request over the rate limit is a 429", async () => {
  const backend = await startBackend([], { RATE_LIMIT_PER_MINUTE: "1" });
  await backend.postJson("/translate", KNOWN_REQUEST);
  expect((await backend.postJson("/translate", KNOWN_REQUEST)).status).toBe(429);
});

test("a model call over the concurrency limit is a 503", async () => {
  const backend = await startBackend([STALLED_REPLY], { MAX_MODEL_CALLS: "1" });
  backend.postJson("/translate", MODEL_REQUEST).catch(() => undefined);
  await waitUntil(() => backend.model.prompts.length === 1);
  expect((await backend.postJson("/translate", MODEL_REQUEST)).status).toBe(503);
});

test("a stalled model is a 504", async () => {
  const backend = await startBackend([STALLED_REPLY], { MODEL_TIMEOUT_MS: "100" });
  expect((await backend.postJson("/translate", MODEL_REQUEST)).status).toBe(504);
});

test("malformed JSON is a 400", async () => {
  const backend = await startBackend([]);
  const response = await fetch(`${backend.url}/translate`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: "{",
  });
  expect(response.status).toBe(400);
});

test("a failure is logged without the learner's text", async () => {
  const backend = await startBackend([MODEL_REQUEST.text]);
  await backend.postJson("/translate", MODEL_REQUEST);
  expect(backend.logLines.join()).toContain("invalid_model_output");
  expect(backend.logLines.join()).not.toContain("xylophone");
});
