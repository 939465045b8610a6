import type { Data } from "../rules/data";
import { PAGE_PREFIX, ROOT_KEY, type Disk, type Writer } from "./disk";
import { DamagedDataError, layOut, liveKeys, readStored, type Stored } from "./layout";

/** Loads and saves all records. A save is all or nothing; callers make one at a time. */
export function createDatabase(disk: Disk, { write, swapRoot }: Writer) {
  let stored: Stored | null = null;
  let rootText: string | null = null;
  let unsavedBlank: Data | null = null;
  let lastNumber = 0;
  const orphans = new Set<string>();

  async function listPages() {
    const keys = (await disk.getAllKeys()).filter((key) => key.startsWith(PAGE_PREFIX));
    for (const key of keys)
      lastNumber = Math.max(lastNumber, Number(key.slice(PAGE_PREFIX.length)) || 0);
    return keys;
  }

  /** A failed sweep only leaves unused values, which the next one removes. */
  function sweep(more: readonly string[] = []) {
    for (const key of more) orphans.add(key);
    const keys = [...orphans];
    if (keys.length === 0) return Promise.resolve();
    orphans.clear();
    return write(() => disk.multiRemove(keys)).catch(() => keys.forEach((key) => orphans.add(key)));
  }

  /** Gives `blank` on a fresh install. Throws if anything is unreadable, and writes nothing. */
  async function load(blank: Data): Promise<Data> {
    const keys = await listPages();
    rootText = await disk.getItem(ROOT_KEY);
    if (rootText === null) {
      if (keys.length) throw new DamagedDataError();
      return (unsavedBlank = blank);
    }
    stored = await readStored(disk, rootText);
    const live = new Set(liveKeys(stored));
    for (const key of keys) if (!live.has(key)) orphans.add(key);
    return stored.data;
  }

  async function commit(data: Data, alsoRetired: readonly string[] = []) {
    const next = layOut(data, stored, () => ++lastNumber);
    try {
      if (next.entries.length) await write(() => disk.multiSet(next.entries));
      await swapRoot(rootText, next.rootText);
    } catch (error) {
      // Any write puts the old root back first. With no old root, the new one may yet surface.
      await write(async () => {}).catch(() => undefined);
      if (rootText !== null) await sweep(next.entries.map(([key]) => key));
      throw error;
    }
    ({ stored, rootText } = next);
    void sweep([...next.retired, ...alsoRetired]);
  }

  /** Without a successful load, this replaces whatever is on the disk. */
  async function save(data: Data) {
    // Pages with no root mean damage, so a root goes down before the first page.
    if (unsavedBlank && !stored) await commit(unsavedBlank);
    // What a killed save left behind may be taking the room that this one needs.
    void sweep();
    await commit(data, stored ? [] : await listPages());
  }

  return { load, save };
}
