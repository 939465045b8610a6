import { daysAround, HOUR, isDay, isoOf, isTime, MINUTE, shiftDay, weekdayOf } from "./calendar";
import type { Data, Moment } from "./data";
import type { DoseLog, Med, Slot } from "./records";
import { datesBarredBy, nearest, slotIdOf, standInAt, wallOf, type Place } from "./slots";
import { allRows, groupedBy, memoize, rowById, rowsSince, type Table } from "./table";
import { dayAt, instantOf, nextMinuteAt } from "./zone";

// The past is the logs, and the future is the schedule. A dose that has a log is a dose whatever
// the schedule now says, and the schedule says nothing about the time before it was saved.

/** A dose is named by a med, a local date and a time, whatever the time zone. */
export type DoseName = Place & { medId: string };
export type Dose = DoseName & {
  med: Med;
  slotId: string | undefined;
  at: number;
  log?: DoseLog;
  /** For a stand-in, the date whose dose it is. */
  insteadOf?: string;
  /** A time that had passed when the med was saved can be marked, but never comes due. */
  comesDue: boolean;
};
export type MedData = Pick<Data, "meds" | "doseLogs">;

export const SNOOZE_MS = 10 * MINUTE;
export const LOOKBACK_DAYS = 7;
export const STAYS_ON_HOME_MS = 12 * HOUR;

/** Also the dose's notification id. */
export const doseKey = ({ medId, date, time }: DoseName) => `dose/${medId}/${date}/${time}`;

export const isMarked = (log: DoseLog | undefined) =>
  log?.status === "taken" || log?.status === "skipped";

/** When the dose's alert is or was due: at its time, or at the end of its snooze. */
export function alertsAt({ at, log }: Dose) {
  if (log?.status !== "snoozed" || !log.actedAt) return at;
  const end = log.snoozedUntil ? Date.parse(log.snoozedUntil) : Date.parse(log.actedAt) + SNOOZE_MS;
  // After a journey west, the dose's own time can be the later.
  return Math.max(at, end);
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
  !!log.doubtedAt && now < Date.parse(log.doubtedUntil ?? log.actedAt ?? "");

const startedAfresh = (log: DoseLog, at: number): DoseLog => ({
  ...log,
  scheduledFor: isoOf(at),
  status: "pending",
  actedAt: null,
  snoozeCount: undefined,
});

/** The dates on which a slot's time does not come, since their dose is at another time. */
export function spentDates(slot: Slot, logs: DoseLog[], zone: string) {
  const { time, after, standIns = [] } = slot;
  const fromBeforeMove = logs.filter((log) => log.time !== time && !standInAt(slot, log));
  return [
    after?.slice(0, 10),
    ...standIns.map(({ insteadOf }) => insteadOf),
    ...fromBeforeMove.flatMap((log) =>
      isMarked(log) ? datesBarredBy(log, time, zone) : nearest(log, time).date,
    ),
  ];
}

export const slotOfLog = (med: Med, log: DoseLog) =>
  slotsOf(med).find(({ id }) => id === slotIdOf(log));

/** A med's doses on the given run of days, in order. */
export function dosesOn(
  table: Table<DoseLog>,
  med: Med,
  days: string[],
  { now, zone }: Moment,
): Dose[] {
  const [eve, morrow] = [shiftDay(days[0]!, -1), shiftDay(days.at(-1)!, 1)];
  const byDate = logsSince(table, eve);
  const logsOn = (date: string) => (byDate.get(med.id + date) ?? []).filter((log) => !log.replaced);
  const logs = [eve, ...days, morrow].flatMap(logsOn).filter((log) => !isDoubted(log, now));
  const slots = (med.active ? slotsOf(med) : []).map((slot) => {
    const own = logs.filter((log) => slotOfLog(med, log) === slot);
    return { ...slot, spent: spentDates(slot, own, zone) };
  });
  const { wall, rewoundTo } = med.activeSince;
  const since = rewoundTo && nextMinuteAt(now, zone) <= wall ? rewoundTo : wall;

  return days.flatMap((date) => {
    const doses = new Map<string, Dose>();
    const put = (time: string, slot: Slot | undefined, log?: DoseLog) =>
      doses.set(time, {
        med,
        medId: med.id,
        date,
        time,
        at: instantOf(date, time, zone),
        slotId: slot?.id,
        log,
        insteadOf: standInAt(slot, { date, time })?.insteadOf,
        comesDue: !!log || wallOf({ date, time }) >= since,
      });
    if (date >= since.slice(0, 10)) {
      for (const slot of isDoseDay(med, date) ? slots : [])
        if (!slot.spent.includes(date)) put(slot.time, slot);
      for (const slot of slots)
        for (const standIn of slot.standIns ?? [])
          if (standIn.date === date) put(standIn.time, slot);
    }
    for (const log of logsOn(date)) {
      // A mark in doubt counts for nothing, so only the schedule can give it a dose.
      const planned = doses.get(log.time);
      if (!isDoubted(log, now)) put(log.time, slotOfLog(med, log), log);
      else if (planned)
        Object.assign(planned, { comesDue: true, log: startedAfresh(log, planned.at) });
    }
    return [...doses.values()].sort((a, b) => (a.time < b.time ? -1 : 1));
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
    (dose) => med.active && dose.comesDue && dose.at > moment.now && !isMarked(dose.log),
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
