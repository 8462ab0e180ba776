import { createRange } from "@/lib/collections";
import { toLocalDate } from "@/lib/dates";
import { learnerData$, replaceLearnerData } from "@/lib/storage/learner-data";
import type { ChatMessage } from "@/lib/storage/schema";
import { buildLearnerData, type SeedData } from "@/test/support/builders";
import { createStandInClients } from "@/test/support/stand-in-clients";
import {
  clearChat,
  countMessagesSent,
  failInterruptedAnswers,
  requestAnswer,
  sendQuestion,
  stopAnswer,
} from "./tutor-chat";

const TODAY = toLocalDate(Date.now());

function buildMessage(index: number, status: ChatMessage["status"] = "done"): ChatMessage {
  return {
    id: `${index}`,
    role: index % 2 === 0 ? "user" : "assistant",
    text: `${index}`,
    createdAt: 0,
    status,
  };
}

/** Sends a question, streams `partialText`, and then stops the answer. */
async function askAndStop(seed: SeedData, partialText = "") {
  replaceLearnerData(buildLearnerData(seed));
  const { clients, tutorCalls } = createStandInClients();
  const completion = sendQuestion(clients.tutorClient, "new");
  tutorCalls.at(0)?.emitText(partialText);
  stopAnswer();
  await completion;
  return tutorCalls;
}

test("the context is the last ten messages, without failed answers", async () => {
  const chat = [...createRange(13).map((index) => buildMessage(index)), buildMessage(13, "failed")];
  const [{ request }] = await askAndStop({ chat });
  expect(request.messages.map(({ text }) => text).join(" ")).toBe("4 5 6 7 8 9 10 11 12 new");
});

test("an interrupted answer is failed and keeps its partial text", async () => {
  await askAndStop({}, "partial");
  expect(learnerData$.chat.peek()[1]).toMatchObject({ status: "failed", text: "partial" });
});

test.each([
  [TODAY, 0],
  ["2020-01-01", 1],
])("after 50 messages on %s, a question makes %i requests", async (date, expected) => {
  expect(await askAndStop({ tutorUsage: { date, messageCount: 50 } })).toHaveLength(expected);
});

test("a retry does not count towards the daily limit", async () => {
  await askAndStop({});
  await requestAnswer({ streamAnswer: () => Promise.resolve() }, learnerData$.chat.peek()[1].id);
  expect(countMessagesSent(TODAY)).toBe(1);
});

test("clearing the chat keeps the daily count", async () => {
  await askAndStop({});
  clearChat();
  expect(countMessagesSent(TODAY)).toBe(1);
});

test("an answer that was streaming when the app was killed is failed", () => {
  replaceLearnerData(buildLearnerData({ chat: [buildMessage(0), buildMessage(1, "streaming")] }));
  failInterruptedAnswers();
  expect(learnerData$.chat.peek()[1].status).toBe("failed");
});
