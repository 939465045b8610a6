import { forEachTable, TABLE_NAMES, type Data, type TableName } from "../rules/data";
import { SCHEMA_VERSION } from "../rules/limits";
import type { Settings } from "../rules/records";
import type { Page } from "../rules/table";
import { checksum, seal } from "./checksum";
import { PAGE_PREFIX } from "./disk";

// The root lists each table's shelves, a shelf lists up to 64 pages, and a page holds up to 64
// records. Shelves and pages are never overwritten, so one write of the root commits a change,
// and that change writes as much after ten years as on the first day.

/** A stored value, as the one above it knows it. Version 1 had no checksum. */
export type Ref = readonly [number: number, length: number, checksum?: number];
export type Root = {
  schemaVersion: number;
  settings: Settings;
  /** So that their loss is noticed too. */
  hasDrafts?: boolean;
  tables: Partial<Record<TableName, Ref[]>>;
};

/** A page or a shelf with no `ref` is still to be written. */
export type StoredPage = { rows: Page<{ id: string }>; ref?: Ref };
type StoredShelf = { pages: (Ref | undefined)[]; ref?: Ref };

/** Data, and where each part of it lies on the disk. */
export type Stored = { data: Data; refs: Record<TableName, StoredShelf[]> };

export const keyOf = ([number]: Ref) => PAGE_PREFIX + number;
export const refTo = (number: number, text: string): Ref => [number, text.length, checksum(text)];

/** The values of a shelf that do not stay in the `next` version of it. */
const refsOn = ({ pages, ref }: StoredShelf, next?: StoredShelf) =>
  [...pages.filter((page, index) => page !== next?.pages[index]), ref].filter((one) => !!one);

export const liveKeys = ({ refs }: Stored) =>
  TABLE_NAMES.flatMap((name) => refs[name]).flatMap((shelf) => refsOn(shelf).map(keyOf));

/** The values to write so that the disk holds `data`, and the keys that this makes obsolete. */
export function layOut(
  data: Data,
  before: Stored | null,
  nextNumber: () => number,
  hasDrafts = false,
) {
  const entries: [string, string][] = [];
  const retired: Ref[] = [];

  function store(value: unknown) {
    const text = JSON.stringify(value);
    const ref = refTo(nextNumber(), text);
    entries.push([keyOf(ref), text]);
    return ref;
  }

  const refs = forEachTable((name) => {
    const shelves = data[name].shelves.map((shelf, at): StoredShelf => {
      const [old, held] = [before?.refs[name][at], before?.data[name].shelves[at]];
      if (old?.ref && shelf === held) return old;
      const pages = shelf.map(
        (page, index) => (page === held?.[index] && old?.pages[index]) || store(page),
      );
      return { pages, ref: store(pages) };
    });
    before?.refs[name].forEach((old, at) => {
      if (old !== shelves[at]) retired.push(...refsOn(old, shelves[at]));
    });
    return shelves;
  });

  const tables = forEachTable((name) => refs[name].map(({ ref }) => ref!));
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
