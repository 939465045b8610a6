import { keeperOf, routineOf, sparksOf } from "@/testing/sample";
import { World } from "@/testing/world";

import { markKeeperDone } from "./completions";
import { isWelcomedBack, recordOpen } from "./days-away";
import * as picks from "./one-thing";
import { deleteRoutine, finishRun, saveRoutine } from "./routines";
import { topSparks } from "./spark-lists";
import { bringBack, whereabouts } from "./sparks";

const SPARK: picks.Source = { type: "spark", id: "spark-0" };
const MORNING: picks.Source = { type: "routine", id: "morning" };
const LAUNDRY: picks.Source = { type: "text", text: "Laundry" };

const pick = (world: World, source: picks.Source) =>
  world.run((data, context) => picks.pickOneThing(data, source, context));
const today = (world: World) => picks.pickOn(world.data.oneThings, world.context.today);
const offer = (world: World) =>
  picks.carryOverOffer(world.data.oneThings, world.context.today)?.title;
const inbox = (world: World) => topSparks(world.data.sparks, "inbox").map(({ text }) => text);
const start = (world: World) =>
  world.run((data, context) => picks.startOneThing(data, today(world)!.id, context));
const finish = (world: World) =>
  world.run((data, context) => picks.finishOneThing(data, today(world)!.id, context));
const clear = (world: World) =>
  world.run((data, context) => picks.clearOneThing(data, today(world)!.id, context));

function withPickedSpark() {
  const world = new World(sparksOf("old", "new"));
  pick(world, SPARK);
  return world;
}

describe("a picked spark", () => {
  test("leaves the inbox and cannot be brought back while the pick is unfinished", () => {
    const world = withPickedSpark();
    expect(world.run((data) => bringBack(data, "spark-0"))).toBe("nothingToDo");
    expect(inbox(world)).toEqual(["new"]);
  });

  test.each<[string, (world: World) => unknown]>([
    ["Change", (world) => pick(world, LAUNDRY)],
    ["Clear", clear],
    ["Not now", (world) => world.goTo("2027-01-09 08:00").run(picks.declineCarryOver)],
    ["another pick on a later day", (world) => pick(world.goTo("2027-06-01 08:00"), LAUNDRY)],
    [
      "Clear after a carry-over",
      (world) => [world.goTo("2027-01-07 08:00").run(picks.carryOver), clear(world)],
    ],
  ])("returns to its place after %s", (_, end) => {
    const world = withPickedSpark();
    end(world);
    expect(inbox(world)).toEqual(["new", "old"]);
    expect(offer(world)).toBeUndefined();
  });

  test("follows a carry-over, which keeps it started", () => {
    const world = withPickedSpark();
    start(world);
    world.goTo("2028-03-01 08:00").run(picks.carryOver);
    expect(today(world)).toMatchObject({ title: "old", status: "started" });
    expect(world.rows.sparks[0]).toMatchObject({ status: "routed", routedTo: today(world)?.id });
  });

  test("stays sorted once done, even if the card is then cleared", () => {
    const world = withPickedSpark();
    start(world);
    finish(world);
    clear(world);
    expect(inbox(world)).toEqual(["new"]);
  });

  test("is not stranded by a pick made while the clock was wrong", () => {
    const world = new World(sparksOf("old"));
    pick(world.goTo("2027-01-10 08:00"), LAUNDRY);
    pick(world.goTo("2027-01-05 08:00"), SPARK);
    world.goTo("2027-01-12 08:00").run(picks.returnStrandedWords);
    expect(inbox(world)).toEqual(["Laundry", "old"]);
  });
});

describe.each([
  [SPARK, "old", ["old"]],
  [LAUNDRY, "Laundry", ["Laundry", "old"]],
])("%j, picked while the date was wrongly ahead,", (source, title, words) => {
  const putRight = (world: World) => {
    pick(world.goTo("2031-01-01 08:00"), source);
    world.goTo("2027-01-06 08:00").run(picks.returnStrandedWords);
    return world;
  };

  test("is offered on Home when the date is put right", () => {
    expect(offer(putRight(new World(sparksOf("old"))))).toBe(title);
  });

  test("is in the inbox, once, if the day has a pick of its own", () => {
    const world = new World({ ...sparksOf("old"), ...routineOf("Morning", ["wake"]) });
    pick(world, MORNING);
    start(world);
    finish(world);
    expect(putRight(world).run(picks.returnStrandedWords)).toBe("nothingToDo");
    expect(inbox(world)).toEqual(words);
  });
});

describe("a pick in the user's own words", () => {
  const picked = () => {
    const world = new World(routineOf("Morning", ["wake"]));
    pick(world, LAUNDRY);
    return world;
  };
  const nextDay = (world: World) => world.goTo("2027-01-07 08:00");

  test.each<[string, (world: World) => unknown, string[]]>([
    ["Not now", (world) => nextDay(world).run(picks.declineCarryOver), ["Laundry"]],
    ["Change to a routine", (world) => pick(world, MORNING), ["Laundry"]],
    [
      "other words on another day",
      (world) => pick(nextDay(world), { type: "text", text: "Tax" }),
      ["Laundry"],
    ],
    ["the same words on another day", (world) => pick(nextDay(world), LAUNDRY), []],
    ["rewording", (world) => pick(world, { type: "text", text: "Laundry, darks" }), []],
    ["Carry over", (world) => nextDay(world).run(picks.carryOver), []],
    ["Clear", clear, []],
  ])("after %s leaves the inbox as it should", (_, end, words) => {
    const world = picked();
    end(world);
    world.run(picks.returnStrandedWords);
    expect(inbox(world)).toEqual(words);
  });
});

