import { type ScriptedReply, startBackend, waitUntil } from "./model-server";

const REQUEST = { lang: "km", messages: [{ role: "user", text: "Why 'du' and not 'de'?" }] };
const ANSWER_CHUNKS = ["ភាសាខ្មែរគ្មានពាក្យនាំមុខនាមទេ។ ", "**du** ", "មានន័យថាខ្លះ។"];

test("an answer split at every byte arrives exactly", async () => {
  const backend = await startBackend([{ chunks: ANSWER_CHUNKS }]);
  expect(await (await backend.postJson("/tutor", REQUEST)).text()).toBe(ANSWER_CHUNKS.join(""));
});

test("text is sent before the model has finished", async () => {
  const backend = await startBackend([{ chunks: [ANSWER_CHUNKS[0]], ending: "stall" }]);
  const { value } = await (await backend.postJson("/tutor", REQUEST)).body!.getReader().read();
  expect(new TextDecoder().decode(value)).toBe(ANSWER_CHUNKS[0]);
});

test.each([
  ["entries for the quoted words", "- du (det)"],
  ["the matching lesson", "un kilo de riz"],
])("the prompt holds %s", async (_description, expected) => {
  const backend = await startBackend([{ chunks: ANSWER_CHUNKS }]);
  await backend.postJson("/tutor", REQUEST);
  expect(backend.model.prompts[0][0].content).toContain(expected);
});

test.each<[string, ScriptedReply]>([
  ["is dropped", { chunks: ANSWER_CHUNKS, ending: "drop" }],
  ["is cut off", { chunks: ANSWER_CHUNKS, ending: "length" }],
  ["turns to Thai", { chunks: [...ANSWER_CHUNKS, "ครับ"] }],
  ["loops", { chunks: [...ANSWER_CHUNKS, "ខ្លះ".repeat(30)] }],
])("a stream that %s aborts the response", async (_description, reply) => {
  const backend = await startBackend([reply]);
  await expect(
    backend.postJson("/tutor", REQUEST).then((response) => response.text()),
  ).rejects.toThrow("terminated");
});

test("an answer in the wrong language is retried before any of it is sent", async () => {
  const backend = await startBackend([
    "It is a partitive article, which Khmer lacks: ខ្ញុំញ៉ាំនំប៉័ងរាល់ថ្ងៃ។",
    { chunks: ANSWER_CHUNKS },
  ]);
  expect(await (await backend.postJson("/tutor", REQUEST)).text()).toBe(ANSWER_CHUNKS.join(""));
});

test("the model call is cancelled when the client leaves", async () => {
  const backend = await startBackend([{ chunks: ANSWER_CHUNKS, ending: "stall" }], {
    MODEL_TIMEOUT_MS: "600000",
  });
  const controller = new AbortController();
  await backend.postJson("/tutor", REQUEST, controller.signal);
  controller.abort();
  await waitUntil(() => backend.model.closedStreamCount > 0);
  expect(backend.model.closedStreamCount).toBe(1);
});

test("an earlier answer may exceed the limit on questions", async () => {
  const backend = await startBackend([{ chunks: ANSWER_CHUNKS }]);
  const messages = [{ role: "assistant", text: "ក".repeat(5000) }, ...REQUEST.messages];
  expect((await backend.postJson("/tutor", { ...REQUEST, messages })).status).toBe(200);
});

test.each([
  ["no message", []],
  ["eleven messages", Array(11).fill(REQUEST.messages[0])],
  ["a question of 1,001 characters", [{ role: "user", text: "ក".repeat(1001) }]],
])("%s is a 400", async (_description, messages) => {
  const backend = await startBackend([]);
  expect((await backend.postJson("/tutor", { ...REQUEST, messages })).status).toBe(400);
});
