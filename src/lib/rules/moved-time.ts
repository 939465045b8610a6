import { daysAround, shiftDay } from "./calendar";
import type { Context } from "./data";
import { logFor } from "./dose-marks";
import { dosesOn, isDoseDay, isMarked, slotsOf, spentDates, type Dose } from "./doses";
import type { DoseLog, Med, Slot } from "./records";
import type { StandIn } from "./records/meds";
import { nearest, wallOf, type Place } from "./slots";
import { rowsSince, type Table } from "./table";
import { instantOf, timeAt } from "./zone";

const isAmong = (places: Place[], place: Place) => places.map(wallOf).includes(wallOf(place));

/** The nearest occurrence of the new time, or if that day has no doses, the one on the dose's own. */
function targetOf(dose: Dose, time: string, hasPassed: (place: Place) => boolean) {
  const [near, ownDay] = [nearest(dose, time), { date: dose.date, time }];
  const leavesDoseDays = isDoseDay(dose.med, dose.date) && !isDoseDay(dose.med, near.date);
  return leavesDoseDays && !hasPassed(ownDay) ? ownDay : near;
}

type MovedSlot = Slot & { standIns: StandIn[] };
type Move = { dose: Dose; slot: MovedSlot; target: Place; isPinned: boolean };

/** A dose is pinned if it is due and its target has passed too, or if its doubted mark may yet stand. */
function movesOf(doses: Dose[], slots: MovedSlot[], hasPassed: (place: Place) => boolean) {
  const moves: Move[] = [];
  for (const dose of doses.filter(({ comesDue, log }) => comesDue && !isMarked(log))) {
    const slot = slots.find(({ id }) => id === dose.slotId);
    if (!slot) continue;
    const target = targetOf(dose, slot.time, hasPassed);
    const isInDoubt = !!dose.log?.doubtedAt;
    const isShared = moves.some((move) => move.slot === slot && move.target.date === target.date);
    const isPinned = isInDoubt || (hasPassed(dose) && hasPassed(target));
    if (!isInDoubt || !isShared) moves.push({ dose, slot, target, isPinned });
  }
  return moves;
}

/**
 * Takes the unmarked doses around now from the times of `before` to those of `slots`. A dose stays
 * where it is if it is pinned or its way is barred, and otherwise goes to its target, or to
 * this minute if Home would not show it there. Each that the schedule would lose is a stand-in.
 */
export function moveDoses(logs: Table<DoseLog>, before: Med, slots: Slot[], context: Context) {
  const { today, zone } = context;
  const thisMinute = { date: today, time: timeAt(context.now, zone) };
  const hasPassed = (place: Place) => wallOf(place) <= wallOf(thisMinute);
  // A dose can move into the next day, so one day more is read than is moved.
  const doses = dosesOn(logs, before, daysAround(today, -1, 3), context);
  const near = doses.filter(({ date }) => date <= shiftDay(today, 2));
  const moved = slots
    .filter((slot) => slotsOf(before).some(({ id, time }) => id === slot.id && time !== slot.time))
    .map((slot) => ({ ...slot, standIns: [] as StandIn[] }));
  const moves = movesOf(near, moved, hasPassed);
  const leaving = moves.flatMap(({ dose, isPinned }) => (isPinned ? [] : dose));
  const occupied: Place[] = doses.filter(
    (dose) => (dose.log ?? dose.insteadOf) && !leaving.includes(dose),
  );
  const doubted = rowsSince(logs, today).filter((log) => log.medId === before.id && log.doubtedAt);
  const logged: DoseLog[] = [];
  const unlogged: string[] = [];

  for (const { dose, slot, target, isPinned } of moves) {
    const marks = doses.flatMap(({ slotId, log }) =>
      slotId === slot.id && isMarked(log) ? log! : [],
    );
    const isBarred = spentDates({ ...slot, standIns: [] }, marks, zone).includes(target.date);
    // Two doses that go to one occurrence are one dose.
    if (!isBarred && !dose.log && slot.standIns.some((one) => one.insteadOf === target.date))
      continue;

    const isOutOfSight =
      target.date < today ||
      occupied.some((place) => hasPassed(place) && wallOf(place) >= wallOf(target));
    const goal = isOutOfSight ? thisMinute : target;
    const stays = isPinned || isBarred || isAmong(occupied, goal);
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
    const arrived = { ...dose, date, time, at: instantOf(date, time, zone), log: undefined };
    if (hasPassed(goal) && !isAmong(doubted, goal)) logged.push(logFor(arrived, context));
  }
  return {
    slots: slots.map((slot) => moved.find(({ id }) => id === slot.id) ?? slot),
    logged,
    unlogged,
  };
}
