import type { TutorLanguage, TutorRequest } from "@/lib/backend/protocol";
import { countKhmerLetters, countLatinLetters, isMostlyKhmer } from "@/lib/language/khmer";
import { InvalidOutputError } from "./api-error";
import type { Dependencies } from "./dependencies";
import { findAnswerChunkDefect, hasRepetition } from "./output-validation";
import { removeReasoning } from "./reasoning-filter";
import { buildTutorTask } from "./tutor-grounding";

const MIN_OPENING_LETTERS = 24;
const MAX_OPENING_LENGTH = 1200;
const FINAL_REPETITION_WINDOW = 400;
const QUOTED_OR_BOLD_TEXT = /\*\*[^*]*(?:\*\*|$)|«[^»]*(?:»|$)|["“][^"”]*(?:["”]|$)/g;

/** Counts the letters of the explanation, without its examples; 0 if it is in another script. */
function countProseLetters(answer: string, language: TutorLanguage): number {
  const prose = answer.replace(QUOTED_OR_BOLD_TEXT, "");
  if (isMostlyKhmer(prose) !== (language === "km")) return 0;
  return language === "km" ? countKhmerLetters(prose) : countLatinLetters(prose);
}

/**
 * Yields only validated text. The opening is buffered until it is in the requested language and
 * differs from the question, so that those failures can be retried before the learner sees them.
 */
async function* validateAnswer(
  chunks: AsyncIterable<string>,
  request: TutorRequest,
): AsyncGenerator<string> {
  const question = request.messages[request.messages.length - 1].text;
  let answer = "";
  let yieldedLength = 0;
  for await (const chunk of chunks) {
    const defect = findAnswerChunkDefect(answer + chunk, answer.length, question);
    if (defect) throw new InvalidOutputError(defect);
    answer += chunk;

    const isOpeningValid =
      yieldedLength > 0 ||
      (countProseLetters(answer, request.lang) >= MIN_OPENING_LETTERS &&
        !question.startsWith(answer.trim()));
    if (isOpeningValid) {
      yield answer.slice(yieldedLength);
      yieldedLength = answer.length;
    } else if (answer.length > MAX_OPENING_LENGTH) {
      throw new InvalidOutputError("not in the requested language");
    }
  }

  if (yieldedLength === 0 && countProseLetters(answer, request.lang) === 0)
    throw new InvalidOutputError("not in the requested language");
  if (answer.trim() === question) throw new InvalidOutputError("echo of the input");
  if (hasRepetition(answer.slice(-FINAL_REPETITION_WINDOW)))
    throw new InvalidOutputError("repetition loop");
  if (yieldedLength === 0) yield answer;
}

/** Calls `writeChunk` with each part of the answer. Resolves only if the answer is complete. */
export async function streamTutorAnswer(
  { dictionary, languageModel, runModelCall }: Dependencies,
  request: TutorRequest,
  writeChunk: (chunk: string) => void,
  clientSignal: AbortSignal,
): Promise<void> {
  await runModelCall(clientSignal, async ({ signal, restartTimer }) => {
    const task = await buildTutorTask(dictionary, request);
    let hasWritten = false;

    async function relayAnswer(): Promise<void> {
      const chunks = removeReasoning(languageModel.streamTutorAnswer(task, signal));
      for await (const chunk of validateAnswer(chunks, request)) {
        restartTimer();
        hasWritten = true;
        writeChunk(chunk);
      }
    }

    try {
      await relayAnswer();
    } catch (error) {
      if (hasWritten || !(error instanceof InvalidOutputError)) throw error;
      await relayAnswer();
    }
  });
}
