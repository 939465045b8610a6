import * as fc from "fast-check";

import { numbered, sparksOf } from "@/testing/sample";
import { World } from "@/testing/world";

import { captureSparks } from "./capture";
import { laterFlaw, returnDueSparks, returnEarly, setAside, type Later } from "./later";
import { periodOf, searchSparks, SPARK_LISTS, topSparks } from "./spark-lists";
import { markShown, releaseSparks } from "./sparks";

const texts = (rows: readonly { text: string }[]) => rows.map(({ text }) => text);
const list = (world: World, name: Parameters<typeof topSparks>[1]) =>
  texts(topSparks(world.data.sparks, name));
const capture = (world: World, ...lines: string[]) =>
  world.run((data, context) =>
    captureSparks(
      data,
      lines.map((text) => ({ id: text, text })),
      context,
    ),
  );
const later = (world: World, id: string, when: Later) =>
  world.run((data, context) => setAside(data, [id], when, context));
const letGo = (world: World, id: string) =>
  world.run((data, context) => releaseSparks(data, [id], "letGo", context));

test("the inbox is newest first whatever the clock did, and a pasted list reads from the top down", () => {
  const world = new World(sparksOf("first"));
  capture(world.goTo("2020-01-01 08:00"), "sort", "wash", "dry");
  capture(world, "last");
  expect(list(world, "inbox")).toEqual(["last", "sort", "wash", "dry", "first"]);
});

test("Sorted earlier has the last sorted first, whatever the clock did", () => {
  const world = new World(sparksOf("a", "b", "c"));
  letGo(world, "spark-1");
  letGo(world.goTo("2020-01-01 08:00"), "spark-2");
  letGo(world, "spark-0");
  expect(list(world, "sorted")).toEqual(["a", "c", "b"]);
});

test("the top of a list is the start of the whole list, across pages", () => {
  const property = fc.property(
    fc.array(fc.nat(299), { maxLength: 80, size: "max" }),
    fc.nat(90),
    (picks, limit) => {
      const world = new World(sparksOf(...numbered("spark", 300)));
      picks.forEach((n, turn) =>
        turn % 2
          ? letGo(world, `spark-${n}`)
          : later(world, `spark-${n}`, { day: `2027-01-0${7 + (n % 3)}` }),
      );
      world.goTo("2027-01-07 08:00").run(returnDueSparks);
      for (const name of SPARK_LISTS)
        expect(texts(topSparks(world.data.sparks, name, limit))).toEqual(
          list(world, name).slice(0, limit),
        );
    },
  );
  fc.assert(property, { seed: 2, numRuns: 30 });
});

test.each([
  ["2027-01-01 08:00", "today"],
  ["2027-01-02 23:59", "today"],
  ["2027-01-03 00:00", "yesterday"],
  ["2027-01-08 08:00", "thisWeek"],
  ["2028-02-06 08:00", { month: "2027-01" }],
])("on %s a spark of 2 January 2027 stands under %j", (wall, period) => {
  const world = new World(sparksOf("a")).goTo(wall);
  expect(periodOf(world.rows.sparks[0]!, world.context)).toEqual(period);
});

test("a round starts with sparks that none has shown, then those shown longest ago", () => {
  const world = new World(sparksOf("a", "b", "c", "d"));
  for (const id of ["spark-2", "spark-3"]) world.run((data) => markShown(data, id));
  expect(list(world, "unseen")).toEqual(["b", "a", "c", "d"]);
});

describe("search", () => {
  test.each([
    ["Café on Hauptstraße", ["CAFE", "strasse café", "STRAẞE"]],
    ["Mum’s birthday", ["mum's", "mum´s", "mums"]],
    ["Søren in Łódź", ["soren", "lodz"]],
    ["sœur, Đà Nẵng, Æsir, İzmir", ["soeur", "da nang", "aesir", "izmir"]],
    ["“wait” – 9–5…", ['"wait"', "«wait»", "9-5..."]],
    ["买菜：ＡＢＣ１２３ ｶﾒﾗ", ["菜", "abc123", "カメラ", "菜:a"]],
    ["Οδός Ёлка", ["οδοσ", "елка"]],
    ["a.*b", [".*"]],
  ])("finds %j by %j", (text, queries) => {
    const { sparks } = new World(sparksOf(text, "other")).data;
    for (const query of queries)
      expect([query, texts(searchSparks(sparks, query))]).toEqual([query, [text]]);
  });

  test("covers waiting, set-aside and sorted sparks, in that order", () => {
    const world = new World(sparksOf("tea waits", "tea kept", "tea gone", "jam"));
    later(world, "spark-1", {});
    letGo(world, "spark-2");
    expect(texts(searchSparks(world.data.sparks, "tea"))).toEqual([
      "tea waits",
      "tea kept",
      "tea gone",
    ]);
  });
});

describe("a spark set aside", () => {
  const openAt = (world: World, wall: string) => {
    world.goTo(wall).run(returnDueSparks);
    return list(world, "inbox");
  };

  test.each(["2027-01-08 00:00", "2028-02-12 08:00"])(
    "is at the top, under Today, at an open on %s",
    (wall) => {
      const world = new World(sparksOf("old", "new"));
      later(world, "spark-0", { day: "2027-01-08", time: "15:00" });
      expect([openAt(world, "2027-01-07 23:59"), world.rows.sparks[0]?.status]).toEqual([
        ["new"],
        "inbox",
      ]);
      expect(openAt(world, wall)).toEqual(["old", "new"]);
      expect(periodOf(world.rows.sparks[0]!, world.context)).toBe("today");
      capture(world, "newer");
      expect(openAt(world, "2027-01-06 08:00")).toEqual(["newer", "old", "new"]);
    },
  );

  test("until later today is back at that time", () => {
    const world = new World(sparksOf("bins"));
    later(world, "spark-0", { day: "2027-01-06", time: "20:00" });
    expect([openAt(world, "2027-01-06 19:59"), openAt(world, "2027-01-06 20:00")]).toEqual([
      [],
      ["bins"],
    ]);
  });

  test("just to keep never comes back by itself, and is listed after those that do", () => {
    const world = new World(sparksOf("soon", "later", "film"));
    later(world, "spark-2", {});
    later(world, "spark-1", { day: "2027-03-01" });
    later(world, "spark-0", { day: "2027-02-01" });
    expect(list(world, "aside")).toEqual(["soon", "later", "film"]);
    expect(openAt(world, "2037-01-01 08:00")).toEqual(["later", "soon"]);
    world.run((data, context) => returnEarly(data, "spark-2", context));
    expect(list(world, "inbox")[0]).toBe("film");
  });

  test("needs a day and time that are still to come", () => {
    const { context } = new World();
    const tried = [
      { day: "2027-01-05" },
      { day: "" },
      { day: "2027-01-06" },
      { day: "2027-01-06", time: "07:00" },
      { day: "2027-01-06", time: "07:01" },
    ];
    expect(tried.map((when) => laterFlaw(when, context))).toEqual([
      "dayPassed",
      "notADate",
      "timePassed",
      "timePassed",
      undefined,
    ]);
  });
});
