import { checksum } from "./checksum";
import { DAMAGED_PREFIX, ROOT_KEY, type Disk } from "./disk";
import { createReserve } from "./reserve";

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
  /** What must be on the disk before anything else is written. */
  const first = new Map<string, string>();

  const write = (job: () => Promise<void>) =>
    queue(async () => {
      for (const [key, text] of first) {
        await disk.setItem(key, text);
        first.delete(key);
      }
      await job();
    });

  const swapRoot = (from: string | null, to: string) =>
    write(async () => {
      if (from !== null) first.set(ROOT_KEY, from);
      await disk.setItem(ROOT_KEY, to);
      first.delete(ROOT_KEY);
    });

  /** Damaged text goes where no later write or sweep will touch it. */
  function keepDamaged(text: string | undefined) {
    if (text) first.set(DAMAGED_PREFIX + checksum(text), text);
  }

  return { write, swapRoot, keepDamaged, reserve: createReserve(disk, write), hasDrafts: false };
}

export type Writer = ReturnType<typeof createWriter>;
