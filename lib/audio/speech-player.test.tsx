import { buildVoice, fakeAudio, listCachedFiles, resetFakeAudio } from "@/test/support/fake-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import type { LexiconEntry } from "@/lib/catalog/entry";
import { listVerbs } from "@/lib/catalog/verbs";
import { createRange, groupBy } from "@/lib/collections";
import { conjugateVerb } from "@/lib/language/conjugation";
import { findFrenchWords } from "@/lib/language/french";
import { settings$ } from "@/lib/storage/learner-data";
import { encodeClip, encodePack } from "./pack-format";
import { getPatchName } from "./pack-names";
import { createPhoneAudioServices } from "./phone-audio";
import { MAX_EXTRACTED_PACKS } from "./phone-packs";
import { toClipKey } from "./spoken-line";
import type { SpeechPlayer } from "./types";
import {
  createFreeTextUtterance,
  createHeadwordUtterance,
  createNumberUtterance,
  createPhraseUtterance,
  createVerbUtterance,
  type Utterance,
} from "./utterances";

const WORD_DURATION_MS = 300;
const PHRASE = buildPhrase("Je voudrais un café.");
const OTHER_PHRASE = buildPhrase("Merci beaucoup.");
const RARE_WORD = buildHeadword(9000);
const IDLE_STATE = { activeId: null, wordIndex: null };

let player: SpeechPlayer;

function buildPhrase(fr: string) {
  return createPhraseUtterance({ id: "c01-1", fr, km: "" });
}

function buildHeadword(rank: number) {
  const entry: Partial<LexiconEntry> = {
    headword: "mot",
    article: "un",
    ipa: "mo",
    tags: [],
    rank,
  };
  return createHeadwordUtterance(entry as LexiconEntry);
}

function buildPack(utterances: Utterance[]) {
  const clips = utterances
    .flatMap(({ lines }) => lines)
    .map((line) => {
      const wordTimings = findFrenchWords(line.text).map((_, index) => ({
        startMs: index * WORD_DURATION_MS,
        endMs: (index + 1) * WORD_DURATION_MS,
      }));
      const packets = createRange((wordTimings.length * WORD_DURATION_MS) / 60).map(() =>
        Uint8Array.of(1),
      );
      return {
        key: toClipKey(line),
        sourceHash: 0,
        record: encodeClip({ packets, packetDurationMs: 60, wordTimings }),
      };
    });
  return encodePack(clips);
}

function bundleClips(...utterances: Utterance[]) {
  for (const [packName, members] of groupBy(utterances, (utterance) => utterance.packName!)) {
    fakeAudio.packs.set(packName, buildPack(members));
  }
}

function damageLastClip({ packName }: Utterance) {
  const bytes = fakeAudio.packs.get(packName!)!;
  bytes[bytes.length - 1] ^= 0xff;
}

async function startPlayback(utterance: Utterance) {
  const result = player.playUtterance(utterance);
  await jest.advanceTimersByTimeAsync(0);
  return { result, nativePlayer: fakeAudio.players[0], speech: fakeAudio.speechRequests[0] };
}

function emitWordBoundary(requestIndex: number, charIndex: number) {
  const onBoundary = fakeAudio.speechRequests[requestIndex].onBoundary as (event: object) => void;
  onBoundary({ charIndex });
}

beforeEach(() => {
  jest.useFakeTimers();
  resetFakeAudio();
  settings$.assign({ voice: "bundled", playbackRate: 1 });
  bundleClips(PHRASE, OTHER_PHRASE);
  ({ player } = createPhoneAudioServices());
});

afterEach(async () => {
  player.stopPlayback();
  await jest.advanceTimersByTimeAsync(0);
});

