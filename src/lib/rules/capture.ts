import { isoOf } from "./calendar";
import { accept, refuse, type Context, type Data, type Outcome } from "./data";
import { LIMITS } from "./limits";
import { rowById } from "./table";
import { lengthOf, linesOf, splitToFit } from "./text";

export type CapturedSpark = { id: string; text: string };

/** What the words in the capture field would become. */
type Reading =
  | { kind: "blank" }
  | { kind: "overLimit"; limit: "captureLines" | "captureLength" }
  /** With `tooLong`, `sparks` is the split that the user may accept. */
  | { kind: "fits" | "tooLong"; sparks: string[]; longest: number };

const BULLET = /^([-*+–—·](\s+|$)|[•◦▪▫‣●○]\s*|\(?\d{1,3}[.)](\s+|$)|\d{1,3}[、）]\s*)/;
const TICK_BOX = /^(\[[ xX]?\]|[☐☑☒□✓✔✅]\uFE0F?)\s*/;

const withoutListMarks = (line: string) => line.replace(BULLET, "").replace(TICK_BOX, "");

export function readCapture(text: string): Reading {
  // A code point is at most two UTF-16 units, so a huge paste is refused without being counted.
  if (text.length > 2 * LIMITS.captureLength || lengthOf(text) > LIMITS.captureLength) {
    return { kind: "overLimit", limit: "captureLength" };
  }
  const typed = linesOf(text);
  if (typed.length > LIMITS.captureLines) return { kind: "overLimit", limit: "captureLines" };
  const lines = typed.length > 1 ? typed.map(withoutListMarks).filter(Boolean) : typed;
  if (lines.length === 0) return { kind: "blank" };
  const longest = Math.max(...lines.map(lengthOf));
  if (longest <= LIMITS.spark) return { kind: "fits", sparks: lines, longest };
  const sparks = lines.flatMap((line) => splitToFit(line, LIMITS.spark));
  return { kind: "tooLong", sparks, longest };
}

/** Ids are minted at Enter, so replaying a capture after a kill adds nothing twice. */
export function captureSparks(data: Data, captured: CapturedSpark[], { now }: Context): Outcome {
  const sparks = captured
    .filter(({ id }) => !rowById(data.sparks, id))
    .map((one) => ({ ...one, createdAt: isoOf(now), status: "inbox" as const, routedTo: null }));
  return sparks.length ? accept({ put: { sparks } }) : refuse("nothingToDo");
}
