import { Directory, File, Paths } from "expo-file-system";
import { getAvailableVoicesAsync } from "expo-speech";
import { Platform } from "react-native";
import { logError } from "@/lib/log";
import { wrapInCaf } from "./caf-container";
import type { Clip } from "./clip";
import { wrapInOgg } from "./ogg-container";
import { listPackNames } from "./pack-assets";
import { readPackBytes } from "./phone-packs";
import { createSpeechPlayer } from "./speech-player";
import type { AudioServices } from "./types";

let clipFileCount = 0;

/** Only the latest clip is kept. Its name is new, so that no player reuses a cached asset. */
function writeClipFile(clip: Clip): string {
  const directory = new Directory(Paths.cache, "audio-clips");
  if (directory.exists) directory.delete();
  directory.create();
  const isIos = Platform.OS === "ios";
  const file = new File(directory, `${++clipFileCount}.${isIos ? "caf" : "ogg"}`);
  file.write(isIos ? wrapInCaf(clip) : wrapInOgg(clip));
  return file.uri;
}

function deleteRecording(uri: string): void {
  try {
    const file = new File(uri);
    if (file.exists) file.delete();
  } catch (error) {
    logError("Failed to delete a recording", error);
  }
}

export function createPhoneAudioServices(): AudioServices {
  const player = createSpeechPlayer({
    listPackNames,
    readPackBytes,
    createClipUri: writeClipFile,
    listVoices: getAvailableVoicesAsync,
  });
  return { player, deleteRecording };
}
