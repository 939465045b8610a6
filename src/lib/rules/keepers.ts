import { afterInterval, daysBetween, isoOf } from "./calendar";
import { completionsOf, logsOfKeeper, withCompletions } from "./completions";
import { refuse, type Context, type Data, type Outcome, type Today } from "./data";
import type { KeeperForm } from "./forms";
import type { Keeper } from "./records";
import { allRows, memoize, rowById, type Table } from "./table";
import { oneLine } from "./text";
import { dayAt } from "./zone";

const DUE_SOON_DAYS = 3;

export type KeeperStage = "ready" | "soon" | "later" | "doneToday";
export type DatedKeeper = { keeper: Keeper; due: string; stage: KeeperStage };

const dueDatesByZone = memoize((_: Keeper) => new Map<string, string>());

export function dueDate(keeper: Keeper, zone: string): string {
  const known = dueDatesByZone(keeper);
  if (!known.has(zone)) {
    const from = keeper.lastDoneAt ?? dayAt(Date.parse(keeper.createdAt), zone);
    known.set(zone, afterInterval(from, keeper.intervalCount, keeper.intervalUnit));
  }
  return known.get(zone)!;
}

export function dated(keeper: Keeper, { today, zone }: Today): DatedKeeper {
  const due = dueDate(keeper, zone);
  if (keeper.lastDoneAt === today) return { keeper, due, stage: "doneToday" };
  if (due < today) return { keeper, due, stage: "ready" };
  return { keeper, due, stage: daysBetween(today, due) <= DUE_SOON_DAYS ? "soon" : "later" };
}

/** By due date, with those done today last. */
export function keepersInOrder(table: Table<Keeper>, day: Today): DatedKeeper[] {
  const rank = ({ stage }: DatedKeeper) => Number(stage === "doneToday");
  return allRows(table)
    .map((keeper) => dated(keeper, day))
    .sort((a, b) => rank(a) - rank(b) || Number(a.due > b.due) - Number(a.due < b.due));
}

export const dueKeepers = (table: Table<Keeper>, day: Today) =>
  keepersInOrder(table, day).filter(({ due }) => due <= day.today);

/** Completions after its last-done date go. The result is how many those are. */
export function saveKeeper(
  data: Data,
  id: string,
  { lastDoneAt, ...form }: KeeperForm,
  { now }: Context,
) {
  const before = rowById(data.keepers, id) ?? { lastDoneAt: null, createdAt: isoOf(now) };
  const keeper = { ...before, ...form, id, title: oneLine(form.title) };
  const all = completionsOf(data.keeperLogs, keeper);
  const earlier = all.filter((day) => day <= (lastDoneAt ?? ""));
  const change = withCompletions(data, keeper, lastDoneAt ? [...earlier, lastDoneAt] : []);
  return { change, result: all.length - earlier.length };
}

export function deleteKeeper(data: Data, id: string): Outcome<Keeper> {
  const keeper = rowById(data.keepers, id);
  if (!keeper) return refuse("nothingToDo");
  const keeperLogs = logsOfKeeper(data.keeperLogs, id).map((log) => log.id);
  return { change: { remove: { keepers: [id], keeperLogs } }, result: keeper };
}
