import type { SpokenLanguage } from "@/lib/backend/protocol";
import { normalizeText } from "@/lib/language/text";
import { ApiError, InvalidOutputError } from "./api-error";
import type { Dependencies } from "./dependencies";
import { findTranscriptDefect } from "./output-validation";

const SOUND_ANNOTATION = /\[[^\]]*\]|\([^)]*\)|\*[^*]*\*/g;
// Whisper was trained on subtitles, and transcribes silence as their credits.
const SILENCE_HALLUCINATION =
  /amara\.org|^sous-titr(?:age|es (?:réalisés )?par)|merci d'avoir regardé/i;

/** Resolves to "" when the audio holds no speech. */
export async function transcribeSpeech(
  { speechModels, runModelCall }: Dependencies,
  audio: File,
  language: SpokenLanguage,
  clientSignal: AbortSignal,
): Promise<string> {
  const model = speechModels[language];
  if (!model) {
    throw new ApiError(
      503,
      "speech_unavailable",
      `No speech model is configured for lang "${language}"`,
    );
  }
  const output = await runModelCall(clientSignal, ({ signal }) =>
    model.transcribeAudio(audio, signal),
  );
  const transcript = normalizeText(output.replace(SOUND_ANNOTATION, ""));
  if (!/[\p{L}\p{N}]/u.test(transcript) || SILENCE_HALLUCINATION.test(transcript)) return "";

  const defect = findTranscriptDefect(transcript, language);
  if (defect) throw new InvalidOutputError(defect);
  return transcript;
}
