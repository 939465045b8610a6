import { INVISIBLE } from "../text";
import { afterNumbering } from "./numbering";

const SPACE = `[${INVISIBLE}]*`;

/** Never words. Word's own bullets are private-use characters, or an `o` or `§` and a tab. */
const SYMBOL = [
  "[•◦‣⁃⁌⁍∙⦁⦾⦿・･‧\\u25a0-\\u25ff\\u2b1a-\\u2b2b♦❖❑❒➔➜➢➣➤\\uf020-\\uf0ff]|🔸|🔹|🔶|🔷|🔘|🔲|🔳",
  "·(?!\\d)|[★☆✦✧*](?=\\s|$)|[o§] *\\t",
  "[☐☑☒✓✔✅✗✘]|\\[[ xX/✓✔-]?\\](?![(\\[])",
].join("|");
/** Marks before a word, but signs before a number. */
const SIGN = "(?:[-‐–—+]|>+)(?=\\s|$)";

const starting = (pattern: string) => new RegExp(`^(?:${pattern})${SPACE}`);
const INDENT = starting("");
const SYMBOL_FIRST = starting(SYMBOL);
const SIGN_FIRST = starting(SIGN);
const ANY_MARKS = starting(`(?:(?:${SYMBOL}|${SIGN})${SPACE})*`);

const NUMBER_FIRST = /^[-‐–—−+±~<>=(.,$€£¥₹￥\s]*\p{N}/u;
/** A dash, perhaps in a quotation, before a space or hard against a word; or a star that opens no emphasis. */
const DASH_FIRST = /^(?:>[>\s]*)?(?:[-‐–—]\s|(?:[-‐–—－]|\*(?!.*\*))(?=\p{L}|[¿¡]))/u;
const RULED_LINE = /^[-_=*─—]{3,}$/;

function withoutSureMarks(text: string): string {
  let [kept, rest] = [text, text];
  for (let mark; (mark = SYMBOL_FIRST.exec(rest) ?? SIGN_FIRST.exec(rest));) {
    const isSymbol = SYMBOL_FIRST.test(rest);
    rest = rest.slice(mark[0].length);
    if (isSymbol || !NUMBER_FIRST.test(rest.slice(0, 12))) kept = rest;
  }
  return kept;
}

export type ListLine = { words: string; indent: number; hadMark: boolean };

/** Takes the list marks off lines, judged over all of them. In doubt the characters stay. */
export function withoutListMarks(typed: string[]): ListLine[] {
  const lines = typed.map((line) => {
    const [margin] = INDENT.exec(line)!;
    return {
      text: line.slice(margin.length).trimEnd(),
      indent: margin.replace(/\S|\ufeff/g, "").length,
    };
  });
  const numbered = afterNumbering(
    lines.map((line) => ({ ...line, text: line.text.replace(ANY_MARKS, "") })),
  );
  const dashes = lines.map(({ text }) => DASH_FIRST.exec(text)?.[0].replace(/\s/g, " "));

  return lines.map(({ text, indent }, index) => {
    const dash = dashes[index];
    const isListDash = dash && dashes.indexOf(dash) !== dashes.lastIndexOf(dash);
    const rest = numbered.get(index) ?? (isListDash ? text.slice(dash.length) : text);
    const words = RULED_LINE.test(text) ? "" : withoutSureMarks(rest.replace(INDENT, ""));
    return { words, indent, hadMark: words !== text };
  });
}
