import type { Context, Data } from "./data";
import type { OneThing, Spark } from "./records";
import { nextOrder } from "./spark-lists";
import { newSpark, sorted, waiting } from "./sparks";
import { rowById, type Table } from "./table";

// What becomes of a pick's words when it ends, so that none is ever on no screen.

const SOURCE_TABLES = { routine: "routines", keeper: "keepers", spark: "sparks" } as const;

/** Free text, or the last title of a source that has been deleted. */
export const isOwnWords = (data: Data, { sourceType, sourceId }: OneThing) =>
  sourceType === "text" || !rowById(data[SOURCE_TABLES[sourceType]] as Table<unknown>, sourceId);

export function heldSpark(data: Data, pick: OneThing): Spark[] {
  const spark = rowById(data.sparks, pick.sourceId);
  return spark?.routedTo === pick.id ? [spark] : [];
}

const asSparks = (data: Data, pick: OneThing, context: Context) =>
  isOwnWords(data, pick)
    ? [newSpark({ id: context.newId(), text: pick.title }, nextOrder(data.sparks), context)]
    : heldSpark(data, pick);

export const heldBy = (pickId: string) =>
  ({ status: "routed", routedTo: pickId, routedKind: "oneThing" }) as const;

/** An unfinished pick's words, in the inbox. */
export const wordsInInbox = (data: Data, pick: OneThing, context: Context) =>
  asSparks(data, pick, context).map(waiting);

/** A finished pick's words, in Sorted earlier. */
export const wordsDone = (data: Data, pick: OneThing, context: Context) =>
  pick.filed
    ? []
    : sorted(data, asSparks(data, pick, context), { ...heldBy(pick.id), done: true }, context);
