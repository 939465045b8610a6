import { LIMITS } from "../limits";
import { isWithin, linesOf, LINK } from "../text";
import { withoutListMarks, type ListLine } from "./marks";

export function pasteLimitPassed(text: string): "captureLength" | "captureLines" | undefined {
  if (!isWithin(LIMITS.captureLength, text)) return "captureLength";
  return linesOf(text).length > LIMITS.captureLines ? "captureLines" : undefined;
}

/** An item that wraps onto an indented line, or a title with its link beneath. */
const continues = (above: ListLine, line: ListLine) =>
  !line.hadMark &&
  ((above.hadMark && line.indent > above.indent) ||
    (LINK.exec(line.words)?.[0] === line.words && !LINK.test(above.words)));

/** The items of a typed or pasted list, from the top down. One line is no list, and stays as typed. */
export function readList(text: string, fits: (item: string) => boolean): string[] {
  const lines = linesOf(text);
  if (lines.length < 2) return lines.map((line) => line.trim());
  const items: ListLine[] = [];
  for (const line of withoutListMarks(lines)) {
    const above = items.at(-1);
    const joined = `${above?.words} ${line.words}`.trim();
    if (above && continues(above, line) && fits(joined)) above.words = joined;
    else items.push(line);
  }
  return items.map(({ words }) => words).filter(Boolean);
}
