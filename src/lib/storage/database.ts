import type { Data } from "../rules/data";
import {
  DAMAGED_PREFIX,
  DRAFT_KEY,
  pageNumberOf,
  RESERVE_KEY,
  retried,
  ROOT_COPY_KEY,
  ROOT_KEY,
  type Disk,
} from "./disk";
import { layOut, liveKeys, type Stored } from "./layout";
import { readValues, type Reading } from "./read";
import { isFull } from "./reserve";
import type { Writer } from "./writer";

/** Loads and saves all records. A save is all or nothing; callers make one at a time. */
export function createDatabase(disk: Disk, writer: Writer) {
  const { write, swapRoot, reserve } = writer;
  let stored: Stored | null = null;
  let rootText: string | null = null;
  let unsavedBlank: Data | null = null;
  let lastNumber = 0;
  const orphans = new Set<string>();
  /** Unused once the next save has committed, and not before. */
  let obsolete: string[] = [];

  async function listKeys() {
    const keys = await disk.getAllKeys();
    for (const key of keys) lastNumber = Math.max(lastNumber, pageNumberOf(key));
    reserve.isHeld = keys.includes(RESERVE_KEY);
    return { keys, pages: keys.filter(pageNumberOf) };
  }

  /** A failed sweep only leaves unused values, which the next one removes. */
  const sweep = () =>
    write(async () => {
      const keys = [...orphans];
      if (keys.length) await disk.multiRemove(keys);
      for (const key of keys) orphans.delete(key);
    });

  /** Gives `blank` on a fresh install. Throws if reading keeps failing, and writes nothing. */
  async function load(blank: Data): Promise<Omit<Reading, "stored">> {
    const { keys, pages } = await retried(listKeys);
    const entries = await retried(() => disk.multiGet([ROOT_KEY, ROOT_COPY_KEY, ...pages]));
    const values = new Map(entries.filter((entry): entry is [string, string] => entry[1] !== null));
    if (values.size === 0) return { data: (unsavedBlank = blank), damaged: [], lost: [] };
    if (keys.includes(DRAFT_KEY)) values.set(DRAFT_KEY, "");
    const reading = readValues(values, blank.settings);
    [stored, rootText] = [reading.stored, values.get(ROOT_KEY) ?? null];
    const live = new Set(liveKeys(stored));
    obsolete = pages.filter((key) => !live.has(key));
    // With no root to go by, a page that could not be placed may be a damaged one.
    for (const key of [...reading.damaged, ...(reading.lost.includes("settings") ? obsolete : [])])
      writer.keepDamaged(values.get(key));
    if (reading.damaged.length === 0 && reading.data.settings.schemaVersion > 1)
      obsolete.forEach((key) => orphans.add(key));
    return reading;
  }

  async function commit(next: ReturnType<typeof layOut>) {
    try {
      if (next.entries.length) await write(() => disk.multiSet(next.entries));
      await swapRoot(rootText, next.rootText);
    } catch (error) {
      // The sweep puts the old root back first. With no old root, the new one may yet surface.
      if (rootText !== null) for (const [key] of next.entries) orphans.add(key);
      await sweep().catch(() => {});
      throw error;
    }
    ({ stored, rootText } = next);
    write(() => disk.setItem(ROOT_COPY_KEY, next.rootText)).catch(() => {});
    for (const key of [...next.retired, ...obsolete.splice(0)]) orphans.add(key);
    sweep().catch(() => {});
  }

  const laidOut = (data: Data) => layOut(data, stored, () => ++lastNumber, writer.hasDrafts);

  /**
   * Without a successful load, this replaces whatever is on the disk. On a full disk the reserve is
   * room to work in. A change that `canWait` for room must leave it whole.
   */
  async function save(data: Data, canWait: boolean) {
    // Pages with no root mean damage, so a root goes down before the first page.
    if (unsavedBlank && !stored) await commit(laidOut(unsavedBlank));
    if (!stored) obsolete = (await listKeys()).pages;
    // What a killed save left behind may be taking the room that this one needs.
    if (orphans.size) sweep().catch(() => {});
    if (canWait && !reserve.isHeld) await reserve.hold();
    const next = laidOut(data);
    try {
      await commit(next);
    } catch (error) {
      if (!isFull(error) || !reserve.couldMakeRoomFor(next.growth)) throw error;
      if (canWait) await reserve.hold(Math.max(0, next.growth));
      await reserve.release();
      await commit(laidOut(data));
    }
    if (!reserve.isHeld) reserve.hold().catch(() => {});
  }

  /** Removes whatever is left of earlier records, and rejects if it cannot. */
  async function purge() {
    await sweep();
    for (const key of await disk.getAllKeys()) if (key.startsWith(DAMAGED_PREFIX)) orphans.add(key);
    await sweep();
  }

  /** For when nothing else can be opened. */
  const chosenLanguage = async () =>
    /"locale":"([\w-]+)"/.exec((await disk.getItem(ROOT_KEY).catch(() => "")) ?? "")?.[1];

  return { load, save, purge, chosenLanguage };
}
