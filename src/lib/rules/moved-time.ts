import { DAY, HOUR, isoOf, wallClock } from "./calendar";
import type { Moment } from "./data";
import { isDoseDay, isMarked, wallOf, type Dose } from "./doses";
import type { DoseLog, Slot } from "./records";
import { timeAt } from "./zone";

const shifted = ({ date, time }: Dose, ms: number) =>
  isoOf(wallClock(date, time) + ms).slice(0, 16);

/**
 * How far a dose moves to reach the nearest occurrence of a new time. It goes back over midnight by
 * six hours at most: a morning dose moved to the evening means this evening, not last night.
 */
function distanceTo(time: string, dose: Dose) {
  const sameDay = wallClock(dose.date, time) - wallClock(dose.date, dose.time);
  return sameDay <= -12 * HOUR ? sameDay + DAY : sameDay >= 18 * HOUR ? sameDay - DAY : sameDay;
}

const latest = (...walls: string[]) => walls.sort().at(-1) ?? "";

/**
 * A slot at its new time. `doses` are all the med's, from a week back, before the move. One dose is
 * in play: the last, if it is unmarked and its new time is still to come, or else the next.
 */
export function moveSlot(
  slot: Slot,
  time: string,
  doses: Dose[],
  { now, today, zone }: Moment,
): { slot: Slot; unlog?: DoseLog } {
  const nowWall = wallOf({ date: today, time: timeAt(now, zone) });
  const target = (dose: Dose) => shifted(dose, distanceTo(time, dose));
  const own = doses.filter((dose) => dose.slotId === slot.id && dose.comesDue);
  const last = own.findLast((dose) => dose.log);
  const dose =
    last && !isMarked(last.log) && target(last) > nowWall ? last : own.find((one) => !one.log);

  // The new time never stands for a dose that has been, nor comes near a mark.
  const been = own.filter((one) => one.log && one !== dose);
  const bars = been.flatMap((one) =>
    isMarked(one.log) ? [target(one), `${one.date}T23:59`, shifted(one, 12 * HOUR)] : target(one),
  );
  const after = latest(...bars, slot.notBefore ?? "");
  const moved = { id: slot.id, time, notBefore: slot.notBefore, after: after || undefined };
  if (!dose) return { slot: moved };

  const others = doses.filter((one) => one.log && one !== dose).map(wallOf);
  const isFree = (wall: string) => wall > after && !others.includes(wall);
  const isScheduled = (wall: string) =>
    wall > nowWall && isFree(wall) && isDoseDay(dose.med, wall.slice(0, 10));
  const to = target(dose);
  if (
    isScheduled(to) ||
    (!isDoseDay(dose.med, to.slice(0, 10)) && isScheduled(wallOf({ ...dose, time })))
  ) {
    return { slot: moved, unlog: dose.log };
  }

  // The schedule alone would lose this dose, so the slot carries it once: to its new time, to now if
  // that has passed unseen, or where it was if a mark is in the way.
  const isHidden = to <= latest(`${today}T`, ...others.filter((wall) => wall <= nowWall));
  const carried = [isHidden ? nowWall : to].find(isFree) ?? wallOf(dose);
  const isInPlace = carried === wallOf(dose);
  return {
    slot: { ...moved, after: latest(after, to), carried },
    unlog: isInPlace ? undefined : dose.log,
  };
}
