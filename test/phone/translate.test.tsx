import { fireEvent, screen } from "expo-router/testing-library";
import { createRange } from "@/lib/collections";
import { learnerData$ } from "@/lib/storage/learner-data";
import { advanceTime, pressButton, renderScreen } from "./render-screen";

async function typeText(text: string, pauseMs = 400) {
  fireEvent.changeText(screen.getByLabelText(/^Type in/), text);
  await advanceTime(pauseMs);
}

async function renderTranslator(seed = {}) {
  const context = await renderScreen("/translate", seed);
  async function translateText(input: string, output: string) {
    await typeText(input);
    context.translateCalls.at(-1)?.resolve(output);
    await advanceTime();
  }
  return { ...context, translateText };
}

function listHistoryOutputs() {
  return learnerData$.history.peek().map(({ output }) => output);
}

test("a request is sent only after a 400 ms pause", async () => {
  const { translateCalls } = await renderTranslator();
  await typeText("ទឹ", 399);
  await typeText("ទឹក");
  expect(translateCalls.map(({ request }) => request)).toEqual([
    { direction: "km_fr", text: "ទឹក" },
  ]);
});

test.each([
  ["invisible", "\u200B"],
  ["oversized", `${"ក".repeat(498)}ខ្ញុំ`],
])("%s text sends no request", async (_description, text) => {
  const { translateCalls } = await renderTranslator();
  await typeText(text);
  expect(translateCalls).toEqual([]);
});

test("oversized text shows a notice", async () => {
  await renderTranslator();
  await typeText(`${"ក".repeat(498)}ខ្ញុំ`);
  expect(screen.getByText("The limit is 500 characters. Remove 3 to go on.")).toBeVisible();
});

test("a reply does not rewrite a half-typed cluster", async () => {
  const { translateText } = await renderTranslator();
  await translateText("\u1781\u17D2", "kh");
  expect(screen.getByLabelText("Type in Khmer")).toHaveDisplayValue("\u1781\u17D2");
});

test("a slow reply to an earlier input is ignored", async () => {
  const { translateCalls, translateText } = await renderTranslator();
  await typeText("pomme de terre");
  await translateText("pomme", "ប៉ោម");
  translateCalls[0].resolve("ដំឡូងបារាំង");
  await advanceTime();
  expect(screen.getByTestId("translation-output")).toHaveTextContent("ប៉ោម");
  expect(listHistoryOutputs()).toEqual(["ប៉ោម"]);
});

test("a reply that arrives after the box was cleared is ignored", async () => {
  const { translateCalls } = await renderTranslator();
  await typeText("ទឹក");
  await pressButton("Clear");
  translateCalls[0].resolve("eau");
  await advanceTime();
  expect(screen.queryByTestId("translation-output")).toBeNull();
});

test("a failure keeps the previous output", async () => {
  const { translateCalls, translateText } = await renderTranslator();
  await translateText("ទឹក", "eau");
  await typeText("ផ្ទះ");
  translateCalls[1].reject(new Error("Timeout"));
  await advanceTime();
  expect(screen.getByTestId("translation-output")).toHaveTextContent("eau");
});

test("the retry chip repeats a failed request", async () => {
  const { translateCalls } = await renderTranslator();
  await typeText("ផ្ទះ");
  translateCalls[0].reject(new Error("Timeout"));
  await advanceTime();
  await pressButton(/Retry/);
  await advanceTime(400);
  expect(translateCalls[1].request).toEqual(translateCalls[0].request);
});

test("Khmer input swaps the French to Khmer direction", async () => {
  const { translateCalls } = await renderTranslator();
  await pressButton(/Swap languages/);
  await typeText("ទឹក");
  expect(translateCalls[0].request.direction).toBe("km_fr");
});

test("continued typing replaces the last history record", async () => {
  const { translateText } = await renderTranslator();
  await translateText("ទឹក", "eau");
  await translateText("ទឹកកក", "glace");
  await translateText("ផ្ទះ", "maison");
  expect(listHistoryOutputs()).toEqual(["maison", "glace"]);
});

test("history keeps the latest 200 records", async () => {
  const history = createRange(200).map((index) => ({
    id: `${index}`,
    direction: "fr_km",
    input: `${index}`,
    output: `${index}`,
    createdAt: 0,
  }));
  const { translateText } = await renderTranslator({ history });
  await translateText("ទឹក", "eau");
  expect(listHistoryOutputs()).toEqual(["eau", ...createRange(199).map(String)]);
});

test("Ask tutor fills in the input and output without sending", async () => {
  const { translateText, tutorCalls } = await renderTranslator();
  await translateText("ទឹក", "eau");
  await pressButton("Ask tutor");
  expect(screen.getByLabelText("Your question")).toHaveDisplayValue(
    'Explain this translation: "ទឹក" = "eau"',
  );
  expect(tutorCalls).toEqual([]);
});
