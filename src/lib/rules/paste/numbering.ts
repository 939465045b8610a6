/** A number or letter that opens a line, and may be a list's numbering. */
type Label = {
  line: number;
  indent: number;
  /** The kind of numeral and what stands round it. */
  style: string;
  value: number;
  /** What follows it on the line. */
  rest: string;
  /** It could be the start of a decimal, a time, a range or a date. */
  isDoubtful: boolean;
};

const placeIn = (alphabet: string) => (numeral: string) =>
  numeral.length === 1 ? alphabet.indexOf(numeral) + 1 : 0;

const decimal = (digits: string) => (numeral: string) =>
  Number(
    [...numeral].map((digit) => (digits.includes(digit) ? digits.indexOf(digit) : "?")).join(""),
  );

const ROMAN_UNITS = ["", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix"];

function roman(numeral: string) {
  const units = numeral.replace(/^x+/, "");
  const tens = numeral.length - units.length;
  return ROMAN_UNITS.includes(units) ? 10 * tens + ROMAN_UNITS.indexOf(units) : 0;
}

function chinese(numeral: string) {
  const digit = placeIn("一二三四五六七八九");
  const [tens = "", units] = numeral.split("十");
  return units === undefined ? digit(tens) : 10 * (digit(tens) || 1) + digit(units);
}

/** Each gives a numeral's value, or 0 or NaN for one that is not its own. */
const NUMERALS = [
  ...["0123456789", "٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹", "०१२३४५६७८९"].map(decimal),
  ...["abcdefghijklmnopqrstuvwxyz", "абвгдежзиклмнопрстуфхц", "αβγδεζηθικλμ"].map(placeIn),
  roman,
  chinese,
];

const NUMERAL = "[\\d０-９٠-٩۰-۹०-९]{1,3}|[ivx]{2,6}|[a-zа-яα-ω]|[一二三四五六七八九十]{1,3}";
const PUNCTUATED = new RegExp(
  `^([(（[【]?)(${NUMERAL})(\\.?[)）]|[\\]】]|\\uFE0F?\\u20E3|\\.-|[.．、,，:：]| ?[-–](?=\\s))`,
  "i",
);
/** ①, ⑴ and ⒈. */
const ENCLOSED = /^()([\u2460-\u249b])([.、]?)/;

const NUMBER = /^[\d０-９٠-٩۰-۹०-९一二两三四五六七八九十]/;
/** German and its neighbours write a day as "1. Mai". */
const MONTH =
  /^\s*(jan(uar)?|feb(ruar)?|märz|marts|apr(il)?|ma[ij]|jun[i.]|jul[i.]|aug(ust)?|sept?(ember)?|okt(ober)?|nov(ember)?|de[zcs](ember)?)\b/i;

function isDoubtful(numeral: string, closer: string, rest: string) {
  if (/[-–]$/.test(closer)) return closer !== ".-" && NUMBER.test(rest.trimStart());
  if (!/^[.．、,，:：]$/.test(closer)) return false;
  const isAbbreviation = /^[a-z]{2}/i.test(numeral.slice(-1) + rest);
  return NUMBER.test(rest) || isAbbreviation || (closer === "." && MONTH.test(rest));
}

/** "i." reads as the ninth letter and as the first numeral. */
function labelsOf({ text, indent }: Line, line: number): Label[] {
  const [whole, opener, written = "", closer = ""] =
    PUNCTUATED.exec(text) ?? ENCLOSED.exec(text) ?? [];
  if (!whole) return [];
  const numeral = written.normalize("NFKC").replace(/[().]/g, "").toLowerCase();
  const rest = text.slice(whole.length);
  return NUMERALS.map((valueOf, kind) => ({
    line,
    indent,
    style: [kind, written === written.toLowerCase(), opener, closer].join().normalize("NFKC"),
    value: valueOf(numeral),
    rest,
    isDoubtful: isDoubtful(numeral, closer, rest),
  })).filter(({ value }) => value > 0);
}

/** Labels of one style that count up by one from the first. Nested lists make runs of their own. */
function runsOf(labels: Label[]): Label[][] {
  const runs: Label[][] = [];
  for (const label of labels) {
    const { style, value, indent } = label;
    // A label that is sure takes the place of a doubtful one with its value.
    const open = runs.filter(
      (run) =>
        run[0]!.style === style &&
        (run.length === value - 1 || (run.length === value && run.at(-1)!.isDoubtful)),
    );
    const run = open.findLast((one) => one[0]!.indent === indent) ?? open.at(-1);
    if (run) run[value - 1] = label;
    else if (value === 1) runs.push([label]);
  }
  return runs;
}

/** A run needs two sure labels. A doubtful one then counts only if a sure one like it follows. */
function numberingIn(run: Label[]): Label[] {
  const sure = run.filter((label) => !label.isDoubtful && label.rest !== "");
  if (sure.length < 2) return [];
  const isSpaced = ({ rest }: Label) => /^\s/.test(rest);
  return run.filter(
    (label) =>
      !label.isDoubtful ||
      sure.some((later) => later.value > label.value && isSpaced(later) === isSpaced(label)),
  );
}

type Line = { text: string; indent: number };

/** For each line that opens with a list's numbering, by its index: what follows the number. */
export const afterNumbering = (lines: Line[]) =>
  new Map(
    runsOf(lines.flatMap(labelsOf))
      .flatMap(numberingIn)
      .map(({ line, rest }) => [line, rest]),
  );
