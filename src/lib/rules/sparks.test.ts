import { keeperOf, numbered, routineOf, sparksOf } from "@/testing/sample";
import { World } from "@/testing/world";

import { captureSparks } from "./capture";
import { deleteKeeper } from "./keepers";
import {
  deleteRoutine,
  finishRun,
  runLeftOff,
  saveRoutine,
  startFresh,
  stepsOf,
  tickStep,
} from "./routines";
import { keeperFromSpark, routeSparks, suggestedStep, type Routing } from "./routing";
import { topSparks } from "./spark-lists";
import { bringBack, deleteSpark, releaseSparks, rewordSpark, whereabouts } from "./sparks";

const texts = (rows: readonly { text: string }[]) => rows.map(({ text }) => text);
const inbox = (world: World) => texts(topSparks(world.data.sparks, "inbox"));
const steps = (world: World) => texts(stepsOf(world.data.routineSteps, "morning"));
const toMorning = (world: World, routing: Partial<Routing> = {}) =>
  world.run((data, context) =>
    routeSparks(data, { sparkIds: ["spark-0"], to: { routineId: "morning" }, ...routing }, context),
  );
const tick = (world: World, stepId: string, ticked = true) =>
  world.run((data, context) => tickStep(data, stepId, ticked, context));

describe("the inbox", () => {
  test("keeps a reworded spark in its place, and refuses words that do not fit", () => {
    const world = new World(sparksOf("one", "two"));
    const reword = (text: string) => world.run((data) => rewordSpark(data, "spark-0", text));
    expect([reword(" "), reword("a".repeat(201)), reword(" un\nos ")]).toEqual([
      "blank",
      "tooLong",
      [expect.anything()],
    ]);
    expect(inbox(world)).toEqual(["two", "un os"]);
  });

  test("lets a spark go once, and only a sorted spark is deleted for good", () => {
    const world = new World(sparksOf("one"));
    expect(world.run((data) => deleteSpark(data, "spark-0"))).toBe("nothingToDo");
    expect(
      world.run((data, now) => releaseSparks(data, ["spark-0", "spark-0"], "letGo", now)),
    ).toHaveLength(1);
    expect(world.run((data, now) => releaseSparks(data, ["spark-0"], "done", now))).toBe(
      "nothingToDo",
    );
    world.run((data) => deleteSpark(data, "spark-0"));
    expect(world.rows.sparks).toEqual([]);
  });
});

describe("adding to a routine", () => {
  test("makes the last step, unticked in a run in progress", () => {
    const world = new World({ ...sparksOf("stretch"), ...routineOf("Morning", ["wake"]) });
    tick(world, "morning-0");
    toMorning(world);
    expect(steps(world)).toEqual(["wake", "stretch"]);
    expect(world.rows.routineRuns[0]?.checkedStepIds).toEqual(["morning-0"]);
    expect(world.rows.sparks[0]).toMatchObject({ status: "routed", routedTo: "morning" });
  });

  test("a long spark needs shorter words for its step, and keeps its own", () => {
    const long = "water the 🌱 ".repeat(13).trim();
    const world = new World({ ...sparksOf(long), ...routineOf("Morning", ["wake"]) });
    expect(toMorning(world)).toBe("stepTooLong");
    toMorning(world, { stepText: suggestedStep(long) });
    expect(steps(world)[1]).toBe(`${"water the 🌱 ".repeat(6)}water`);
    expect(world.rows.sparks[0]?.text).toBe(long);
  });

  test("what does not fit stays in the inbox, with the reason", () => {
    const world = new World({
      ...sparksOf("a", "x".repeat(81), "b", "c"),
      ...routineOf("Morning", numbered("step", 18)),
    });
    const sparkIds = world.rows.sparks.map(({ id }) => id);
    expect(toMorning(world, { sparkIds })).toMatchObject({
      added: ["a", "b"],
      tooLong: 1,
      noRoom: 1,
    });
    expect(toMorning(world, { sparkIds })).toBe("routineFull");
    expect(inbox(world)).toEqual(["c", "x".repeat(81)]);
  });

  test("several sparks become steps in the order written, typed or pasted", () => {
    const world = new World({ ...sparksOf("gather"), ...routineOf("Morning", ["wake"]) });
    const pasted = ["wash", "dry"].map((text) => ({ id: text, text }));
    world.run((data, context) => captureSparks(data, pasted, context));
    toMorning(world, { sparkIds: ["wash", "dry", "spark-0"] });
    expect(steps(world)).toEqual(["wake", "gather", "wash", "dry"]);
  });

  test("a new routine needs a name that fits", () => {
    const world = new World(sparksOf("stretch"));
    expect([" ", "n".repeat(41)].map((newName) => toMorning(world, { to: { newName } }))).toEqual([
      "blank",
      "tooLong",
    ]);
    toMorning(world, { to: { newName: " Evening " } });
    expect([world.rows.routines[0]?.name, texts(world.rows.routineSteps)]).toEqual([
      "Evening",
      ["stretch"],
    ]);
  });

  test("bringing the spark back leaves its step", () => {
    const world = new World({ ...sparksOf("stretch"), ...routineOf("Morning", ["wake"]) });
    toMorning(world);
    world.run((data) => bringBack(data, "spark-0"));
    expect([inbox(world), steps(world)]).toEqual([["stretch"], ["wake", "stretch"]]);
  });

  test("deleting the routine takes its steps and runs, and the spark keeps its last name", () => {
    const world = new World({ ...sparksOf("stretch"), ...routineOf("Morning", ["wake"]) });
    toMorning(world);
    tick(world, "morning-0");
    world.run((data, context) =>
      saveRoutine(
        data,
        "morning",
        { name: "Dawn", steps: [{ id: "s", text: "s", isNew: true }] },
        context,
      ),
    );
    world.run((data) => deleteRoutine(data, "morning"));
    expect(world.rows).toMatchObject({
      routines: [],
      routineSteps: [],
      routineRuns: [],
      sparks: [{ text: "stretch" }],
    });
    expect(whereabouts(world.data, world.rows.sparks[0]!)).toEqual({
      kind: "routine",
      name: "Dawn",
      isDeleted: true,
    });
  });
});

