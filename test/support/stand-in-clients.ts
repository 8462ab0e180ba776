import type { BackendClients } from "@/lib/backend/clients";
import type { TranslateRequest, TutorRequest } from "@/lib/backend/protocol";

type PendingCall<Request, Result> = {
  request: Request;
  resolve: (result: Result) => void;
  reject: (error: Error) => void;
};

/** Clients whose calls stay pending until the test resolves, streams into or rejects them. */
export function createStandInClients() {
  const translateCalls: PendingCall<TranslateRequest, string>[] = [];
  const tutorCalls: (PendingCall<TutorRequest, void> & { emitText: (text: string) => void })[] = [];
  const transcribeCalls: PendingCall<{ uri: string; language: string }, string>[] = [];

  const clients: BackendClients = {
    translateClient: {
      translateText: (request) =>
        new Promise((resolve, reject) => translateCalls.push({ request, resolve, reject })),
    },
    tutorClient: {
      streamAnswer: (request, emitText, signal) =>
        new Promise((resolve, reject) => {
          signal.addEventListener("abort", () => reject(new Error("Aborted")));
          tutorCalls.push({ request, emitText, resolve, reject });
        }),
    },
    transcribeClient: {
      transcribeRecording: (uri, language) =>
        new Promise((resolve, reject) =>
          transcribeCalls.push({ request: { uri, language }, resolve, reject }),
        ),
    },
  };
  return { clients, translateCalls, tutorCalls, transcribeCalls };
}
