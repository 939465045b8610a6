import { daysBetween, wallClock } from "./calendar";
import type { Today } from "./data";
import type { Spark } from "./records";
import { fold, matcher } from "./search";
import { wholeText } from "./spark-words";
import { memoize, slotOf, slottedRows, summary, tally, type Page, type Table } from "./table";
import { dayAt } from "./zone";

/** Every spark is in exactly one of these, and a search lists them in this order. */
export const SPARK_LISTS = ["inbox", "aside", "sorted"] as const;
export type SparkList = (typeof SPARK_LISTS)[number];

export const listOf = ({ status, asideAt }: Spark): SparkList =>
  status !== "inbox" ? "sorted" : asideAt ? "aside" : "inbox";

const FAR_FUTURE = wallClock("9999-01-01");

type Ranked = { spark: Spark; rank: number };

/** A page's part of a list, the highest rank first. A spark with no order of its own has its slot's. */
const ranking = (list: SparkList, rankOf: (spark: Spark, order: number) => number) =>
  memoize((page: Page<Spark>, index: number): Ranked[] =>
    slottedRows(page, index)
      .filter(([spark]) => listOf(spark) === list)
      .map(([spark, slot]) => ({ spark, rank: rankOf(spark, spark.order ?? slot) }))
      .sort(highestFirst),
  );

const highestFirst = (a: Ranked, b: Ranked) => b.rank - a.rank;

const RANKINGS = {
  inbox: ranking("inbox", (_, order) => order),
  aside: ranking("aside", ({ backOn, remindAt }, order) =>
    backOn ? FAR_FUTURE - wallClock(backOn, remindAt) : order,
  ),
  sorted: ranking("sorted", ({ sortedOrder }, order) => sortedOrder ?? order),
  /** For Sort a few: those never shown, then those shown longest ago. */
  unseen: ranking("inbox", ({ shownOrder }, order) => (shownOrder ? -shownOrder : order)),
};

const counter = (list: SparkList) =>
  tally<Spark>((page, index) => RANKINGS[list](page, index).length);

const COUNTS = { inbox: counter("inbox"), aside: counter("aside"), sorted: counter("sorted") };

export const countSparks = (table: Table<Spark>, list: SparkList) => COUNTS[list](table);

/** The top of a list. It reads only the pages that could reach it, however long the list is. */
export function topSparks(
  table: Table<Spark>,
  list: keyof typeof RANKINGS,
  limit = Infinity,
  isWanted: (spark: Spark) => boolean = () => true,
): Spark[] {
  if (limit <= 0) return [];
  const pages = table.pages.map(RANKINGS[list]).filter((page) => page.length);
  let found: Ranked[] = [];
  for (const page of pages.sort((a, b) => highestFirst(a[0]!, b[0]!))) {
    if (found.length >= limit) {
      found = found.sort(highestFirst).slice(0, limit);
      if (found.at(-1)!.rank >= page[0]!.rank) break;
    }
    found.push(...page.filter(({ spark }) => isWanted(spark)));
  }
  return found
    .sort(highestFirst)
    .slice(0, limit)
    .map(({ spark }) => spark);
}

const foldedText = memoize((spark: Spark) => fold(wholeText(spark)));

export function sparkMatcher(query: string) {
  const matches = matcher(query);
  return (spark: Spark) => matches(foldedText(spark));
}

/** Over all three lists. Sparks in `kept` stay among the results though their words have changed. */
export function searchSparks(
  table: Table<Spark>,
  query: string,
  limit = Infinity,
  kept: readonly string[] = [],
): Spark[] {
  const matches = sparkMatcher(query);
  const isWanted = (spark: Spark) => matches(spark) || kept.includes(spark.id);
  return SPARK_LISTS.reduce<Spark[]>(
    (found, list) => found.concat(topSparks(table, list, limit - found.length, isWanted)),
    [],
  );
}

const highestOrder = summary<Spark, number>(
  (page, index) =>
    slottedRows(page, index).reduce(
      (highest, [{ order = 0, sortedOrder = 0, shownOrder = 0 }, slot]) =>
        Math.max(highest, slot, order, sortedOrder, shownOrder),
      0,
    ),
  (orders) => Math.max(0, ...orders),
);

/** One counter orders captures, returns and sorts, whatever the clock did. */
export const nextOrder = (table: Table<Spark>) => 1 + highestOrder(table);

export const inWrittenOrder = (table: Table<Spark>, sparks: Spark[]) =>
  [...sparks].sort((a, b) => slotOf(table, a.id) - slotOf(table, b.id));

/** `YYYY-MM` is a month. A spark that came back counts from then, so nothing tells how long it waited. */
export function periodOf(spark: Spark, { today, zone }: Today) {
  const day = dayAt(Date.parse(spark.sortedAt ?? spark.returnedAt ?? spark.createdAt), zone);
  const age = daysBetween(day, today);
  if (age >= 7) return { month: day.slice(0, 7) };
  return age <= 0 ? "today" : age === 1 ? "yesterday" : "thisWeek";
}
