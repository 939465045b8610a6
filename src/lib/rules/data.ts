import { isoOf } from "./calendar";
import { SCHEMA_VERSION } from "./limits";
import type * as records from "./records";
import { rowById, tableOf, withRows, type Table } from "./table";
import { dayAt } from "./zone";

export type Rows = {
  oneThings: records.OneThing;
  sparks: records.Spark;
  routines: records.Routine;
  routineSteps: records.RoutineStep;
  routineRuns: records.RoutineRun;
  meds: records.Med;
  doseLogs: records.DoseLog;
  keepers: records.Keeper;
  keeperLogs: records.KeeperLog;
};

export type TableName = keyof Rows;
export type Tables = { readonly [N in TableName]: Table<Rows[N]> };
export type Data = Tables & { readonly settings: records.Settings };

export const TABLE_NAMES = [
  "oneThings",
  "sparks",
  "routines",
  "routineSteps",
  "routineRuns",
  "meds",
  "doseLogs",
  "keepers",
  "keeperLogs",
] as const satisfies readonly TableName[];

export const forEachTable = <V>(make: (name: TableName) => V) =>
  Object.fromEntries(TABLE_NAMES.map((name) => [name, make(name)])) as Record<TableName, V>;

export const dataOf = (
  tableFor: (name: TableName) => Table<{ id: string }>,
  settings: records.Settings,
) => ({ ...forEachTable(tableFor), settings }) as Data;

export const emptyData = (now: number): Data =>
  dataOf(() => tableOf([]), {
    lastOpenedAt: isoOf(now),
    locale: "system",
    notificationsGranted: false,
    schemaVersion: SCHEMA_VERSION,
    welcomeOn: null,
  });

/** A named time zone, and the date there. */
export type Today = { zone: string; today: string };
export type Moment = Today & { now: number };

export const momentAt = (now: number, zone: string): Moment => ({
  now,
  zone,
  today: dayAt(now, zone),
});

export type Context = Moment & { newId: () => string };

/** Removals apply before puts, and a later put of an id wins. */
export type Change = {
  put?: { [N in TableName]?: readonly Rows[N][] };
  remove?: { [N in TableName]?: readonly string[] };
  settings?: Partial<records.Settings>;
};

export type Refusal =
  /** The record is gone, or the action was already done: a second tap, a stale screen. */
  "nothingToDo" | "blank" | "tooLong" | "routineFull" | "stepTooLong";

/** `result` is what the user should hear about the change. */
export type Outcome<T = undefined> = { change: Change; result: T } | { refused: Refusal };
export type Rule<T = undefined> = (data: Data, context: Context) => Outcome<T>;

export const refuse = (refused: Refusal) => ({ refused });
export const accept = (change: Change) => ({ change, result: undefined });

type AnyRow = Rows[TableName];
const putsOf = (change: Change, name: TableName): readonly AnyRow[] => change.put?.[name] ?? [];
const removalsOf = (change: Change, name: TableName) => change.remove?.[name] ?? [];

export const isEmpty = (change: Change) =>
  !change.settings &&
  TABLE_NAMES.every((name) => putsOf(change, name).length + removalsOf(change, name).length === 0);

export function applyChange(data: Data, change: Change): Data {
  return dataOf(
    (name) => {
      const [put, remove] = [putsOf(change, name), removalsOf(change, name)];
      return put.length + remove.length ? withRows<AnyRow>(data[name], put, remove) : data[name];
    },
    change.settings ? { ...data.settings, ...change.settings } : data.settings,
  );
}

/** The change that takes back `change`, given the data just before it. */
export function inverseOf(data: Data, change: Change): Change {
  const touched = forEachTable((name) => [
    ...putsOf(change, name).map((row) => row.id),
    ...removalsOf(change, name),
  ]);
  const before = (name: TableName, id: string) => rowById<AnyRow>(data[name], id);
  const keys = Object.keys(change.settings ?? {}) as (keyof records.Settings)[];
  return {
    put: forEachTable((name) => touched[name].flatMap((id) => before(name, id) ?? [])),
    remove: forEachTable((name) => touched[name].filter((id) => !before(name, id))),
    settings: change.settings && Object.fromEntries(keys.map((key) => [key, data.settings[key]])),
  } as Change;
}

export function combine(...changes: Change[]): Change {
  const patches = changes.flatMap((change) => change.settings ?? []);
  return {
    put: forEachTable((name) => changes.flatMap((change) => putsOf(change, name))),
    remove: forEachTable((name) => changes.flatMap((change) => removalsOf(change, name))),
    settings: patches.length ? Object.assign({}, ...patches) : undefined,
  } as Change;
}
