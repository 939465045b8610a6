import { daysAround, HOUR, isDay, isTime, MINUTE, shiftDay, weekdayOf } from "./calendar";
import type { Data, Moment } from "./data";
import type { DoseLog, Med, Slot } from "./records";
import { allRows, groupedBy, memoize, rowById, rowsSince, type Table } from "./table";
import { dayAt, instantOf } from "./zone";

// The past is the logs, and the future is the schedule. A dose that has a log is a dose whatever
// the schedule now says, and the schedule says nothing about the time before it was saved.

/** A dose is named by a med, a local date and a time, whatever the time zone. */
export type DoseName = { medId: string; date: string; time: string };
export type Dose = DoseName & {
  med: Med;
  slotId: string | undefined;
  at: number;
  log?: DoseLog;
  /** A time that had passed when the med was saved can be marked, but never comes due. */
  comesDue: boolean;
};
export type MedData = Pick<Data, "meds" | "doseLogs">;

export const SNOOZE_MS = 10 * MINUTE;
export const LOOKBACK_DAYS = 7;
const STAYS_ON_HOME_MS = 12 * HOUR;

/** Also the dose's notification id. */
export const doseKey = ({ medId, date, time }: DoseName) => `dose/${medId}/${date}/${time}`;

/** A wall-clock reading that sorts as text. */
export const wallOf = ({ date, time }: { date: string; time: string }) => `${date}T${time}`;

export const isMarked = (log: DoseLog | undefined) =>
  log?.status === "taken" || log?.status === "skipped";

/** When the dose's alert is or was due: at its time, or at the end of its snooze. */
export function alertsAt({ at, log }: Dose) {
  if (log?.status !== "snoozed" || !log.actedAt) return at;
  return log.snoozedUntil ? Date.parse(log.snoozedUntil) : Date.parse(log.actedAt) + SNOOZE_MS;
}

export const isSnoozing = (dose: Dose, now: number) =>
  dose.log?.status === "snoozed" && alertsAt(dose) > now;

/** A med's times, each with its identity. One that was never edited is known by its time. */
export const slotsOf = memoize((med: Med): Slot[] =>
  med.times.map((time) => med.slots?.find((slot) => slot.time === time) ?? { id: time, time }),
);

export const isDoseDay = (med: Pick<Med, "scheduleType" | "weekdays">, day: string) =>
  med.scheduleType === "daily" || med.weekdays.includes(weekdayOf(day));

const logIndexes = memoize((_: Table<DoseLog>) => new Map<string, Map<string, DoseLog[]>>());

/** By med and date. An imported file may hold two logs of one dose, so the marked ones come last. */
function logsSince(table: Table<DoseLog>, day: string) {
  const known = logIndexes(table);
  if (!known.has(day)) {
    const logs = rowsSince(table, day).sort((a, b) => Number(isMarked(a)) - Number(isMarked(b)));
    known.set(
      day,
      groupedBy(logs, (log) => log.medId + log.date),
    );
  }
  return known.get(day)!;
}

export const isDoubted = (log: DoseLog, now: number) =>
  !!log.doubtedAt && now < Date.parse(log.actedAt ?? "");

/** What the schedule puts on a date. */
function plannedOn(med: Med, date: string, now: number) {
  const { at, wall: since, rewoundTo = since } = med.activeSince;
  return (med.active ? slotsOf(med) : []).flatMap(({ id: slotId, time, after = "", carried }) => {
    const wall = wallOf({ date, time });
    const isRewound = now < at && wall >= rewoundTo && wall < since;
    const isUsual =
      isDoseDay(med, date) && (isRewound || (wall > after && date >= since.slice(0, 10)));
    return [
      ...(isUsual ? [{ slotId, time, comesDue: isRewound || wall >= since, isRewound }] : []),
      ...(carried?.startsWith(date)
        ? [{ slotId, time: carried.slice(11), comesDue: true, isRewound: false }]
        : []),
    ];
  });
}

