import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Files } from "./files";

const EXPORTS = "exports";
/** Where expo-document-picker puts its copy of a chosen file. */
const IMPORTS = "DocumentPicker";

export const systemFiles: Files = {
  async save(name, text) {
    const file = new File(Paths.cache, EXPORTS, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },

  async choose() {
    // No filter by type: mail and cloud apps often label JSON as something else.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { size: file.size, read: () => file.bytes() };
  },

  async clearCopies() {
    for (const name of [EXPORTS, IMPORTS]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
