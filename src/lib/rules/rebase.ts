import isEqual from "es-toolkit/compat/isEqual";

/** A form's values, and what they were before the user changed any. */
export type Edit<V> = { base: V; values: V };

type Row = { id: string };

const isRows = (value: unknown): value is Row[] =>
  Array.isArray(value) && value.every((row) => typeof row?.id === "string");

function rebaseRows(base: Row[], mine: Row[], saved: Row[]): Row[] {
  const find = (rows: Row[], { id }: Row) => rows.find((row) => row.id === id);
  return [
    ...mine.flatMap((row) => (isEqual(row, find(base, row)) ? (find(saved, row) ?? []) : row)),
    ...saved.filter((row) => !find(base, row) && !find(mine, row)),
  ];
}

function rebaseField(base: unknown, mine: unknown, saved: unknown) {
  if (isEqual(base, mine)) return saved;
  return isRows(base) && isRows(mine) && isRows(saved) ? rebaseRows(base, mine, saved) : mine;
}

/**
 * The user's changes, laid over a record that has changed beneath them. Whatever they left alone
 * follows the record: field by field, and in a list of rows with ids, row by row.
 */
export function rebase<V extends object>({ base, values }: Edit<V>, saved: V): V {
  const keys = Object.keys(saved) as (keyof V)[];
  return Object.fromEntries(
    keys.map((key) => [key, rebaseField(base[key], values[key], saved[key])]),
  ) as V;
}
