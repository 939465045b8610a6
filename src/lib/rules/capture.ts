import { accept, refuse, type Context, type Data, type Outcome } from "./data";
import { LIMITS } from "./limits";
import { pasteLimitPassed, readList } from "./paste";
import { nextOrder } from "./spark-lists";
import { longestLink, toSparkWords, type SparkWords } from "./spark-words";
import { newSpark } from "./sparks";
import { rowById } from "./table";
import { isWithin, lengthOf, oneLine, splitToFit } from "./text";

export type CapturedSpark = SparkWords & { id: string };

/** What the words in the capture field would become. */
type Reading =
  | { kind: "blank" }
  | { kind: "overLimit"; limit: "captureLines" | "captureLength" | "link" }
  /** With `tooLong`, `sparks` is the split that the user may accept. */
  | { kind: "fits" | "tooLong"; sparks: SparkWords[]; longest: number; asOne?: SparkWords };

const fitsASpark = (line: string) => toSparkWords(line) !== undefined;

export function readCapture(text: string): Reading {
  const limit = pasteLimitPassed(text);
  if (limit) return { kind: "overLimit", limit };
  if (!isWithin(LIMITS.link, longestLink(text))) return { kind: "overLimit", limit: "link" };
  const items = readList(text, fitsASpark);
  if (items.length === 0) return { kind: "blank" };
  return {
    kind: items.every(fitsASpark) ? "fits" : "tooLong",
    sparks: items
      .flatMap((item) => (fitsASpark(item) ? item : splitToFit(item, fitsASpark)))
      .map((line) => toSparkWords(line)!),
    longest: Math.max(...items.map((item) => lengthOf(toSparkWords(item)?.text ?? item))),
    asOne: items.length > 1 ? toSparkWords(oneLine(text)) : undefined,
  };
}

/**
 * Ids are minted at Enter, so replaying a capture after a kill adds nothing twice. The first of
 * several stands highest, so that a list reads from the top down.
 */
export function captureSparks(data: Data, captured: CapturedSpark[], context: Context): Outcome {
  const top = nextOrder(data.sparks) + captured.length - 1;
  const sparks = captured
    .map((one, index) => newSpark(one, top - index, context))
    .filter(({ id }) => !rowById(data.sparks, id));
  return sparks.length ? accept({ put: { sparks } }) : refuse("nothingToDo");
}
