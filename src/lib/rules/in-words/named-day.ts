import {
  casual as american,
  GB as british,
  type Component,
  type ParsedResult,
} from "chrono-node/en";
import { Chrono, createCasualConfiguration as spanishRules } from "chrono-node/es";
import { casual as chinese } from "chrono-node/zh/hans";
import memoize from "es-toolkit/compat/memoize";

import { afterInterval, daysAround, daysBetween, isDay, shiftDay, weekdayOf } from "../calendar";
import type { Moment } from "../data";
import { LIMITS } from "../limits";
import { dayAt, instantOf, timeAt } from "../zone";
import { REPEAT, reworded } from "./day-phrases";
import { plainWords } from "./plain-words";

type NamedDay = { day: string; time?: string };

const CLOCK = /\d:\d\d|\d ?([ap]\.?m|o.?clock)|(\bat|@|\b(a|de|sobre|para) las?) ?\d|点|\bnoon/;
const SOON =
  /^(in|within|en|dentro de) [^:]*(min|\b\d*h|\dm$)|(min|hour).* (later|from now)|(小时|钟头?).?[后内]/;
const DURATION = /^(now$|ahora|(for|por|durante|de|after|\+|-) ?(\d|an? |un|half|[a-z]+ [a-z]+s$))/;
const WEEK = /^(next week|in 2 weeks)\b/;
/** A date without a year that passed this recently is about the past, not about next year. */
const RECENT_DAYS = 60;

const pad = (value: number | null) => String(value).padStart(2, "0");
const says = (one: ParsedResult, ...any: Component[]) => any.some((it) => one.start.isCertain(it));
const withLeadIn = ({ index, text }: ParsedResult, words: string) =>
  words.slice(Math.max(0, index - 6), index + text.length);

const spanishWith = memoize((dayFirst: boolean) => new Chrono(spanishRules(dayFirst)));

/** Longest first. chrono works in the process's zone, so it is given only a date, at noon there. */
function readingsOf(words: string, written: string, localeTag: string) {
  const dayFirst = !/^zh|^en$|-(US|CA|PH)\b/i.test(localeTag);
  const [english, spanish] = [dayFirst ? british : american, spanishWith(dayFirst)];
  const own = { es: spanish, zh: chinese }[localeTag.slice(0, 2)] ?? english;
  return [...new Set([own, english, american, spanish, chinese])]
    .flatMap((parser) => parser.parse(words, new Date(`${written}T12:00:00`)))
    .filter((one) => {
      const monthAlone = says(one, "month") && !says(one, "day") && !/mo|mes|个月/.test(one.text);
      return monthAlone ? /\b(in|en) \w+$/.test(withLeadIn(one, words)) : !DURATION.test(one.text);
    })
    .sort((a, b) => b.text.length - a.text.length);
}

/** The days that a reading can mean, soonest first. */
function daysOf({ start, text }: ParsedResult, words: string, written: string) {
  const day = `${start.get("year")}-${pad(start.get("month"))}-${pad(start.get("day"))}`;
  if (!isDay(day)) return [];
  if (start.isCertain("year") || start.isCertain("month")) {
    const settled = start.isCertain("year") || daysBetween(day, written) <= RECENT_DAYS;
    return [settled ? day : afterInterval(day, 1, "year")];
  }
  if (/\b(last|past)\b/.test(text) || words.includes("last week")) return [];
  const monday = shiftDay(written, (8 - weekdayOf(written)) % 7 || 7);
  const next = /next week\b/.test(words) || text.includes("next");
  const from = words.includes("in 2 weeks") ? shiftDay(monday, 7) : next ? monday : written;
  return daysAround(from, 0, 7).filter((one) => weekdayOf(one) === start.get("weekday"));
}

/** The clock times that a reading can mean, likeliest first. */
function timesOf({ start, text }: ParsedResult, words: string) {
  const hour = start.get("hour")!;
  const [early, late] = [hour, hour + 12].map((one) => `${pad(one)}:${pad(start.get("minute"))}`);
  if (hour === 0 || hour > 11 || /\d ?a\.?m|\b0\d:/.test(text)) return [early];
  if (/morning|temprano|madrugada|[明今]早|早[上晨]|上午|凌晨/.test(words)) return [early];
  if (/afternoon|evening|night\b|dinner|tarde|noche\b|\bcena|晚/.test(words)) return [late];
  return hour <= 6 ? [late] : [early, late];
}

/** The day or time that the words named when they were written, while it is still to come. */
export function namedDay(
  text: string,
  writtenAt: number,
  moment: Moment,
  localeTag: string,
): NamedDay | undefined {
  const { zone } = moment;
  const isAfter = (instant: number, { day, time }: NamedDay) =>
    time ? instantOf(day, time, zone) > instant : day > dayAt(instant, zone);
  const written = dayAt(writtenAt, zone);
  // The cut bounds the work of chrono's patterns.
  const plain = plainWords(text).slice(0, 2 * LIMITS.spark);
  const words = reworded(plain, written);
  const readings = readingsOf(words, written, localeTag);
  const withDay = readings.filter((one) => says(one, "year", "month", "weekday"));
  const dated = withDay.find((one) => !WEEK.test(one.text)) ?? withDay[0];
  const timed = readings.find((one) => says(one, "hour") && CLOCK.test(withLeadIn(one, words)));
  const soon = readings.find((one) => SOON.test(one.text));
  let meant: NamedDay | undefined;
  if (soon) {
    const at = writtenAt + soon.date().getTime() - soon.refDate.getTime();
    meant = { day: dayAt(at, zone), time: timeAt(at, zone) };
  } else if (dated || (timed && plain.search(REPEAT) < 0)) {
    const days = dated ? daysOf(dated, words, written) : daysAround(written, 0, 1);
    meant = days
      .map((day) => (/\b0:00/.test(words) ? shiftDay(day, 1) : day)) // Midnight ends its day.
      .flatMap((day) => (timed ? timesOf(timed, words).map((time) => ({ day, time })) : { day }))
      .find((one) => isAfter(writtenAt, one));
  }
  return meant && isAfter(moment.now, meant) ? meant : undefined;
}
