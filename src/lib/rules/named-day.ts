import {
  casual as american,
  GB as british,
  type Component,
  type ParsedResult,
} from "chrono-node/en";
import { Chrono, createCasualConfiguration as spanishRules } from "chrono-node/es";
import { hans } from "chrono-node/zh";
import { afterInterval, daysAround, daysBetween, isDay, shiftDay, weekdayOf } from "./calendar";
import type { Moment } from "./data";
import { LIMITS } from "./limits";
import { plainWords } from "./links";
import { dayAt, instantOf, timeAt } from "./zone";

export type NamedDay = { day: string; time?: string };

const REPEAT =
  /\b(every|each|cada|los(?= (lun|mar|mie|jue|vie|sab|dom|dias))) (other |\d+ )?\w+|\bdaily|每个?((周|星期|礼拜).|[天晚]|月\d*)/g;
/** Drops what only looks like a day, and puts forms that chrono misses in words that it knows. */
const REWORDINGS: [RegExp, string][] = [
  [REPEAT, ";"],
  [/\b\d\/\d\d? ?((cup|tb?sp|inch|lb|oz|mile|kg|kilo|taza|litro|of|de)s?\b|[杯勺个"])|24\/7/g, ";"],
  [/(?<!\b(on|next|this|by) )\b(sun|sat|wed|mar)\b(?!,? (at )?\d| morn| night)(?<!\d mar)/g, ";"],
  [/(?<![午晨十])一点(?![半钟])|[第这].点|点(建议|意见|要求)|\d ?a (?!las? \d)(?=[a-z])/g, ";"],
  [/\b(at|las) \d+ (?!tues|thurs|horas)(\w{3,}s|point)\b|\bweekday/g, ";"],
  [/\b(at )?midnight|\bmedianoche|(?<=晚上?)(12|十二)点(?![半\d])/g, "; 0:00 "],
  [/\bquince\b/g, "15"],
  [/pasado manana/g, "in 2 days"],
  [/\b((por|de|en|a) la|(esta)) manana/g, "$3 morning"],
  [/\b(?:esta|this) (tarde|noche|morning|afternoon|evening)/g, "today $1"],
  [/(?:a las? (\d\d?) y media|(?:at )?half past (\d\d?))/g, "at $1$2:30"],
  [/(?:a las? (\d\d?) y cuarto|(?:at )?quarter past (\d\d?))/g, "at $1$2:15"],
  [/\b(las \d\d?(:\d\d)?) ?h(rs?|s|oras)?\b/g, "$1"],
  [/\bal? mediodia|中午(?![\d一两十])/g, " noon "],
  [/\b(en|dentro de) media hora/g, "in 30 minutes"],
  [/\b(morning|afternoon|evening|night)(?= \w{3,6}day\b)/g, "$1;"],
  [/(早上|上午|下午|晚上)(?! ?[\d一二两三四五六七八九十]{1,2}[点:])/g, ";"],
  [/点一刻/g, "点15分"],
  [/下下个?(?=周|星期|礼拜)/g, " in 2 weeks ;"],
  [/proxima semana|semana (que viene|proxima)/g, "next week"],
  [/下个?(周|星期|礼拜)(?![一二三四五六日天末])/g, " next week "],
  [/proximo mes|mes (que viene|proximo)|下个?月(?!底)/g, " next month "],
  [/proximo ano|ano que viene|明年(?!.{1,2}月)/g, " next year "],
  [/(?<=(es|do|go) )pasado|pasado(?= \w+(es|do|go)\b)/g, "last week"],
  [/下个?周末/g, " next weekend "],
  [/\bfin de semana|\bfinde\b|周末/g, " this weekend "],
  [/\bfin\w* de mes|(?<![\d一二三四五六七八九十下]|下个)月底/g, " end of the month "],
];
const HOURS = "one two three four five six seven eight nine ten eleven twelve".split(" ");
const HORAS = "una dos tres cuatro cinco seis siete ocho nueve diez once doce".split(" ");
const DATE_ALONE =
  /(?:\b(?:next month on )?the (\d\d?)(?:st|nd|rd|th)|\bel (?:dia |\w+(?:es|do|go) )?(\d\d?))(?: (?:of|del) +next month|(?= ?$|[,.;] | at | a las? ))|(?:next month )?(?<![\d月])(\d\d?)号(?![线楼门院电])/;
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

function reworded(plain: string, written: string) {
  const numbered = plain.replace(/(?<=\b(at|a las?) )[a-z]+/g, (word, at: string) =>
    String((at === "at" ? HOURS : HORAS).indexOf(word) + 1 || word),
  );
  const words = REWORDINGS.reduce((all, [from, to]) => all.replace(from, to), numbered);
  return words.replace(DATE_ALONE, (all, en?: string, es?: string, zh?: string) => {
    const from = /next/.test(all) ? afterInterval(`${written.slice(0, 8)}01`, 1, "month") : written;
    return ` ${daysAround(from, 0, 62).find((day) => +day.slice(8) === Number(en ?? es ?? zh)) ?? ""} `;
  });
}

/** Longest first. chrono works in the process's zone, so it is given only a date, at noon there. */
function readingsOf(words: string, written: string, localeTag: string) {
  const dayFirst = !/^zh|^en$|-(US|CA|PH)\b/i.test(localeTag);
  const [english, spanish] = [dayFirst ? british : american, new Chrono(spanishRules(dayFirst))];
  const own = { es: spanish, zh: hans.casual }[localeTag.slice(0, 2)] ?? english;
  return [...new Set([own, english, american, spanish, hans.casual])]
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
