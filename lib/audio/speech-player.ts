import { observable } from "@legendapp/state";
import type { Voice } from "expo-speech";
import { findFrenchWords } from "@/lib/language/french";
import { logError } from "@/lib/log";
import { settings$ } from "@/lib/storage/learner-data";
import type { Settings } from "@/lib/storage/schema";
import { scheduleSessionRelease, setAudioMode } from "./audio-mode";
import type { AudioPlatform } from "./audio-platform";
import type { Clip } from "./clip";
import { createClipLoader } from "./clip-loader";
import { speakText } from "./device-speech";
import { FilePlayer } from "./file-player";
import { selectFrenchVoice } from "./french-voice";
import { restartOnChange } from "./restart-on-change";
import type { PlaybackResult, PlaybackState, SpeechPlayer } from "./types";
import type { Utterance } from "./utterances";
import { findWordIndex } from "./word-index";

/** Creating the player opens no pack and no native object, so start-up does not pay for them. */
export function createSpeechPlayer(platform: AudioPlatform): SpeechPlayer {
  const state$ = observable<PlaybackState>({ activeId: null, wordIndex: null });
  const loadClip = createClipLoader(platform);
  let filePlayer: FilePlayer | undefined;
  let deviceVoice: Voice | undefined;
  let activeController: AbortController | undefined;
  /** The utterance whose clip the system paused, and which the native player still holds. */
  let interruptedId: string | null = null;

  state$.activeId.onChange(({ value }) => {
    if (value === null) scheduleSessionRelease();
  });

  function getFilePlayer(): FilePlayer {
    filePlayer ??= new FilePlayer(platform.onPlayerCreated);
    return filePlayer;
  }

  /** Absence is not cached, because the learner may install a voice and come back. */
  async function findDeviceVoice(): Promise<Voice | undefined> {
    try {
      deviceVoice ??= selectFrenchVoice(await platform.listVoices());
    } catch (error) {
      logError("Failed to list the device's voices", error);
    }
    return deviceVoice;
  }

  async function playDeviceVoice(text: string, signal: AbortSignal): Promise<PlaybackResult> {
    const voice = await findDeviceVoice();
    if (!voice) return "noVoice";
    const wordStarts = findFrenchWords(text).map((word) => word.start);
    try {
      // A synthesizer cannot change speed while it speaks, so it restarts at the current word.
      return await restartOnChange(settings$.playbackRate, signal, (attemptSignal) => {
        const wordIndex = state$.wordIndex.peek();
        const offset = wordIndex === null ? 0 : wordStarts[wordIndex];
        return speakText({
          text: text.slice(offset),
          voice,
          rate: settings$.playbackRate.peek(),
          signal: attemptSignal,
          onWordStart: (index) => state$.wordIndex.set(findWordIndex(wordStarts, offset + index)),
        });
      });
    } catch (error) {
      logError("The device's voice failed", error);
      deviceVoice = undefined;
      return "failed";
    }
  }

  async function playClip(id: string, clip: Clip, signal: AbortSignal): Promise<PlaybackResult> {
    const player = getFilePlayer();
    const wordStarts = clip.wordTimings.map((timing) => timing.startMs);
    const uri = interruptedId === id ? null : platform.createClipUri(clip);
    interruptedId = null;
    const unsubscribe = settings$.playbackRate.onChange(({ value }) => player.setRate(value));
    const result = await player
      .playFile({
        uri,
        rate: settings$.playbackRate.peek(),
        signal,
        onPosition: (positionMs) => state$.wordIndex.set(findWordIndex(wordStarts, positionMs)),
      })
      .finally(unsubscribe);
    if (result !== "interrupted") return result;
    interruptedId = id;
    return "stopped";
  }

  async function playWithVoice(
    utterance: Utterance,
    voice: Settings["voice"],
    signal: AbortSignal,
  ): Promise<PlaybackResult> {
    const deviceResult = voice === "device" ? await playDeviceVoice(utterance.text, signal) : null;
    if (deviceResult === "finished" || deviceResult === "stopped") return deviceResult;
    const clip = await loadClip(utterance);
    if (signal.aborted) return "stopped";
    if (clip) return playClip(utterance.id, clip, signal);
    return deviceResult ?? playDeviceVoice(utterance.text, signal);
  }

  async function runPlayback(
    id: string,
    play: (signal: AbortSignal) => Promise<PlaybackResult>,
  ): Promise<PlaybackResult> {
    activeController?.abort();
    activeController = new AbortController();
    const { signal } = activeController;
    if (interruptedId !== id) interruptedId = null;
    state$.set({ activeId: id, wordIndex: null });
    try {
      await setAudioMode("playback");
      const result = signal.aborted ? "stopped" : await play(signal);
      return signal.aborted ? "stopped" : result;
    } catch (error) {
      logError("Playback failed", error);
      return signal.aborted ? "stopped" : "failed";
    } finally {
      if (!signal.aborted) state$.set({ activeId: null, wordIndex: null });
    }
  }

  return {
    state$,
    playUtterance: (utterance, voice) =>
      runPlayback(utterance.id, (signal) =>
        voice
          ? playWithVoice(utterance, voice, signal)
          : restartOnChange(settings$.voice, signal, (attemptSignal) =>
              playWithVoice(utterance, settings$.voice.peek(), attemptSignal),
            ),
      ),
    playRecording: (uri) =>
      runPlayback(uri, async (signal) => {
        const result = await getFilePlayer().playFile({ uri, rate: 1, signal });
        return result === "interrupted" ? "stopped" : result;
      }),
    stopPlayback: () => {
      activeController?.abort();
      interruptedId = null;
      state$.set({ activeId: null, wordIndex: null });
    },
    checkPlayable: async (utterance) => {
      try {
        await loadClip(utterance);
        return true;
      } catch (error) {
        logError(`Failed to load a clip from pack "${utterance.packName}"`, error);
        return false;
      }
    },
    hasDeviceVoice: async () => (await findDeviceVoice()) !== undefined,
  };
}
