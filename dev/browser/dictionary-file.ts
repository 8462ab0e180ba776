import { importDatabaseFromAssetAsync, openDatabaseAsync } from "expo-sqlite";
import manifest from "@/generated/dictionary-manifest.json";
import assetId from "@/generated/dictionary.db";
import type { DatabaseOpener } from "@/lib/platform/sqlite-dictionary";

const DATABASE_NAME = "dictionary.db";
const IMPORTED_HASH_KEY = "importedDictionaryHash";

/** Keeps one copy in the browser's private file system, and overwrites it when the content changes. */
export const openBrowserDatabase: DatabaseOpener = async ({ forceCopy }) => {
  const forceOverwrite =
    forceCopy || localStorage.getItem(IMPORTED_HASH_KEY) !== manifest.contentHash;
  await importDatabaseFromAssetAsync(DATABASE_NAME, { assetId, forceOverwrite });
  localStorage.setItem(IMPORTED_HASH_KEY, manifest.contentHash);
  return openDatabaseAsync(DATABASE_NAME);
};
