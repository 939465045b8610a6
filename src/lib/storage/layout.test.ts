import * as fc from "fast-check";

import { SAMPLE_NOW, sparksOf } from "@/testing/sample";

import { applyChange, emptyData } from "../rules/data";
import { countSparks, nextOrder, topSparks } from "../rules/spark-lists";
import { allRows, rowCount } from "../rules/table";
import { ROOT_KEY } from "./disk";
import { layOut, liveKeys, type Stored } from "./layout";
import { readValues } from "./read";

const A_SHELF = 64 * 64;
const [SPARK] = sparksOf("words").sparks;
const sparksFrom = (first: number, count: number) =>
  Array.from({ length: count }, (_, at) => ({ ...SPARK!, id: String(first + at) }));

test("changes across shelves, saved or not, read back whole and leave no value behind", () => {
  const step = fc.record({
    added: fc.constantFrom(0, 1, 200, A_SHELF),
    removed: fc.array(fc.nat(2 * A_SHELF).map(String), { maxLength: 3 }),
    isSaved: fc.boolean(),
    restarts: fc.boolean(),
  });
  const property = fc.property(fc.array(step, { minLength: 4, maxLength: 6 }), (steps) => {
    const blank = emptyData(SAMPLE_NOW);
    const disk = new Map<string, string>();
    let stored: Stored | null = null;
    let [lastNumber, made] = [0, 0];
    let expected: string[] = [];

    for (const { added, removed, isSaved, restarts } of [
      { added: A_SHELF - 100, removed: [] as string[], isSaved: true, restarts: false },
      ...steps,
    ]) {
      const sparks = sparksFrom(made, added);
      made += added;
      const change = { put: { sparks }, remove: { sparks: removed } };
      const data = applyChange(stored?.data ?? blank, change);
      if (!isSaved) continue;
      expected = [...expected.filter((id) => !removed.includes(id)), ...sparks.map(({ id }) => id)];
      const next = layOut(data, stored, () => ++lastNumber);
      for (const [key, text] of next.entries) disk.set(key, text);
      for (const key of next.retired) disk.delete(key);
      expect([...disk.keys()].sort()).toEqual(liveKeys(next.stored).sort());

      const reading = readValues(new Map(disk).set(ROOT_KEY, next.rootText), blank.settings);
      const [kept, read] = [data.sparks, reading.data.sparks];
      expect(allRows(read).map(({ id }) => id)).toEqual(expected);
      expect([rowCount(kept), countSparks(kept, "inbox"), nextOrder(kept)]).toEqual([
        expected.length,
        expected.length,
        nextOrder(read),
      ]);
      expect(topSparks(kept, "inbox").map(({ id }) => id)).toEqual([...expected].reverse());
      stored = restarts ? reading.stored : next.stored;
    }
  });
  fc.assert(property, { seed: 4, numRuns: 12 });
});