describe("a bundled clip", () => {
  test("is handed over in the container that the system plays", async () => {
    const file = new File((await startPlayback(PHRASE)).nativePlayer.uri!);
    const signature = String.fromCharCode(...file.bytesSync().subarray(0, 4));
    expect([file.extension, signature]).toEqual(
      Platform.OS === "ios" ? [".caf", "caff"] : [".ogg", "OggS"],
    );
  });

  test.each([1, 0.75, 0.5] as const)(
    "highlights the word at the player's position at rate %s",
    async (rate) => {
      settings$.playbackRate.set(rate);
      const { nativePlayer } = await startPlayback(PHRASE);
      const wordIndexes = [10, 299, 300, 650, 1100].map((positionMs) => {
        nativePlayer.advanceTo(positionMs);
        return player.state$.wordIndex.get();
      });
      expect(wordIndexes).toEqual([0, 0, 1, 2, 3]);
    },
  );

  test("resolves as finished and clears the state at its end", async () => {
    const { result, nativePlayer } = await startPlayback(PHRASE);
    nativePlayer.finishFile();
    expect(await result).toBe("finished");
    expect(player.state$.get()).toEqual(IDLE_STATE);
  });

  test("is finished when the pause at its end is reported first", async () => {
    const { result, nativePlayer } = await startPlayback(PHRASE);
    nativePlayer.pause();
    nativePlayer.advanceTo(nativePlayer.duration * 1000);
    expect(await result).toBe("finished");
  });

  test("is stopped by the next one", async () => {
    const { result } = await startPlayback(PHRASE);
    await startPlayback(OTHER_PHRASE);
    expect(await result).toBe("stopped");
    expect(player.state$.activeId.get()).toBe(OTHER_PHRASE.id);
  });

  test("ignores a late event of the previous one", async () => {
    await startPlayback(PHRASE);
    const { nativePlayer } = await startPlayback(OTHER_PHRASE);
    nativePlayer.emitStatus({ didJustFinish: true, playing: false, currentTime: 2 });
    expect(nativePlayer.playing).toBe(true);
  });

  test("never starts if it is stopped while loading", async () => {
    const result = player.playUtterance(PHRASE);
    player.stopPlayback();
    expect(await result).toBe("stopped");
    expect(fakeAudio.players).toEqual([]);
  });

  test("fails when the native player reports an error", async () => {
    const { result, nativePlayer } = await startPlayback(PHRASE);
    nativePlayer.emitStatus({ error: "Source error" });
    expect(await result).toBe("failed");
  });

  test("fails when the native player never starts", async () => {
    const { result } = await startPlayback(PHRASE);
    await jest.runOnlyPendingTimersAsync();
    expect(await result).toBe("failed");
  });

  test("of a number is highlighted across its pieces", async () => {
    const number = createNumberUtterance("deux cent trente");
    bundleClips(number);
    (await startPlayback(number)).nativePlayer.advanceTo(2 * WORD_DURATION_MS);
    expect(player.state$.wordIndex.get()).toBe(2);
  });
});

describe("speed", () => {
  test("chosen while paused does not start playback", async () => {
    const { nativePlayer } = await startPlayback(PHRASE);
    player.stopPlayback();
    settings$.playbackRate.set(0.5);
    await jest.advanceTimersByTimeAsync(0);
    expect(nativePlayer.playing).toBe(false);
  });

  test("applies to the next clip, with the pitch kept", async () => {
    settings$.playbackRate.set(0.5);
    const { nativePlayer } = await startPlayback(PHRASE);
    expect(nativePlayer).toMatchObject({ playbackRate: 0.5, pitchCorrection: "high" });
  });

  test("changes in the middle of a clip", async () => {
    const { nativePlayer } = await startPlayback(PHRASE);
    nativePlayer.advanceTo(400);
    settings$.playbackRate.set(0.75);
    expect(nativePlayer).toMatchObject({ playbackRate: 0.75, currentTime: 0.4, playing: true });
  });

  test("does not apply to the learner's recording", async () => {
    settings$.playbackRate.set(0.5);
    void player.playRecording("file:///recording.m4a");
    await jest.advanceTimersByTimeAsync(0);
    expect(fakeAudio.players[0]).toMatchObject({ uri: "file:///recording.m4a", playbackRate: 1 });
  });
});

describe("a call on the third word", () => {
  async function interruptPhrase() {
    const { result, nativePlayer } = await startPlayback(PHRASE);
    nativePlayer.advanceTo(700);
    nativePlayer.setCallActive(true);
    return { result: await result, nativePlayer };
  }

  test("stops the highlight and the playback", async () => {
    expect((await interruptPhrase()).result).toBe("stopped");
    expect(player.state$.get()).toEqual(IDLE_STATE);
  });

  test("leaves the player silent when the call ends", async () => {
    const { nativePlayer } = await interruptPhrase();
    nativePlayer.setCallActive(false);
    expect(nativePlayer).toMatchObject({ playing: false, muted: true });
  });

  test("resumes from that word with one tap", async () => {
    const { nativePlayer } = await interruptPhrase();
    await startPlayback(PHRASE);
    expect(nativePlayer).toMatchObject({ playing: true, muted: false, currentTime: 0.7 });
  });

  test("does not affect where another phrase starts", async () => {
    const { nativePlayer } = await interruptPhrase();
    await startPlayback(OTHER_PHRASE);
    expect(nativePlayer).toMatchObject({ playing: true, currentTime: 0 });
  });
});

