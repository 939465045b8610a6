import { daysAround } from "./calendar";
import type { Context } from "./data";
import { logFor } from "./dose-marks";
import {
  dosesOn,
  isDoseDay,
  isMarked,
  nearest,
  slotsOf,
  spentDates,
  wallOf,
  type Dose,
  type Place,
} from "./doses";
import type { DoseLog, Med, Slot } from "./records";
import type { StandIn } from "./records/meds";
import type { Table } from "./table";
import { instantOf, timeAt } from "./zone";

/** The nearest occurrence of the new time, or if that day has no doses, the one on the dose's own. */
function targetOf(dose: Dose, time: string, hasPassed: (place: Place) => boolean) {
  const [near, ownDay] = [nearest(dose, time), { date: dose.date, time }];
  const leavesDoseDays = isDoseDay(dose.med, dose.date) && !isDoseDay(dose.med, near.date);
  return leavesDoseDays && !hasPassed(ownDay) ? ownDay : near;
}

/**
 * Takes the unmarked doses around now from the times of `before` to those of `slots`. The new
 * schedule has most of them. Each that it would lose becomes a stand-in: where it was, if it is due
 * already or its way is barred, and otherwise at its target, or at this minute if that is out of sight.
 */
export function moveDoses(logs: Table<DoseLog>, before: Med, slots: Slot[], context: Context) {
  const { today, zone } = context;
  const thisMinute = { date: today, time: timeAt(context.now, zone) };
  const hasPassed = (place: Place) => wallOf(place) <= wallOf(thisMinute);
  const doses = dosesOn(logs, before, daysAround(today, -1, 2), context).filter(
    (dose) => dose.comesDue,
  );
  const moved = slots
    .filter((slot) => slotsOf(before).some(({ id, time }) => id === slot.id && time !== slot.time))
    .map((slot) => ({ ...slot, standIns: [] as StandIn[] }));
  const moves = doses.flatMap((dose) => {
    const slot = moved.find(({ id }) => id === dose.slotId);
    // A mark in doubt may yet stand, so its dose stays too.
    if (!slot || isMarked(dose.log) || dose.log?.doubtedAt) return [];
    const target = targetOf(dose, slot.time, hasPassed);
    return [{ dose, slot, target, staysDue: hasPassed(dose) && hasPassed(target) }];
  });
  const occupied = doses
    .filter(
      (dose) =>
        (dose.log ?? dose.insteadOf) && moves.every((move) => move.dose !== dose || move.staysDue),
    )
    .map(wallOf);
  const logged: DoseLog[] = [];
  const unlogged: string[] = [];

  for (const { dose, slot, target, staysDue } of moves) {
    const marks = doses.flatMap(({ slotId, log }) =>
      slotId === slot.id && isMarked(log) ? log! : [],
    );
    const isBarred = spentDates({ ...slot, standIns: [] }, marks, zone).includes(target.date);
    const isOutOfSight =
      target.date < today ||
      occupied.some((wall) => wall >= wallOf(target) && wall <= wallOf(thisMinute));
    const to = isOutOfSight ? thisMinute : target;
    const insteadOf = isDoseDay(before, target.date) ? target.date : (dose.insteadOf ?? dose.date);
    const standAt = ({ date, time }: Place) => {
      slot.standIns.push({ date, time, insteadOf });
      occupied.push(wallOf({ date, time }));
    };

    // Two doses that go to one occurrence are one dose.
    const isMerged =
      !isBarred && !dose.log && slot.standIns.some((one) => one.insteadOf === target.date);
    if (isMerged) continue;
    if (staysDue || isBarred || occupied.includes(wallOf(to))) {
      standAt(dose);
      continue;
    }
    if (dose.log) unlogged.push(dose.log.id);
    if (hasPassed(to) || !isDoseDay(before, to.date)) standAt(to);
    if (hasPassed(to))
      logged.push(
        logFor({ ...dose, ...to, at: instantOf(to.date, to.time, zone), log: undefined }, context),
      );
  }
  return {
    slots: slots.map((slot) => moved.find(({ id }) => id === slot.id) ?? slot),
    logged,
    unlogged,
  };
}
