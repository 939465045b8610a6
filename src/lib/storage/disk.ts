/** The part of AsyncStorage that the app uses. Only the write of a single key is atomic. */
export type Disk = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

export const KEY_PREFIX = "daily-do:";
export const ROOT_KEY = `${KEY_PREFIX}root`;
export const DRAFT_KEY = `${KEY_PREFIX}draft`;
export const PAGE_PREFIX = `${KEY_PREFIX}page:`;
export const ROOT_COPY_KEY = `${KEY_PREFIX}copy-of-root`;
export const SPARE_DRAFT_KEY = `${KEY_PREFIX}spare-draft`;
export const DAMAGED_PREFIX = `${KEY_PREFIX}damaged:`;
export const RESERVE_KEY = `${KEY_PREFIX}reserve`;

/** 0 for a key that is no page's or shelf's. */
export const pageNumberOf = (key: string) =>
  (key.startsWith(PAGE_PREFIX) && Number(key.slice(PAGE_PREFIX.length))) || 0;

/** A read that merely fails is no sign of damage. */
export const retried = <T>(read: () => Promise<T>) => read().catch(read).catch(read);
