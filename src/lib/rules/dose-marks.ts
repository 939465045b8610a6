import { DAY, isoOf } from "./calendar";
import { accept, refuse, type Context, type Data, type Moment, type Outcome } from "./data";
import {
  activeFrom,
  awaitedDoses,
  doseKey,
  findDose,
  isMarked,
  LOOKBACK_DAYS,
  pastDoses,
  type Dose,
  type DoseName,
  type MedData,
} from "./doses";
import { LIMITS } from "./limits";
import type { DoseLog, Med } from "./records";
import { allRows } from "./table";

export type Mark = "taken" | "skipped";

const logFor = (dose: Dose, { newId }: Context): DoseLog =>
  dose.log ?? {
    id: newId(),
    medId: dose.medId,
    scheduledFor: isoOf(dose.at),
    status: "pending",
    actedAt: null,
    notificationId: doseKey(dose),
    date: dose.date,
    time: dose.time,
    medName: dose.med.name,
  };

export const missingLogs = (data: Data, med: Med, context: Context) =>
  pastDoses(data.doseLogs, med, context)
    .filter((dose) => !dose.log && dose.at > context.now - LOOKBACK_DAYS * DAY)
    .map((dose) => logFor(dose, context));

/** Logs as pending each dose of the last week whose time has passed. It never marks one. */
export function catchUpDoses(data: Data, context: Context): Outcome {
  const all = allRows(data.meds);
  const doseLogs = all.flatMap((med) => missingLogs(data, med, context));
  // A med saved while the clock ran ahead would otherwise stay silent until that date.
  const meds = all
    .filter((med) => med.activeSince.at > context.now)
    .map((med) => ({ ...med, ...activeFrom(context) }));
  return doseLogs.length + meds.length
    ? accept({ put: { doseLogs, meds } })
    : refuse("nothingToDo");
}

const withLog = (dose: Dose, fields: Partial<DoseLog>, context: Context) =>
  accept({ put: { doseLogs: [{ ...logFor(dose, context), ...fields }] } });

/** The first mark stands: a second tap, or one from a stale notification, changes nothing. */
export function markDose(data: Data, name: DoseName, status: Mark, context: Context): Outcome {
  const dose = findDose(data, name, context);
  if (!dose || isMarked(dose.log) || dose.date > context.today) return refuse("nothingToDo");
  return withLog(dose, { status, actedAt: isoOf(context.now) }, context);
}

export function correctDose(
  data: Data,
  name: DoseName,
  to: Mark | "pending",
  context: Context,
): Outcome {
  const dose = findDose(data, name, context);
  if (!dose || !isMarked(dose.log) || dose.log?.status === to) return refuse("nothingToDo");
  return withLog(
    dose,
    { status: to, actedAt: to === "pending" ? null : isoOf(context.now) },
    context,
  );
}

export const canSnooze = (data: MedData, dose: Dose, moment: Moment) =>
  (dose.log?.snoozeCount ?? 0) < LIMITS.snoozes &&
  awaitedDoses(data.doseLogs, dose.med, moment).some((one) => doseKey(one) === doseKey(dose));

export function snoozeDose(data: Data, name: DoseName, context: Context): Outcome {
  const dose = findDose(data, name, context);
  if (!dose || !canSnooze(data, dose, context)) return refuse("nothingToDo");
  const snoozeCount = (dose.log?.snoozeCount ?? 0) + 1;
  return withLog(dose, { status: "snoozed", actedAt: isoOf(context.now), snoozeCount }, context);
}
