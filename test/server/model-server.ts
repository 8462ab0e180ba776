import type { ServerResponse } from "node:http";
import multipart from "@fastify/multipart";
import Fastify from "fastify";
import { buildApp } from "@/server/app";
import { type Environment, parseModelConfig, parseServerConfig } from "@/server/config";
import { createOpenAiModels } from "@/server/models/openai-models";
import type { PromptMessage } from "@/server/models/prompts";
import { openNodeDictionary } from "@/server/open-dictionary";

/** `ending`: a finish reason, "drop" to end without one, or "stall" to keep the stream open. */
export type ScriptedReply = { chunks: string[]; ending?: "stop" | "length" | "drop" | "stall" };

const dictionaryPromise = openNodeDictionary();
const cleanups: (() => Promise<unknown>)[] = [];

afterEach(() => Promise.all(cleanups.splice(0).map((runCleanup) => runCleanup())));

/** Writes one byte at a time, so that every multi-byte character is split. */
function writeEvent(response: ServerResponse, choices: object[]) {
  for (const byte of Buffer.from(`data: ${JSON.stringify({ choices })}\n\n`))
    response.write(Buffer.of(byte));
}

/** An OpenAI-compatible server that gives `replies` in order and then repeats the last. */
async function startModelServer(replies: ScriptedReply[]) {
  const app = Fastify({ forceCloseConnections: true });
  const state = {
    prompts: [] as PromptMessage[][],
    uploads: [] as Record<string, unknown>[],
    closedStreamCount: 0,
  };
  await app.register(multipart, { attachFieldsToBody: "keyValues" });

  app.post<{ Body: { messages: PromptMessage[] } }>("/chat/completions", (request, reply) => {
    const { chunks, ending = "stop" } = replies[Math.min(state.prompts.length, replies.length - 1)];
    state.prompts.push(request.body.messages);
    const response = reply.hijack().raw.writeHead(200, { "content-type": "text/event-stream" });
    response.on("close", () => state.closedStreamCount++);
    writeEvent(response, []);
    for (const content of [null, ...chunks]) writeEvent(response, [{ delta: { content } }]);
    if (ending === "stop" || ending === "length")
      writeEvent(response, [{ delta: {}, finish_reason: ending }]);
    if (ending !== "stall") response.end();
  });
  app.post<{ Body: Record<string, unknown> }>("/audio/transcriptions", (request) => {
    state.uploads.push(request.body);
    return { text: replies[0].chunks.join("") };
  });

  cleanups.push(() => app.close());
  return { state, url: await app.listen({ host: "127.0.0.1", port: 0 }) };
}

/** Starts the real backend on loopback, in front of a scripted model server. */
export async function startBackend(
  replies: (string | ScriptedReply)[],
  overrides: Environment = {},
) {
  const model = await startModelServer(
    replies.map((reply) => (typeof reply === "string" ? { chunks: [reply] } : reply)),
  );
  const environment = {
    LLM_BASE_URL: model.url,
    LLM_MODEL: "test-model",
    SPEECH_BASE_URL: model.url,
    SPEECH_MODEL: "general-speech",
    ...overrides,
  };
  const logLines: string[] = [];
  const app = await buildApp({
    config: parseServerConfig(environment),
    models: createOpenAiModels(parseModelConfig(environment)),
    dictionary: await dictionaryPromise,
    logStream: { write: (line) => logLines.push(line) },
  });
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  cleanups.push(() => {
    app.server.closeAllConnections();
    return app.close();
  });

  function postJson(path: string, body: unknown, signal?: AbortSignal) {
    return fetch(url + path, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(body),
      signal,
    });
  }
  return { url, postJson, model: model.state, logLines };
}

export async function waitUntil(isSatisfied: () => boolean) {
  while (!isSatisfied()) await new Promise((resolve) => setTimeout(resolve, 10));
}
