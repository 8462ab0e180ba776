import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import manifest from "@/generated/dictionary-manifest.json";
import dictionaryAssetId from "@/generated/dictionary.db";
import type { DatabaseOpener } from "./sqlite-dictionary";

async function copyBundledDatabase(destination: File): Promise<void> {
  const asset = await Asset.fromModule(dictionaryAssetId).downloadAsync();
  const source = new File(asset.localUri ?? asset.uri);
  if (!source.uri.startsWith(Paths.cache.uri)) return source.copy(destination);
  // Android has extracted the asset to the cache. Moving it avoids storing it a third time.
  asset.downloaded = false;
  return source.move(destination);
}

/** The copy is in the cache directory, which device backups exclude. */
export const openBundledDatabase: DatabaseOpener = async ({ forceCopy }) => {
  const directory = new Directory(Paths.cache, "dictionary");
  const file = new File(directory, `${manifest.contentHash}.db`);
  if (forceCopy || !file.exists || file.size !== manifest.byteLength) {
    // Also removes the copies of earlier releases.
    if (directory.exists) directory.delete();
    directory.create();
    await copyBundledDatabase(file);
  }
  return openDatabaseAsync(file.name, { useNewConnection: true }, directory.uri);
};