/** A med's doses on the given days, in order. */
export function dosesOn(
  table: Table<DoseLog>,
  med: Med,
  days: string[],
  { now, zone }: Moment,
): Dose[] {
  const logs = logsSince(table, days[0]!);
  const slotOf = (log: DoseLog) =>
    slotsOf(med).find(({ id }) => id === log.slotId) ??
    slotsOf(med).find(({ time }) => time === log.time);
  return days.flatMap((date) => {
    const logged = (logs.get(med.id + date) ?? [])
      .filter((log) => !log.replaced && !isDoubted(log, now))
      .map((log) => ({ slotId: slotOf(log)?.id, time: log.time, comesDue: true, log }));
    const planned = plannedOn(med, date, now).filter(
      (one) => !one.isRewound || !logged.some(({ slotId }) => slotId === one.slotId),
    );
    return [...new Map([...planned, ...logged].map((dose) => [dose.time, dose])).values()]
      .map((dose) => ({ ...dose, med, medId: med.id, date, at: instantOf(date, dose.time, zone) }))
      .sort((a, b) => a.at - b.at);
  });
}

/** The doses of the last week whose time has come, in order. */
export const pastDoses = (logs: Table<DoseLog>, med: Med, moment: Moment) =>
  dosesOn(logs, med, daysAround(moment.today, -LOOKBACK_DAYS, 0), moment).filter(
    (dose) => dose.comesDue && dose.at <= moment.now,
  );

/** The unmarked doses still to come within this many days, in order. */
export const comingDoses = (logs: Table<DoseLog>, med: Med, moment: Moment, days = 15) =>
  dosesOn(logs, med, daysAround(moment.today, 0, days), moment).filter(
    (dose) => dose.comesDue && dose.at > moment.now && !isMarked(dose.log),
  );

/** A med's latest dose, while it is unmarked and its alert is recent. */
export function dueDose(logs: Table<DoseLog>, med: Med, moment: Moment) {
  const dose = med.active ? pastDoses(logs, med, moment).at(-1) : undefined;
  if (!dose || isMarked(dose.log)) return undefined;
  return dose.date === moment.today || moment.now - alertsAt(dose) <= STAYS_ON_HOME_MS
    ? dose
    : undefined;
}

export const dosesDueNow = (data: MedData, moment: Moment): Dose[] =>
  allRows(data.meds)
    .flatMap((med) => dueDose(data.doseLogs, med, moment) ?? [])
    .sort((a, b) => a.at - b.at);

/** The unmarked doses that may have a notification: today's, and the latest from an earlier day. */
export function awaitedDoses(logs: Table<DoseLog>, med: Med, moment: Moment): Dose[] {
  const past = pastDoses(logs, med, moment);
  const movedOn = dosesOn(logs, med, [moment.today], moment).some(({ log }) => isMarked(log));
  return past.filter(
    (dose) =>
      !isMarked(dose.log) &&
      (dayAt(alertsAt(dose), moment.zone) >= moment.today || (dose === past.at(-1) && !movedOn)),
  );
}

/** The dose that a link or a tap names. */
export function findDose(data: MedData, name: DoseName, moment: Moment): Dose | undefined {
  const med = rowById(data.meds, name.medId);
  return (
    med && dosesOn(data.doseLogs, med, [name.date], moment).find((dose) => dose.time === name.time)
  );
}

export type DoseLink = Partial<DoseName> & { weekday?: string };

/** A repeating notification's link has no date: it stands for the last time that it fired. */
export function doseNamedBy(link: DoseLink, { now, today, zone }: Moment): DoseName | undefined {
  const { medId, time = "", weekday } = link;
  if (!medId || !isTime(time)) return undefined;
  const fired = (day: string) =>
    instantOf(day, time, zone) <= now && (weekday === undefined || `${weekdayOf(day)}` === weekday);
  const date = link.date ?? daysAround(today, -7, 0).findLast(fired);
  return date && isDay(date) ? { medId, date, time } : undefined;
}

/** By the dose's own day and time. Looks through older history only if the last week has none. */
export function lastTaken(logs: Table<DoseLog>, medId: string, { now, today }: Moment) {
  for (const since of [shiftDay(today, -LOOKBACK_DAYS), ""]) {
    const taken = rowsSince(logs, since).filter(
      (log) =>
        log.medId === medId &&
        log.status === "taken" &&
        log.date <= shiftDay(today, 1) &&
        !isDoubted(log, now),
    );
    if (taken.length) return taken.reduce((a, b) => (wallOf(a) > wallOf(b) ? a : b));
  }
  return undefined;
}
