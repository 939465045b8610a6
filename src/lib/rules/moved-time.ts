import { daysAround } from "./calendar";
import type { Moment } from "./data";
import { dosesOn, isDoseDay, isMarked, slotsOf, spentDates, type Dose } from "./doses";
import type { DoseLog, Med, Slot } from "./records";
import type { StandIn } from "./records/meds";
import { nearest, wallOf, type Place } from "./slots";
import type { Table } from "./table";
import { timeAt } from "./zone";

/** The nearest occurrence of the new time, or if that day has no doses, the one on the dose's own. */
function targetOf(dose: Dose, time: string, hasPassed: (place: Place) => boolean) {
  const [near, ownDay] = [nearest(dose, time), { date: dose.date, time }];
  const leavesDoseDays = isDoseDay(dose.med, dose.date) && !isDoseDay(dose.med, near.date);
  return leavesDoseDays && !hasPassed(ownDay) ? ownDay : near;
}

/**
 * Takes the unmarked doses around now from the times of `before` to those of `slots`. A dose stays
 * where it is if it is due already or its way is barred, and otherwise goes to its target, or to
 * this minute if Home would not show it there. Each that the schedule would lose is a stand-in.
 */
export function moveDoses(logs: Table<DoseLog>, before: Med, slots: Slot[], moment: Moment) {
  const { today, zone } = moment;
  const thisMinute = { date: today, time: timeAt(moment.now, zone) };
  const hasPassed = (place: Place) => wallOf(place) <= wallOf(thisMinute);
  const doses = dosesOn(logs, before, daysAround(today, -1, 2), moment);
  const moved = slots
    .filter((slot) => slotsOf(before).some(({ id, time }) => id === slot.id && time !== slot.time))
    .map((slot) => ({ ...slot, standIns: [] as StandIn[] }));
  const moves = doses.flatMap((dose) => {
    const slot = moved.find(({ id }) => id === dose.slotId);
    if (!slot || !dose.comesDue || isMarked(dose.log)) return [];
    const target = targetOf(dose, slot.time, hasPassed);
    // A mark in doubt may yet stand, so its dose stays too.
    const isPinned = (hasPassed(dose) && hasPassed(target)) || !!dose.log?.doubtedAt;
    return [{ dose, slot, target, isPinned }];
  });
  const leaving = moves.flatMap(({ dose, isPinned }) => (isPinned ? [] : dose));
  const occupied: Place[] = doses.filter(
    (dose) => (dose.log ?? dose.insteadOf) && !leaving.includes(dose),
  );
  const dueNow: string[] = [];
  const unlogged: string[] = [];

  for (const { dose, slot, target, isPinned } of moves) {
    const marks = doses.filter(({ slotId, log }) => slotId === slot.id && isMarked(log));
    const barred = spentDates(
      { ...slot, standIns: [] },
      marks.map(({ log }) => log!),
      zone,
    );
    const isBarred = barred.includes(target.date);
    // Two doses that go to one occurrence are one dose.
    if (!isBarred && !dose.log && slot.standIns.some((one) => one.insteadOf === target.date))
      continue;

    const isOutOfSight =
      target.date < today ||
      occupied.some((place) => hasPassed(place) && wallOf(place) >= wallOf(target));
    const goal = isOutOfSight ? thisMinute : target;
    const stays = isPinned || isBarred || occupied.map(wallOf).includes(wallOf(goal));
    const { date, time } = stays ? dose : goal;
    if (stays || hasPassed(goal) || !isDoseDay(before, date)) {
      const insteadOf = isDoseDay(before, target.date)
        ? target.date
        : (dose.insteadOf ?? dose.date);
      slot.standIns.push({ date, time, insteadOf });
      occupied.push({ date, time });
    }
    if (stays) continue;
    if (dose.log) unlogged.push(dose.log.id);
    if (hasPassed(goal)) dueNow.push(time);
  }
  return {
    slots: slots.map((slot) => moved.find(({ id }) => id === slot.id) ?? slot),
    dueNow,
    unlogged,
  };
}
