import type { Asset } from "expo-asset";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { getPackAsset } from "./pack-assets";

export const MAX_EXTRACTED_PACKS = 12;

const pendingFiles = new Map<string, Promise<File>>();

function deleteOldestFiles(directory: Directory, keptCount: number): void {
  const files = directory.list().filter((item) => item instanceof File);
  files.sort((a, b) => (b.lastModified ?? 0) - (a.lastModified ?? 0));
  for (const file of files.slice(keptCount)) file.delete();
}

/** iOS reads a pack inside the app bundle. Android must first extract it from the APK. */
async function resolvePackFile(asset: Asset): Promise<File> {
  const directory = new Directory(Paths.cache, "audio-packs");
  const extractedFile = new File(directory, `${asset.hash}.pack`);
  if (extractedFile.exists) return extractedFile;

  await asset.downloadAsync();
  const source = new File(asset.localUri ?? asset.uri);
  if (!source.uri.startsWith(Paths.cache.uri)) return source;
  // expo-asset never deletes its copies, so they move to a directory of bounded size.
  asset.downloaded = false;
  directory.create({ idempotent: true });
  deleteOldestFiles(directory, MAX_EXTRACTED_PACKS - 1);
  await source.move(extractedFile);
  return extractedFile;
}

/** Concurrent reads of one pack share one extraction. */
function getPackFile(packName: string): Promise<File> {
  const pendingFile =
    pendingFiles.get(packName) ??
    resolvePackFile(getPackAsset(packName)).finally(() => pendingFiles.delete(packName));
  pendingFiles.set(packName, pendingFile);
  return pendingFile;
}

export async function readPackBytes(
  packName: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  // The default mode also asks for write access, which the iOS app bundle refuses.
  const handle = (await getPackFile(packName)).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}