test.each([SPARK, LAUNDRY])(
  "a finished pick stays in Sorted earlier as done, once, when another takes the day",
  (source) => {
    const world = new World(sparksOf("Laundry"));
    pick(world, source);
    start(world);
    finish(world);
    pick(world, { type: "text", text: "Tax" });
    const sorted = topSparks(world.data.sparks, "sorted");
    expect(sorted.map((one) => [one.text, whereabouts(world.data, one).kind])).toEqual([
      ["Laundry", "done"],
    ]);
  },
);

describe("a pick follows its source", () => {
  const NAILS: picks.Source = { type: "keeper", id: "nails" };
  const sources = { keepers: [keeperOf("Nails")], ...routineOf("Morning", ["wake"]) };

  describe.each<[picks.Source, (world: World) => unknown]>([
    [NAILS, (world) => world.run((data, context) => markKeeperDone(data, "nails", context))],
    [MORNING, (world) => world.run((data, context) => finishRun(data, "morning", context))],
  ])("finishing %j on its own screen", (source, finishSource) => {
    test("finishes today's pick", () => {
      const world = new World(sources);
      pick(world, source);
      finishSource(world);
      expect(today(world)?.status).toBe("done");
    });

    test("ends the offer to carry it over", () => {
      const world = new World(sources);
      pick(world, source);
      finishSource(world.goTo("2027-01-09 08:00"));
      expect([offer(world), world.rows.sparks]).toEqual([undefined, []]);
    });
  });

  test("a version 1 pick whose keeper was done is not offered", () => {
    const world = new World(sources);
    pick(world, NAILS);
    const keepers = [keeperOf("Nails", { lastDoneAt: "2027-01-06" })];
    expect(
      offer(new World({ keepers, oneThings: [...world.rows.oneThings] }, "2027-01-07 08:00")),
    ).toBeUndefined();
  });

  test("it takes a new name, keeps it once the source is deleted, and is then the user's own words", () => {
    const world = new World(sources);
    pick(world, MORNING);
    world.run((data, context) =>
      saveRoutine(
        data,
        "morning",
        { name: "Dawn", steps: [{ id: "s", text: "s", isNew: true }] },
        context,
      ),
    );
    expect(today(world)?.title).toBe("Dawn");
    world.run((data) => deleteRoutine(data, "morning"));
    world.goTo("2027-01-07 08:00").run(picks.declineCarryOver);
    expect(inbox(world)).toEqual(["Dawn"]);
  });
});

test("a new day starts empty, offers only the latest unfinished pick, and Not now is final", () => {
  const world = new World();
  pick(world, { type: "text", text: "older" });
  pick(world.goTo("2027-01-07 08:00"), LAUNDRY);
  world.goTo("2027-01-08 08:00");
  expect([today(world), offer(world)]).toEqual([undefined, "Laundry"]);
  world.run(picks.declineCarryOver);
  expect(offer(world.goTo("2027-01-09 08:00"))).toBeUndefined();
});

test("a date met twice through travel has its one record", () => {
  const world = new World();
  pick(world.goTo("2027-01-06 20:00"), LAUNDRY);
  expect(today(world.goTo("2027-01-07 01:00"))).toBeUndefined();
  expect(today(world.goTo("2027-01-06 22:00", "America/Los_Angeles"))?.title).toBe("Laundry");
  pick(world, { type: "text", text: "Sleep" });
  expect(world.rows.oneThings).toMatchObject([{ date: "2027-01-06", title: "Sleep" }]);
});

test("free text is 1 to 200 characters, and a title outlives its source", () => {
  const world = new World(routineOf("Morning", ["wake"]));
  expect([" ", "a".repeat(201)].map((text) => pick(world, { type: "text", text }))).toEqual([
    "blank",
    "tooLong",
  ]);
  pick(world, { type: "routine", id: "morning" });
  world.run((data) => deleteRoutine(data, "morning"));
  start(world);
  finish(world);
  expect(today(world)).toMatchObject({ title: "Morning", status: "done" });
});

test("Done on a keeper pick marks the keeper done", () => {
  const world = new World({ keepers: [keeperOf("Nails")] });
  pick(world, { type: "keeper", id: "nails" });
  start(world);
  finish(world);
  expect(world.rows).toMatchObject({
    keepers: [{ lastDoneAt: "2027-01-06" }],
    keeperLogs: [{ doneAt: "2027-01-06" }],
  });
});

describe("the welcome-back line", () => {
  const isShown = (world: World) => isWelcomedBack(world.data.settings, world.context);

  test.each([
    ["2027-01-06 00:01", "2027-01-08 23:59", false],
    ["2027-01-06 23:59", "2027-01-09 00:01", true],
    ["2027-03-26 23:30", "2027-03-29 00:10", true],
    ["2027-10-29 00:10", "2027-10-31 23:50", false],
    ["2027-01-06 08:00", "2026-12-01 08:00", false],
  ])("from %s to %s counts calendar days: %s", (left, back, expected) => {
    const world = new World({}, left).goTo(back);
    world.run(recordOpen);
    expect(isShown(world)).toBe(expected);
  });

  test("stays through later opens until something is picked or the day ends", () => {
    const world = new World().goTo("2027-02-01 08:00");
    world.run(recordOpen);
    world.goTo("2027-02-01 23:00").run(recordOpen);
    expect(isShown(world)).toBe(true);
    expect(isShown(world.goTo("2027-02-02 00:00"))).toBe(false);
    pick(world.goTo("2027-02-01 23:30"), LAUNDRY);
    expect(isShown(world)).toBe(false);
  });
});
