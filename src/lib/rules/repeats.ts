import { daysAround, weekdayOf } from "./calendar";
import type { Moment } from "./data";
import { doseKey, type Dose } from "./doses";
import type { Med } from "./records";
import { instantOf, timeAt } from "./zone";

/** An alert that follows the wall clock with no end, every day or on one weekday. */
export type Repeat = {
  kind: "repeat";
  id: string;
  at: number;
  med: Med;
  time: string;
  weekday: number | undefined;
};

const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

const repeatId = (medId: string, time: string, weekday?: number) =>
  `repeat/${medId}/${weekday ?? "daily"}/${time}`;

/** The repeats that could stand for this dose. */
export const repeatIdsOf = ({ medId, time, date }: Dose) => [
  repeatId(medId, time),
  repeatId(medId, time, weekdayOf(date)),
];

/**
 * A repeat cannot skip a day, so there is one only while its every next dose is `wanted`. With
 * `splitsDays`, a daily time that must skip one still repeats on the other six weekdays.
 */
export function repeatsOf(
  med: Med,
  wanted: Set<string>,
  splitsDays: boolean,
  { now, today, zone }: Moment,
): Repeat[] {
  const days = daysAround(today, 0, 14);

  function repeat(time: string, weekday?: number): Repeat[] {
    const next = days
      .filter((date) => weekday === undefined || weekdayOf(date) === weekday)
      .map((date) => ({ medId: med.id, date, time, at: instantOf(date, time, zone) }))
      .filter(({ at }) => at > now);
    // iOS repeats the wall-clock reading of this instant, so it must not be one that a gap moved.
    const anchor = next.find(({ at }) => timeAt(at, zone) === time);
    if (!anchor || !next.every((dose) => wanted.has(doseKey(dose)))) return [];
    return [
      { kind: "repeat", id: repeatId(med.id, time, weekday), at: anchor.at, med, time, weekday },
    ];
  }

  return med.times.flatMap((time) => {
    const daily = repeat(time);
    const isByWeekday = daily.length === 0 && (splitsDays || med.scheduleType === "weekdays");
    return isByWeekday ? EVERY_WEEKDAY.flatMap((weekday) => repeat(time, weekday)) : daily;
  });
}
