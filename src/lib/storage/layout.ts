import { dataOf, forEachTable, TABLE_NAMES, type Data, type TableName } from "../rules/data";
import { SCHEMA_VERSION } from "../rules/limits";
import type { Settings } from "../rules/records";
import { inGroupsOf, tableOfPages, type Page } from "../rules/table";
import { PAGE_PREFIX, type Disk } from "./disk";

// The root lists each table's shelves, a shelf lists up to 64 pages, and a page holds up to 64
// records. Shelves and pages are never overwritten, so one write of the root commits a change,
// and that change writes as much after ten years as on the first day.

const SHELF_PAGES = 64;

/** A stored value's number and length. The length shows a cut or swapped value. */
type Ref = readonly [number: number, length: number];
type Root = { schemaVersion: number; settings: Settings; tables: Record<TableName, Ref[]> };
type TableRefs = { pages: Ref[]; shelves: Ref[] };

/** Data, and where each part of it lies on the disk. */
export type Stored = { data: Data; refs: Record<TableName, TableRefs> };

export class NewerDataError extends Error {
  override name = "NewerDataError";
}
export class DamagedDataError extends Error {
  override name = "DamagedDataError";
}

const keyOf = ([number]: Ref) => PAGE_PREFIX + number;

export const liveKeys = ({ refs }: Stored) =>
  TABLE_NAMES.flatMap((name) => [...refs[name].pages, ...refs[name].shelves]).map(keyOf);

export async function readStored(disk: Disk, rootText: string): Promise<Stored> {
  const { schemaVersion, settings, tables } = JSON.parse(rootText) as Root;
  if (schemaVersion > SCHEMA_VERSION) throw new NewerDataError();
  if (!(schemaVersion >= 1) || typeof settings.lastOpenedAt !== "string") {
    throw new DamagedDataError();
  }

  async function readAll<T>(refs: Record<TableName, Ref[]>) {
    const keys = TABLE_NAMES.flatMap((name) => refs[name].map(keyOf));
    const values = new Map(keys.length ? await disk.multiGet(keys) : []);
    return forEachTable((name) =>
      refs[name].map((ref) => {
        const text = values.get(keyOf(ref));
        if (text?.length !== ref[1]) throw new DamagedDataError();
        return JSON.parse(text) as T;
      }),
    );
  }

  const shelves = await readAll<Ref[]>(tables);
  const pageRefs = forEachTable((name) => shelves[name].flat());
  const pages = await readAll<Page<{ id: string }>>(pageRefs);
  return {
    data: dataOf((name) => tableOfPages(pages[name]), { ...settings, schemaVersion }),
    refs: forEachTable((name) => ({ pages: pageRefs[name], shelves: tables[name] })),
  };
}

/** The values to write so that the disk holds `data`, and the keys that this makes obsolete. */
export function layOut(data: Data, before: Stored | null, nextNumber: () => number) {
  const entries: [string, string][] = [];
  const retired: string[] = [];

  function restack<T>(
    items: readonly T[],
    oldRefs: Ref[],
    isSame: (item: T, at: number) => boolean,
  ) {
    const refs = items.map((item, index): Ref => {
      if (oldRefs[index] && isSame(item, index)) return oldRefs[index];
      const text = JSON.stringify(item);
      const ref: Ref = [nextNumber(), text.length];
      entries.push([keyOf(ref), text]);
      return ref;
    });
    retired.push(...oldRefs.filter((ref, index) => ref !== refs[index]).map(keyOf));
    return refs;
  }

  const refs = forEachTable((name): TableRefs => {
    if (before?.data[name] === data[name]) return before.refs[name];
    const old = before?.refs[name] ?? { pages: [], shelves: [] };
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
  const root: Root = { schemaVersion: SCHEMA_VERSION, settings: data.settings, tables };
  return { stored: { data, refs }, rootText: JSON.stringify(root), entries, retired };
}
