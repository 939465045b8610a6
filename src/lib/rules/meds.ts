import { shiftDay } from "./calendar";
import { refuse, type Change, type Context, type Data, type Moment, type Outcome } from "./data";
import { missingLogs } from "./dose-marks";
import {
  comingDoses,
  dosesOn,
  dueDose,
  isDoseDay,
  isMarked,
  LOOKBACK_DAYS,
  slotOfLog,
  slotsOf,
  type MedData,
} from "./doses";
import type { MedForm } from "./forms";
import { moveDoses } from "./moved-time";
import type { DoseLog, Med, Slot } from "./records";
import { rowById, rowsSince, withRows, type Table } from "./table";
import { oneLine } from "./text";
import { nextMinuteAt } from "./zone";

/** When a time that an edit adds begins. */
export type AddedFrom = "today" | "tomorrow";

export const activeFrom = ({ now, zone }: Moment): Pick<Med, "activeSince"> => ({
  activeSince: { at: now, wall: nextMinuteAt(now, zone) },
});

const daysOf = (med: Pick<Med, "scheduleType" | "weekdays">) =>
  med.scheduleType === "daily" ? "" : `${med.weekdays}`;
const timesOf = (form: MedForm) => [...new Set(form.times.map(({ time }) => time))].sort();

/** Each of the form's times, with the slot that it had. Of rows that merge, one that stayed put wins. */
function pairedTimes(before: Med | undefined, form: MedForm) {
  const slots = before ? slotsOf(before) : [];
  if (`${timesOf(form)}` === `${before?.times}`)
    return slots.map((slot) => ({ time: slot.time, slot }));
  return timesOf(form).map((time) => {
    const merged = slots.filter(({ id }) =>
      form.times.some((row) => row.id === id && row.time === time),
    );
    return { time, slot: merged.find((slot) => slot.time === time) ?? merged[0] };
  });
}

/** A time added beside one of today's marks may be meant to take its place, so the user is asked. */
export function addsTimeBesideMark(data: MedData, id: string, form: MedForm, moment: Moment) {
  const before = rowById(data.meds, id);
  const hasMark =
    before &&
    dosesOn(data.doseLogs, before, [moment.today], moment).some(({ log }) => isMarked(log));
  return !!hasMark && pairedTimes(before, form).some(({ slot }) => !slot);
}

/** A save never moves the start back, so a clock that is behind cannot open earlier days to it. */
function startOf(before: Med | undefined, moment: Moment): Med["activeSince"] {
  const { activeSince: start } = activeFrom(moment);
  const last = before?.activeSince;
  return last?.rewoundTo && start.wall <= last.wall ? { ...last, rewoundTo: start.wall } : start;
}

/** A time that is removed and comes back is the same time, so its marks hold if it then moves. */
const adoptedLogs = (logs: Table<DoseLog>, med: Med, { today }: Moment) =>
  rowsSince(logs, shiftDay(today, -LOOKBACK_DAYS)).flatMap((log) => {
    const isOrphan = log.medId === med.id && !slotOfLog(med, log);
    const heir = isOrphan && slotsOf(med).find(({ time }) => time === log.time);
    return heir ? { ...log, slotId: heir.id } : [];
  });

/** A day that is taken off the schedule takes its stand-ins with it. */
function onDaysKept(slot: Slot, before: Med, form: MedForm): Slot {
  const isKept = (day: string) => isDoseDay(form, day) || !isDoseDay(before, day);
  return {
    ...slot,
    standIns: slot.standIns?.filter((one) => isKept(one.date) && isKept(one.insteadOf)),
  };
}

export function saveMed(
  data: MedData,
  id: string,
  form: MedForm,
  addedFrom: AddedFrom,
  context: Context,
): { change: Change; result: Med } {
  const before = rowById(data.meds, id);
  const fields = {
    ...form,
    id,
    name: oneLine(form.name),
    note: oneLine(form.note),
    times: timesOf(form),
  };
  const keepsDays = before?.active === form.active && daysOf(before) === daysOf(form);
  if (keepsDays && `${before.times}` === `${fields.times}`) {
    const renamed = { ...before, ...fields };
    return { change: { put: { meds: [renamed] } }, result: renamed };
  }

  // The new schedule starts from now. Its days change first, and then the doses that are left move.
  const closing = before ? missingLogs(data.doseLogs, before, context) : [];
  const logs = withRows(data.doseLogs, closing, []);
  const paired = pairedTimes(before, form).map(({ time, slot }) => ({
    time,
    slot: slot && onDaysKept(slot, before!, form),
  }));
  const kept = paired.flatMap(({ slot }) => slot ?? []);
  const activeSince = startOf(before, context);
  const unmoved = {
    ...fields,
    activeSince,
    active: form.active && !!before?.active,
    times: kept.map(({ time }) => time),
    slots: kept,
  };
  const after = addedFrom === "tomorrow" ? `${context.today}T23:59` : undefined;
  const added = (time: string) => ({ id: form.times.find((row) => row.time === time)!.id, after });
  const { slots, logged, unlogged } = moveDoses(
    logs,
    unmoved,
    paired.map(({ time, slot }) => ({ ...(slot ?? added(time)), time })),
    context,
  );
  const med = { ...fields, activeSince, slots };
  const doseLogs = [...closing, ...adoptedLogs(logs, med, context), ...logged].filter(
    (log) => !unlogged.includes(log.id),
  );
  return {
    change: { put: { meds: [med], doseLogs }, remove: { doseLogs: unlogged } },
    result: med,
  };
}

/** The dose that would be due, and the one that would come next, if this form were saved. */
export function previewMed(data: MedData, id: string, form: MedForm, context: Context) {
  // A table keeps a place for every id that it has seen, so each preview uses the same few.
  let made = 0;
  const newId = () => `preview-${made++}`;
  const { change, result: med } = saveMed(data, id, form, "today", { ...context, newId });
  const logs = withRows(data.doseLogs, change.put?.doseLogs ?? [], change.remove?.doseLogs ?? []);
  return { due: dueDose(logs, med, context), next: comingDoses(logs, med, context)[0] };
}

/** Its logs stay, each with the med's name. */
export function deleteMed(data: Data, id: string): Outcome<Med> {
  const med = rowById(data.meds, id);
  return med ? { change: { remove: { meds: [id] } }, result: med } : refuse("nothingToDo");
}
