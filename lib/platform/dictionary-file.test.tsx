import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { openBundledDatabase } from "./dictionary-file";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("@/generated/dictionary-manifest.json", () => ({
  contentHash: "current",
  byteLength: 8,
}));

const directory = new Directory(Paths.cache, "dictionary");
const fromModule = jest.spyOn(Asset, "fromModule");

function writeFile(parent: Directory, name: string, content: string) {
  const file = new File(parent, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

async function openWithAssetIn(parent: Directory) {
  const localUri = writeFile(parent, "asset.db", "database").uri;
  fromModule.mockReturnValue({ downloadAsync: () => Promise.resolve({ localUri }) } as Asset);
  await openBundledDatabase({ forceCopy: false });
  return directory.list().map((file) => [file.name, (file as File).textSync()]);
}

beforeEach(() => {
  if (directory.exists) directory.delete();
});

test.each([
  ["of an earlier release", "previous.db"],
  ["that is incomplete", "current.db"],
])("a copy %s is replaced", async (_description, name) => {
  writeFile(directory, name, "data");
  expect(await openWithAssetIn(Paths.document)).toEqual([["current.db", "database"]]);
});

test("a complete copy is reused", async () => {
  writeFile(directory, "current.db", "existing");
  expect(await openWithAssetIn(Paths.document)).toEqual([["current.db", "existing"]]);
});

test("an asset extracted to the cache is moved instead of copied", async () => {
  await openWithAssetIn(Paths.cache);
  expect(new File(Paths.cache, "asset.db").exists).toBe(false);
});
