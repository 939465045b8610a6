/** The part of AsyncStorage that the app uses. Only the write of a single key is atomic. */
export type Disk = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

const KEY_PREFIX = "daily-do:";
export const ROOT_KEY = `${KEY_PREFIX}root`;
export const DRAFT_KEY = `${KEY_PREFIX}draft`;
export const PAGE_PREFIX = `${KEY_PREFIX}page:`;

/** Runs jobs one after another. A failure reaches its own caller and stops no other job. */
export function createQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return <T>(job: () => Promise<T>): Promise<T> => {
    const result = tail.then(job);
    tail = result.catch(() => undefined);
    return result;
  };
}

/**
 * Every write to the disk, one at a time. iOS keeps the value of a failed write in memory and may
 * flush it with any later one, so after a failed swap the old root is written before anything else.
 */
export function createWriter(disk: Disk) {
  const queue = createQueue();
  let rootToRestore: string | null = null;

  const write = (job: () => Promise<void>) =>
    queue(async () => {
      if (rootToRestore !== null) await disk.setItem(ROOT_KEY, rootToRestore);
      rootToRestore = null;
      await job();
    });

  const swapRoot = (from: string | null, to: string) =>
    write(async () => {
      rootToRestore = from;
      await disk.setItem(ROOT_KEY, to);
      rootToRestore = null;
    });

  return { write, swapRoot };
}

export type Writer = ReturnType<typeof createWriter>;

/** Everything the app has stored, untouched, for someone to repair by hand. */
export async function rawContents(disk: Disk): Promise<string> {
  const contents: Record<string, string | null> = {};
  for (const key of await disk.getAllKeys()) {
    // One unreadable value must not keep the others from being saved.
    if (key.startsWith(KEY_PREFIX)) contents[key] = await disk.getItem(key).catch(() => null);
  }
  return JSON.stringify(contents, null, 1);
}
