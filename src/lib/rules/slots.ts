import { daysAround, HOUR, shiftDay, wallClock } from "./calendar";
import type { DoseLog, Slot } from "./records";
import { instantOf } from "./zone";

export type Place = { date: string; time: string };

/** A wall-clock reading that sorts as text. */
export const wallOf = ({ date, time }: Place) => `${date}T${time}`;

/** A slot that was never edited is known by its time. */
export const slotIdOf = (log: DoseLog) => log.slotId ?? log.time;

export const standInAt = (slot: Slot | undefined, { date, time }: Place) =>
  slot?.standIns?.find((standIn) => standIn.date === date && standIn.time === time);

/**
 * The occurrence of a time that is nearest to a dose. It is back over midnight by six hours at
 * most: a morning dose moved to the evening means this evening, not last night.
 */
export function nearest(from: Place, time: string): Place {
  const later = wallClock(from.date, time) - wallClock(from.date, from.time);
  return { date: shiftDay(from.date, later <= -12 * HOUR ? 1 : later >= 18 * HOUR ? -1 : 0), time };
}

/** The dates on which a new time would repeat a marked dose: its own, and any within 12 hours. */
export function datesBarredBy(mark: Place, time: string, zone: string) {
  const markedFor = instantOf(mark.date, mark.time, zone);
  return daysAround(mark.date, -1, 1).filter(
    (date) =>
      date === mark.date ||
      date === nearest(mark, time).date ||
      Math.abs(instantOf(date, time, zone) - markedFor) <= 12 * HOUR,
  );
}
