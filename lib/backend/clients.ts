import type { SpokenLanguage, TranslateRequest, TutorRequest } from "./protocol";

export type TranslateClient = {
  translateText: (request: TranslateRequest, signal: AbortSignal) => Promise<string>;
};

export type TutorClient = {
  /** Calls `onText` with the whole answer so far. Resolves only if the answer is complete. */
  streamAnswer: (
    request: TutorRequest,
    onText: (text: string) => void,
    signal: AbortSignal,
  ) => Promise<void>;
};

export type TranscribeClient = {
  /** Resolves to "" when the recording holds no speech. */
  transcribeRecording: (
    uri: string,
    language: SpokenLanguage,
    signal: AbortSignal,
  ) => Promise<string>;
};

export type BackendClients = {
  translateClient: TranslateClient;
  tutorClient: TutorClient;
  transcribeClient: TranscribeClient;
};
