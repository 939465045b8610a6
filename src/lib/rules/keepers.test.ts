import * as v from "valibot";

import { keeperOf } from "@/testing/sample";
import { World } from "@/testing/world";

import { completionsOf, markKeeperDone, removeCompletion } from "./completions";
import { keeperForm } from "./forms";
import { deleteKeeper, dueKeepers, keepersInOrder, saveKeeper } from "./keepers";

const order = (world: World) =>
  keepersInOrder(world.data.keepers, world.context).map(
    ({ keeper, due, stage }) => `${keeper.id} ${due} ${stage}`,
  );
const done = (world: World, id: string) =>
  world.run((data, context) => markKeeperDone(data, id, context));

test("keepers run overdue, due soon, later, and those done today last", () => {
  const world = new World({
    keepers: [
      keeperOf("daily", { intervalUnit: "day", lastDoneAt: "2027-01-06" }),
      keeperOf("later", { lastDoneAt: "2027-01-03" }),
      keeperOf("new"),
      keeperOf("today", { lastDoneAt: "2026-12-30" }),
      keeperOf("overdue", { lastDoneAt: "2026-12-29" }),
    ],
  });
  expect(order(world)).toEqual([
    "overdue 2027-01-05 ready",
    "today 2027-01-06 soon",
    "new 2027-01-09 soon",
    "later 2027-01-10 later",
    "daily 2027-01-07 doneToday",
  ]);
  expect(dueKeepers(world.data.keepers, world.context).map(({ keeper }) => keeper.id)).toEqual([
    "overdue",
    "today",
  ]);
});

test("a daily keeper left for 30 days is one row, and one Done makes it due tomorrow", () => {
  const world = new World({
    keepers: [keeperOf("floss", { intervalUnit: "day", lastDoneAt: "2027-01-06" })],
  });
  expect(order(world.goTo("2027-02-05 09:00"))).toEqual(["floss 2027-01-07 ready"]);
  done(world, "floss");
  expect(order(world)).toEqual(["floss 2027-02-06 doneToday"]);
});

test("Done logs once a day, even if the date was edited back, and deleting takes the logs", () => {
  const world = new World({ keepers: [keeperOf("nails")] });
  done(world, "nails");
  expect(done(world, "nails")).toBe("nothingToDo");
  world.run((data, context) => saveKeeper(data, "nails", keeperOf("nails"), context));
  done(world, "nails");
  expect(world.rows.keeperLogs).toHaveLength(1);
  world.run((data) => deleteKeeper(data, "nails"));
  expect(world.rows.keeperLogs).toEqual([]);
});

test.each([
  [{ title: "  " }, "blank"],
  [{ title: "t".repeat(61) }, "tooLong"],
  [{ intervalCount: "0" }, "intervalCount"],
  [{ intervalCount: "100" }, "intervalCount"],
  [{ intervalCount: "1.5" }, "intervalCount"],
  [{ lastDoneAt: "2027-01-07" }, "inFuture"],
  [{ reminderTime: "24:00" }, "notATime"],
  [{ lastDoneAt: "2027-01-06" }, undefined],
])("the form with %j says %s", (fields, flaw) => {
  const { issues } = v.safeParse(keeperForm("2027-01-06"), {
    ...keeperOf("nails"),
    intervalCount: " 2",
    ...fields,
  });
  expect(issues?.[0].message).toBe(flaw);
});

test("the last-done date is the first of the completions, whatever changes them", () => {
  const world = new World({ keepers: [keeperOf("Nails", { lastDoneAt: "2026-12-20" })] });
  const done = (day?: string) =>
    world.run((data, context) => markKeeperDone(data, "nails", context, day));
  const remove = (day: string) => world.run((data) => removeCompletion(data, "nails", day));
  const edit = (lastDoneAt: string | null) =>
    world.run((data, context) =>
      saveKeeper(data, "nails", keeperOf("Nails", { lastDoneAt }), context),
    );
  for (const [change, days] of [
    [() => done(), ["2027-01-06", "2026-12-20"]],
    [() => done("2027-01-02"), ["2027-01-06", "2027-01-02", "2026-12-20"]],
    [() => done("2027-01-07"), ["2027-01-06", "2027-01-02", "2026-12-20"]],
    [() => remove("2027-01-06"), ["2027-01-02", "2026-12-20"]],
    [() => edit("2026-12-30"), ["2026-12-30", "2026-12-20"]],
    [() => remove("2026-12-30"), ["2026-12-20"]],
    [() => remove("2026-12-20"), []],
  ] as const) {
    change();
    const [keeper] = world.rows.keepers;
    expect([keeper!.lastDoneAt, completionsOf(world.data.keeperLogs, keeper!)]).toEqual([
      days[0] ?? null,
      days,
    ]);
  }
  expect(world.rows.keeperLogs).toEqual([]);
});
