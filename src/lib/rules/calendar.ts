import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

// A day is a local `YYYY-MM-DD` key. Its arithmetic runs in UTC, where every day has 24 hours.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

type Unit = "day" | "week" | "month" | "year";

export const isoOf = (instant: number) => new Date(instant).toISOString();

/** A wall-clock reading as a number, as if it were UTC. */
export const wallClock = (day: string, time = "00:00") => Date.parse(`${day}T${time}:00Z`);

export const shiftDay = (day: string, days: number) =>
  isoOf(wallClock(day) + days * DAY).slice(0, 10);

/** Months and years clamp to the last day of a shorter month. */
export const afterInterval = (day: string, count: number, unit: Unit) =>
  dayjs.utc(wallClock(day)).add(count, unit).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string) => (wallClock(to) - wallClock(from)) / DAY;

/** 0 is Sunday. */
export const weekdayOf = (day: string) => new Date(wallClock(day)).getUTCDay();

/** The days from `from` to `to` days after `day`, both included. */
export const daysAround = (day: string, from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => shiftDay(day, from + index));

/** A distance in the largest unit that people would say it in. */
export function roughSpan(days: number): { unit: Unit; count: number } {
  if (days < 14) return { unit: "day", count: days };
  if (days < 60) return { unit: "week", count: Math.round(days / 7) };
  if (days < 730) return { unit: "month", count: Math.round(days / 30.44) };
  return { unit: "year", count: Math.round(days / 365.25) };
}

const DAY_PATTERN = "[12]\\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])";
const DAY_SHAPE = new RegExp(`^${DAY_PATTERN}$`);
const INSTANT_SHAPE = new RegExp(
  `^${DAY_PATTERN}T([01]\\d|2[0-3]):[0-5]\\d(:[0-5]\\d(\\.\\d{1,9})?)?(Z|[+-][01]\\d:[0-5]\\d)$`,
);

function monthHasDay(text: string) {
  const date = Number(text.slice(8, 10));
  return date <= 28 || date <= dayjs.utc(text.slice(0, 7)).daysInMonth();
}

export const isTime = (text: string) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
export const isDay = (text: string) => DAY_SHAPE.test(text) && monthHasDay(text);
export const isInstant = (text: string) => INSTANT_SHAPE.test(text) && monthHasDay(text);

const ANY_ISO =
  /^(\d{4})-?(\d\d)-?(\d\d)[T ](\d\d):?(\d\d)(?::?(\d\d)(?:[.,](\d+))?)? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)$/i;

/** Any ISO spelling of an instant with its zone, as the one that every engine reads. */
export const usualSpelling = (text: string) =>
  INSTANT_SHAPE.test(text)
    ? text
    : text.replace(
        ANY_ISO,
        (
          _,
          year,
          month,
          date,
          hour,
          minute,
          second = "00",
          fraction = "0",
          hours = "+00",
          minutes = "00",
        ) =>
          `${year}-${month}-${date}T${hour}:${minute}:${second}.${fraction.padEnd(3, "0").slice(0, 3)}${hours}:${minutes}`,
      );
