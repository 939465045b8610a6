import { DAY, isoOf } from "./calendar";
import { refuse, type Context, type Data, type Moment, type Outcome } from "./data";
import {
  alertsAt,
  awaitedDoses,
  doseKey,
  findDose,
  isDoseDay,
  isMarked,
  LOOKBACK_DAYS,
  pastDoses,
  slotsOf,
  SNOOZE_MS,
  type Dose,
  type DoseName,
  type MedData,
} from "./doses";
import { LIMITS } from "./limits";
import type { DoseLog, Med } from "./records";
import { nearest } from "./slots";
import type { Table } from "./table";

export type Mark = "taken" | "skipped";

export const NO_DOUBT = { doubtedAt: undefined, doubtedUntil: undefined };

export const logFor = (dose: Dose, { newId }: Context): DoseLog => ({
  ...(dose.log ?? {
    id: newId(),
    medId: dose.medId,
    scheduledFor: isoOf(dose.at),
    status: "pending",
    actedAt: null,
    notificationId: doseKey(dose),
    date: dose.date,
    time: dose.time,
    medName: dose.med.name,
  }),
  slotId: dose.slotId ?? dose.log?.slotId,
});

/** A pending log for each dose of the last week that has come and has no log. */
export const missingLogs = (logs: Table<DoseLog>, med: Med, context: Context) =>
  pastDoses(logs, med, context)
    .filter((dose) => !dose.log && dose.at > context.now - LOOKBACK_DAYS * DAY)
    .map((dose) => logFor(dose, context));

/** The result is the dose as it now stands. This takes the place of a mark that was in doubt. */
function withLog(dose: Dose, fields: Partial<DoseLog>, context: Context): Outcome<Dose> {
  const log = {
    ...logFor(dose, context),
    actedAt: isoOf(context.now),
    ...NO_DOUBT,
    ...fields,
  };
  return { change: { put: { doseLogs: [log] } }, result: { ...dose, log } };
}

/** The first mark stands: a second tap, or one from a stale notification, changes nothing. */
export function markDose(data: Data, name: DoseName, status: Mark, context: Context) {
  const dose = findDose(data, name, context);
  if (!dose || isMarked(dose.log) || dose.date > context.today) return refuse("nothingToDo");
  return withLog(dose, { status }, context);
}

export function correctDose(
  data: Data,
  name: DoseName,
  to: Mark | "pending",
  context: Context,
): Outcome<Dose> {
  const dose = findDose(data, name, context);
  if (!dose || !isMarked(dose.log) || dose.log?.status === to) return refuse("nothingToDo");
  if (to !== "pending") return withLog(dose, { status: to }, context);
  if (dose.at <= context.now)
    return withLog(dose, { status: to, actedAt: null, scheduledFor: isoOf(dose.at) }, context);
  // A time that has not come has no log. If its slot has since moved, it becomes a stand-in.
  const { date, time } = dose;
  const slots = slotsOf(dose.med).map((slot) => {
    const hasMoved = slot.id === dose.slotId && slot.time !== time;
    if (!hasMoved || dose.insteadOf || !isDoseDay(dose.med, date)) return slot;
    const standIn = { date, time, insteadOf: nearest(dose, slot.time).date };
    return { ...slot, standIns: [...(slot.standIns ?? []), standIn] };
  });
  return {
    change: { put: { meds: [{ ...dose.med, slots }] }, remove: { doseLogs: [dose.log!.id] } },
    result: dose,
  };
}

export const isAwaited = (data: MedData, dose: Dose, moment: Moment) =>
  dose.med.active &&
  awaitedDoses(data.doseLogs, dose.med, moment).some((one) => doseKey(one) === doseKey(dose));

export const hasSnoozesLeft = ({ log }: Dose) => (log?.snoozeCount ?? 0) < LIMITS.snoozes;

/** Adds to now, or to a snooze that is running. */
export function snoozeDose(data: Data, name: DoseName, context: Context) {
  const dose = findDose(data, name, context);
  if (!dose || !isAwaited(data, dose, context) || !hasSnoozesLeft(dose))
    return refuse("nothingToDo");
  const snoozedUntil = isoOf(Math.max(context.now, alertsAt(dose)) + SNOOZE_MS);
  const snoozeCount = (dose.log?.snoozeCount ?? 0) + 1;
  return withLog(dose, { status: "snoozed", snoozedUntil, snoozeCount }, context);
}
