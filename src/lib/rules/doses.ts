import { DAY, daysAround, HOUR, isDay, isTime, MINUTE, shiftDay, weekdayOf } from "./calendar";
import type { Data, Moment, Today } from "./data";
import type { DoseLog, Med } from "./records";
import { allRows, memoize, rowById, rowsSince, type Table } from "./table";
import { dayAt, instantOf, timeAt } from "./zone";

/** A dose is a med, a local date and a time, whatever the time zone. */
export type DoseName = { medId: string; date: string; time: string };
export type Dose = DoseName & { med: Med; at: number; log: DoseLog | undefined };
export type MedData = Pick<Data, "meds" | "doseLogs">;

const SNOOZE_MS = 10 * MINUTE;
export const LOOKBACK_DAYS = 7;
const STAYS_ON_HOME_MS = 12 * HOUR;

/** Also the dose's notification id. */
export const doseKey = ({ medId, date, time }: DoseName) => `dose/${medId}/${date}/${time}`;

export const isMarked = (log: DoseLog | undefined) =>
  log?.status === "taken" || log?.status === "skipped";

/** When the dose's alert is or was due: at its time, or at the end of its latest snooze. */
export const alertsAt = ({ at, log }: Dose) =>
  log?.status === "snoozed" && log.actedAt ? Date.parse(log.actedAt) + SNOOZE_MS : at;

export const isSnoozing = (dose: Dose, now: number) =>
  dose.log?.status === "snoozed" && alertsAt(dose) > now;

export const activeFrom = ({ now, today, zone }: Moment): Pick<Med, "activeSince"> => ({
  activeSince: { at: now, wall: `${today}T${timeAt(now, zone)}` },
});

export const usualTimesOn = (med: Pick<Med, "scheduleType" | "weekdays" | "times">, day: string) =>
  med.scheduleType === "daily" || med.weekdays.includes(weekdayOf(day)) ? med.times : [];

export const timesOn = (med: Med, day: string) =>
  med.editedDay?.date === day ? med.editedDay.times : usualTimesOn(med, day);

const logIndexes = memoize((_: Table<DoseLog>) => new Map<string, Map<string, DoseLog>>());

function logsSince(table: Table<DoseLog>, day: string) {
  const known = logIndexes(table);
  if (!known.has(day)) {
    // An imported file may hold two logs of one dose. The marked one counts.
    const logs = rowsSince(table, day).sort((a, b) => Number(isMarked(a)) - Number(isMarked(b)));
    known.set(day, new Map(logs.map((log) => [doseKey(log), log])));
  }
  return known.get(day)!;
}

/** A med's doses on the given days, in order. */
export function dosesOn(
  logs: Table<DoseLog>,
  med: Med,
  days: string[],
  { today, zone }: Today,
): Dose[] {
  if (!med.active || days[0] === undefined) return [];
  const logged = logsSince(logs, days[0]);
  const since = med.activeSince;
  // After a flight west, a past day's times read as later instants than they were.
  const wasActive = ({ at, date, time }: Dose) =>
    at >= since.at && (date >= today || `${date}T${time}` >= since.wall);
  return days
    .flatMap((date) =>
      timesOn(med, date).map((time) => {
        const name = { medId: med.id, date, time };
        return { ...name, med, at: instantOf(date, time, zone), log: logged.get(doseKey(name)) };
      }),
    )
    .filter((dose) => dose.log || wasActive(dose));
}

/** The doses of the last week whose time has come, in order. */
export const pastDoses = (logs: Table<DoseLog>, med: Med, { now, today, zone }: Moment) =>
  dosesOn(logs, med, daysAround(today, -LOOKBACK_DAYS, 0), { today, zone }).filter(
    (dose) => dose.at <= now && dose.at > now - LOOKBACK_DAYS * DAY - HOUR,
  );

/** At most one dose a med: its latest, while it is unmarked and recent. */
export const dosesDueNow = (data: MedData, moment: Moment): Dose[] =>
  allRows(data.meds)
    .flatMap((med) => pastDoses(data.doseLogs, med, moment).slice(-1))
    .filter((dose) => !isMarked(dose.log))
    .filter((dose) => dose.date === moment.today || moment.now - dose.at <= STAYS_ON_HOME_MS)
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

export const nextDose = (logs: Table<DoseLog>, med: Med, { now, today, zone }: Moment) =>
  dosesOn(logs, med, daysAround(today, 0, 8), { today, zone }).find(
    (one) => one.at > now && !isMarked(one.log),
  );

/** The dose that a link or a tap names. One that was logged outlives a change of schedule. */
export function findDose(data: MedData, name: DoseName, day: Today): Dose | undefined {
  const med = rowById(data.meds, name.medId);
  if (!med) return undefined;
  const log = logsSince(data.doseLogs, name.date).get(doseKey(name));
  if (log) return { ...name, med, log, at: instantOf(name.date, name.time, day.zone) };
  return dosesOn(data.doseLogs, med, [name.date], day).find((dose) => dose.time === name.time);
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

/** Looks through older history only if the med was not taken in the last week. */
export function lastTakenAt(logs: Table<DoseLog>, medId: string, today: string) {
  for (const since of [shiftDay(today, -LOOKBACK_DAYS), ""]) {
    const times = rowsSince(logs, since)
      .filter((log) => log.medId === medId && log.status === "taken")
      .map((log) => Date.parse(log.actedAt ?? log.scheduledFor));
    if (times.length) return times.reduce((a, b) => Math.max(a, b));
  }
  return undefined;
}
