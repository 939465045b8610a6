import once from "es-toolkit/compat/once";

/**
 * An immutable list of records in the order they were added, held in pages, and those on shelves.
 * A change copies only what it touches, so whatever is derived from or stored for the rest stays valid.
 */
export type Table<T> = {
  readonly pages: readonly Page<T>[];
  readonly shelves: readonly Shelf<T>[];
  readonly slots: () => Slots;
};

type Shelf<T> = readonly Page<T>[];

/** A removed record leaves a null, so no other record ever moves. */
export type Page<T> = readonly (T | null)[];

/** Shared by every version of a table. An id keeps its slot, so undo puts it back in its place. */
type Slots = { readonly byId: Map<string, number>; next: number };

type Row = { id: string };

const PAGE_ROWS = 64;
const SHELF_PAGES = 64;

function inGroupsOf<T>(size: number, items: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export const onShelves = <P>(pages: readonly P[]) => inGroupsOf(SHELF_PAGES, pages);

function slotsIn(pages: readonly Page<Row>[]) {
  const slots: Slots = { byId: new Map(), next: 0 };
  pages.forEach((page, index) => {
    slots.next = index * PAGE_ROWS;
    for (const row of page) {
      if (row) slots.byId.set(row.id, slots.next);
      slots.next += 1;
    }
  });
  return slots;
}

/** Ids are indexed on first use, which a start or a wake in the background may never come to. */
export const tableOfPages = <T extends Row>(pages: readonly Page<T>[]): Table<T> => ({
  pages,
  shelves: onShelves(pages),
  slots: once(() => slotsIn(pages)),
});

export const tableOf = <T extends Row>(rows: readonly T[]) =>
  tableOfPages<T>(inGroupsOf(PAGE_ROWS, rows));

export function rowById<T>(table: Table<T>, id: string | null | undefined): T | undefined {
  const slot = id == null ? undefined : table.slots().byId.get(id);
  if (slot === undefined) return undefined;
  return table.pages[Math.floor(slot / PAGE_ROWS)]?.[slot % PAGE_ROWS] ?? undefined;
}

export function withRows<T extends Row>(
  table: Table<T>,
  put: readonly T[],
  remove: readonly string[],
): Table<T> {
  const slots = table.slots();
  const pages = [...table.pages] as (T | null)[][];
  const touched = new Set<number>();
  const renew = (index: number) => {
    pages[index] = [...(pages[index] ?? [])];
    touched.add(Math.floor(index / SHELF_PAGES));
  };
  const fill = (slot: number, row: T | null) => {
    const index = Math.floor(slot / PAGE_ROWS);
    while (pages.length <= index) renew(pages.length);
    if (pages[index] === table.pages[index]) renew(index);
    const page = pages[index]!;
    while (page.length < slot % PAGE_ROWS) page.push(null);
    page[slot % PAGE_ROWS] = row;
  };
  for (const id of remove) if (rowById(table, id)) fill(slots.byId.get(id)!, null);
  for (const row of put) {
    if (!slots.byId.has(row.id)) slots.byId.set(row.id, slots.next++);
    fill(slots.byId.get(row.id)!, row);
  }
  const shelves = onShelves(pages).map((shelf, at) =>
    touched.has(at) ? shelf : table.shelves[at]!,
  );
  return { ...table, pages, shelves };
}

/** Computes once for each immutable value: a table, a shelf, a page or a record. */
export function memoize<K extends object, A extends unknown[], V>(
  compute: (key: K, ...rest: A) => V,
) {
  const known = new WeakMap<K, V>();
  return (key: K, ...rest: A) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = compute(key, ...rest)));
    return value;
  };
}

/** One value joined from those of all pages. After a change it looks again only at what changed. */
export function summary<T, V>(
  ofPage: (page: Page<T>, index: number) => V,
  join: (parts: readonly V[]) => V,
) {
  const onPage = memoize(ofPage);
  const onShelf = memoize((shelf: Shelf<T>, at: number) =>
    join(shelf.map((page, index) => onPage(page, at * SHELF_PAGES + index))),
  );
  return memoize((table: Table<T>) => join(table.shelves.map(onShelf)));
}

export const tally = <T>(countOn: (page: Page<T>, index: number) => number) =>
  summary(countOn, (counts) => counts.reduce((sum, count) => sum + count, 0));

const rowsOn = <T>(page: Page<T>) => page.filter((row): row is T => row !== null);

/** The records of the page at this index, each with its slot. */
export const slottedRows = <T>(page: Page<T>, index: number) =>
  rowsOn(page.map((row, at): [T, number] | null => (row ? [row, index * PAGE_ROWS + at] : null)));

export const slotOf = (table: Table<unknown>, id: string) => table.slots().byId.get(id)!;

export const rowCount = tally((page) => rowsOn(page).length);

/** The record that was added last. */
export const lastRow = <T>(table: Table<T>) =>
  table.pages.findLast((page) => page.some(Boolean))?.findLast(Boolean) ?? undefined;

const joinAll = <T>(lists: readonly (readonly T[])[]): T[] => ([] as T[]).concat(...lists);

export const allRows = memoize((table: Table<unknown>) => joinAll(table.pages.map(rowsOn))) as <T>(
  table: Table<T>,
) => readonly T[];

export const rowFilter = <T>(matches: (row: T) => boolean) => ({
  rows: summary<T, readonly T[]>((page) => rowsOn(page).filter(matches), joinAll),
});

type Dated = { date: string };

const latestDateOn = memoize((page: Page<Dated>) =>
  page.reduce((latest, row) => (row && row.date > latest ? row.date : latest), ""),
);

/** The records dated `day` or later, without reading the pages of older history. */
export const rowsSince = <T extends Dated>(table: Table<T>, day: string): T[] =>
  table.pages
    .filter((page) => latestDateOn(page) >= day)
    .flatMap(rowsOn)
    .filter((row) => row.date >= day);

/** The record with the latest date before `day`. */
export function latestBefore<T extends Dated>(table: Table<T>, day: string): T | undefined {
  let best: T | undefined;
  for (const page of [...table.pages].reverse()) {
    if (best && latestDateOn(page) <= best.date) continue;
    for (const row of rowsOn(page)) if (row.date < day && row.date > (best?.date ?? "")) best = row;
  }
  return best;
}

export function groupedBy<T>(rows: readonly T[], keyOf: (row: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return groups;
}
