import { afterInterval, daysAround } from "../calendar";

export const REPEAT =
  /\b(every|each|cada|los(?= (lun|mar|mie|jue|vie|sab|dom|dias))) (other |\d+ )?\w+|\bdaily|每个?((周|星期|礼拜).|[天晚]|月\d*)/g;

const REWORDINGS: [RegExp, string][] = [
  // Repeats, fractions, words and counts that only look like a day or a time.
  [REPEAT, ";"],
  [/\b\d\/\d\d? ?((cup|tb?sp|inch|lb|oz|mile|kg|kilo|taza|litro|of|de)s?\b|[杯勺个"])|24\/7/g, ";"],
  [/(?<!\b(on|next|this|by) )\b(sun|sat|wed|mar)\b(?!,? (at )?\d| morn| night)(?<!\d mar)/g, ";"],
  [/(?<![午晨十])一点(?![半钟])|[第这].点|点(建议|意见|要求)|\d ?a (?!las? \d)(?=[a-z])/g, ";"],
  [/\b(at|las) \d+ (?!tues|thurs|horas)(\w{3,}s|point)\b|\bweekday/g, ";"],
  // Times and parts of a day.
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
  // Weeks, months and years.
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

/** Drops what only looks like a day, and puts forms that chrono misses in words that it knows. */
export function reworded(plain: string, written: string) {
  const numbered = plain.replace(/(?<=\b(at|a las?) )[a-z]+/g, (word, at: string) =>
    String((at === "at" ? HOURS : HORAS).indexOf(word) + 1 || word),
  );
  const words = REWORDINGS.reduce((all, [from, to]) => all.replace(from, to), numbered);
  return words.replace(DATE_ALONE, (all, en?: string, es?: string, zh?: string) => {
    const from = /next/.test(all) ? afterInterval(`${written.slice(0, 8)}01`, 1, "month") : written;
    return ` ${daysAround(from, 0, 62).find((day) => +day.slice(8) === Number(en ?? es ?? zh)) ?? ""} `;
  });
}
