import { DAY, isoOf, MINUTE, wallClock } from "./calendar";

// Hermes caches the process's time zone until it restarts, so `Date`'s local time is wrong after
// travel. Every conversion here names its zone.

type Zone = { format: Intl.DateTimeFormat; offsetsAtUtcMidnight: Map<number, number> };
const zones = new Map<string, Zone>();

function zoneNamed(timeZone: string): Zone {
  let zone = zones.get(timeZone);
  if (!zone) {
    const format = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
    zones.set(timeZone, (zone = { format, offsetsAtUtcMidnight: new Map() }));
  }
  return zone;
}

const FIXED = "minutes east: ";

/** The zone, or if `Intl` does not know it, one that keeps the offset that the device has now. */
export function usableZone(zone: string, now: number) {
  try {
    zoneNamed(zone);
    return zone;
  } catch {
    return FIXED + -new Date(now).getTimezoneOffset();
  }
}

function lookUpOffset({ format }: Zone, instant: number) {
  const [month, date, year, hour, minute] = format.format(instant).match(/\d+/g)!.map(Number);
  const wall = Date.UTC(year!, month! - 1, date, hour! % 24, minute);
  return wall - Math.floor(instant / MINUTE) * MINUTE;
}

/** Asking `Intl` is slow, so it is asked twice a day, and more only on the day the clocks change. */
function offsetAt(instant: number, timeZone: string) {
  if (timeZone.startsWith(FIXED)) return Number(timeZone.slice(FIXED.length)) * MINUTE;
  const zone = zoneNamed(timeZone);
  const atMidnight = (day: number) => {
    const known = zone.offsetsAtUtcMidnight;
    if (!known.has(day)) known.set(day, lookUpOffset(zone, day * DAY));
    return known.get(day)!;
  };
  const day = Math.floor(instant / DAY);
  return atMidnight(day) === atMidnight(day + 1) ? atMidnight(day) : lookUpOffset(zone, instant);
}

const wallIsoAt = (instant: number, zone: string) => isoOf(instant + offsetAt(instant, zone));

export const dayAt = (instant: number, zone: string) => wallIsoAt(instant, zone).slice(0, 10);
export const timeAt = (instant: number, zone: string) => wallIsoAt(instant, zone).slice(11, 16);

/** `YYYY-MM-DDTHH:mm` of the first whole minute that is not before this instant. */
export const nextMinuteAt = (instant: number, zone: string) =>
  wallIsoAt(instant + MINUTE - 1, zone).slice(0, 16);

/**
 * When the clocks in `zone` show this day and time. A time that daylight saving repeats gives its
 * first occurrence, and one that it skips gives the end of the gap.
 */
export function instantOf(day: string, time: string, zone: string): number {
  for (let wall = wallClock(day, time); ; wall += MINUTE) {
    for (const nearby of [wall - DAY, wall + DAY]) {
      const offset = offsetAt(nearby, zone);
      if (offsetAt(wall - offset, zone) === offset) return wall - offset;
    }
  }
}
