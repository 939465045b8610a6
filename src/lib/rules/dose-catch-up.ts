import { HOUR, isoOf, shiftDay } from "./calendar";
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
import { missingLogs, NO_DOUBT } from "./dose-marks";
import { dueDose, isDoubted, isMarked, LOOKBACK_DAYS, STAYS_ON_HOME_MS } from "./doses";
import type { DoseLog, Med } from "./records";
import { wallOf } from "./slots";
import { allRows, rowFilter, rowsSince } from "./table";
import { instantOf, nextMinuteAt } from "./zone";

const HALF_A_DAY = 12 * HOUR;

const inDoubt = rowFilter((log: DoseLog) => !!log.doubtedAt);

/** Its time has come neither here nor in the zone where it was logged. */
const isAhead = (log: DoseLog, { now, zone }: Moment) =>
  Date.parse(log.scheduledFor) > now && instantOf(log.date, log.time, zone) > now;

/**
 * A mark that lies ahead was made either under a wrong clock or before one, so it is kept but does
 * not count until its time. Once this clock has held so long that by the other the dose would have
 * left Home, doubting it cannot double it, and the doubt lasts for as long as the dose is due.
 */
function weighMark(log: DoseLog, moment: Moment): DoseLog[] {
  const { now, zone } = moment;
  const markedAt = Date.parse(log.actedAt ?? "");
  if (!isDoubted(log, now)) {
    if (markedAt - now > HALF_A_DAY && isAhead(log, moment))
      return [{ ...log, doubtedAt: isoOf(now) }];
    return log.doubtedAt ? [{ ...log, ...NO_DOUBT }] : [];
  }
  const leavesHome = Math.max(
    instantOf(shiftDay(log.date, 1), "00:00", zone),
    instantOf(log.date, log.time, zone) + STAYS_ON_HOME_MS,
  );
  const byOtherClock = markedAt + now - Date.parse(log.doubtedAt!);
  const isSafe = markedAt < leavesHome && leavesHome <= byOtherClock;
  return isSafe && !log.doubtedUntil ? [{ ...log, doubtedUntil: isoOf(leavesHome) }] : [];
}

/**
 * While the clock is before a med's last save, its schedule runs from where the clock went back to.
 * Either clock may have been wrong, so afterwards that stretch keeps only its marks and what is due.
 */
function followClock({ doseLogs }: Data, med: Med, moment: Moment): Change {
  const { at, wall, rewoundTo } = med.activeSince;
  const reading = nextMinuteAt(moment.now, moment.zone);
  if (at > moment.now && reading < (rewoundTo ?? wall))
    return { put: { meds: [{ ...med, activeSince: { at, wall, rewoundTo: reading } }] } };
  if (!rewoundTo || reading <= wall) return {};
  const due = dueDose(doseLogs, med, moment);
  const unsure = rowsSince(doseLogs, rewoundTo.slice(0, 10))
    .filter((log) => log.medId === med.id && !isMarked(log) && log !== due?.log)
    .filter((log) => wallOf(log) >= rewoundTo && wallOf(log) < wall);
  return {
    put: { meds: [{ ...med, activeSince: { at, wall } }] },
    remove: { doseLogs: unsure.map(({ id }) => id) },
  };
}

/** Mends what was written at a time that, by the clock as it now is, has not come. */
function mendFuture(data: Data, moment: Moment): Change {
  const recent = rowsSince(data.doseLogs, shiftDay(moment.today, -LOOKBACK_DAYS));
  const logs = [...new Set([...recent, ...inDoubt.rows(data.doseLogs)])];
  const early = logs.filter((log) => !isMarked(log) && isAhead(log, moment));
  return combine(
    { remove: { doseLogs: early.map(({ id }) => id) } },
    ...allRows(data.meds).map((med) => followClock(data, med, moment)),
    { put: { doseLogs: logs.filter(isMarked).flatMap((log) => weighMark(log, moment)) } },
  );
}

/** Logs as pending each dose of the last week whose time has passed. It never marks one. */
export function catchUpDoses(data: Data, context: Context): Outcome {
  const mending = mendFuture(data, context);
  const mended = applyChange(data, mending);
  const doseLogs = allRows(mended.meds).flatMap((med) =>
    missingLogs(mended.doseLogs, med, context),
  );
  const change = combine(mending, { put: { doseLogs } });
  return isEmpty(change) ? refuse("nothingToDo") : accept(change);
}
