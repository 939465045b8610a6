import { accept, refuse, type Data, type Outcome } from "./data";
import { LIMITS } from "./limits";
import type { Spark } from "./records";
import { joinAll, memoize, rowById, rowFilter, type Table } from "./table";
import { oneLine, searchable, textFlaw } from "./text";

export const sparkLists = {
  inbox: rowFilter<Spark>((spark) => spark.status === "inbox"),
  sorted: rowFilter<Spark>((spark) => spark.status !== "inbox"),
};

export type SparkList = keyof typeof sparkLists;

const searchTexts = memoize((sparks: Spark[]) => sparks.map((spark) => searchable(spark.text)));

/** Newest first by order of capture. Every word of the query must occur, in any case or accent. */
export function findSparks(table: Table<Spark>, list: SparkList, query = ""): Spark[] {
  const words = searchable(query).split(/\s+/).filter(Boolean);
  const matching = (sparks: Spark[]) => {
    const texts = searchTexts(sparks);
    return sparks.filter((_, index) => words.every((word) => texts[index]!.includes(word)));
  };
  const pages = table.pages.map(sparkLists[list].onPage);
  return joinAll(words.length ? pages.map(matching) : pages).reverse();
}

export const sparksInInbox = (data: Data, ids: readonly string[]) =>
  [...new Set(ids)].flatMap((id) => rowById(data.sparks, id) ?? []).filter(isWaiting);

const isWaiting = (spark: Spark) => spark.status === "inbox";

export const backInInbox = ({ id, text, createdAt }: Spark): Spark => ({
  id,
  text,
  createdAt,
  status: "inbox",
  routedTo: null,
});

export function releaseSparks(data: Data, ids: readonly string[]): Outcome<Spark[]> {
  const sparks = sparksInInbox(data, ids).map((one) => ({ ...one, status: "released" as const }));
  return sparks.length ? { change: { put: { sparks } }, result: sparks } : refuse("nothingToDo");
}

export function rewordSpark(data: Data, id: string, text: string): Outcome {
  const [spark] = sparksInInbox(data, [id]);
  if (!spark || spark.text === oneLine(text)) return refuse("nothingToDo");
  const flaw = textFlaw(text, LIMITS.spark);
  if (flaw) return refuse(flaw);
  return accept({ put: { sparks: [{ ...spark, text: oneLine(text) }] } });
}

type Whereabouts =
  | { kind: "released" | "unfinishedPick" | "oneThing" | "gone" }
  | { kind: "routine" | "deletedRoutine"; name: string };

export function whereabouts(data: Pick<Data, "routines" | "oneThings">, spark: Spark): Whereabouts {
  if (spark.status === "released") return { kind: "released" };
  const routine = rowById(data.routines, spark.routedTo);
  if (routine) return { kind: "routine", name: routine.name };
  const pick = rowById(data.oneThings, spark.routedTo);
  if (pick && pick.status !== "done" && !pick.closed) return { kind: "unfinishedPick" };
  if (pick || spark.routedKind === "oneThing") return { kind: "oneThing" };
  return spark.routedName ? { kind: "deletedRoutine", name: spark.routedName } : { kind: "gone" };
}

/** An unfinished pick keeps hold of its spark. */
function settledSpark(data: Data, id: string) {
  const spark = rowById(data.sparks, id);
  if (!spark || isWaiting(spark)) return undefined;
  return whereabouts(data, spark).kind === "unfinishedPick" ? undefined : spark;
}

export function bringBack(data: Data, id: string): Outcome<Spark> {
  const spark = settledSpark(data, id);
  if (!spark) return refuse("nothingToDo");
  return { change: { put: { sparks: [backInInbox(spark)] } }, result: spark };
}

export function deleteSpark(data: Data, id: string): Outcome<Spark> {
  const spark = settledSpark(data, id);
  return spark ? { change: { remove: { sparks: [id] } }, result: spark } : refuse("nothingToDo");
}