describe("resources", () => {
  test("only iOS releases its audio session after playback", async () => {
    (await startPlayback(PHRASE)).nativePlayer.finishFile();
    await jest.advanceTimersByTimeAsync(2000);
    expect(fakeAudio.isSessionReleased).toBe(Platform.OS === "ios");
  });

  test("start-up opens no pack and no player", () => {
    expect(fakeAudio).toMatchObject({ openedPackNames: [], players: [] });
  });

  test("a clip opens only its own pack", async () => {
    bundleClips(buildHeadword(1));
    await startPlayback(PHRASE);
    expect(new Set(fakeAudio.openedPackNames)).toEqual(new Set([PHRASE.packName]));
  });

  test("120 verb rows all play through one player and one clip file", async () => {
    const utterances = listVerbs()
      .flatMap((verb) =>
        conjugateVerb(verb, "present").flatMap((row) =>
          row ? createVerbUtterance(verb, row) : [],
        ),
      )
      .slice(0, 120);
    bundleClips(...utterances);
    const results = [];
    for (const utterance of utterances) {
      const { result, nativePlayer } = await startPlayback(utterance);
      nativePlayer.finishFile();
      results.push(await result);
    }
    expect(results).toEqual(Array(120).fill("finished"));
    expect(fakeAudio.players).toHaveLength(1);
    expect(listCachedFiles().filter(({ extension }) => extension !== ".pack")).toHaveLength(1);
  });

  test("the number of cached packs is bounded", async () => {
    const utterances = createRange(MAX_EXTRACTED_PACKS + 5).map((index) =>
      buildHeadword(index * 500 + 1),
    );
    bundleClips(...utterances);
    for (const utterance of utterances) await player.checkPlayable(utterance);
    expect(listCachedFiles()).toHaveLength(Platform.OS === "ios" ? 0 : MAX_EXTRACTED_PACKS);
  });

  test("a clip plays after the system has emptied the cache", async () => {
    await startPlayback(PHRASE);
    for (const file of listCachedFiles()) file.delete();
    expect((await startPlayback(OTHER_PHRASE)).nativePlayer.playing).toBe(true);
  });

  test("concurrent reads of one pack all succeed", async () => {
    expect(await Promise.all([PHRASE, OTHER_PHRASE].map(player.checkPlayable))).toEqual([
      true,
      true,
    ]);
  });
});

describe("checkPlayable", () => {
  test("is false for a corrected line that has not been rendered", async () => {
    expect(await player.checkPlayable(buildPhrase("Je voudrais un thé."))).toBe(false);
  });

  test("is true for a corrected line in a patch", async () => {
    const corrected = buildPhrase("Je voudrais un thé.");
    fakeAudio.packs.set(getPatchName(corrected.packName!), buildPack([corrected]));
    expect(await player.checkPlayable(corrected)).toBe(true);
  });

  test("is false only for the damaged clip of a pack", async () => {
    damageLastClip(OTHER_PHRASE);
    expect(await Promise.all([PHRASE, OTHER_PHRASE].map(player.checkPlayable))).toEqual([
      true,
      false,
    ]);
  });

  test("is true for a rare word in a development build", async () => {
    expect(await player.checkPlayable(RARE_WORD)).toBe(true);
  });

  test("is false for a rare word whose pack a release lacks", async () => {
    bundleClips(buildHeadword(20_000));
    expect(await player.checkPlayable(RARE_WORD)).toBe(false);
  });
});

describe("the device's voice", () => {
  beforeEach(() => {
    fakeAudio.voices = [buildVoice("en-US"), buildVoice("fr-CA"), buildVoice("fr-FR")];
    settings$.voice.set("device");
  });

  test("speaks in the French of France at the chosen speed", async () => {
    settings$.playbackRate.set(0.75);
    expect((await startPlayback(PHRASE)).speech).toMatchObject({
      text: PHRASE.text,
      voice: "fr-FR",
      rate: 0.75,
    });
  });

  test("highlights the word of each boundary event", async () => {
    await startPlayback(PHRASE);
    emitWordBoundary(0, PHRASE.text.indexOf("un"));
    expect(player.state$.wordIndex.get()).toBe(2);
  });

  test("continues from the current word at a new speed", async () => {
    await startPlayback(PHRASE);
    emitWordBoundary(0, PHRASE.text.indexOf("un"));
    settings$.playbackRate.set(0.5);
    await jest.advanceTimersByTimeAsync(0);
    emitWordBoundary(1, "un ".length);
    expect(fakeAudio.speechRequests[1]).toMatchObject({ text: "un café.", rate: 0.5 });
    expect(player.state$.wordIndex.get()).toBe(3);
  });

  test("is stopped by stopPlayback", async () => {
    await startPlayback(PHRASE);
    player.stopPlayback();
    expect(fakeAudio.speechStopCount).toBe(1);
  });

  test("falls back to the clip when it fails", async () => {
    (await startPlayback(PHRASE)).speech.onError!(new Error("Synthesis failed"));
    await jest.advanceTimersByTimeAsync(0);
    expect(fakeAudio.players[0].playing).toBe(true);
  });

  test("falls back to the clip when it never starts", async () => {
    await startPlayback(PHRASE);
    await jest.advanceTimersToNextTimerAsync();
    expect(fakeAudio.players[0].playing).toBe(true);
  });

  test("falls back to the clip when it has been uninstalled", async () => {
    fakeAudio.voices = [];
    expect((await startPlayback(PHRASE)).nativePlayer.playing).toBe(true);
  });

  test.each([
    ["free text", createFreeTextUtterance("Il neige à Kampot.")],
    ["a rare word in a development build", RARE_WORD],
  ])("says %s although the bundled voice is chosen", async (_name, utterance) => {
    settings$.voice.set("bundled");
    expect((await startPlayback(utterance)).speech.text).toBe(utterance.text);
  });

  test("is absent when the only French voice needs the network", async () => {
    fakeAudio.voices = [buildVoice("fr-FR", "fr-fr-x-frb-network")];
    expect(await player.playUtterance(createFreeTextUtterance("Bonjour"))).toBe("noVoice");
  });
});
