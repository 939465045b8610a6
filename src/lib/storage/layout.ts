import { forEachTable, TABLE_NAMES, type Data, type TableName } from "../rules/data";
import { SCHEMA_VERSION } from "../rules/limits";
import type { Settings } from "../rules/records";
import { inGroupsOf, type Page } from "../rules/table";
import { checksum, seal } from "./checksum";
import { PAGE_PREFIX } from "./disk";

// The root lists each table's shelves, a shelf lists up to 64 pages, and a page holds up to 64
// records. Shelves and pages are never overwritten, so one write of the root commits a change,
// and that change writes as much after ten years as on the first day.

const SHELF_PAGES = 64;

/** A stored value, as the one above it knows it. Version 1 had no checksum. */
export type Ref = readonly [number: number, length: number, checksum?: number];
export type Root = {
  schemaVersion: number;
  settings: Settings;
  /** So that their loss is noticed too. */
  hasDrafts?: boolean;
  tables: Partial<Record<TableName, Ref[]>>;
};

/** A page with no `ref`, and a table with pages but no shelves, are still to be written. */
export type StoredPage = { rows: Page<{ id: string }>; ref?: Ref };
type TableRefs = { pages: (Ref | undefined)[]; shelves: Ref[] };

/** Data, and where each part of it lies on the disk. */
export type Stored = { data: Data; refs: Record<TableName, TableRefs> };

export const keyOf = ([number]: Ref) => PAGE_PREFIX + number;
export const refTo = (number: number, text: string): Ref => [number, text.length, checksum(text)];

export const liveKeys = ({ refs }: Stored) =>
  TABLE_NAMES.flatMap((name) => [...refs[name].pages, ...refs[name].shelves]).flatMap((ref) =>
    ref ? keyOf(ref) : [],
  );

/** The values to write so that the disk holds `data`, and the keys that this makes obsolete. */
export function layOut(
  data: Data,
  before: Stored | null,
  nextNumber: () => number,
  hasDrafts = false,
) {
  const entries: [string, string][] = [];
  const retired: Ref[] = [];

  function restack<T>(
    items: readonly T[],
    oldRefs: (Ref | undefined)[],
    isSame: (item: T, at: number) => boolean,
  ) {
    const refs = items.map((item, index): Ref => {
      if (oldRefs[index] && isSame(item, index)) return oldRefs[index];
      const text = JSON.stringify(item);
      const ref = refTo(nextNumber(), text);
      entries.push([keyOf(ref), text]);
      return ref;
    });
    retired.push(...oldRefs.filter((ref, index): ref is Ref => !!ref && ref !== refs[index]));
    return refs;
  }

  const refs = forEachTable((name): TableRefs => {
    const old = before?.refs[name] ?? { pages: [], shelves: [] };
    if (before?.data[name] === data[name] && old.shelves.length) return old;
    const oldShelves = inGroupsOf(SHELF_PAGES, old.pages);
    const pages = restack<unknown>(
      data[name].pages,
      old.pages,
      (page, at) => page === before?.data[name].pages[at],
    );
    const shelves = restack(
      inGroupsOf(SHELF_PAGES, pages),
      old.shelves,
      (shelf, at) =>
        shelf.length === oldShelves[at]?.length &&
        shelf.every((ref, index) => ref === oldShelves[at]?.[index]),
    );
    return { pages, shelves };
  });

  const tables = forEachTable((name) => refs[name].shelves);
  const root: Root = { schemaVersion: SCHEMA_VERSION, settings: data.settings, hasDrafts, tables };
  const growth =
    entries.reduce((sum, [, text]) => sum + text.length, 0) -
    retired.reduce((sum, [, length]) => sum + length, 0);
  return {
    stored: { data, refs },
    rootText: seal(JSON.stringify(root)),
    entries,
    retired: retired.map(keyOf),
    growth,
  };
}
