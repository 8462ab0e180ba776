import { getAvailableVoicesAsync, type Voice } from "expo-speech";
import type { AudioPlayer } from "@/lib/audio/audio-platform";
import type { Clip } from "@/lib/audio/clip";
import { wrapInOgg } from "@/lib/audio/ogg-container";
import { getPackAsset, listPackNames } from "@/lib/audio/pack-assets";
import { createPromiseCache } from "@/lib/audio/promise-cache";
import { createSpeechPlayer } from "@/lib/audio/speech-player";
import type { AudioServices } from "@/lib/audio/types";

const MAX_CACHED_PACKS = 6;
const STATUS_INTERVAL_MS = 16;
const VOICE_LIST_TIMEOUT_MS = 500;

let clipUrl: string | undefined;

/** Fetches whole packs, because the dev server ignores Range headers. */
const fetchPack = createPromiseCache(MAX_CACHED_PACKS, async (packName) => {
  const response = await fetch(getPackAsset(packName).uri);
  if (!response.ok) throw new Error(`HTTP ${response.status} for pack "${packName}"`);
  return new Uint8Array(await response.arrayBuffer());
});

function createClipUri(clip: Clip): string {
  if (clipUrl) URL.revokeObjectURL(clipUrl);
  clipUrl = URL.createObjectURL(new Blob([wrapInOgg(clip)], { type: "audio/ogg" }));
  return clipUrl;
}

/** expo-audio drops the promise of `play()`, which rejects when a pause precedes the start. */
function ignoreAbortedPlay(event: PromiseRejectionEvent): void {
  const reason: unknown = event.reason;
  if (
    reason instanceof DOMException &&
    reason.name === "AbortError" &&
    reason.message.includes("play()")
  ) {
    event.preventDefault();
    event.stopImmediatePropagation();
  }
}

function adaptPlayer(player: AudioPlayer): void {
  // A browser reports its position four times a second, which would skip short words.
  setInterval(() => {
    if (player.playing) player.emit("playbackStatusUpdate", player.currentStatus);
  }, STATUS_INTERVAL_MS);
  window.addEventListener("unhandledrejection", ignoreAbortedPlay, { capture: true });
}

/** In a browser without voices, expo-speech waits forever for `voiceschanged`. */
function listVoices(): Promise<Voice[]> {
  return Promise.race([
    getAvailableVoicesAsync(),
    new Promise<Voice[]>((resolve) => setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS)),
  ]);
}

export function createBrowserAudioServices(): AudioServices {
  const player = createSpeechPlayer({
    listPackNames,
    readPackBytes: async (packName, offset, length) =>
      (await fetchPack(packName)).subarray(offset, offset + length),
    onPlayerCreated: adaptPlayer,
    createClipUri,
    listVoices,
  });
  return { player, deleteRecording: (uri) => URL.revokeObjectURL(uri) };
}
