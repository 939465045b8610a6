import { getDocumentAsync } from "expo-document-picker";

import type { Files } from "./files";

const DOWNLOAD_START_MS = 60_000;

export const systemFiles: Files = {
  async save(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },

  async choose() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return { size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  async clearCopies() {},
};
