import { LIMITS } from "../limits";
import { plainWords } from "./plain-words";

type Interval = { count: number; unit: "day" | "week" | "month" | "year" };

// Patterns are in lower case and without accents, as `plainWords` gives them.

const WEEKDAY = "(?:mon|tues|wednes|thurs|fri|satur|sun)day";
const DIA = "lunes|martes|miercoles|jueves|viernes|sabados?|domingos?";

/** A period's nouns, and the words that name its repeat by themselves. */
const PERIODS: [count: number, unit: Interval["unit"], nouns: string, adverbs: string][] = [
  [1, "day", "days?|dias?|天|日", "daily|everyday|diariamente|a diario|diarias?|天天"],
  [1, "day", "morning|afternoon|evening|nights?|mananas?|tardes?|noches?|早|晚", "nightly"],
  [1, "week", "weeks?|wks?|semanas?|周|星期|礼拜", "weekly|semanal(?:es|mente)?"],
  [1, "week", `${WEEKDAY}|mon|tues?|wed|thu|thurs|fri|sat|sun|weekend`, `on ${WEEKDAY}s`],
  [1, "week", `${DIA}|fin(?:es)? de semana`, `los (?:${DIA})`],
  [2, "week", "fortnight|quincena", "fortnightly|quincenal(?:es|mente)?|隔周"],
  [1, "month", "months?|mos?|mths?|mes(?:es)?|月", "monthly|mensual(?:es|mente)?"],
  [2, "month", "bimestres?", "bimestral(?:es|mente)?"],
  [3, "month", "quarter(?! (?:of an )?hour)|trimestres?|季度?", "quarterly|trimestral(?:mente)?"],
  [6, "month", "half (?:a )?year|medio ano|半年", "half yearly|semi ?annual(?:ly)?"],
  [6, "month", "semestres?", "semestral(?:mente)?|twice (?:a year|yearly)|(?:dos|2) veces al ano"],
  [1, "year", "spring|summer|autumn|fall|winter|primavera|verano|otono|invierno", "年年"],
  [1, "year", "years?|yrs?|anos?|年", "yearly|annual(?:ly)?|anual(?:es|mente)?"],
];

/** Each list counts from one. */
const NUMBERS = [
  "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen " +
    "sixteen seventeen eighteen nineteen",
  "un dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince",
  "一 二 三 四 五 六 七 八 九",
  "single other third fourth",
  "una second",
  "1st 2nd 3rd 4th",
].map((list) => list.split(" "));
const TENS = [
  "ten twenty thirty forty fifty sixty seventy eighty ninety",
  "diez veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa",
  "dieci veinti",
].map((list) => list.split(" "));

const [ONE, TEN] = [NUMBERS, TENS].map((lists) => lists.flat().join("|"));
const SPELLED = new RegExp(`^(${TEN})?(?: y | )?(${ONE})?$`);
const COUNT = `(\\d{1,4}|[一二三四五六七八九十]{1,3}|(?:${TEN})(?:(?: y | )?(?:${ONE}))?|${ONE})`;
const NOUN = `(${PERIODS.map(([, , nouns]) => nouns).join("|")})`;
const SPAN = `${COUNT}? ?个?${NOUN}`;

/** Latin words must stand alone. Chinese ones have no edges to check. */
const EDGE = "(?:(?<![a-z])|(?![a-z]))";
const phrase = (source: string) => new RegExp(`${EDGE}(?:${source})${EDGE}`);

const FORMS = [
  `(?:every|each|(?:once|1x) (?:a|per)|cada|tod[oa]s l[oa]s|(?:una|1) vez (?:al|a la|por)) ${SPAN}`,
  `[每隔][隔过逢]? ?${SPAN}`,
  `(?<![\\d这上下本今明昨])${SPAN}(?![末底初])[\\u4e00-\\u9fff]{0,3}[一1]次`,
].map(phrase);

const REWORDINGS: [RegExp, string][] = [
  [/(?<=[a-z])-(?=[a-z])/g, " "],
  [/两/g, "二"],
  [/\b(\d\d?|two|three|four|six)[ -](week|month)ly(?! \w+s\b)/g, "every $1 $2"],
  [/year and a half|ano y medio|一年半/g, "18 months "],
  [/半个月/g, "15天"],
  [/couple( of)?|par de/g, "2"],
  [/[每一]年[\u4e00-\u9fff]{0,3}[二2]次/g, "每半年"],
  [/每?隔一?天|dia si,? (y )?(un |otro )?(dia )?no/g, " every 2 days "],
];

/** Several times in a period, or a word that can mean that. */
const UNCLEAR = phrase(
  "(?:bi|semi) (?:week|month)ly|bi annual(?:ly)?|" +
    "(?:twice|times|veces|\\dx) (?:daily|weekly|monthly|every|each|cada|diarias)|" +
    `(?:${WEEKDAY}s?|${DIA})(?:, | and | y | ?[&/] ?| a | to )(?:${WEEKDAY}s?|${DIA})|` +
    "每(?:周|星期)[一二三四五六][、和到至周]{0,2}[二三四五六日](?!点)|" +
    "[天日周期月年][\\u4e00-\\u9fff]{0,3}[二三四五六七八九2-9][次遍]",
);

const placeIn = (lists: string[][], word = "") =>
  Math.max(...lists.map((list) => list.indexOf(word) + 1));

function numberOf(word: string) {
  if (/^\d+$/.test(word)) return Number(word);
  if (word.includes("十")) {
    const [tens, ones] = word.split("十");
    return placeIn(NUMBERS, tens || "一") * 10 + placeIn(NUMBERS, ones);
  }
  const [, tens, ones] = SPELLED.exec(word) ?? [];
  return placeIn(TENS, tens) * 10 + placeIn(NUMBERS, ones);
}

/** The repeat that the words name, if it can mean only one thing. */
export function namedInterval(text: string): Interval | undefined {
  const words = REWORDINGS.reduce((all, [from, to]) => all.replace(from, to), plainWords(text));
  if (UNCLEAR.test(words)) return undefined;
  const [, number = "1", noun] = FORMS.map((form) => form.exec(words)).find(Boolean) ?? [];
  const period = PERIODS.find(([, , nouns, adverbs]) =>
    noun ? new RegExp(`^(?:${nouns})$`).test(noun) : phrase(adverbs).test(words),
  );
  if (!period) return undefined;
  const [length, unit] = period;
  const count = length * numberOf(number);
  return count >= 1 && count <= LIMITS.keeperInterval ? { count, unit } : undefined;
}
