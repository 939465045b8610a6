// What any edit must keep, read from the app's own lists before and after it. Unlike the judge's
// account of where each dose goes, this would notice a way of moving doses that is itself unsafe.
import type { Shown, View } from "./dose-judge";
import {
  HOUR,
  instant,
  isSame,
  nameOf,
  todayOf,
  type Clock,
  type Form,
  type Place,
} from "./dose-judge-med";

type Side = { form: Form; view: View };

export const isMark = ({ status }: Shown) => status === "taken" || status === "skipped";
const has = (doses: Place[], dose: Place) => doses.some((one) => isSame(one, dose));

export function brokenByEdit(medId: string, before: Side, after: Side, clock: Clock) {
  const own = (doses: Shown[]) => doses.filter((dose) => dose.medId === medId);
  const awaitedIn = ({ view }: Side) => own([...view.due, ...view.coming]);
  const timeIn = ({ form }: Side, { row }: Shown) => form.times.find(({ id }) => id === row)?.time;
  const isMoved = (dose: Shown) =>
    !!timeIn(before, dose) && !!timeIn(after, dose) && timeIn(before, dose) !== timeIn(after, dose);
  const hoursApart = (a: Place, b: Place, zone = "UTC") =>
    Math.abs(instant(a, zone) - instant(b, zone)) / HOUR;

  const [listed, relisted] = [own(before.view.listed), own(after.view.listed)];
  const marks = listed.filter(isMark);
  const awaited = awaitedIn(after);
  const keepsDays = after.form.active && `${before.form.weekdays}` === `${after.form.weekdays}`;
  const repeats = (dose: Shown, mark: Shown) =>
    dose.row === mark.row && (dose.date === mark.date || hoursApart(dose, mark, clock.zone) <= 12);
  const goesOn = (dose: Shown) =>
    has(awaited, dose) ||
    (isMoved(dose) &&
      [...awaited, ...relisted].some(
        (one) =>
          hoursApart(one, dose) < 24 &&
          (one.row === dose.row ? !has(marks, one) : one.time === timeIn(after, dose)),
      ));
  const isOvertaken = (dose: Shown) =>
    has(relisted, dose) && own(after.view.due).some((due) => nameOf(due) > nameOf(dose));

  return Object.entries({
    "an edit hid a mark": marks.filter((mark) => !has(relisted.filter(isMark), mark)),
    "an edit added to an earlier day": relisted.filter(
      (dose) => dose.date < todayOf(clock) && !has(listed, dose),
    ),
    "an edit repeated a marked dose": awaited
      .filter(
        (dose) => isMoved(dose) && !has([...awaitedIn(before), ...own(before.view.logs)], dose),
      )
      .filter((dose) => marks.some((mark) => repeats(dose, mark))),
    "an edit lost an unmarked dose": awaitedIn(before)
      .filter((dose) => !has(own(before.view.logs).filter(isMark), dose))
      .filter((dose) => keepsDays && instant(dose, clock.zone) < clock.now + 24 * HOUR)
      .filter((dose) => timeIn(after, dose) && !goesOn(dose) && !isOvertaken(dose)),
  }).flatMap(([fault, doses]) => doses.map((dose) => `${fault}: ${medId} ${nameOf(dose)}`));
}
