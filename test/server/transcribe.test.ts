import { MAX_RECORDING_BYTES } from "@/lib/backend/protocol";
import { startBackend } from "./model-server";

const AUDIO = Uint8Array.from({ length: 50_000 }, (_, index) => index % 251);

async function transcribeAudio(
  modelOutput: string,
  { lang = "fr", audio = AUDIO, environment = {} } = {},
) {
  const backend = await startBackend([modelOutput], environment);
  const body = new FormData();
  body.append("audio", new Blob([audio], { type: "audio/mp4" }), "recording.m4a");
  body.append("lang", lang);
  const response = await fetch(`${backend.url}/transcribe`, { method: "POST", body });
  return {
    status: response.status,
    body: (await response.json()) as object,
    upload: backend.model.uploads[0],
  };
}

test("the recording reaches the speech server unchanged", async () => {
  const { upload } = await transcribeAudio("Bonjour");
  expect(Buffer.compare(upload.file as Buffer, AUDIO)).toBe(0);
});

test("the transcript is returned", async () => {
  expect((await transcribeAudio(" Bonjour ")).body).toEqual({ text: "Bonjour" });
});

test("Khmer goes to the Khmer speech model", async () => {
  const { upload } = await transcribeAudio("សួស្ដី", {
    lang: "km",
    environment: { SPEECH_KM_MODEL: "khmer-speech" },
  });
  expect(upload).toMatchObject({ model: "khmer-speech", language: "km" });
});

test.each(["[BLANK_AUDIO]", "...", "Sous-titres réalisés par la communauté d'Amara.org"])(
  "%s is reported as silence",
  async (output) => {
    expect((await transcribeAudio(output)).body).toEqual({ text: "" });
  },
);

test.each([
  ["a repetition loop", "បាន".repeat(20)],
  ["another script", "สวัสดี"],
])("%s is a 502", async (_description, output) => {
  expect((await transcribeAudio(output, { lang: "km" })).status).toBe(502);
});

test("an oversized recording is a 413", async () => {
  expect(
    (await transcribeAudio("", { audio: new Uint8Array(MAX_RECORDING_BYTES + 1) })).status,
  ).toBe(413);
});

test("a missing speech model is a 503", async () => {
  const { body } = await transcribeAudio("", {
    environment: { SPEECH_BASE_URL: "", SPEECH_MODEL: "" },
  });
  expect(body).toMatchObject({ error: "speech_unavailable" });
});
