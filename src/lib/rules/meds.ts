import { wallClock } from "./calendar";
import { accept, refuse, type Context, type Data, type Outcome } from "./data";
import { missingLogs } from "./dose-marks";
import { activeFrom, dosesOn, isMarked, timesOn, usualTimesOn, type Dose } from "./doses";
import type { MedForm } from "./forms";
import type { Med } from "./records";
import { rowById } from "./table";
import { oneLine } from "./text";
import { instantOf } from "./zone";

/** Which new time took the place of each dropped dose: in order, or else the nearest. */
function replacements(dropped: Dose[], added: string[]): [Dose, string | undefined][] {
  if (dropped.length === added.length) return dropped.map((dose, index) => [dose, added[index]]);
  const free = [...added];
  const markedFirst = [...dropped].sort(
    (a, b) => Number(isMarked(b.log)) - Number(isMarked(a.log)),
  );
  return markedFirst.map((dose) => {
    const gap = (time: string) =>
      Math.abs(wallClock(dose.date, time) - wallClock(dose.date, dose.time));
    return [dose, free.sort((a, b) => gap(a) - gap(b)).shift()];
  });
}

/**
 * Today's dose times after an edit, so that moving a time neither doubles a dose nor hides one.
 * A marked dose stands, and its replacement starts tomorrow. So does a dose that is due, if its
 * replacement has already passed.
 */
function timesForEditedDay(data: Data, before: Med, form: MedForm, context: Context): string[] {
  const { today, zone, now } = context;
  const usual = usualTimesOn(form, today);
  const doses = dosesOn(data.doseLogs, { ...before, active: true }, [today], context);
  const dropped = doses.filter((dose) => !usual.includes(dose.time));
  const added = usual.filter((time) => !timesOn(before, today).includes(time));
  const times = new Set(usual);
  for (const [dose, replacement] of replacements(dropped, added)) {
    const wouldBeLost = replacement && dose.at <= now && instantOf(today, replacement, zone) <= now;
    if (!isMarked(dose.log) && !wouldBeLost) continue;
    times.add(dose.time);
    if (replacement) times.delete(replacement);
  }
  return [...times].sort();
}

const scheduleOf = (med: MedForm) =>
  JSON.stringify([med.active, med.scheduleType, med.times, med.weekdays]);

export function saveMed(data: Data, id: string, form: MedForm, context: Context): Outcome {
  const before = rowById(data.meds, id);
  const fields = { id, ...form, name: oneLine(form.name), note: oneLine(form.note) };
  if (before && scheduleOf(before) === scheduleOf(form)) {
    return accept({ put: { meds: [{ ...before, ...fields }] } });
  }
  const med: Med = { ...fields, ...activeFrom(context) };
  if (!before) return accept({ put: { meds: [med] } });
  const editedDay = { date: context.today, times: timesForEditedDay(data, before, form, context) };
  // Doses that came due under the old schedule stay doses through their logs.
  return accept({
    put: { meds: [{ ...med, editedDay }], doseLogs: missingLogs(data, before, context) },
  });
}

/** Its logs stay, each with the med's name. */
export function deleteMed(data: Data, id: string): Outcome<Med> {
  const med = rowById(data.meds, id);
  return med ? { change: { remove: { meds: [id] } }, result: med } : refuse("nothingToDo");
}
