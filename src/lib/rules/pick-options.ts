import type { Data, Today } from "./data";
import { dueKeepers } from "./keepers";
import { fold, matcher } from "./search";
import { sparkMatcher, topSparks } from "./spark-lists";
import { allRows } from "./table";

const A_FEW = 4;
const MOST_FOUND = 12;

/** A few things of each kind to pick for today, or those of all kinds that have the typed words. */
export function pickOptions(
  data: Pick<Data, "routines" | "keepers" | "sparks">,
  day: Today,
  query: string,
) {
  const limit = query ? MOST_FOUND : A_FEW;
  const matches = matcher(query);
  const found = (options: { id: string; title: string }[]) =>
    options.filter(({ title }) => !query || matches(fold(title))).slice(0, limit);
  const keepers = dueKeepers(data.keepers, day);
  const sparks = topSparks(data.sparks, "inbox", limit, query ? sparkMatcher(query) : undefined);
  return (
    [
      {
        type: "routine",
        options: found(allRows(data.routines).map(({ id, name }) => ({ id, title: name }))),
      },
      { type: "keeper", options: found(keepers.map(({ keeper }) => keeper)) },
      { type: "spark", options: sparks.map(({ id, text }) => ({ id, title: text })) },
    ] as const
  ).filter(({ options }) => options.length);
}
