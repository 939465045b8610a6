import { isoOf } from "./calendar";
import { accept, refuse, type Data, type Moment, type Outcome } from "./data";
import type { Spark } from "./records";
import { listOf, nextOrder } from "./spark-lists";
import { sparkFlaw, toSparkWords, wholeText, type SparkWords } from "./spark-words";
import { rowById } from "./table";
import { oneLine } from "./text";

export const newSpark = (
  words: SparkWords & { id: string },
  order: number,
  { now }: Moment,
): Spark => ({
  ...words,
  createdAt: isoOf(now),
  status: "inbox",
  routedTo: null,
  order,
});

/** Those of these sparks that are still to be sorted, waiting or set aside. */
export const unsortedSparks = (data: Pick<Data, "sparks">, ids: Iterable<string>) =>
  [...new Set(ids)]
    .flatMap((id) => rowById(data.sparks, id) ?? [])
    .filter((spark) => spark.status === "inbox");

/** The spark in its place in the inbox, with no trace of where it has been. */
export function waiting({ id, text, link, linkAt, createdAt, order, returnedAt }: Spark): Spark {
  return { id, text, link, linkAt, createdAt, status: "inbox", routedTo: null, order, returnedAt };
}

type WayOut = Pick<Spark, "status" | "routedTo" | "routedKind" | "routedName" | "done">;

/** Sparks as they leave the inbox. The first of them stands highest in Sorted earlier. */
export function sorted(data: Data, sparks: Spark[], way: WayOut, { now }: Moment): Spark[] {
  const top = nextOrder(data.sparks) + sparks.length - 1;
  return sparks.map((spark, index) => ({
    ...waiting(spark),
    ...way,
    sortedAt: isoOf(now),
    sortedOrder: top - index,
  }));
}

export const putSparks = (sparks: Spark[]): Outcome<Spark[]> =>
  sparks.length ? { change: { put: { sparks } }, result: sparks } : refuse("nothingToDo");

export function releaseSparks(
  data: Data,
  ids: readonly string[],
  as: "letGo" | "done",
  moment: Moment,
) {
  const way: WayOut = { status: "released", routedTo: null, done: as === "done" || undefined };
  return putSparks(sorted(data, unsortedSparks(data, ids), way, moment));
}

export function rewordSpark(data: Data, id: string, typed: string): Outcome<Spark[]> {
  const spark = rowById(data.sparks, id);
  if (!spark || wholeText(spark) === oneLine(typed)) return refuse("nothingToDo");
  const flaw = sparkFlaw(typed);
  if (flaw) return refuse(flaw);
  return putSparks([{ ...spark, link: undefined, ...toSparkWords(oneLine(typed)) }]);
}

/** Sort a few has shown this spark, so the next round starts with others. */
export function markShown(data: Data, id: string): Outcome {
  const [spark] = unsortedSparks(data, [id]);
  if (!spark) return refuse("nothingToDo");
  return accept({ put: { sparks: [{ ...spark, shownOrder: nextOrder(data.sparks) }] } });
}

type Whereabouts = {
  kind: "released" | "done" | "unfinishedPick" | "oneThing" | "gone" | "routine" | "keeper";
  name?: string;
  isDeleted?: boolean;
};

/** Where a sorted spark went. */
export function whereabouts(
  data: Pick<Data, "routines" | "keepers" | "oneThings">,
  spark: Spark,
): Whereabouts {
  const { routedTo, routedKind = "routine", routedName } = spark;
  const pick = rowById(data.oneThings, routedTo);
  if (spark.done || pick?.status === "done") return { kind: "done" };
  if (spark.status === "released") return { kind: "released" };
  if (pick && !pick.closed) return { kind: "unfinishedPick" };
  if (pick || routedKind === "oneThing") return { kind: "oneThing" };
  const name =
    routedKind === "keeper"
      ? rowById(data.keepers, routedTo)?.title
      : rowById(data.routines, routedTo)?.name;
  if (name) return { kind: routedKind, name };
  return routedName ? { kind: routedKind, name: routedName, isDeleted: true } : { kind: "gone" };
}

/** An unfinished pick keeps hold of its spark. */
function settledSpark(data: Data, id: string) {
  const spark = rowById(data.sparks, id);
  if (!spark || listOf(spark) !== "sorted") return undefined;
  return whereabouts(data, spark).kind === "unfinishedPick" ? undefined : spark;
}

/** The result is the spark as it was, and where it had gone. */
export function bringBack(data: Data, id: string): Outcome<{ spark: Spark; from: Whereabouts }> {
  const spark = settledSpark(data, id);
  if (!spark) return refuse("nothingToDo");
  return {
    change: { put: { sparks: [waiting(spark)] } },
    result: { spark, from: whereabouts(data, spark) },
  };
}

export function deleteSpark(data: Data, id: string): Outcome<Spark[]> {
  const spark = settledSpark(data, id);
  return spark ? { change: { remove: { sparks: [id] } }, result: [spark] } : refuse("nothingToDo");
}
