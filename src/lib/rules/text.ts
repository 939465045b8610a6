import { splitGraphemes } from "unicode-segmenter/grapheme";

const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const LINE_BREAKS = /[\r\n\v\f\u0085\u2028\u2029]+/;

/** Spaces, and what else draws nothing: controls, direction marks, joiners and fillers. */
export const INVISIBLE =
  "\\s\\x00-\\x1f\\x7f-\\x9f\\u00ad\\u034f\\u061c\\u115f\\u1160\\u180e\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u206f\\u2800\\u3164\\ufe00-\\ufe0f\\uffa0\\ufffc";
const VISIBLE = new RegExp(`[^${INVISIBLE}]`);

/** A web link, roughly: enough to keep it in one piece. It ends at Chinese punctuation too. */
export const LINK = /((?:https?:\/\/|www\.)[^\s\u3000-\u303f\uff00-\uff20]+)/i;

/** Length in Unicode code points. */
export const lengthOf = (text: string) => text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);

/** A code point is one or two UTF-16 units, so most texts are judged without being counted. */
export const isWithin = (limit: number, text: string) =>
  text.length <= limit || (text.length <= 2 * limit && lengthOf(text) <= limit);

export const isBlank = (text: string) => !VISIBLE.test(text);

/** The lines that have something on them, with their indents. */
export const linesOf = (text: string) => text.split(LINE_BREAKS).filter((line) => !isBlank(line));

export const oneLine = (text: string) =>
  linesOf(text)
    .map((line) => line.trim())
    .join(" ");

export const stacked = (...texts: (string | undefined)[]) =>
  texts.filter((text) => text?.trim()).join("\n");

export function textFlaw(text: string, limit: number): "blank" | "tooLong" | undefined {
  return isBlank(text) ? "blank" : isWithin(limit, oneLine(text)) ? undefined : "tooLong";
}

/** Cuts text into parts that fit: between words if it can, and never inside an emoji or a link. */
export function splitToFit(text: string, fits: (part: string) => boolean): string[] {
  const smaller = (cut: (piece: string) => Iterable<string>) => (piece: string) =>
    fits(piece) ? [piece] : [...cut(piece)];
  const piecesOf = (words: string) =>
    words.split(/(\s+)/).flatMap(smaller(splitGraphemes)).flatMap(smaller(String));
  const parts = [""];
  for (const piece of text.split(LINK).flatMap((one, at) => (at % 2 ? one : piecesOf(one)))) {
    const longer = parts.at(-1) + piece;
    if (fits(longer)) parts[parts.length - 1] = longer.trimStart();
    else parts.push(piece.trimStart());
  }
  return parts.map((part) => part.trimEnd()).filter((part) => !isBlank(part));
}
