import { afterInterval, daysBetween, isoOf } from "./calendar";
import { accept, refuse, type Context, type Data, type Outcome, type Today } from "./data";
import type { KeeperForm } from "./forms";
import type { Keeper, KeeperLog } from "./records";
import { allRows, memoize, rowById, type Page, type Table } from "./table";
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

const keeperIdsOn = memoize((page: Page<KeeperLog>) => new Set(page.map((log) => log?.keeperId)));

/** Latest first. */
export const completionsOf = (table: Table<KeeperLog>, keeperId: string): KeeperLog[] =>
  table.pages
    .filter((page) => keeperIdsOn(page).has(keeperId))
    .flatMap((page) => page.filter((log): log is KeeperLog => log?.keeperId === keeperId))
    .sort((a, b) => Number(a.doneAt < b.doneAt) - Number(a.doneAt > b.doneAt));

export function saveKeeper(data: Data, id: string, form: KeeperForm, { now }: Context) {
  const createdAt = rowById(data.keepers, id)?.createdAt ?? isoOf(now);
  return accept({ put: { keepers: [{ id, ...form, title: oneLine(form.title), createdAt }] } });
}

export function deleteKeeper(data: Data, id: string): Outcome<Keeper> {
  const keeper = rowById(data.keepers, id);
  if (!keeper) return refuse("nothingToDo");
  const keeperLogs = completionsOf(data.keeperLogs, id).map((log) => log.id);
  return { change: { remove: { keepers: [id], keeperLogs } }, result: keeper };
}

export function markKeeperDone(data: Data, id: string, { today, newId }: Context): Outcome<Keeper> {
  const keeper = rowById(data.keepers, id);
  if (!keeper || keeper.lastDoneAt === today) return refuse("nothingToDo");
  const logged = completionsOf(data.keeperLogs, id).some((log) => log.doneAt === today);
  const keeperLogs = logged ? [] : [{ id: newId(), keeperId: id, doneAt: today }];
  return {
    change: { put: { keepers: [{ ...keeper, lastDoneAt: today }], keeperLogs } },
    result: keeper,
  };
}
