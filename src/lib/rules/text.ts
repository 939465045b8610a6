import { splitGraphemes } from "unicode-segmenter/grapheme";

const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const LINE_BREAKS = /[\r\n\u2028\u2029]+/;

/** Length in Unicode code points. */
export const lengthOf = (text: string) => text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);

/** The lines that have something on them, trimmed. */
export const linesOf = (text: string) =>
  text
    .split(LINE_BREAKS)
    .map((line) => line.trim())
    .filter(Boolean);

export const oneLine = (text: string) => linesOf(text).join(" ");

export const stacked = (...texts: string[]) => texts.filter((text) => text.trim()).join("\n");

export function textFlaw(text: string, limit: number): "blank" | "tooLong" | undefined {
  const length = lengthOf(oneLine(text));
  return length === 0 ? "blank" : length > limit ? "tooLong" : undefined;
}

/** Cuts text into parts within the limit: between words if it can, and never inside an emoji. */
export function splitToFit(text: string, limit: number): string[] {
  const pieces = (word: string) =>
    lengthOf(word) <= limit
      ? [word]
      : [...splitGraphemes(word)].flatMap((one) => (lengthOf(one) <= limit ? [one] : [...one]));
  const parts = [""];
  for (const piece of text.split(/(\s+)/).flatMap(pieces)) {
    const longer = parts.at(-1) + piece;
    if (lengthOf(longer) <= limit) parts[parts.length - 1] = longer.trimStart();
    else parts.push(piece.trimStart());
  }
  return parts.map((part) => part.trimEnd()).filter(Boolean);
}

const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

/** Upper case folds more than lower case does: ß to SS, ς to Σ, ı to I. */
export const searchable = (text: string) =>
  text.normalize("NFD").replace(ACCENTS, "").toUpperCase();
