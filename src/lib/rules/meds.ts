import { daysAround } from "./calendar";
import { refuse, type Change, type Context, type Data, type Moment, type Outcome } from "./data";
import { logFor } from "./dose-marks";
import {
  comingDoses,
  dosesOn,
  dueDose,
  isMarked,
  LOOKBACK_DAYS,
  pastDoses,
  slotsOf,
  type MedData,
} from "./doses";
import type { MedForm } from "./forms";
import { moveSlot } from "./moved-time";
import type { Med } from "./records";
import { rowById, withRows } from "./table";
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

  // What has come due under the old schedule is logged, and the new one starts from now.
  const past = (before ? pastDoses(data.doseLogs, before, context) : []).map((dose) =>
    logFor(dose, context),
  );
  const paired = pairedTimes(before, form).map(({ time, slot }) => ({
    time,
    slot: slot && { ...slot, carried: keepsDays ? slot.carried : undefined },
  }));
  const kept = paired.flatMap(({ slot }) => slot ?? []);
  const unmoved: Med = {
    ...fields,
    ...activeFrom(context),
    times: kept.map(({ time }) => time),
    slots: kept,
  };
  const doses = dosesOn(
    withRows(data.doseLogs, past, []),
    { ...unmoved, active: form.active && !!before?.active },
    daysAround(context.today, -LOOKBACK_DAYS, 8),
    context,
  );

  const notBefore = addedFrom === "tomorrow" ? `${context.today}T23:59` : undefined;
  const moves = paired.map(({ time, slot }): ReturnType<typeof moveSlot> => {
    const { id: rowId } = form.times.find((row) => row.time === time)!;
    if (!slot) return { slot: { id: rowId, time, notBefore, after: notBefore } };
    return slot.time === time ? { slot } : moveSlot(slot, time, doses, context);
  });
  const med = { ...unmoved, times: fields.times, slots: moves.map(({ slot }) => slot) };
  const unlogged = moves.flatMap(({ unlog }) => unlog?.id ?? []);
  const doseLogs = doses
    .filter(({ log }) => log && !unlogged.includes(log.id))
    .map((dose) => logFor(dose, context));
  return {
    change: { put: { meds: [med], doseLogs }, remove: { doseLogs: unlogged } },
    result: med,
  };
}

/** The dose that would be due, and the one that would come next, if this form were saved. */
export function previewMed(data: MedData, id: string, form: MedForm, context: Context) {
  const { change, result: med } = saveMed(data, id, form, "today", context);
  const logs = withRows(data.doseLogs, change.put?.doseLogs ?? [], change.remove?.doseLogs ?? []);
  return { due: dueDose(logs, med, context), next: comingDoses(logs, med, context)[0] };
}

/** Its logs stay, each with the med's name. */
export function deleteMed(data: Data, id: string): Outcome<Med> {
  const med = rowById(data.meds, id);
  return med ? { change: { remove: { meds: [id] } }, result: med } : refuse("nothingToDo");
}
