import type { Disk } from "@/lib/storage/disk";

export type Platform = "android" | "ios" | "web";

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;
const ROOM = { android: 256 * 1024 * 1024, ios: Infinity, web: 5_200_000 };

const FULL = {
  android: "database or disk is full (code 13 SQLITE_FULL)",
  ios: "Failed to write value.Error Domain=NSCocoaErrorDomain Code=640",
  web: "Setting the value exceeded the quota.",
};

export type Fault = "fail" | "kill";

/**
 * AsyncStorage as each platform has it. `multiSet` is one transaction only on Android. Android
 * cannot read back a row over 2 MB. iOS keeps the value of a failed write, serves it to reads and
 * flushes it with the next write that succeeds.
 */
export class FakeDisk {
  readonly values: Map<string, string>;
  writes = 0;
  bytesWritten = 0;
  /** Decides the fate of each write, by its number since the last `reset`. */
  fault: (write: number, key: string) => Fault | undefined = () => undefined;
  failReads = false;
  /** Awaited before each call, to make the disk slow. */
  delay: (call: "read" | "write", key: string) => Promise<void> | undefined = () => undefined;
  isKilled = false;
  private process = 0;
  private unflushed = new Map<string, string>();
  private used = 0;
  private room: number;

  constructor(
    readonly platform: Platform,
    values: Iterable<[string, string]> = [],
  ) {
    this.values = new Map(values);
    this.room = ROOM[platform];
    for (const value of this.values.values()) this.used += value.length;
  }

  reset(fault: FakeDisk["fault"] = () => undefined) {
    Object.assign(this, { writes: 0, bytesWritten: 0, fault });
  }

  /** Leaves no room for anything more. */
  fill() {
    this.room = this.used;
  }

  private store(key: string, value: string | null) {
    this.used += (value?.length ?? 0) - (this.values.get(key)?.length ?? 0);
    if (value === null) this.values.delete(key);
    else this.values.set(key, value);
  }

  private atomically(entries: (readonly [string, string | null])[]) {
    const growth = entries.reduce(
      (sum, [key, value]) => sum + (value?.length ?? 0) - (this.values.get(key)?.length ?? 0),
      0,
    );
    const fault = this.fault(++this.writes, entries[0]?.[0] ?? "");
    if (fault === "kill") this.isKilled = true;
    if (this.isKilled) return;
    const isFull = growth > 0 && this.used + growth > this.room;
    if (fault === "fail" || isFull) {
      // Only short values share the manifest that iOS keeps in memory.
      if (this.platform === "ios")
        for (const [key, value] of entries)
          if (value !== null && (!isFull || value.length <= 1024)) this.unflushed.set(key, value);
      throw new Error(isFull ? FULL[this.platform] : "The disk refused the write");
    }
    for (const [key, value] of [...this.unflushed, ...entries]) this.store(key, value);
    for (const [, value] of entries) this.bytesWritten += Buffer.byteLength(value ?? "");
    this.unflushed.clear();
  }

  private read(key: string) {
    const value = this.unflushed.get(key) ?? this.values.get(key) ?? null;
    if (this.failReads) throw new Error("The disk refused the read");
    if (this.platform === "android" && Buffer.byteLength(value ?? "") > ANDROID_ROW_BYTES)
      throw new Error("Row too big");
    return value;
  }

  /** A new process. The calls of every earlier one never return. */
  open(): Disk {
    const mine = ++this.process;
    this.isKilled = false;
    this.unflushed.clear();
    const call = async <T>(kind: "read" | "write", key: string, work: () => T): Promise<T> => {
      await this.delay(kind, key);
      const isAlive = () => mine === this.process && !this.isKilled;
      const result = isAlive() ? work() : undefined;
      return isAlive() ? (result as T) : new Promise<T>(() => {});
    };
    const write = (entries: (readonly [string, string | null])[]) =>
      call("write", entries[0]?.[0] ?? "", () => {
        if (this.platform === "android") return this.atomically(entries);
        for (const entry of entries) if (!this.isKilled) this.atomically([entry]);
      });
    return {
      getAllKeys: () => call("read", "", () => [...this.values.keys()]),
      getItem: (key) => call("read", key, () => this.read(key)),
      multiGet: (keys) => call("read", "", () => keys.map((key) => [key, this.read(key)] as const)),
      setItem: (key, value) => write([[key, value]]),
      multiSet: write,
      multiRemove: (keys) => write(keys.map((key) => [key, null])),
    };
  }
}
