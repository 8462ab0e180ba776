import { setStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import type { Sharing } from "@/lib/platform/types";
import { showStandInNotice } from "./stand-in-notice";

export const browserSharing: Sharing = {
  async shareText(text) {
    await setStringAsync(text);
    showStandInNotice("share");
  },

  shareJsonFile(fileName, json) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    return file ? { byteLength: file.size, readText: () => file.text() } : null;
  },
};