test("a keeper made from a spark takes the spark out of the inbox, and is named once deleted", () => {
  const world = new World(sparksOf("worm the cat every 3 months"));
  world.run((data, context) => keeperFromSpark(data, "spark-0", "cat", keeperOf("Cat"), context));
  expect(world.rows.sparks).toMatchObject([{ status: "routed", routedTo: "cat" }]);
  world.run((data) => deleteKeeper(data, "cat"));
  expect(whereabouts(world.data, world.rows.sparks[0]!)).toEqual({
    kind: "keeper",
    name: "Cat",
    isDeleted: true,
  });
});

describe("a run", () => {
  const started = () => {
    const world = new World(routineOf("Morning", ["a", "b"]));
    tick(world, "morning-1");
    return world;
  };

  test("is not finished by its last tick", () => {
    const world = started();
    tick(world, "morning-0");
    expect(world.rows.routineRuns).toMatchObject([
      { checkedStepIds: ["morning-0", "morning-1"], finishedAt: null },
    ]);
  });

  test("can be finished part-way, and the next tick begins another", () => {
    const world = started();
    world.run((data, context) => finishRun(data, "morning", context));
    tick(world, "morning-0");
    expect(world.rows.routineRuns.map((run) => [run.checkedStepIds, !!run.finishedAt])).toEqual([
      [["morning-1"], true],
      [["morning-0"], false],
    ]);
    world.run((data) => startFresh(data, "morning"));
    expect(world.rows.routineRuns).toHaveLength(1);
  });

  test("is where the user left off if it was ticked last, whatever the clock did, and has a tick left", () => {
    const [morning, laundry] = [routineOf("Morning", ["a"]), routineOf("Laundry", ["b"])];
    const world = new World({
      routines: [...morning.routines, ...laundry.routines],
      routineSteps: [...morning.routineSteps, ...laundry.routineSteps],
    });
    tick(world.goTo("2030-01-01 08:00"), "laundry-0");
    tick(world.goTo("2027-01-06 08:00"), "morning-0");
    expect(runLeftOff(world.data.routineRuns)?.routineId).toBe("morning");
    tick(world, "morning-0", false);
    expect(runLeftOff(world.data.routineRuns)?.routineId).toBe("laundry");
  });

  test("keeps its ticks through renaming and reordering", () => {
    const world = started();
    const edited = [
      { id: "morning-1", text: "B", isNew: false },
      { id: "new", text: "c", isNew: true },
    ];
    world.run((data, context) =>
      saveRoutine(data, "morning", { name: "Dawn", steps: edited }, context),
    );
    expect(steps(world)).toEqual(["B", "c"]);
    expect(world.rows.routineRuns[0]?.checkedStepIds).toEqual(["morning-1"]);
  });
});
