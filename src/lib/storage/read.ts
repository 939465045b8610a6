import { dataOf, forEachTable, type Data, type TableName } from "../rules/data";
import { SCHEMA_VERSION } from "../rules/limits";
import type { Settings } from "../rules/records";
import { onShelves, tableOfPages } from "../rules/table";
import { checksum, isSealed, parsed } from "./checksum";
import { DRAFT_KEY, ROOT_COPY_KEY, ROOT_KEY } from "./disk";
import { keyOf, refTo, type Ref, type Root, type Stored, type StoredPage } from "./layout";
import { looksWhole, strayPages } from "./salvage";

export class NewerDataError extends Error {
  override name = "NewerDataError";
}

export type Reading = {
  data: Data;
  /** What of that is on the disk in today's format. The next save writes the rest. */
  stored: Stored;
  /** The keys whose values are not what was written. */
  damaged: string[];
  lost: (TableName | "settings" | "drafts")[];
};

function rootIn(text = "") {
  const root = parsed<Root>(text);
  const isVersion1 =
    root?.schemaVersion === 1 &&
    !("checksum" in root) &&
    root.settings &&
    root.tables &&
    looksWhole(text);
  return isVersion1 || isSealed(text) ? root : undefined;
}

/** The records in these stored values: all that are whole, whatever else is damaged. */
export function readValues(values: ReadonlyMap<string, string>, blank: Settings): Reading {
  if ((parsed<Root>(values.get(ROOT_KEY))?.schemaVersion ?? 0) > SCHEMA_VERSION)
    throw new NewerDataError();
  const [main, copy] = [ROOT_KEY, ROOT_COPY_KEY].map((key) => rootIn(values.get(key)));
  const root = main ?? copy;
  const damaged = [
    ...(main ? [] : [ROOT_KEY]),
    ...(copy || !values.has(ROOT_COPY_KEY) ? [] : [ROOT_COPY_KEY]),
  ];
  const lost = new Set<Reading["lost"][number]>(root ? [] : ["settings"]);
  if (root?.hasDrafts && !values.has(DRAFT_KEY)) lost.add("drafts");

  /** Version 1 stored only a value's length. */
  function read<T>(ref: Ref) {
    const [, length, sum] = ref;
    const text = values.get(keyOf(ref));
    const isWhole =
      text?.length === length && (sum === undefined ? looksWhole(text) : checksum(text) === sum);
    const value = isWhole ? parsed<T>(text) : undefined;
    if (!value) damaged.push(keyOf(ref));
    return value;
  }

  function readTable(name: TableName) {
    const shelves = root?.tables[name];
    const listed = shelves?.map((shelf) =>
      read<Ref[]>(shelf)?.map((ref): StoredPage => {
        const rows = read<StoredPage["rows"]>(ref);
        if (!rows) lost.add(name);
        return rows
          ? { rows, ref: ref[2] === undefined ? refTo(ref[0], values.get(keyOf(ref))!) : ref }
          : { rows: [] };
      }),
    ) ?? [undefined];
    const gap = listed.indexOf(undefined);
    // A shelf is written after its pages, so any later page is from a save that never committed.
    const before = main && shelves ? Math.max(...shelves.map(([number]) => number)) : Infinity;
    if (gap >= 0)
      listed[gap] = strayPages(
        values,
        name,
        listed.flatMap((pages) => pages ?? []),
        before,
      );
    const pages = listed.flatMap((some) => some ?? []);
    const isCurrent = gap < 0 && root?.schemaVersion !== 1 && pages.every(({ ref }) => ref);
    const refs = onShelves(pages.map(({ ref }) => ref)).map((some, at) => ({
      pages: some,
      ref: isCurrent ? shelves![at] : undefined,
    }));
    return { table: tableOfPages(pages.map(({ rows }) => rows)), refs };
  }

  const tables = forEachTable(readTable);
  // With no root, the version is unknown. Version 1's migrations leave later data as it is.
  const data = dataOf((name) => tables[name].table, {
    ...(root?.settings ?? blank),
    schemaVersion: root?.schemaVersion ?? 1,
  });
  return {
    data,
    stored: { data, refs: forEachTable((name) => tables[name].refs) },
    damaged,
    lost: [...lost],
  };
}
