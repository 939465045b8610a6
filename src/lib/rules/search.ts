import deburr from "es-toolkit/compat/deburr";

const QUOTES = /['"`´ʹʺʻʼ‘’‚‛“”„‟′″‹›«»「」『』＂＇｀]/g;
const DASHES = /[-‐‑‒–—―−]+/g;
const DOTS = /[。·・‧⋅∙]/g;
/** Hebrew and Arabic accents, which `deburr` leaves, and invisible joiners. */
const MARKS = /[\u0591-\u05c7\u064b-\u065f\u00ad\u200b-\u200f\u2060\ufe0f]/g;

/** Upper case comes last since it folds more than lower case does, such as ς to Σ. */
export const fold = (text: string) =>
  deburr(text.replace(QUOTES, "").normalize("NFKD").toLowerCase())
    .replace(MARKS, "")
    .replace(DASHES, "-")
    .replace(DOTS, ".")
    .toUpperCase();

/** Tests folded text for every word of the query, in any order. */
export function matcher(query: string) {
  const words = fold(query).split(/\s+/);
  return (folded: string) => words.every((word) => folded.includes(word));
}
