import { screen } from "expo-router/testing-library";
import { advanceTime, finishRecording, pressButton, renderScreen } from "./render-screen";

const RECORDING_URI = "file:///cache/recording.m4a";

async function recordVoiceInput(hasSpeech: boolean) {
  const context = await renderScreen("/translate");
  await pressButton("Speak");
  finishRecording({ uri: RECORDING_URI, hasSpeech });
  return context;
}

test("the transcript fills the text box", async () => {
  const { transcribeCalls } = await recordVoiceInput(true);
  transcribeCalls[0].resolve("សួស្ដី");
  await advanceTime();
  expect(screen.getByLabelText("Type in Khmer")).toHaveDisplayValue("សួស្ដី");
});

test("silence is reported instead of uploaded", async () => {
  const { transcribeCalls } = await recordVoiceInput(false);
  expect(screen.getByText(/^Nothing heard/)).toBeOnTheScreen();
  expect(transcribeCalls).toEqual([]);
});

test("a failed upload can be retried without recording again", async () => {
  const { transcribeCalls } = await recordVoiceInput(true);
  transcribeCalls[0].reject(new Error("Timeout"));
  await advanceTime();
  await pressButton(/Send again/);
  expect(transcribeCalls[1].request).toEqual({ uri: RECORDING_URI, language: "km" });
});

test("dismissing the sheet deletes the recording", async () => {
  const { services } = await recordVoiceInput(true);
  await pressButton("Close");
  expect(services.deleteRecording).toHaveBeenCalledWith(RECORDING_URI);
});
