import OpenAI from "openai";
import type { SpokenLanguage } from "@/lib/backend/protocol";
import { InvalidOutputError } from "../api-error";
import type { ModelConfig } from "../config";
import { buildTranslationPrompt, buildTutorPrompt, type PromptMessage } from "./prompts";
import type { LanguageModel, Models, SpeechModel } from "./types";

type CompletionOptions = { messages: PromptMessage[]; max_tokens: number; temperature: number };

// A tokenizer without Khmer vocabulary spends up to three tokens on one code point.
const MAX_TRANSLATION_TOKENS = 2048;
const MAX_TUTOR_TOKENS = 4096;

function createClient(baseURL: string, apiKey: string | undefined): OpenAI {
  return new OpenAI({
    baseURL,
    // The client requires a key, and would otherwise read these from OPENAI_* variables.
    apiKey: apiKey ?? "unused",
    organization: null,
    project: null,
    defaultHeaders: apiKey ? undefined : { Authorization: null },
    maxRetries: 0,
    logLevel: "off",
  });
}

function createLanguageModel(client: OpenAI, model: string): LanguageModel {
  async function* streamCompletion(
    options: CompletionOptions,
    signal: AbortSignal,
  ): AsyncGenerator<string> {
    const stream = await client.chat.completions.create(
      { ...options, model, stream: true, reasoning_effort: "none" },
      { signal },
    );
    let finishReason: string | undefined;
    for await (const chunk of stream) {
      const choice = chunk.choices?.at(0);
      finishReason = choice?.finish_reason ?? finishReason;
      if (choice?.delta?.content) yield choice.delta.content;
    }
    // The client ends the iteration silently on abort, and when a server drops the stream.
    signal.throwIfAborted();
    if (finishReason !== "stop") {
      throw new InvalidOutputError(`finish_reason is ${finishReason ?? "missing"}`);
    }
  }

  return {
    streamTranslation: (task, signal) =>
      streamCompletion(
        {
          messages: buildTranslationPrompt(task),
          max_tokens: MAX_TRANSLATION_TOKENS,
          // At temperature 0 a retry would repeat the rejected output.
          temperature: task.isRetry ? 0.6 : 0,
        },
        signal,
      ),
    streamTutorAnswer: (task, signal) =>
      streamCompletion(
        { messages: buildTutorPrompt(task), max_tokens: MAX_TUTOR_TOKENS, temperature: 0.4 },
        signal,
      ),
  };
}

function createSpeechModel(
  client: OpenAI | undefined,
  model: string | undefined,
  language: SpokenLanguage,
): SpeechModel | undefined {
  if (!client || !model) return undefined;
  return {
    async transcribeAudio(file, signal) {
      const { text } = await client.audio.transcriptions.create(
        { file, model, language, response_format: "json", temperature: 0 },
        { signal },
      );
      if (typeof text !== "string") throw new InvalidOutputError("text is missing");
      return text;
    },
  };
}

export function createOpenAiModels(config: ModelConfig): Models {
  const speechClient = config.SPEECH_BASE_URL
    ? createClient(config.SPEECH_BASE_URL, config.SPEECH_API_KEY)
    : undefined;
  const khmerSpeechClient = config.SPEECH_KM_BASE_URL
    ? createClient(config.SPEECH_KM_BASE_URL, config.SPEECH_KM_API_KEY)
    : speechClient;
  return {
    languageModel: createLanguageModel(
      createClient(config.LLM_BASE_URL, config.LLM_API_KEY),
      config.LLM_MODEL,
    ),
    speechModels: {
      fr: createSpeechModel(speechClient, config.SPEECH_MODEL, "fr"),
      km: createSpeechModel(khmerSpeechClient, config.SPEECH_KM_MODEL ?? config.SPEECH_MODEL, "km"),
    },
  };
}
