import * as fc from "fast-check";

import {
  allRows,
  latestBefore,
  rowById,
  rowsSince,
  tableOf,
  tableOfPages,
  withRows,
} from "./table";

test("a table behaves as an ordered list whose ids keep their places, also when stored and read", () => {
  const id = fc.nat(300).map(String);
  const step = fc.record({
    put: fc.array(id, { maxLength: 80 }),
    remove: fc.array(id),
    isSaved: fc.boolean(),
  });
  const property = fc.property(fc.array(step), (steps) => {
    let table = tableOf<{ id: string; turn: number }>([]);
    const places: string[] = [];
    const live = new Map<string, number>();
    steps.forEach(({ put, remove, isSaved }, turn) => {
      const next = withRows(
        table,
        put.map((one) => ({ id: one, turn })),
        remove,
      );
      for (const one of put) if (!places.includes(one)) places.push(one);
      if (!isSaved) return;
      table = next;
      for (const one of remove) live.delete(one);
      for (const one of put) live.set(one, turn);
    });
    const expected = places
      .filter((one) => live.has(one))
      .map((one) => ({ id: one, turn: live.get(one) }));
    for (const copy of [
      table,
      tableOfPages<{ id: string }>(JSON.parse(JSON.stringify(table.pages))),
    ]) {
      expect(allRows(copy)).toEqual(expected);
      expect(places.flatMap((one) => rowById(copy, one) ?? [])).toEqual(expected);
    }
  });
  fc.assert(property, { seed: 2, numRuns: 60 });
});

test("look-ups by date hold when records were added out of order", () => {
  const dates = fc.uniqueArray(fc.integer({ min: 100, max: 999 }).map(String), {
    maxLength: 300,
    size: "max",
  });
  const property = fc.property(dates, (all) => {
    const table = tableOf(all.map((date) => ({ id: date, date })));
    expect(rowsSince(table, "900").map(({ date }) => date)).toEqual(
      all.filter((date) => date >= "900"),
    );
    expect(latestBefore(table, "500")?.date).toBe(
      all
        .filter((date) => date < "500")
        .sort()
        .at(-1),
    );
  });
  fc.assert(property, { seed: 3, numRuns: 40 });
});
