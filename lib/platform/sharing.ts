import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Sharing } from "./types";

export const systemSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareJsonFile(fileName, json) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },

  async pickFile() {
    // Messaging apps often drop the JSON media type, so every type is offered.
    const result = await getDocumentAsync({ type: "*/*" });
    if (result.canceled) return null;
    const file = new File(result.assets[0].uri);
    return { byteLength: file.size, readText: () => file.text() };
  },
};
