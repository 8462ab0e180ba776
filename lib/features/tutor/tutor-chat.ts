import { observable } from "@legendapp/state";
import { randomUUID } from "expo-crypto";
import type { TutorClient } from "@/lib/backend/clients";
import { MAX_CONTEXT_MESSAGES, type TutorRequest } from "@/lib/backend/protocol";
import { toLocalDate } from "@/lib/dates";
import { logError } from "@/lib/log";
import { learnerData$, settings$ } from "@/lib/storage/learner-data";
import type { ChatMessage } from "@/lib/storage/schema";

export const DAILY_MESSAGE_LIMIT = 50;
const MAX_STORED_MESSAGES = 400;

/** The answer in progress. It is stored when it ends, so that a chunk does not rewrite the chat. */
export const streamingText$ = observable("");

let activeRequest: AbortController | undefined;

export function isMessagePending({ status }: ChatMessage): boolean {
  return status === "sending" || status === "streaming";
}

export function countMessagesSent(date: string): number {
  const usage = learnerData$.tutorUsage.get();
  return usage?.date === date ? usage.messageCount : 0;
}

function updateMessage(id: string, changes: Partial<ChatMessage>): void {
  learnerData$.chat.set((chat) =>
    chat.map((message) => (message.id === id ? { ...message, ...changes } : message)),
  );
}

function buildRequest(answerId: string): TutorRequest {
  const chat = learnerData$.chat.peek();
  const messages = chat
    .slice(
      0,
      chat.findIndex((message) => message.id === answerId),
    )
    .filter((message) => message.status === "done")
    .slice(-MAX_CONTEXT_MESSAGES);
  return {
    lang: settings$.tutorLang.peek(),
    messages: messages.map(({ role, text }) => ({ role, text })),
    context: messages.at(-1)?.context,
  };
}

/** Streams the answer into the assistant message `answerId`. Also retries a failed one, for free. */
export async function requestAnswer(client: TutorClient, answerId: string): Promise<void> {
  if (activeRequest) return;
  activeRequest = new AbortController();
  const { signal } = activeRequest;
  streamingText$.set("");
  updateMessage(answerId, { status: "sending" });

  function receiveText(text: string): void {
    if (streamingText$.peek() === "") updateMessage(answerId, { status: "streaming", text });
    streamingText$.set(text);
  }

  try {
    await client.streamAnswer(buildRequest(answerId), receiveText, signal);
    updateMessage(answerId, { status: "done", text: streamingText$.peek() });
  } catch (error) {
    if (!signal.aborted) logError("Tutor request failed", error);
    const text = streamingText$.peek();
    updateMessage(answerId, text === "" ? { status: "failed" } : { status: "failed", text });
  } finally {
    activeRequest = undefined;
  }
}

export async function sendQuestion(
  client: TutorClient,
  text: string,
  context?: string,
): Promise<void> {
  const createdAt = Date.now();
  const date = toLocalDate(createdAt);
  const messageCount = countMessagesSent(date);
  if (activeRequest || messageCount >= DAILY_MESSAGE_LIMIT) return;

  const question: ChatMessage = {
    id: randomUUID(),
    role: "user",
    text: text.trim(),
    context,
    createdAt,
    status: "done",
  };
  const answer: ChatMessage = {
    id: randomUUID(),
    role: "assistant",
    text: "",
    createdAt,
    status: "sending",
  };
  learnerData$.tutorUsage.set({ date, messageCount: messageCount + 1 });
  learnerData$.chat.set((chat) => [...chat, question, answer].slice(-MAX_STORED_MESSAGES));
  await requestAnswer(client, answer.id);
}

export function stopAnswer(): void {
  activeRequest?.abort();
}

export function clearChat(): void {
  stopAnswer();
  learnerData$.chat.set([]);
}

/** Marks as failed the answers that were pending when the app was killed or exported. */
export function failInterruptedAnswers(): void {
  if (activeRequest) return;
  for (const { id } of learnerData$.chat.peek().filter(isMessagePending))
    updateMessage(id, { status: "failed" });
}
