import { DAY, HOUR, isoOf, shiftDay } from "./calendar";
import {
  accept,
  applyChange,
  combine,
  isEmpty,
  refuse,
  type Change,
  type Context,
  type Data,
  type Moment,
  type Outcome,
} from "./data";
import { logFor } from "./dose-marks";
import { isDoubted, isMarked, LOOKBACK_DAYS, pastDoses } from "./doses";
import type { DoseLog } from "./records";
import { allRows, rowsSince } from "./table";
import { nextMinuteAt } from "./zone";

const HALF_A_DAY = 12 * HOUR;

/**
 * A mark from days ahead was made either under a wrong clock or before one. It is set aside while
 * it lies ahead, so that its dose alerts, and dropped only once this clock has held for half a day.
 */
function judgeMark(log: DoseLog, now: number): Change {
  const ahead = Date.parse(log.actedAt ?? "") - now;
  const doubtedAt = ahead > HALF_A_DAY && ahead < LOOKBACK_DAYS * DAY ? isoOf(now) : undefined;
  if (!isDoubted(log, now))
    return doubtedAt === log.doubtedAt ? {} : { put: { doseLogs: [{ ...log, doubtedAt }] } };
  return now - Date.parse(log.doubtedAt!) >= HALF_A_DAY ? { remove: { doseLogs: [log.id] } } : {};
}

/** Mends what was written at a time that, by the clock as it now is, has not come. */
function mendFuture(data: Data, { now, today, zone }: Moment): Change {
  const logs = rowsSince(data.doseLogs, shiftDay(today, -1));
  const early = logs.filter((log) => !isMarked(log) && Date.parse(log.scheduledFor) > now);
  const rewoundTo = nextMinuteAt(now, zone);
  // A med saved while the clock ran ahead would otherwise stay silent until that date.
  const meds = allRows(data.meds)
    .filter(
      ({ activeSince: since }) => since.at > now && rewoundTo < (since.rewoundTo ?? since.wall),
    )
    .map((med) => ({ ...med, activeSince: { ...med.activeSince, rewoundTo } }));
  return combine(
    { put: { meds }, remove: { doseLogs: early.map(({ id }) => id) } },
    ...logs.filter(isMarked).map((log) => judgeMark(log, now)),
  );
}

/** Logs as pending each dose of the last week whose time has passed. It never marks one. */
export function catchUpDoses(data: Data, context: Context): Outcome {
  const mending = mendFuture(data, context);
  const mended = applyChange(data, mending);
  const doseLogs = allRows(mended.meds)
    .flatMap((med) => pastDoses(mended.doseLogs, med, context))
    .filter((dose) => !dose.log && dose.at > context.now - LOOKBACK_DAYS * DAY)
    .map((dose) => logFor(dose, context));
  const change = combine(mending, { put: { doseLogs } });
  return isEmpty(change) ? refuse("nothingToDo") : accept(change);
}
