import { isDay } from "./calendar";
import { refuse, type Change, type Context, type Data, type Outcome } from "./data";
import type { Keeper, KeeperLog } from "./records";
import { memoize, rowById, type Page, type Table } from "./table";

const keeperIdsOn = memoize((page: Page<KeeperLog>) => new Set(page.map((log) => log?.keeperId)));

export const logsOfKeeper = (table: Table<KeeperLog>, keeperId: string): KeeperLog[] =>
  table.pages
    .filter((page) => keeperIdsOn(page).has(keeperId))
    .flatMap((page) => page.filter((log): log is KeeperLog => log?.keeperId === keeperId));

/** The days on which it was done, latest first. The first is always its last-done date. */
export function completionsOf(
  table: Table<KeeperLog>,
  { id, lastDoneAt, enteredDays = [] }: Keeper,
): string[] {
  if (!lastDoneAt) return [];
  const days = [lastDoneAt, ...enteredDays, ...logsOfKeeper(table, id).map((log) => log.doneAt)];
  return [...new Set(days)]
    .filter((day) => day <= lastDoneAt)
    .sort()
    .reverse();
}

/** The one way to change a keeper's completions, so that they and its last-done date agree. */
export function withCompletions(
  data: Data,
  keeper: Keeper,
  days: string[],
  added: KeeperLog[] = [],
): Change {
  const logs = [...logsOfKeeper(data.keeperLogs, keeper.id), ...added];
  const entered = [...new Set(days)].filter((day) => !logs.some((log) => log.doneAt === day));
  const lastDoneAt = [...days].sort().at(-1) ?? null;
  const enteredDays = entered.filter((day) => day !== lastDoneAt);
  const dropped = completionsOf(data.keeperLogs, keeper).filter((day) => !days.includes(day));
  return {
    put: {
      keepers: [
        { ...keeper, lastDoneAt, enteredDays: enteredDays.length ? enteredDays : undefined },
      ],
      keeperLogs: added,
    },
    remove: { keeperLogs: logs.filter((log) => dropped.includes(log.doneAt)).map((log) => log.id) },
  };
}

/** Logs once a day. A completion that a wrong clock put in the future gives way to it. */
export function markKeeperDone(
  data: Data,
  id: string,
  { today, newId }: Context,
  doneAt = today,
): Outcome<Keeper> {
  const keeper = rowById(data.keepers, id);
  if (!keeper || !isDay(doneAt) || doneAt > today) return refuse("nothingToDo");
  const all = completionsOf(data.keeperLogs, keeper);
  const days = all.filter((day) => day <= today);
  if (days.length === all.length && days.includes(doneAt)) return refuse("nothingToDo");
  const isLogged = logsOfKeeper(data.keeperLogs, id).some((log) => log.doneAt === doneAt);
  const added = isLogged ? [] : [{ id: newId(), keeperId: id, doneAt }];
  return { change: withCompletions(data, keeper, [...days, doneAt], added), result: keeper };
}

export function removeCompletion(data: Data, id: string, doneAt: string): Outcome<Keeper> {
  const keeper = rowById(data.keepers, id);
  const days = keeper ? completionsOf(data.keeperLogs, keeper) : [];
  if (!keeper || !days.includes(doneAt)) return refuse("nothingToDo");
  return {
    change: withCompletions(
      data,
      keeper,
      days.filter((day) => day !== doneAt),
    ),
    result: keeper,
  };
}
