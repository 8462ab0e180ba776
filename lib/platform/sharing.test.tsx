import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { systemSharing } from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

test("a shared file reads back unchanged when picked", async () => {
  await systemSharing.shareJsonFile("backup.json", '{"text":"ស្ពាន"}');
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: "backup.json", lastModified: 0 }],
  });
  expect(await (await systemSharing.pickFile())?.readText()).toBe('{"text":"ស្ពាន"}');
});

test("a cancelled picker gives null", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await systemSharing.pickFile()).toBeNull();
});
