import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { systemFiles } from "./system-files";

jest.mock("expo-document-picker");
jest.mock("expo-sharing");

test("a saved file is shared, can be chosen and read back, and goes with the cached copies", async () => {
  await systemFiles.save("backup.json", '{"text":"买菜"}');
  const [uri] = jest.mocked(shareAsync).mock.calls[0]!;
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: "backup.json", lastModified: 0 }],
  });
  const chosen = await systemFiles.choose();
  expect([chosen?.size, Buffer.from(await chosen!.read()).toString()]).toEqual([
    17,
    '{"text":"买菜"}',
  ]);
  await systemFiles.clearCopies();
  expect(new File(uri).exists).toBe(false);
});

test("cancelling the picker chooses nothing", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await systemFiles.choose()).toBeNull();
});
